// A link's days pass the checks that a sheet's do.
import type { CalendarDay } from '../basics/calendarDay';
import { SLOTS } from '../times/slots';
import { COLUMNS } from '../times/tableDay';
import type { TableDay, TableDays } from '../times/tableDay';
import type { Site } from '../times/types';
import { datesOf } from './mosqueTable';
import { roughSunAt } from './sunSpans';
import { dayOf, jumpFaults, shortFastIn, sunFaults } from './tableChecks';
import type { Day, TimeFault } from './tableChecks';
import type { Caution } from './typedDays';

/** A link names only the mosque's town, whose sun can be this far from the mosque's own. */
const TOWN_MINUTES = 2;

function leniently(day: Day): Day {
  const sun = { ...day.sun };
  for (const column of COLUMNS) {
    const { from, to, anchor } = sun[column];
    sun[column] = { from: from - TOWN_MINUTES, to: to + TOWN_MINUTES, anchor };
  }
  return { ...day, sun };
}

/** What the sender could confirm as printed is a caution here, and the rest a fault. */
export function checkLinkedDays(
  days: TableDays,
  site: Site,
): { fault: TimeFault } | { cautions: Caution[] } {
  const all: Day[] = [];
  const roughSunOn = roughSunAt(site);
  let earlyIftar: TimeFault | undefined;
  for (const date of datesOf(days)) {
    let day = dayOf(site, date, days, roughSunOn(date));
    let faults = sunFaults(day);
    // Only the exact sun finds fault.
    if (faults.length > 0) faults = sunFaults((day = dayOf(site, date, days)));
    const [fault] = faults.length > 0 ? sunFaults(leniently(day)) : [];
    if (fault) return { fault };
    earlyIftar ??= faults.find(({ kind }) => kind === 'beforeSunset');
    all.push(day);
  }
  const short = shortFastIn(days, site);
  const cautions = [
    earlyIftar,
    short && { kind: 'shortFast' as const, ...short },
    jumpFaults(all)[0],
  ];
  return { cautions: cautions.filter((caution) => caution !== undefined) };
}

const isSameDay = (a: TableDay = {}, b: TableDay = {}): boolean =>
  COLUMNS.every((column) => a[column] === b[column]) &&
  SLOTS.every((slot) => a.congregation?.[slot] === b.congregation?.[slot]);

/** The dates of `days` that are new, or differ from what is saved. */
export function changedDates(days: TableDays, saved: TableDays): CalendarDay[] {
  return datesOf(days).filter((date) => !isSameDay(days[date], saved[date]));
}
