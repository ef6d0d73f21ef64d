/** A browser picks fonts, voices and scroll bars by what the document says of itself. */
export function declareLanguage(lang: string, dir: string, title: string): void {
  Object.assign(document.documentElement, { lang, dir });
  document.title = title;
}
