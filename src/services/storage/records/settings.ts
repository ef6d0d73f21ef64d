import { array, number, object, string } from 'yup';
import type { InferType } from 'yup';
import { HIJRI_CALENDARS, MAX_HIJRI_ADJUST } from '../../core/hijri';
import { ASR_SCHOOLS, HIGH_LAT_RULES, METHOD_NAMES } from '../../core/methods';
import { AZAN_SOUNDS } from '../../core/notices';
import { phoneUses24Hours } from '../../device/phoneClock';
import { phoneLanguages } from '../../device/phoneLanguages';
import { strings } from '../../i18n/language';
import { LANGUAGE_CODES, languageAmong } from '../../i18n/languages';
import { MEAL_WORDS } from '../../i18n/mealWord';
import { defineRecord } from '../record';
import { between, fieldsOf, flag, oneOf } from '../shapes';

export const DEFAULT_SEARCH_URL = 'https://nominatim.openstreetmap.org';

const MAX_URL_LENGTH = 200;
/** Plain HTTP would show requests to the network, so it is for this device only. */
const SERVICE_URL = /^(https:\/\/[\w.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d+)?(\/[^\s?#]*)?$/i;

export const serviceUrlSchema = string()
  .required(() => strings().urlInvalid)
  .max(MAX_URL_LENGTH, () => strings().tooLong(MAX_URL_LENGTH))
  .matches(SERVICE_URL, () => strings().urlInvalid);

const years = array(number().integer().required()).required().default([]);

const schema = object({
  /** The last that the user settled on. Jafari and Tehran go with them to new places. */
  method: oneOf(METHOD_NAMES).default('MWL'),
  /** Until then, the method, the school and the calendar follow the place. */
  methodChosen: flag().default(false),
  asrSchool: oneOf(ASR_SCHOOLS).default('standard'),
  highLatRule: oneOf(HIGH_LAT_RULES).default('angle'),
  hijriAdjust: between(-MAX_HIJRI_ADJUST, MAX_HIJRI_ADJUST).integer().default(0),
  calendar: oneOf(HIJRI_CALENDARS).default('tabular'),
  shortRamadans: years,
  longRamadans: years,
  clock24: flag().default(false),
  azanSound: oneOf(AZAN_SOUNDS).default('full'),
  searchUrl: serviceUrlSchema.default(DEFAULT_SEARCH_URL),
  locale: oneOf(LANGUAGE_CODES).default('en'),
  /** Absent until the user chooses, and the language's custom applies. */
  ownDigits: flag().optional(),
  mealWord: oneOf(MEAL_WORDS).default('sehri'),
  onboarded: flag().default(false),
});

export type Settings = InferType<typeof schema>;

export const settings = defineRecord({
  key: 'settings',
  name: (t) => t.storage.recordNames.settings,
  shape: fieldsOf(schema),
  version: 1,
  onFirstUse: (initial) => ({
    ...initial,
    clock24: phoneUses24Hours(),
    locale: languageAmong(phoneLanguages()),
  }),
});
