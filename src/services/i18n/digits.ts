import { language } from './language';

/** What `isolate` has set apart is somebody else's text, and matches whole so as to be skipped. */
const ISOLATED_OR_DIGIT = /\u2068[^\u2069]*\u2069|([0-9])/g;

/** Text is made with Western digits, and takes the user's as it is shown or sent. */
export function withDigits(text: string, digits = language.getState().digits): string {
  if (!digits) return text;
  return text.replace(ISOLATED_OR_DIGIT, (match, digit?: string) =>
    digit ? digits.charAt(Number(digit)) : match,
  );
}
