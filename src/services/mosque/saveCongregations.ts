import type { CalendarDay } from '../core/basics/calendarDay';
import { withCongregation } from '../core/mosque/mosqueTable';
import { datesWith } from '../core/mosque/typedCongregations';
import { hasTyped } from '../core/times/congregations';
import type { Slot } from '../core/times/slots';
import { homeOf, personalisePlace } from '../places/savedPlaces';
import { tableRecord } from '../storage/records/mosques';
import type { Place } from '../storage/records/places';
import { congregationsAt, congregationsOwner, tableOwner } from '../times/tableOwner';

/** They go to the place that this one borrows from, so that home and a commute agree. */
export function saveCongregations(place: Place, congregations: Place['congregations']): void {
  const { id } = congregationsOwner(place) ?? tableOwner(place) ?? homeOf(place) ?? place;
  personalisePlace(id, { congregations: hasTyped(congregations) ? congregations : undefined });
}

export function nameMosque(place: Place, name: string): void {
  saveCongregations(place, { times: {}, ...congregationsAt(place), name });
}

/** From that date on, the table gives way to what is typed for these. */
export function dropTableCongregations(ownerId: string, slots: Slot[], from: CalendarDay): void {
  tableRecord(ownerId).update((saved) => {
    const days = { ...saved };
    const blanks = Object.fromEntries(slots.map((slot) => [slot, undefined]));
    for (const date of datesWith(slots, saved, from)) {
      const day = withCongregation(saved[date], blanks);
      if (day) days[date] = day;
      else delete days[date];
    }
    return days;
  });
}
