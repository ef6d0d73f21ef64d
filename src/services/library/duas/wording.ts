import { strings } from '../../i18n/language';
import { present } from '../../i18n/present';
import type { Dua } from './files';

type Sourced = Pick<Dua, 'ayat' | 'citations' | 'grade' | 'hadithId'>;

export function sourceOf({ ayat, citations, grade, hadithId }: Sourced): string {
  const t = strings();
  const { books, grades, numbered } = t.duaSources;
  const cited = citations.map(([book, number]) =>
    number === undefined ? books[book] : numbered(books[book], number),
  );
  return t.facts(
    present(
      ayat && t.duas.ayat(ayat),
      t.list(cited),
      grade && grades[grade],
      hadithId && t.hadith.number(hadithId),
    ),
  );
}

/** The ayat and the first book, where there is room for a few words. */
export function shortSourceOf({ ayat, citations }: Sourced): string {
  return sourceOf({ ayat, citations: citations.slice(0, 1) });
}

export function howOften({
  repeat,
  practice,
}: Pick<Dua, 'repeat' | 'practice'>): string | undefined {
  if (repeat === undefined) return undefined;
  const t = strings();
  const times = t.duas.repeat(repeat);
  return practice ? t.duaSources.practices[practice](times) : times;
}
