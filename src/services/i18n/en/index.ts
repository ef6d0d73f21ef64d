// Every string that the user reads. Sentences are whole, so that they can be translated.
import { alarms } from './alarms';
import { calendar } from './calendar';
import { common } from './common';
import { dates } from './dates';
import { dateWords } from './dateWords';
import { devotions } from './devotions';
import { methods } from './methods';
import { mosque } from './mosque';
import { places } from './places';
import { quran } from './quran';
import { settings } from './settings';
import { times } from './times';
import { timetable } from './timetable';

export const en = {
  ...alarms,
  ...calendar,
  ...common,
  ...dates,
  ...dateWords,
  ...devotions,
  ...methods,
  ...mosque,
  ...places,
  ...quran,
  ...settings,
  ...times,
  ...timetable,
};
