import type { CalendarDay, Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { dateBegun } from '../../services/core/fasts/afterMaghrib';
import { dayKind } from '../../services/core/fasts/dayKind';
import { leadingCard } from '../../services/core/fasts/leadingCard';
import type { LeadingCard } from '../../services/core/fasts/leadingCard';
import { eidPrompt } from '../../services/core/fasts/moonSighting';
import type { EidPrompt } from '../../services/core/fasts/moonSighting';
import { nearDay } from '../../services/core/fasts/nearDay';
import type { NearDay } from '../../services/core/fasts/nearDay';
import { isInSeason, occasionAt } from '../../services/core/fasts/season';
import type { Occasion } from '../../services/core/fasts/season';
import { awaitedCongregation, congregationsOn } from '../../services/core/times/congregations';
import type { Congregation } from '../../services/core/times/congregations';
import { dayTimes } from '../../services/core/times/dayTimes';
import { nextPrayer } from '../../services/core/times/nextPrayer';
import type { NextPrayer } from '../../services/core/times/nextPrayer';
import type { DayTimes } from '../../services/core/times/types';
import type { PlaceAlmanac } from '../../services/times/almanac';

/** What the rules make of this minute. */
export type Moment = {
  almanac: PlaceAlmanac;
  now: Instant;
  today: CalendarDay;
  /** The date whose Maghrib is the next to come. */
  begun: CalendarDay;
  card: LeadingCard;
  occasion: Occasion | undefined;
  next: NextPrayer;
  /** From its azan on, it comes before the next prayer. */
  awaited: Congregation | undefined;
  /** The day of whichever comes first. Its six times are listed. */
  listed: { date: CalendarDay; times: DayTimes; congregations: Congregation[] };
  near: NearDay | undefined;
  eid: EidPrompt | undefined;
  inSeason: boolean;
  mayFast: boolean;
};

export function momentAt(now: Instant, almanac: PlaceAlmanac): Moment {
  const { site, calculation, calendar, fasts } = almanac;
  const [today, begun] = [dateIn(site.timezone, now), dateBegun(now, almanac)];
  const occasion = occasionAt(now, almanac);
  const card = leadingCard(now, almanac, occasion);
  const next = nextPrayer(now, almanac);
  const awaited = awaitedCongregation(now, almanac);
  const { date } = awaited ?? next;
  const times = awaited ? dayTimes(site, date, calculation) : next.times;
  return {
    almanac,
    now,
    today,
    begun,
    card,
    occasion,
    next,
    awaited,
    listed: { date, times, congregations: congregationsOn(date, almanac, times) },
    near: nearDay(now, almanac),
    eid: eidPrompt(now, almanac),
    inSeason: isInSeason(today, calendar),
    mayFast: card.fast !== undefined || dayKind(begun, calendar, fasts) === 'perhaps',
  };
}
