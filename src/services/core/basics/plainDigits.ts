const DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as a run of ten, from zero. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let distance = 0;
  while (DIGIT.test(String.fromCodePoint(code - distance - 1))) distance++;
  return String(distance % 10);
}

/** Writes any script's digits as 0 to 9. */
export function plainDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, digitValue);
}
