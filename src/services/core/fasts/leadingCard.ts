import type { CalendarDay, Instant } from '../basics/calendarDay';
import { dateIn } from '../basics/zones';
import { toHijri } from '../calendar/hijri';
import type { Almanac } from '../times/almanac';
import { prayerNow } from '../times/prayerNow';
import type { PrayerNow } from '../times/prayerNow';
import { fastJustEnded } from './afterMaghrib';
import { fastStatus } from './fastStatus';
import type { OwnFast } from './ownFast';
import type { Ramadan } from './ramadan';
import { SHABAN } from './season';
import type { Occasion } from './season';

/** What Today leads with. `fast` is the one that is under way or next, where it shows one. */
export type LeadingCard = { fast?: OwnFast; countsTo?: Instant } & (
  | { kind: 'iftar'; ended: OwnFast }
  | { kind: 'sehri' | 'fasting'; fast: OwnFast }
  | { kind: 'eid'; date: CalendarDay; ramadan?: Ramadan }
  | { kind: 'shaban'; ramadan: Ramadan; startsAt: Instant }
  | ({ kind: 'prayer'; ramadanAt?: Instant } & PrayerNow)
);

export function leadingCard(now: Instant, almanac: Almanac, occasion?: Occasion): LeadingCard {
  const status = fastStatus(now, almanac);
  const { ramadan } = status;
  const ended = fastJustEnded(now, almanac);
  if (ended) return { kind: 'iftar', ended, fast: status.fast };
  if (status.fast) {
    const { phase, fast } = status;
    const { sehriEnd, maghrib } = fast.times;
    return { kind: phase, fast, countsTo: (phase === 'sehri' ? sehriEnd : maghrib).at };
  }
  if (status.phase === 'eid') return { kind: 'eid', date: ramadan.eid, ramadan };
  if (occasion?.id === 'eidAlAdha') return { kind: 'eid', date: occasion.date };

  const startsAt = status.phase === 'waiting' ? status.startsAt : undefined;
  const { month } = toHijri(dateIn(almanac.site.timezone, now), almanac.calendar);
  if (startsAt && month === SHABAN) return { kind: 'shaban', ramadan, startsAt };
  const prayer = prayerNow(now, almanac);
  return { kind: 'prayer', ...prayer, ramadanAt: startsAt, countsTo: prayer.ends.at };
}
