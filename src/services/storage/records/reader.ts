import { object, string } from 'yup';
import type { InferType } from 'yup';
import { TRANSLATIONS } from '../../core/quranOutline';
import { RECITERS } from '../../core/recitation';
import { defineRecord } from '../record';
import { between, fieldsOf, flag, oneOf } from '../shapes';
import { serviceUrlSchema } from './settings';

export const DEFAULT_RECITATION_URL = 'https://cdn.islamic.network/quran/audio/64';
export const TRANSLATION_CHOICES = [...TRANSLATIONS, 'off'] as const;
export const MAX_TEXT_SIZE = 7;

const schema = object({
  /** Absent until the user chooses. */
  translation: oneOf(TRANSLATION_CHOICES).optional(),
  transliteration: flag().default(false),
  textSize: between(1, MAX_TEXT_SIZE).integer().default(3),
  reciter: oneOf(RECITERS).default('alafasy'),
  recitationUrl: serviceUrlSchema.default(DEFAULT_RECITATION_URL),
  /** The address that the user has agreed to stream from. */
  agreedUrl: string().optional(),
});

export type ReaderSettings = InferType<typeof schema>;

export const reader = defineRecord({
  key: 'reader',
  name: (t) => t.quran.recordNames.reader,
  shape: fieldsOf(schema),
  version: 1,
});
