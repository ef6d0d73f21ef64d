const ARABIC = [20, 24, 28, 32, 37, 43, 50];
const TRANSLATED = [14, 15, 16, 17, 19, 21, 24];

export function sizesAt(step: number): { arabic?: number; translated?: number } {
  return { arabic: ARABIC[step - 1], translated: TRANSLATED[step - 1] };
}
