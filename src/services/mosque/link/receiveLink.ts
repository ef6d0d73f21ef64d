// Where a link's mosque would go, and what it would change there. Only `adoptMosque` stores anything.
import { distanceKm } from '../../core/basics/geography';
import { searchKey } from '../../core/basics/searchKey';
import { checkLinkedDays } from '../../core/mosque/checkLinkedDays';
import { sunOn } from '../../core/mosque/sunSpans';
import type { TimeFault } from '../../core/mosque/tableChecks';
import type { Caution } from '../../core/mosque/typedDays';
import { defaultsFor, isShiaMethod } from '../../core/times/defaultsFor';
import { imsakOf } from '../../core/times/methods';
import type { AsrSchool, MethodChoice } from '../../core/times/methods';
import { minutesOf } from '../../core/times/tableDay';
import { finishOnboarding } from '../../places/finishOnboarding';
import { methodChoiceOf, newPlace } from '../../places/newPlace';
import { chooseMethod } from '../../places/placeMethod';
import { activatePlace, findPlace, personalisePlace } from '../../places/savedPlaces';
import { keepSameClock } from '../../places/surroundings';
import {
  offsetsBeside,
  setAside,
  withBorrowedTable,
  withOffsetsBack,
} from '../../places/tableOffsets';
import { setFields } from '../../storage/record';
import { places } from '../../storage/records/places';
import type { Place } from '../../storage/records/places';
import { settings } from '../../storage/records/settings';
import { activePlace } from '../../times/almanac';
import { SAME_TABLE_KM, congregationsAt, mosqueNameAt, tableOwner } from '../../times/tableOwner';
import { saveCongregations } from '../saveCongregations';
import { addTableDays, emptyTable, giveUpTable, replaceTableDays } from '../saveTable';
import type { SharedMosque } from './linkFormat';

export type Arrival = {
  mosque: SharedMosque;
  /** As it is now. A new one is not saved yet. */
  place: Place;
  isNewPlace: boolean;
  /** The place follows this mosque already. */
  isUpdate: boolean;
  /** Another mosque that the place follows, whose times would go. */
  replaces?: string;
  cautions: Caution[];
};

const plainName = (name: string): string => searchKey(name) || name;

const hasDays = ({ days }: SharedMosque): boolean => Object.keys(days).length > 0;

function follows(place: Place, { name }: SharedMosque): boolean {
  const followed = mosqueNameAt(place);
  return followed !== undefined && plainName(followed) === plainName(name);
}

/** The saved place in the mosque's town: one that follows it, the one in use, or the nearest. */
function savedPlaceFor(mosque: SharedMosque, all: Place[]): Place | undefined {
  const isInTown = (place: Place): boolean =>
    distanceKm(place, mosque) < SAME_TABLE_KM && keepSameClock(place.timezone, mosque.timezone);
  const rank = (place: Place): number =>
    2 * Number(follows(place, mosque)) + Number(place.isActive);
  return all
    .filter(isInTown)
    .sort((a, b) => rank(b) - rank(a) || distanceKm(a, mosque) - distanceKm(b, mosque))[0];
}

function townPlace({ town, lat, lon, timezone, country, elevation }: SharedMosque): Place {
  const place = newPlace({ name: town, lat, lon, timezone, country, elevation, source: 'search' });
  return { ...place, hasCarriedMethod: undefined, isSideChecked: true };
}

/** A saved place whose sun the table does not fit keeps its times, and the town is added. */
export function arrivalOf(mosque: SharedMosque, all: Place[]): Arrival | { fault: TimeFault } {
  const saved = savedPlaceFor(mosque, all);
  const atSaved = saved && checkLinkedDays(mosque.days, saved);
  if (saved && atSaved && 'cautions' in atSaved) {
    const isUpdate = follows(saved, mosque);
    const replaces = isUpdate ? undefined : mosqueNameAt(saved);
    return { mosque, place: saved, isNewPlace: false, isUpdate, replaces, ...atSaved };
  }
  const place = townPlace(mosque);
  const inTown = checkLinkedDays(mosque.days, place);
  return 'fault' in inTown
    ? inTown
    : { mosque, place, isNewPlace: true, isUpdate: false, ...inTown };
}

/** The mosque's. Someone who waits for dusk, or has set an earlier imsak, keeps that. */
function methodAfter({ mosque, place }: Arrival): MethodChoice {
  // Before that, it is only the country's default.
  const hasChosen = settings.get().methodChosen;
  if (hasChosen && isShiaMethod(place.method) && !isShiaMethod(mosque.method))
    return methodChoiceOf(place);
  const keepsImsak = (place.imsak ?? 0) > imsakOf(mosque);
  return { ...methodChoiceOf(mosque), ...(keepsImsak && { imsak: place.imsak }) };
}

function congregationsAfter({ mosque, place, replaces }: Arrival): Place['congregations'] {
  const own = congregationsAt(place);
  const keepsOwn = own && !mosque.congregations && !own.isFromLink && !replaces;
  if (keepsOwn) return { ...own, name: mosque.name };
  return mosque.congregations && { ...mosque.congregations, name: mosque.name, isFromLink: true };
}

/** A new user is asked for no school, so takes the mosque's: that of its table's Asr, if it has one. */
export function schoolForNewUser({ mosque, place }: Arrival): AsrSchool | undefined {
  if (settings.get().onboarded) return undefined;
  const [date, day] = Object.entries(mosque.days).find(([, { asr }]) => asr) ?? [];
  if (!date || !day?.asr) return mosque.congregations?.asrSchool ?? defaultsFor(place).asrSchool;
  const { standard, hanafi } = sunOn(place, date).shadows;
  return minutesOf(day.asr) > (standard + hanafi) / 2 ? 'hanafi' : 'standard';
}

/** The place as it would be, with the congregations that it would use. */
export function placeAfter(arrival: Arrival): Place {
  const { mosque, place, isUpdate } = arrival;
  const keepsOffsets = isUpdate && tableOwner(place);
  const freed = withOffsetsBack(place);
  return {
    ...(keepsOffsets
      ? withBorrowedTable(place, mosque.days)
      : { ...freed, ...setAside(freed, offsetsBeside(mosque.days, freed)) }),
    ...methodAfter(arrival),
    congregations: congregationsAfter(arrival),
  };
}

/** New days for the mosque at home must not move a traveller's times. */
export function movesUser({ place, isUpdate }: Arrival): boolean {
  return !place.isActive && !(isUpdate && activePlace());
}

export function adoptMosque(arrival: Arrival): void {
  const { mosque, place, isUpdate } = arrival;
  const [after, owner, moves] = [placeAfter(arrival), tableOwner(place), movesUser(arrival)];
  const asrSchool = schoolForNewUser(arrival);
  const saved = (): Place | undefined => findPlace(({ id }) => id === place.id);
  if (!saved()) places.update((all) => [place, ...all]);
  const current = (): Place => saved() as Place;

  if (moves) activatePlace(current());
  const choice = methodChoiceOf(after);
  if (JSON.stringify(choice) !== JSON.stringify(methodChoiceOf(place)))
    chooseMethod(current(), choice);
  if (owner && isUpdate) replaceTableDays(owner.id, mosque.name, mosque.days);
  else if (hasDays(mosque)) {
    if (owner) emptyTable(owner.id);
    addTableDays(current(), mosque.name, mosque.days);
  } else if (owner) giveUpTable(owner.id);
  saveCongregations(current(), after.congregations);
  if (arrival.isNewPlace) personalisePlace(place.id);
  if (!settings.get().onboarded) finishOnboarding();
  if (asrSchool) setFields(settings, { asrSchool });
}
