import {
  array,
  boolean,
  check,
  number,
  object,
  optional,
  picklist,
  pipe,
  record,
  string,
} from 'valibot';
import type { InferOutput } from 'valibot';
import { isCalendarDay } from '../../core/basics/calendarDay';
import { COORDINATE_LIMITS } from '../../core/basics/geography';
import { isKnownZone } from '../../core/basics/zones';
import {
  MAX_IMSAK_MINUTES,
  METHOD_NAMES,
  OWN_ANGLES,
  OWN_ISHA_MINUTES,
} from '../../core/times/methods';
import { byPrayer } from '../../core/times/prayers';
import { defineRecord } from '../record';
import { between, clockTime, listOf, text, textUpTo, wholeBetween } from '../shapes';
import { givePlacesTheirMethod, offset } from './placeMigrations';

export const MAX_PLACES = 200;
export const MAX_NAME_LENGTH = 100;

const angle = between(OWN_ANGLES.min, OWN_ANGLES.max);
const ownAngles = pipe(
  object({
    fajrAngle: angle,
    ishaAngle: optional(angle),
    ishaMinutes: optional(wholeBetween(OWN_ISHA_MINUTES.min, OWN_ISHA_MINUTES.max)),
  }),
  check((own) => (own.ishaAngle === undefined) !== (own.ishaMinutes === undefined)),
);

const methodChoice = {
  method: picklist(METHOD_NAMES),
  ownAngles: optional(ownAngles),
  imsak: optional(wholeBetween(0, MAX_IMSAK_MINUTES)),
};

const position = {
  lat: between(-COORDINATE_LIMITS.lat, COORDINATE_LIMITS.lat),
  lon: between(-COORDINATE_LIMITS.lon, COORDINATE_LIMITS.lon),
};

const side = {
  timezone: pipe(string(), check(isKnownZone)),
  country: optional(string()),
  elevation: optional(number()),
  /** The nearest town, for as long as the name is only coordinates. Empty if none is near. */
  near: optional(string()),
};

const schema = object({
  id: text,
  name: textUpTo(MAX_NAME_LENGTH),
  /** A built-in town's name in each language, until the user gives it another. */
  names: optional(record(string(), textUpTo(MAX_NAME_LENGTH))),
  /** Whether the name is a whole town's. Unless this says otherwise, that of a `search` is. */
  isTown: optional(boolean()),
  ...position,
  ...side,
  /** The other sides of a border that a fix may be on, until the user has said which. */
  otherSides: optional(array(object(side))),
  /** A picked place near a border has been held against the borders, which earlier releases lacked. */
  isSideChecked: optional(boolean()),
  /** A fix has another country or clock than the phone's zone, and the user has yet to be told. */
  isSideNews: optional(boolean()),
  zoneChosen: boolean(),
  /** One place at most is `gps`, and follows the phone. Those that it has left are `visited`. */
  source: picklist(['gps', 'visited', 'search', 'manual']),
  /** What a saved place goes back to when it stops being the GPS place. */
  origin: optional(
    object({
      ...position,
      elevation: side.elevation,
      source: picklist(['visited', 'search', 'manual']),
    }),
  ),
  /** The saved place nearby, with which this GPS place shares its method, imsak and offsets. */
  homeId: optional(string()),
  isActive: boolean(),
  /** The user has given it something, so the GPS place may not just move on from it. */
  isPersonal: optional(boolean(), false),
  createdAt: text,
  ...methodChoice,
  offsets: optional(
    object(byPrayer(() => offset)),
    byPrayer(() => 0),
  ),
  /** The offsets that a mosque's table set to 0, which come back when it is removed. */
  offsetsBeforeTable: optional(object(byPrayer(() => offset))),
  /** The rows of a mosque's sheet that gave `method`, and the day from which they no longer tell. */
  matched: optional(
    object({
      method: picklist(METHOD_NAMES),
      rows: record(pipe(string(), check(isCalendarDay)), record(string(), clockTime)),
      partsOn: pipe(string(), check(isCalendarDay)),
    }),
  ),
  /** Its country's timetable has yet to be offered. */
  hasOffer: optional(boolean()),
  /** The national method that the app had here when the user last settled on one. */
  offered: optional(picklist(METHOD_NAMES)),
  /** What was in use before a journey changed the method, until the user has been told. */
  before: optional(object(methodChoice)),
  /** It took a method that is not its country's, and the user has yet to be told. */
  hasCarriedMethod: optional(boolean()),
});

export type Place = InferOutput<typeof schema>;

export const places = defineRecord({
  key: 'places',
  name: (t) => t.storage.recordNames.places,
  shape: listOf(schema),
  version: 2,
  migrations: [givePlacesTheirMethod],
});
