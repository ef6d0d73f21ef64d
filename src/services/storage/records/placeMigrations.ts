import { object, optional, picklist } from 'valibot';
import { countryOfZone } from '../../core/basics/zones';
import { defaultsFor, nationalMethod } from '../../core/times/defaultsFor';
import { METHOD_NAMES } from '../../core/times/methods';
import { MAX_OFFSET_MINUTES, byPrayer } from '../../core/times/prayers';
import type { Site } from '../../core/times/types';
import type { Migration } from '../codec';
import { fieldsOf, wholeBetween } from '../shapes';

export const offset = wholeBetween(-MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES);

const OLD_OFFSETS = fieldsOf(object(byPrayer(() => optional(offset, 0))));
const OLD_SETTINGS = fieldsOf(object({ method: optional(picklist(METHOD_NAMES), 'MWL') }));
const COORDINATES = /^-?[\d.]+, -?[\d.]+$/;

/** Format 1 had one method and one set of offsets for all places. Each keeps its times. */
export const givePlacesTheirMethod: Migration = async (data, borrow) => {
  const { method } = await borrow('settings', OLD_SETTINGS);
  const offsets = await borrow('offsets', OLD_OFFSETS);
  return (data as unknown[]).map((item) => {
    const place = Object(item) as Site & { name: string; zoneChosen: boolean };
    const national = nationalMethod(place);
    return {
      ...place,
      country: countryOfZone(place.timezone),
      method,
      offsets,
      hasOffer: national !== undefined && national !== method,
      // It did not record whether a name was the user's, so any name may be.
      isPersonal:
        !COORDINATES.test(place.name) ||
        place.zoneChosen ||
        Object.values(offsets).some(Boolean) ||
        method !== defaultsFor(place).method,
    };
  });
};
