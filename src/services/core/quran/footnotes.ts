// A translation marks a footnote as `[7]`, and the footnote begins with the same mark.
const MARK = /(\[\d+\])/;

/** The text, cut so that each piece at an odd index is a footnote's mark. */
export function splitAtMarks(text: string): string[] {
  return text.split(MARK);
}

export function withoutMarks(text: string): string {
  return text.replace(new RegExp(MARK, 'g'), '');
}
