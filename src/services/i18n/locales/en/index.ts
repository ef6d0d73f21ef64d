// Every string that the user reads. Sentences are whole, so that they can be translated.
import type { MealWords } from '../../mealWord';
import { alarms } from './alarms';
import { calendar } from './calendar';
import { common } from './common';
import { congregation } from './congregation';
import { dates } from './dates';
import { dateWords } from './dateWords';
import { devotions } from './devotions';
import { download } from './download';
import { fullerDay } from './fullerDay';
import { khatm } from './khatm';
import { listening } from './listening';
import { methods } from './methods';
import { mosque } from './mosque';
import { mushaf } from './mushaf';
import { places } from './places';
import { quran } from './quran';
import { settings } from './settings';
import { times } from './times';
import { timetable } from './timetable';

export const english = (words: MealWords) => ({
  ...alarms(words),
  ...calendar(words),
  ...common,
  ...congregation(words),
  ...dates,
  ...dateWords,
  ...devotions,
  ...download,
  ...fullerDay,
  ...listening,
  ...khatm,
  ...methods(words),
  ...mosque(words),
  ...mushaf,
  ...places(words),
  ...quran,
  ...settings,
  ...times(words),
  ...timetable(words),
});
