import { object, string } from 'yup';
import type { ObjectSchema } from 'yup';
import { plainDigits } from '../core/basics/plainDigits';
import { hasPage } from '../core/quran/prints';
import type { Parts } from '../core/quran/quranOutline';
import { strings } from '../i18n/language';

export const MAX_PAGE_TEXT = 8;

export function typedPage(text: string): number {
  const digits = plainDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function pageSchema(parts: Parts): ObjectSchema<{ page?: string }> {
  return object({
    page: string().test(
      'page',
      () => strings().mushaf.noSuchPage(parts.pageStarts.length),
      (text = '') => hasPage(parts, typedPage(text)),
    ),
  });
}
