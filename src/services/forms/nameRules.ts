// What a form accepts as a name.
import { string } from 'yup';
import type { StringSchema } from 'yup';
import { strings } from '../i18n/language';
import { MAX_NAME_LENGTH } from '../storage/placeFields';

/** Messages are worded when they are needed, so that they follow the language. */
export function upTo(length: number): StringSchema {
  return string().max(length, () => strings().tooLong(length));
}

const name = upTo(MAX_NAME_LENGTH);

export const placeNameSchema = name.required(() => strings().location.nameMissing);
export const tableNameSchema = name.required(() => strings().mosque.nameMissing);
export const dhikrNameSchema = name.required(() => strings().tasbeeh.nameMissing);
