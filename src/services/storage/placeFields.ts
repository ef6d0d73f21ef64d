// What a place stores and a mosque's link carries, so that both are held to the same rules.
import { check, number, object, optional, picklist, pipe, record, string, union } from 'valibot';
import { COORDINATE_LIMITS } from '../core/basics/geography';
import { isKnownZone } from '../core/basics/zones';
import {
  ASR_SCHOOLS,
  MAX_IMSAK_MINUTES,
  METHOD_NAMES,
  OWN_ANGLES,
  OWN_ISHA_MINUTES,
} from '../core/times/methods';
import { EIDS, EID_SLOTS, LASTING_SLOTS, MAX_MINUTES_AFTER } from '../core/times/slots';
import { between, clockTime, textUpTo, wholeBetween } from './shapes';

export const MAX_NAME_LENGTH = 100;
export const name = textUpTo(MAX_NAME_LENGTH);

const angle = between(OWN_ANGLES.min, OWN_ANGLES.max);
const ownAngles = pipe(
  object({
    fajrAngle: angle,
    ishaAngle: optional(angle),
    ishaMinutes: optional(wholeBetween(OWN_ISHA_MINUTES.min, OWN_ISHA_MINUTES.max)),
  }),
  check((own) => (own.ishaAngle === undefined) !== (own.ishaMinutes === undefined)),
);

export const methodChoice = {
  method: picklist(METHOD_NAMES),
  ownAngles: optional(ownAngles),
  imsak: optional(wholeBetween(0, MAX_IMSAK_MINUTES)),
};

export const position = {
  lat: between(-COORDINATE_LIMITS.lat, COORDINATE_LIMITS.lat),
  lon: between(-COORDINATE_LIMITS.lon, COORDINATE_LIMITS.lon),
};

export const clockAndCountry = {
  timezone: pipe(string(), check(isKnownZone)),
  country: optional(string()),
  elevation: optional(number()),
};

const rule = union([clockTime, wholeBetween(0, MAX_MINUTES_AFTER)]);

export const typedCongregations = {
  asrSchool: optional(picklist(ASR_SCHOOLS)),
  times: record(picklist(LASTING_SLOTS), rule),
  eids: optional(
    record(picklist(EIDS), object({ year: number(), times: record(picklist(EID_SLOTS), rule) })),
  ),
};
