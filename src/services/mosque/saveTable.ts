import type { CalendarDay } from '../core/basics/calendarDay';
import type { Match } from '../core/mosque/matchRows';
import { MAX_TABLE_DAYS, datesOf, mergedDay, withCongregation } from '../core/mosque/mosqueTable';
import { byPrayer } from '../core/times/prayers';
import type { TableDay, TableDays } from '../core/times/tableDay';
import { chooseMethod } from '../places/placeMethod';
import { changeTimes, homeOf, personalisePlace, updatePlace } from '../places/savedPlaces';
import {
  offsetsBeside,
  restoreOffsets,
  setAside,
  withBorrowedTable,
  withOffsetsBack,
} from '../places/tableOffsets';
import { setFields } from '../storage/record';
import { mosques, removeTable, tableRecord } from '../storage/records/mosques';
import { places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { tableOwner } from '../times/tableOwner';

export function renameTable(ownerId: string, name: string): void {
  // A table that was removed meanwhile stays removed.
  mosques.update((all) => (all[ownerId] ? { ...all, [ownerId]: name } : all));
}

/** The oldest days make room. */
function putDays(id: string, name: string, days: TableDays, merge: typeof mergedDay): void {
  tableRecord(id).update((saved) => {
    const room = MAX_TABLE_DAYS - Object.keys(days).length;
    const others = datesOf(saved).filter((date) => !days[date]);
    const kept = others.slice(Math.max(0, others.length - room));
    return Object.fromEntries([
      ...kept.map((date) => [date, saved[date] as TableDay]),
      ...Object.entries(days).map(([date, day]) => [date, merge(saved[date], day)]),
    ]);
  });
  mosques.update((all) => ({ ...all, [id]: name }));
}

function placesUsing(ownerId: string): Place[] {
  return places.get().filter((place) => tableOwner(place)?.id === ownerId);
}

/** Each of these days is replaced whole. Offsets that were made for the table stay. */
export function replaceTableDays(ownerId: string, name: string, days: TableDays): void {
  putDays(ownerId, name, days, (_saved, day) => day);
  for (const user of placesUsing(ownerId)) updatePlace(user.id, withBorrowedTable(user, days));
}

/** Adds days to the table that the place uses, or starts one. All who use it get them as printed. */
export function addTableDays(place: Place, name: string, days: TableDays): void {
  const { id } = tableOwner(place) ?? homeOf(place) ?? place;
  putDays(id, name, days, mergedDay);
  personalisePlace(id);
  for (const user of placesUsing(id))
    updatePlace(user.id, { ...setAside(user, offsetsBeside(days, user)), hasOffer: false });
}

/** For another mosque's days, which may print other times than these did. */
export function emptyTable(ownerId: string): void {
  tableRecord(ownerId).update(() => ({}));
  for (const user of placesUsing(ownerId)) updatePlace(user.id, withOffsetsBack(user));
}

export function giveUpTable(ownerId: string): void {
  removeTable(ownerId);
  restoreOffsets();
}

/** Replaces a day's starts, and the congregations that it names. An empty day leaves the table. */
export function correctDay(ownerId: string, date: CalendarDay, corrected: TableDay): void {
  tableRecord(ownerId).update((saved) => {
    const others = Object.entries(saved).filter(([other]) => other !== date);
    const { congregation } = saved[date] ?? {};
    const day = withCongregation({ ...corrected, congregation }, corrected.congregation);
    return Object.fromEntries(day ? [...others, [date, day]] : others);
  });
}

export function saveMatch(place: Place, { calculation, partsOn }: Match, days: TableDays): void {
  const { method, ownAngles, imsak, offsets, asrSchool } = calculation;
  const rows = days as NonNullable<Place['matched']>['rows'];
  chooseMethod(place, { method, ownAngles, imsak });
  changeTimes(place.id, () => ({
    offsets: byPrayer((prayer) => offsets?.[prayer] ?? 0),
    offsetsBeforeTable: undefined,
    matched: partsOn ? { method, rows, partsOn } : undefined,
  }));
  setFields(settings, { asrSchool });
}
