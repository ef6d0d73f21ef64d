/** Sizes in pixels ignore the browser's text size, so the app applies it. */
export const MANUAL_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
  return MANUAL_TEXT_SCALE;
}
