import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { HadithRows } from '../../components/connected/HadithRows';
import { Note } from '../../components/plain/Section';
import { Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { searchHadith } from '../../services/library/hadith/search';

type Props = { query: string; titles: Record<number, string> };

export function Found({ query, titles }: Props): ReactElement {
  const t = useStrings();
  const language = t.scriptureIn;
  const found = useLoaded(useCallback(() => searchHadith(query, language), [query, language]));
  if (!found.value) return <Unloaded loaded={found} />;
  const { ids, isSimilar } = found.value;
  if (ids.length === 0)
    return (
      <>
        <Note testID="nothing-found">{t.hadith.nothingFound}</Note>
        <Note>{t.hadith.selection}</Note>
      </>
    );
  const count = t.hadith.count(ids.length);
  return (
    <>
      <Note testID="found-count">{isSimilar ? t.facts([t.quran.similar, count]) : count}</Note>
      <HadithRows key={query} ids={ids} titles={titles} />
    </>
  );
}
