import { array, boolean, object, optional, picklist, record, string } from 'valibot';
import type { InferOutput } from 'valibot';
import { METHOD_NAMES } from '../../core/times/methods';
import { PRAYERS, byPrayer } from '../../core/times/prayers';
import { clockAndCountry, methodChoice, name, position, typedCongregations } from '../placeFields';
import { defineRecord } from '../record';
import { calendarDay, clockTime, listOf, text } from '../shapes';
import { givePlacesTheirMethod, offset } from './placeMigrations';

export const MAX_PLACES = 200;

const side = {
  ...clockAndCountry,
  /** The nearest town, for as long as the name is only coordinates. Empty if none is near. */
  near: optional(string()),
};

const schema = object({
  id: text,
  name,
  /** A built-in town's name in each language, until the user gives it another. */
  names: optional(record(string(), name)),
  /** Whether the name is a whole town's. Unless this says otherwise, that of a `search` is. */
  isTown: optional(boolean()),
  ...position,
  ...side,
  /** The other sides of a border that a fix may be on, until the user has said which. */
  otherSides: optional(array(object(side))),
  /** A picked place near a border has been held against the borders. */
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
  /** The offsets that a mosque's table set to 0, which still move the times that it lacks. */
  offsetsBeforeTable: optional(
    object({
      ...byPrayer(() => offset),
      /** Those that the user has since brought to 0. Any other 0 means that none was set aside. */
      zeroed: optional(array(picklist(PRAYERS))),
    }),
  ),
  /** The rows of a mosque's sheet that gave `method`, and the day from which they no longer tell. */
  matched: optional(
    object({
      method: picklist(METHOD_NAMES),
      rows: record(calendarDay, record(string(), clockTime)),
      partsOn: calendarDay,
    }),
  ),
  congregations: optional(
    object({
      ...typedCongregations,
      /** The mosque's, for as long as no table names it. */
      name: optional(name),
      /** They are as a link gave them, so the next link may take them away. */
      isFromLink: optional(boolean()),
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

/** Whether its position is one that the phone gave. */
export function isFix({ source }: Pick<Place, 'source'>): boolean {
  return source === 'gps' || source === 'visited';
}

export const places = defineRecord({
  key: 'places',
  name: (t) => t.storage.recordNames.places,
  shape: listOf(schema),
  version: 2,
  migrations: [givePlacesTheirMethod],
});
