import type { Catalogue } from '../../catalogue';
import { alarms } from './alarms';
import { calendar } from './calendar';
import { common } from './common';
import { congregation } from './congregation';
import { dates } from './dates';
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

export const catalogue: Catalogue = {
  ...alarms,
  ...calendar,
  ...common,
  ...congregation,
  ...dates,
  ...devotions,
  ...download,
  ...fullerDay,
  ...listening,
  ...khatm,
  ...methods,
  ...mosque,
  ...mushaf,
  ...places,
  ...quran,
  ...settings,
  ...times,
  ...timetable,
};
