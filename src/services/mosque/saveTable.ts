import type { CalendarDay } from '../core/basics/calendarDay';
import { MAX_TABLE_DAYS, datesOf } from '../core/mosque/mosqueTable';
import { byPrayer } from '../core/times/prayers';
import type { Prayer } from '../core/times/prayers';
import type { TableDay, TableDays } from '../core/times/tableDay';
import type { Calculation } from '../core/times/types';
import { chooseMethod } from '../places/placeMethod';
import { personalisePlace } from '../places/savedPlaces';
import { setFields } from '../storage/record';
import { mosques, tableRecord } from '../storage/records/mosques';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { tableOwner } from '../times/tableOwner';

/** The place's offsets, without those that would move these days from what is printed. */
export function offsetsBeside(days: TableDays, { offsets }: Place): Place['offsets'] {
  const isPrinted = (prayer: Prayer): boolean =>
    Object.values(days).some((day) => day[prayer] ?? (prayer === 'fajr' && day.sehriEnd));
  return byPrayer((prayer) => (isPrinted(prayer) ? 0 : offsets[prayer]));
}

export function renameTable(ownerId: string, name: string): void {
  // A table that was removed meanwhile stays removed.
  mosques.update((all) => (all[ownerId] ? { ...all, [ownerId]: name } : all));
}

/** Adds days to the table that the place uses, or starts one. The oldest days make room. */
export function addTableDays(place: Place, name: string, days: TableDays): void {
  const id = tableOwner(place)?.id ?? place.id;
  tableRecord(id).update((saved) => {
    const room = MAX_TABLE_DAYS - Object.keys(days).length;
    const others = datesOf(saved).filter((date) => !days[date]);
    const kept = others.slice(Math.max(0, others.length - room));
    return { ...Object.fromEntries(kept.map((date) => [date, saved[date] as TableDay])), ...days };
  });
  mosques.update((all) => ({ ...all, [id]: name }));
  personalisePlace(place.id, { offsets: offsetsBeside(days, place), hasOffer: false });
}

/** Without times, the day leaves the table. */
export function correctDay(ownerId: string, date: CalendarDay, day: TableDay | undefined): void {
  tableRecord(ownerId).update((saved) => {
    const others = Object.entries(saved).filter(([other]) => other !== date);
    return Object.fromEntries(day ? [...others, [date, day]] : others);
  });
}

export function saveMatch(place: Place, match: Calculation): void {
  const { method, ownAngles, imsak, offsets, asrSchool } = match;
  chooseMethod(place, { method, ownAngles, imsak });
  personalisePlace(place.id, { offsets: byPrayer((prayer) => offsets?.[prayer] ?? 0) });
  setFields(settings, { asrSchool });
}
