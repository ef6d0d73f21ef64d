// A time as it is typed into a field.
import { plainDigits } from '../basics/plainDigits';
import { clockOf } from '../times/tableDay';

/** A keypad may have no colon, so `510` and `5,10` are times too. */
const TYPED = /^([01]?\d|2[0-3])\s*[:.,h٫]?\s*([0-5]\d)\s*(?:([ap])\.?m\.?|([صم]))?$/i;

export const isBlank = (typed = ''): boolean => typed.trim() === '';

/** `isLiteral`: the half of the day was typed. */
export function typedTime(typed = ''): { minutes: number; isLiteral: boolean } | undefined {
  const [, hour, minute, latin, arabic] = TYPED.exec(plainDigits(typed).trim()) ?? [];
  if (!hour) return undefined;
  const half = latin?.toLowerCase() ?? arabic;
  const isAfternoon = Number(hour) > 12 || half === 'p' || half === 'م';
  const hours = half || isAfternoon ? (Number(hour) % 12) + (isAfternoon ? 12 : 0) : Number(hour);
  return { minutes: hours * 60 + Number(minute), isLiteral: Boolean(half) || isAfternoon };
}

/** Minutes since midnight as the user would type them. The sun tells the half of the day. */
export function asTyped(minutes: number, clock24: boolean): string {
  const clock = clockOf(Math.floor(minutes));
  return clock24 ? clock : `${Number(clock.slice(0, 2)) % 12 || 12}${clock.slice(2)}`;
}
