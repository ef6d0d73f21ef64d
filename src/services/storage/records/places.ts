import { number, object, string } from 'yup';
import type { InferType } from 'yup';
import { COORDINATE_LIMITS } from '../../core/geography';
import { MAX_IMSAK_MINUTES, METHOD_NAMES, OWN_ANGLES, OWN_ISHA_MINUTES } from '../../core/methods';
import { isKnownZone } from '../../core/zones';
import { strings } from '../../i18n/language';
import { defineRecord } from '../record';
import { between, flag, listOf, oneOf } from '../shapes';
import { givePlacesTheirMethod, offsetsSchema } from './placeMigrations';

export const MAX_PLACES = 200;
export const MAX_NAME_LENGTH = 100;

export const placeNameSchema = string()
  .required(() => strings().location.nameMissing)
  .max(MAX_NAME_LENGTH, () => strings().tooLong(MAX_NAME_LENGTH));

const angle = between(OWN_ANGLES.min, OWN_ANGLES.max);
const ownAngles = object({
  fajrAngle: angle,
  ishaAngle: angle.optional(),
  ishaMinutes: between(OWN_ISHA_MINUTES.min, OWN_ISHA_MINUTES.max).integer().optional(),
})
  .test((own) => !own || (own.ishaAngle === undefined) !== (own.ishaMinutes === undefined))
  .optional()
  .default(undefined);

const methodChoice = {
  method: oneOf(METHOD_NAMES),
  ownAngles,
  imsak: between(0, MAX_IMSAK_MINUTES).integer().optional(),
};

const schema = object({
  id: string().required(),
  name: placeNameSchema,
  /** The nearest town, for as long as the name is only coordinates. */
  near: string().optional(),
  lat: between(-COORDINATE_LIMITS.lat, COORDINATE_LIMITS.lat),
  lon: between(-COORDINATE_LIMITS.lon, COORDINATE_LIMITS.lon),
  timezone: string().required().test(isKnownZone),
  zoneChosen: flag(),
  country: string().optional(),
  elevation: number().optional(),
  /** One place at most is `gps`, and follows the phone. Those that it has left are `visited`. */
  source: oneOf(['gps', 'visited', 'search', 'manual'] as const),
  isActive: flag(),
  /** The user has given it something, so the GPS place may not just move on from it. */
  isPersonal: flag().default(false),
  createdAt: string().required(),
  ...methodChoice,
  offsets: offsetsSchema.required(),
  /** Its country's timetable has yet to be offered. */
  hasOffer: flag().optional(),
  /** What was in use before a journey changed the method, until the user has been told. */
  before: object(methodChoice).optional().default(undefined),
});

export type Place = InferType<typeof schema>;

export const places = defineRecord({
  key: 'places',
  name: (t) => t.storage.recordNames.places,
  shape: listOf(schema),
  version: 2,
  migrations: [givePlacesTheirMethod],
});
