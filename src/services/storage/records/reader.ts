import { boolean, object, optional, picklist, string } from 'valibot';
import type { InferOutput } from 'valibot';
import { PRINTS } from '../../core/quran/prints';
import { TRANSLATIONS } from '../../core/quran/quranOutline';
import { RECITERS } from '../../core/quran/recitation';
import { defineRecord } from '../record';
import { fieldsOf, wholeBetween } from '../shapes';
import { serviceUrl } from './settings';

export const DEFAULT_RECITATION_URL = 'https://cdn.islamic.network/quran/audio/64';
export const TRANSLATION_CHOICES = [...TRANSLATIONS, 'off'] as const;
export const VIEWS = ['pages', 'ayat'] as const;
export const USUAL_TEXT_SIZE = 3;
export const MAX_TEXT_SIZE = 7;

const schema = object({
  /** These three follow the language while they are absent. */
  translation: optional(picklist(TRANSLATION_CHOICES)),
  print: optional(picklist(PRINTS)),
  view: optional(picklist(VIEWS)),
  transliteration: optional(boolean(), false),
  textSize: optional(wholeBetween(1, MAX_TEXT_SIZE), USUAL_TEXT_SIZE),
  reciter: optional(picklist(RECITERS), 'alafasy'),
  recitationUrl: optional(serviceUrl, DEFAULT_RECITATION_URL),
  /** The address that the user has agreed to stream from. */
  agreedUrl: optional(string()),
});

export type ReaderSettings = InferOutput<typeof schema>;

export const reader = defineRecord({
  key: 'reader',
  name: (t) => t.quran.recordNames.reader,
  shape: fieldsOf(schema),
  version: 1,
});
