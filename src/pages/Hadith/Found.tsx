import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { HadithRows } from '../../components/connected/HadithRows';
import { Note } from '../../components/plain/Section';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { searchHadith } from '../../services/library/hadith/hadith';

type Props = { query: string; titles: Record<number, string> };

export function Found({ query, titles }: Props): ReactElement {
  const t = useStrings();
  const found = useLoaded(useCallback(() => searchHadith(query), [query]));
  if (!found.value) return <Unloaded loaded={found} />;
  if (found.value.length === 0) return <Note testID="nothing-found">{t.hadith.nothingFound}</Note>;
  return (
    <>
      <Note testID="found-count">{t.hadith.count(found.value.length)}</Note>
      <HadithRows key={query} ids={found.value} titles={titles} />
    </>
  );
}
