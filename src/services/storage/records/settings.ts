import {
  array,
  boolean,
  integer,
  number,
  object,
  optional,
  picklist,
  pipe,
  record,
  regex,
  string,
} from 'valibot';
import type { InferOutput } from 'valibot';
import { AZAN_SOUNDS } from '../../core/alarms/sounds';
import { HIJRI_CALENDARS, MAX_HIJRI_ADJUST } from '../../core/calendar/hijri';
import { ASR_SCHOOLS, HIGH_LAT_RULES, METHOD_NAMES } from '../../core/times/methods';
import { phoneUses24Hours } from '../../device/locale/phoneClock';
import { phoneLanguages } from '../../device/locale/phoneLanguages';
import { LANGUAGE_CODES, languageAmong } from '../../i18n/languages';
import { MEAL_WORDS } from '../../i18n/mealWord';
import { defineRecord } from '../record';
import { calendarDay, fieldsOf, isObject, textUpTo, wholeBetween } from '../shapes';

export const DEFAULT_SEARCH_URL = 'https://nominatim.openstreetmap.org';

export const MAX_URL_LENGTH = 200;
/** Plain HTTP would show requests to the network, so it is for this device only. */
export const SERVICE_URL =
  /^(https:\/\/[\w.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d+)?(\/[^\s?#]*)?$/i;

export const serviceUrl = pipe(textUpTo(MAX_URL_LENGTH), regex(SERVICE_URL));

const years = optional(array(pipe(number(), integer())), []);

const announcedMonth = object({
  year: pipe(number(), integer()),
  month: wholeBetween(1, 12),
  first: calendarDay,
  /** It follows from an answer about Eid, and is undone with it. */
  isInferred: optional(boolean()),
});

const schema = object({
  /** The last that the user settled on. Jafari and Tehran go with them to new places. */
  method: optional(picklist(METHOD_NAMES), 'MWL'),
  /** Until then, the method, the school and the calendar follow the place. */
  methodChosen: optional(boolean(), false),
  asrSchool: optional(picklist(ASR_SCHOOLS), 'standard'),
  highLatRule: optional(picklist(HIGH_LAT_RULES), 'angle'),
  hijriAdjust: optional(wholeBetween(-MAX_HIJRI_ADJUST, MAX_HIJRI_ADJUST), 0),
  calendar: optional(picklist(HIJRI_CALENDARS), 'tabular'),
  /** The user has picked a calendar or answered the offer of one, so none is offered. */
  calendarChosen: optional(boolean()),
  /** Absent until the user chooses, and the method decides. */
  shiaDates: optional(boolean()),
  announced: optional(array(announcedMonth)),
  shortRamadans: years,
  longRamadans: years,
  clock24: optional(boolean(), false),
  azanSound: optional(picklist(AZAN_SOUNDS), 'full'),
  searchUrl: optional(serviceUrl, DEFAULT_SEARCH_URL),
  locale: optional(picklist(LANGUAGE_CODES), 'en'),
  /** By language. Until the user chooses, its custom applies. */
  ownDigits: optional(record(string(), boolean())),
  mealWord: optional(picklist(MEAL_WORDS), 'sehri'),
  onboarded: optional(boolean(), false),
});

export type Settings = InferOutput<typeof schema>;

/** Version 1 had one choice of digits, which could be made only in these languages. */
const HAD_OWN_DIGITS = ['ar', 'ur', 'bn'];

function digitsByLanguage(data: unknown): unknown {
  if (!isObject(data) || typeof data.ownDigits !== 'boolean') return data;
  const inUse = HAD_OWN_DIGITS.filter((code) => code === data.locale);
  const codes = inUse.length > 0 ? inUse : HAD_OWN_DIGITS;
  return { ...data, ownDigits: Object.fromEntries(codes.map((code) => [code, data.ownDigits])) };
}

export const settings = defineRecord({
  key: 'settings',
  name: (t) => t.storage.recordNames.settings,
  shape: fieldsOf(schema),
  version: 2,
  migrations: [digitsByLanguage],
  onFirstUse: (initial) => ({
    ...initial,
    clock24: phoneUses24Hours(),
    locale: languageAmong(phoneLanguages()),
  }),
});
