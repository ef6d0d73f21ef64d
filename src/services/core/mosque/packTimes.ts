// A mosque's times as few small numbers, for the link. The layout is released: see docs/mosque.md.
import { fromDayNumber, toDayNumber } from '../basics/calendarDay';
import { hasTyped } from '../times/congregations';
import { MAX_MINUTES_AFTER } from '../times/slots';
import type { Eid, Rules, Slot, TypedCongregations } from '../times/slots';
import { clockOf, minutesOf } from '../times/tableDay';
import type { Column, TableDay, TableDays } from '../times/tableDay';
import { datesOf } from './mosqueTable';

// Written out, since the format must not change with the app's own lists.
// prettier-ignore
const STARTS: Column[] = ['sehriEnd', 'fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
// prettier-ignore
const LASTING: Slot[] = [
  'fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'jumuah1', 'jumuah2', 'jumuah3', 'tarawih',
];
const OF_EID: Slot[] = ['eid1', 'eid2', 'eid3'];
const EIDS: Eid[] = ['eidAlFitr', 'eidAlAdha'];

export type MosqueTimes = { days: TableDays; congregations?: TypedCongregations };

type Field = { read(day: TableDay): string | undefined; write(day: TableDay, clock: string): void };

const FIELDS: Field[] = [
  ...STARTS.map((name): Field => ({
    read: (day) => day[name],
    write: (day, clock) => (day[name] = clock),
  })),
  ...[...LASTING, ...OF_EID].map((slot): Field => ({
    read: (day) => day.congregation?.[slot],
    write: (day, clock) => ((day.congregation ??= {})[slot] = clock),
  })),
];

/** As the format was released, whatever years the app has clock rules for. */
const [FIRST_DAY, LAST_DAY] = [toDayNumber('2000-01-01'), toDayNumber('2099-12-31')];
const ABSENT = 0;
/** A typed time is 1 + its minutes after the start, or this + its minutes since midnight. */
const FIRST_CLOCK = 256;

/** 1, 2, 3, 4, 5 stand for 0, −1, +1, −2, +2. */
const codeOf = (step: number): number => (step < 0 ? -2 * step : 2 * step + 1);
const stepOf = (code: number): number => (code % 2 === 0 ? -code / 2 : (code - 1) / 2);

export function packTimes({ days, congregations }: MosqueTimes): Uint8Array {
  const bytes: number[] = [];
  const put = (number: number): void => {
    for (; number > 127; number >>= 7) bytes.push((number & 127) | 128);
    bytes.push(number);
  };
  const putRules = (slots: Slot[], rules: Rules = {}): void => {
    for (const rule of slots.map((slot) => rules[slot]))
      put(typeof rule === 'string' ? FIRST_CLOCK + minutesOf(rule) : (rule ?? -1) + 1);
  };
  putRules(LASTING, congregations?.times);
  for (const eid of EIDS.map((id) => congregations?.eids?.[id])) {
    put(eid?.year ?? ABSENT);
    if (eid) putRules(OF_EID, eid.times);
  }

  const dates = datesOf(days);
  const rows = dates.map((date) => days[date] as TableDay);
  const used = FIELDS.filter(({ read }) => rows.some(read));
  put(dates.length);
  put(used.reduce((bits, field) => bits | (1 << FIELDS.indexOf(field)), 0));
  dates.map(toDayNumber).forEach((number, at, all) => put(number - (all[at - 1] ?? 0)));
  for (const { read } of used) {
    let last = 0;
    for (const clock of rows.map(read)) {
      put(clock ? codeOf(minutesOf(clock) - last) : ABSENT);
      if (clock) last = minutesOf(clock);
    }
  }
  return Uint8Array.from(bytes);
}

/** Throws for bytes that `packTimes` could not have written. */
export function unpackTimes(bytes: Uint8Array): MosqueTimes {
  let at = 0;
  const insist = (holds: boolean): void => {
    if (!holds) throw new RangeError(`No table, at byte ${at}`);
  };
  const take = (): number => {
    for (let number = 0, shift = 0; ; shift += 7) {
      insist(at < bytes.length && shift < 21);
      const byte = bytes[at++] as number;
      number |= (byte & 127) << shift;
      if (byte < 128) return number;
    }
  };
  const takeRules = (slots: Slot[]): Rules => {
    const rules: Rules = {};
    for (const slot of slots) {
      const code = take();
      const isClock = code >= FIRST_CLOCK;
      insist(isClock ? code < FIRST_CLOCK + 1440 : code - 1 <= MAX_MINUTES_AFTER);
      if (code !== ABSENT) rules[slot] = isClock ? clockOf(code - FIRST_CLOCK) : code - 1;
    }
    return rules;
  };
  const typed: TypedCongregations = { times: takeRules(LASTING) };
  for (const id of EIDS) {
    const year = take();
    if (year !== ABSENT) (typed.eids ??= {})[id] = { year, times: takeRules(OF_EID) };
  }

  const [count, bits] = [take(), take()];
  insist(bits < 1 << FIELDS.length);

  const days: TableDays = {};
  for (let left = count, number = 0; left > 0; left--) {
    const step = take();
    number += step;
    insist(step > 0 && number >= FIRST_DAY && number <= LAST_DAY);
    days[fromDayNumber(number)] = {};
  }
  const rows = Object.values(days);
  for (const { write } of FIELDS.filter((_, index) => bits & (1 << index))) {
    let minutes = 0;
    for (const row of rows) {
      const code = take();
      if (code === ABSENT) continue;
      minutes += stepOf(code);
      insist(minutes >= 0 && minutes < 1440);
      write(row, clockOf(minutes));
    }
  }
  insist(at === bytes.length);
  return hasTyped(typed) ? { days, congregations: typed } : { days };
}
