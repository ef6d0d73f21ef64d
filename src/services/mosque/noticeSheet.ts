// A month for the notice board, and its words.
import type { CalendarDay } from '../core/basics/calendarDay';
import { columnsOf } from '../core/mosque/monthCsv';
import { datesIn, kindOf, sheetDays } from '../core/mosque/monthSheet';
import type { Month } from '../core/mosque/monthSheet';
import { asTyped } from '../core/mosque/typedTime';
import { congregationsOn } from '../core/times/congregations';
import { PRAYERS, TIME_NAMES } from '../core/times/prayers';
import type { TimeName } from '../core/times/prayers';
import { JUMUAH_SLOTS, gatheringOf } from '../core/times/slots';
import type { Slot } from '../core/times/slots';
import { minutesOf } from '../core/times/tableDay';
import type { TableDays } from '../core/times/tableDay';
import { timesOn } from '../core/times/timesOn';
import { formatHijriMonth } from '../i18n/calendarText';
import { formatDay, formatOffset, isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import { present } from '../i18n/present';
import { NO_OFFSETS } from '../places/newPlace';
import type { PlaceAlmanac } from '../times/almanac';
import { mosqueNameAt } from '../times/tableOwner';
import { gatheringName, misfitText } from './congregationText';
import { clockText, columnName, spanOf } from './tableText';

export type NoticeSheet = {
  title: string;
  source: string;
  notes: string[];
  almanac: PlaceAlmanac;
  dates: CalendarDay[];
  days: TableDays;
};

function notesOn(dates: CalendarDay[], almanac: PlaceAlmanac): string[] {
  const t = strings();
  const { site, calculation } = almanac;
  const all = dates.map((date) => timesOn(date, almanac));
  const lacking = TIME_NAMES.filter((name) => all.some((times) => !times[name].fromTable));
  const { method, offsets } = calculation;
  const hasTable = all.some((times) => TIME_NAMES.some((name) => times[name].fromTable));
  const misfit = dates
    .flatMap((date) => congregationsOn(date, almanac))
    .find((each) => each.misfit);
  const moved = (name: TimeName): string | undefined => {
    const offset = name !== 'sunrise' && formatOffset(offsets?.[name]);
    return offset ? t.today.prayerAt(t.names[name], offset) : undefined;
  };
  // Beside a table, an offset is named with the calculated times, as it moves only those.
  const calculated = t.list(lacking.map((name) => moved(name) ?? columnName(name)));
  return present(
    hasTable
      ? lacking.length > 0 && t.monthSheet.partlyCalculated(t.methods[method].name, calculated)
      : t.list(present(...PRAYERS.map(moved))),
    all.some((times) => TIME_NAMES.some((name) => times[name].estimated)) && t.timetable.estimated,
    misfit && misfitText(misfit, site.timezone, true),
  );
}

/** It has the table's times as printed, without the offsets that the user has put on them. */
export function noticeSheet(month: Month, own: PlaceAlmanac): NoticeSheet {
  const t = strings();
  const { site, calculation, calendar } = own;
  const dates = datesIn(month, calendar);
  const table = calculation.table && { ...calculation.table, offsets: NO_OFFSETS };
  const almanac = { ...own, calculation: { ...calculation, table } };
  const [name, inTable] = [mosqueNameAt(site), dates.filter((date) => table?.days[date])];
  return {
    title:
      kindOf(month) === 'hijri'
        ? formatHijriMonth(month)
        : t.calendar.month(t.months[month.month - 1] ?? '', month.year),
    source: t.facts(
      present(
        name && isolate(name),
        inTable.length < dates.length && spanOf(inTable),
        inTable.length === 0 && t.share.method(t.methods[calculation.method].name),
      ),
    ),
    notes: present(
      ...notesOn(dates, almanac),
      kindOf(month) === 'hijri' && t.timetable.moonSighting,
    ),
    almanac,
    dates,
    days: sheetDays(dates, almanac),
  };
}

type PrintedColumn = {
  heading: string;
  isCongregation?: boolean;
  textOn(date: CalendarDay): string;
};

/** Each congregation beside its start. As on a printed sheet, there is no AM or PM. */
export function printedColumns({ days, almanac }: NoticeSheet, clock24: boolean): PrintedColumn[] {
  const t = strings();
  const { starts, slots } = columnsOf(days);
  const text = (clock?: string): string => (clock ? asTyped(minutesOf(clock), clock24) : '–');
  const congregation = (heading: string, ...choices: Slot[]): PrintedColumn[] => {
    const textOn = (date: CalendarDay): string =>
      text(choices.map((slot) => days[date]?.congregation?.[slot]).find(Boolean));
    const isUsed = choices.some((slot) => slots.includes(slot));
    return isUsed ? [{ heading, isCongregation: true, textOn }] : [];
  };
  return starts.flatMap((column) => {
    const textOn = (date: CalendarDay): string => {
      const time = text(days[date]?.[column]);
      const { estimated } = timesOn(date, almanac)[column];
      return estimated ? t.markedEstimate(time) : time;
    };
    const prayer = PRAYERS.filter((each) => each === column);
    return [
      { heading: columnName(column), textOn },
      ...congregation(t.monthSheet.jamaah, ...prayer, ...(column === 'dhuhr' ? JUMUAH_SLOTS : [])),
      ...(column === 'isha' ? congregation(gatheringName('tarawih'), 'tarawih') : []),
    ];
  });
}

/** Every sitting of Jumu'ah and Eid, which the columns have no room for. */
export function occasionLines({ dates, days }: NoticeSheet, clock24: boolean): string[] {
  const t = strings();
  return (['jumuah', 'eid'] as const).flatMap((gathering) => {
    const datesByTimes = new Map<string, CalendarDay[]>();
    for (const date of dates) {
      const times = Object.entries(days[date]?.congregation ?? {})
        .filter(([slot]) => gatheringOf(slot as Slot) === gathering)
        .map(([, clock]) => clockText(minutesOf(clock), clock24));
      const key = t.list(times);
      if (key) datesByTimes.set(key, [...(datesByTimes.get(key) ?? []), date]);
    }
    const isWeekly = gathering === 'jumuah' && datesByTimes.size === 1;
    return [...datesByTimes].map(([times, on]) =>
      t.facts(present(gatheringName(gathering), !isWeekly && t.list(on.map(formatDay)), times)),
    );
  });
}
