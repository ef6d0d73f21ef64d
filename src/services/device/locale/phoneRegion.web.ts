/** A browser has only a language, so one that names no region gives its likeliest. */
export function readPhoneRegion(): string {
  return new Intl.Locale(navigator.language).maximize().region ?? '';
}
