import { plainDigits } from './plainDigits';

/** Spaces and direction marks, which keyboards add unseen. */
const UNSEEN = /^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu;
const WHOLE_NUMBER = /^(\d+|[1-9][\s,.'\u066c]\d{3})$/;

/** What was typed, if it is in range: in any script's digits, with or without a thousands' mark. */
export function wholeNumberIn(text: string, least: number, most: number): number | undefined {
  const typed = plainDigits(text).replace(UNSEEN, '');
  if (!WHOLE_NUMBER.test(typed)) return undefined;
  const number = Number(typed.replace(/\D/g, ''));
  return number >= least && number <= most ? number : undefined;
}
