import type { Source } from './source';
import { calendar } from './sources/calendar';
import { dates } from './sources/dates';
import { devotions } from './sources/devotions';
import { fonts } from './sources/fonts';
import { mushaf } from './sources/mushaf';
import { quran } from './sources/quran';
import { sounds } from './sources/sounds';
import { towns } from './sources/towns';

/** Each is named after its file under sources/. */
export const SOURCES: Record<string, Source> = {
  sounds,
  fonts,
  quran,
  mushaf,
  towns,
  calendar,
  dates,
  devotions,
};
