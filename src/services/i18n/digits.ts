import { language } from './language';

/** Text is made with Western digits, and takes the user's as it is shown or sent. */
export function withDigits(text: string, digits = language.getState().digits): string {
  return digits ? text.replace(/[0-9]/g, (digit) => digits.charAt(Number(digit))) : text;
}
