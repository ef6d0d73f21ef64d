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
import { congregationsOn } from '../../services/core/times/congregations';
import type { Congregation } from '../../services/core/times/congregations';
import { nextPrayer } from '../../services/core/times/nextPrayer';
import type { NextPrayer } from '../../services/core/times/nextPrayer';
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
  /** Those of the next prayer's day. */
  congregations: Congregation[];
  near: NearDay | undefined;
  eid: EidPrompt | undefined;
  inSeason: boolean;
  mayFast: boolean;
};

export function momentAt(now: Instant, almanac: PlaceAlmanac): Moment {
  const { site, calendar, fasts } = almanac;
  const [today, begun] = [dateIn(site.timezone, now), dateBegun(now, almanac)];
  const occasion = occasionAt(now, almanac);
  const card = leadingCard(now, almanac, occasion);
  const next = nextPrayer(now, almanac);
  return {
    almanac,
    now,
    today,
    begun,
    card,
    occasion,
    next,
    congregations: congregationsOn(next.date, almanac, next.times),
    near: nearDay(now, almanac),
    eid: eidPrompt(now, almanac),
    inSeason: isInSeason(today, calendar),
    mayFast: card.fast !== undefined || dayKind(begun, calendar, fasts) === 'perhaps',
  };
}
