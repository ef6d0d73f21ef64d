// Format 1 of what the app stores. Released data must keep opening: see docs/architecture.md.
import { array, boolean, number, object, string } from 'yup';
import type { InferType } from 'yup';
import { COORDINATE_LIMITS } from '../core/geography';
import { MAX_HIJRI_ADJUST } from '../core/hijri';
import { ASR_SCHOOLS, HIGH_LAT_RULES, METHOD_NAMES } from '../core/methods';
import { ALERT_MODES, AZAN_SOUNDS, MAX_SEHRI_LEAD_MINUTES } from '../core/notices';
import { MAX_OFFSET_MINUTES, byPrayer } from '../core/prayers';
import { isKnownZone } from '../core/zones';
import { t } from '../i18n/en';

export const FORMAT = 1;
export const MAX_PLACES = 200;
export const MAX_NAME_LENGTH = 100;
export const DEFAULT_SEARCH_URL = 'https://nominatim.openstreetmap.org';

const MAX_URL_LENGTH = 200;
/** Plain HTTP would show searches to the network, so it is for this device only. */
const SEARCH_URL = /^(https:\/\/[\w.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d+)?(\/[^\s?#]*)?$/i;

const flag = boolean().required();
const between = (min: number, max: number) => number().min(min).max(max).required();
const oneOf = <T extends string>(values: readonly T[]) => string().oneOf(values).required();

export const placeNameSchema = string()
  .required(t.location.nameMissing)
  .max(MAX_NAME_LENGTH, t.tooLong(MAX_NAME_LENGTH));

export const searchUrlSchema = string()
  .required(t.settings.searchUrlInvalid)
  .max(MAX_URL_LENGTH, t.tooLong(MAX_URL_LENGTH))
  .matches(SEARCH_URL, t.settings.searchUrlInvalid);

export const settingsSchema = object({
  method: oneOf(METHOD_NAMES),
  /** Until the user settles on a method, it follows the place. */
  methodChosen: flag,
  asrSchool: oneOf(ASR_SCHOOLS),
  highLatRule: oneOf(HIGH_LAT_RULES),
  hijriAdjust: between(-MAX_HIJRI_ADJUST, MAX_HIJRI_ADJUST).integer(),
  shortRamadans: array(number().integer().required()).required(),
  clock24: flag,
  azanSound: oneOf(AZAN_SOUNDS),
  searchUrl: searchUrlSchema,
  onboarded: flag,
});

export const placeSchema = object({
  id: string().required(),
  name: placeNameSchema,
  lat: between(-COORDINATE_LIMITS.lat, COORDINATE_LIMITS.lat),
  lon: between(-COORDINATE_LIMITS.lon, COORDINATE_LIMITS.lon),
  timezone: string().required().test(isKnownZone),
  /** A zone that the user picked outlasts the GPS place's small moves. */
  zoneChosen: flag,
  source: oneOf(['gps', 'search', 'manual'] as const),
  isActive: flag,
  createdAt: string().required(),
}).required();

const offsetMinutes = between(-MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES).integer();
export const offsetsSchema = object(byPrayer(() => offsetMinutes));

const alertMode = oneOf(ALERT_MODES);
export const bellsSchema = object(byPrayer(() => alertMode));

export const alarmsSchema = object({
  sehriEnabled: flag,
  sehriMinutesBefore: between(0, MAX_SEHRI_LEAD_MINUTES).integer(),
  sehriOnlyInRamadan: flag,
  iftarEnabled: flag,
});

export type Settings = InferType<typeof settingsSchema>;
export type Place = InferType<typeof placeSchema>;

/** Each is stored under its own key. */
export type Records = {
  settings: Settings;
  places: Place[];
  offsets: InferType<typeof offsetsSchema>;
  bells: InferType<typeof bellsSchema>;
  alarms: InferType<typeof alarmsSchema>;
};
export type RecordKey = keyof Records;
