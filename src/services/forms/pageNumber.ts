import { object, string } from 'yup';
import type { ObjectSchema } from 'yup';
import { wholeNumberIn } from '../core/basics/wholeNumber';
import { hasPage } from '../core/quran/prints';
import type { Parts } from '../core/quran/quranOutline';
import { strings } from '../i18n/language';

export const MAX_PAGE_TEXT = 8;

export function typedPage(text: string): number {
  return wholeNumberIn(text, 1, Infinity) ?? NaN;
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
