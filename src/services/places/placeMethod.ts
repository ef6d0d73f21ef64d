// What a place owns of its times: the method, imsak and offsets.
import type { CalendarDay } from '../core/basics/calendarDay';
import { defaultsFor, sharesTimetable } from '../core/times/defaultsFor';
import { METHODS } from '../core/times/methods';
import type { MethodChoice, MethodName } from '../core/times/methods';
import type { Prayer } from '../core/times/prayers';
import { prints } from '../core/times/tableDay';
import { setFields } from '../storage/record';
import { places } from '../storage/records/places';
import type { Place } from '../storage/records/places';
import { settings } from '../storage/records/settings';
import { activeAlmanac, keptOffset } from '../times/almanac';
import { NO_OFFSETS } from './newPlace';
import { changeTimes, updatePlace } from './savedPlaces';
import { surroundingsOfNamed } from './surroundings';
import { awaitsOffer, offerSettled } from './timetableOffer';

/** For a place that was saved without its height, once a method needs that. */
export async function learnHeightFor(method: MethodName, place: Place): Promise<void> {
  if (place.elevation !== undefined || !METHODS[method].highland) return;
  const { elevation = 0 } = await surroundingsOfNamed(place);
  updatePlace(place.id, { elevation });
}

export function chooseMethod(place: Place, choice: MethodChoice): void {
  changeTimes(place.id, () => ({
    ...choice,
    ...offerSettled(place),
    before: undefined,
    hasCarriedMethod: undefined,
    matched: undefined,
  }));
  setFields(settings, { method: choice.method });
  void learnHeightFor(choice.method, place);
}

/** Changes the offset that moves this date's time, at the active place. */
export function setOffset(prayer: Prayer, minutes: number, date: CalendarDay): void {
  const almanac = activeAlmanac();
  if (!almanac) return;
  const isPrinted = prints(almanac.calculation.table?.days[date], prayer);
  changeTimes(almanac.site.id, (place) => {
    const { offsets, offsetsBeforeTable: kept } = place;
    if (isPrinted || !kept || keptOffset(place, prayer) === undefined)
      return { offsets: { ...offsets, [prayer]: minutes } };
    const others = kept.zeroed?.filter((other) => other !== prayer) ?? [];
    const zeroed = minutes === 0 ? [...others, prayer] : others;
    return { offsetsBeforeTable: { ...kept, [prayer]: minutes, zeroed } };
  });
}

/** Offsets go, since they stood in for the margins that the timetable has. So do any set aside. */
export function withNationalMethod(place: Place): Place {
  const offsetsBeforeTable = place.offsetsBeforeTable && NO_OFFSETS;
  return { ...place, method: defaultsFor(place).method, offsets: NO_OFFSETS, offsetsBeforeTable };
}

/** One answer serves every place in the country. */
export function answerOffer(asked: Place, accepts: boolean): void {
  const alike = places.get().filter((each) => each.id === asked.id || sharesTimetable(each, asked));
  for (const place of alike.filter(awaitsOffer)) {
    const { method, offsets, offsetsBeforeTable } = accepts ? withNationalMethod(place) : place;
    updatePlace(place.id, { method, offsets, offsetsBeforeTable, ...offerSettled(place) });
    void learnHeightFor(method, place);
  }
}
