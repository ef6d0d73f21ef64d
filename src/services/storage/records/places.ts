import { object, string } from 'yup';
import type { InferType } from 'yup';
import { COORDINATE_LIMITS } from '../../core/geography';
import { isKnownZone } from '../../core/zones';
import { strings } from '../../i18n/language';
import { defineRecord } from '../record';
import { between, flag, listOf, oneOf } from '../shapes';

export const MAX_PLACES = 200;
export const MAX_NAME_LENGTH = 100;

export const placeNameSchema = string()
  .required(() => strings().location.nameMissing)
  .max(MAX_NAME_LENGTH, () => strings().tooLong(MAX_NAME_LENGTH));

const schema = object({
  id: string().required(),
  name: placeNameSchema,
  lat: between(-COORDINATE_LIMITS.lat, COORDINATE_LIMITS.lat),
  lon: between(-COORDINATE_LIMITS.lon, COORDINATE_LIMITS.lon),
  timezone: string().required().test(isKnownZone),
  /** A zone that the user picked outlasts the GPS place's small moves. */
  zoneChosen: flag(),
  source: oneOf(['gps', 'search', 'manual'] as const),
  isActive: flag(),
  createdAt: string().required(),
});

export type Place = InferType<typeof schema>;

export const places = defineRecord({
  key: 'places',
  name: (t) => t.storage.recordNames.places,
  shape: listOf(schema),
  version: 1,
});
