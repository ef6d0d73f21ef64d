// A congregation's time as it is typed: a clock time, or minutes after the start.
import { addDays } from '../basics/calendarDay';
import type { CalendarDay } from '../basics/calendarDay';
import { plainDigits } from '../basics/plainDigits';
import type { Almanac } from '../times/almanac';
import { congregationsOn, slotsOn } from '../times/congregations';
import type { Congregation } from '../times/congregations';
import { MAX_MINUTES_AFTER } from '../times/slots';
import type { Rule, Slot } from '../times/slots';
import { clockOf, minutesOf } from '../times/tableDay';
import type { TableDays } from '../times/tableDay';
import type { Site } from '../times/types';
import { congregationSpan, nearestTo, sunOn } from './sunSpans';
import { asTyped, isBlank, typedTime } from './typedTime';

/** Three digits alone are a clock time, as they are in every other field. */
const AFTER =
  /^(?:\+\s*(\d{1,3})|(\d{1,2})\+?)\s*(?:m|mins?|minutes?|mn|mnt|menit|dk|dakika|د|دقيق[ةه]|دقائق|منٹ|মি|মিনিট)?\.?$/i;

/** The sun on `date` tells the half of the day. Undefined for what is no time. */
function parseRule(typed: string, slot: Slot, date: CalendarDay, site: Site): Rule | undefined {
  const [, signed, bare] = AFTER.exec(plainDigits(typed).trim()) ?? [];
  const minutes = Number(signed ?? bare);
  if (minutes <= MAX_MINUTES_AFTER) return minutes;
  const time = typedTime(typed);
  return time && clockOf(nearestTo(congregationSpan(sunOn(site, date), slot), time));
}

export function ruleAsTyped(rule: Rule | undefined, clock24: boolean): string {
  if (rule === undefined) return '';
  return typeof rule === 'number' ? `+${rule}` : asTyped(minutesOf(rule), clock24);
}

/** The first date from this one that has such a congregation. */
export function nextDateOf(slot: Slot, from: CalendarDay, { calendar }: Almanac): CalendarDay {
  let date = from;
  while (!slotsOn(date, calendar).includes(slot)) date = addDays(date, 1);
  return date;
}

/** What a rule would give on a date, were it that day's own. */
function tryRule(rule: Rule, slot: Slot, date: CalendarDay, almanac: Almanac): Congregation {
  const { calculation, site, calendar, congregations } = almanac;
  const days = { [date]: { ...calculation.table?.days[date], congregation: undefined } };
  // Friday has no typed Dhuhr, but its first Jumu'ah is held to the same hours.
  const standIn =
    slot === 'dhuhr' && slotsOn(date, calendar).includes('jumuah1') ? 'jumuah1' : slot;
  const [tried] = congregationsOn(date, {
    site,
    calendar,
    calculation: { ...calculation, table: { ...calculation.table, name: '', days } },
    congregations: { times: { [standIn]: rule }, asrSchool: congregations?.asrSchool },
  });
  return tried as Congregation;
}

export type RuleReading = { rule?: Rule; tried?: Congregation; isWrong: boolean };
type Dates = [CalendarDay, ...CalendarDay[]];

/** It must fit one of the dates. */
export function judgeRule(
  rule: Rule | undefined,
  slot: Slot,
  dates: Dates,
  almanac: Almanac,
): RuleReading {
  if (rule === undefined) return { isWrong: false };
  const tries = dates.map((date) => tryRule(rule, slot, date, almanac));
  const fitting = tries.find(({ misfit }) => !misfit);
  return { rule, tried: fitting ?? tries[0], isWrong: !fitting };
}

export function readRule(typed: string, slot: Slot, dates: Dates, almanac: Almanac): RuleReading {
  const rule = parseRule(typed, slot, dates[0], almanac.site);
  return rule === undefined ? { isWrong: !isBlank(typed) } : judgeRule(rule, slot, dates, almanac);
}

/** The days from `from` on which the table has its own time for any of these. */
export function datesWith(slots: Slot[], days: TableDays, from: CalendarDay): CalendarDay[] {
  return Object.keys(days).filter(
    (date) => date >= from && slots.some((slot) => days[date]?.congregation?.[slot]),
  );
}
