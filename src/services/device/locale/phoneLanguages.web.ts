export function phoneLanguages(): readonly string[] {
  return navigator.languages;
}
