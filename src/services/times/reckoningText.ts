import { DUHA_MINUTES, nightBeginsAt } from '../core/times/extraTimes';
import type { ExtraTime } from '../core/times/extraTimes';
import type { Calculation } from '../core/times/types';
import type { Strings } from '../i18n/catalogue';

/** How the time is reckoned, in a line. */
export function reckoningText(name: ExtraTime, calculation: Calculation, t: Strings): string {
  if (name === 'duha') return t.fullerDay.duha(DUHA_MINUTES);
  return t.fullerDay[name][nightBeginsAt(calculation)];
}
