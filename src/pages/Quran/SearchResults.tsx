import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/plain/ListCard';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { LoadFailedBanner, Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { refText } from '../../services/core/quran/quranOutline';
import type { AyahRef, Outline, Surah, Translation } from '../../services/core/quran/quranOutline';
import { referenceFinder } from '../../services/core/quran/surahSearch';
import { searchQuran } from '../../services/library/quran/search';
import type { Hit } from '../../services/library/quran/search';
import { ayahName } from '../../services/library/quran/surahName';
import { HitRow } from './HitRow';
import { JuzRow, SurahRow } from './rows';
import type { Open } from './rows';

type Result =
  | { kind: 'ayah'; ayah: AyahRef }
  | { kind: 'juz'; juz: number }
  | { kind: 'surah'; surah: Surah }
  | { kind: 'hit'; hit: Hit };

type Props = { outline: Outline; query: string; translation: Translation };

export function SearchResults({ outline, query, translation }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const findReferences = useMemo(() => referenceFinder(outline), [outline]);
  const hits = useLoaded(useCallback(() => searchQuran(query, translation), [query, translation]));

  const results = useMemo((): Result[] => {
    const { ayah, juz, surahs } = findReferences(query);
    return [
      ...(ayah ? [{ kind: 'ayah', ayah } as const] : []),
      ...(juz ? [{ kind: 'juz', juz } as const] : []),
      ...surahs.map((surah) => ({ kind: 'surah', surah }) as const),
      ...(hits.value ?? []).map((hit) => ({ kind: 'hit', hit }) as const),
    ];
  }, [findReferences, query, hits.value]);

  const lookUp: Open = (ref) => navigation.navigate('Reader', { at: refText(ref) });

  function row(result: Result): ReactElement {
    if (result.kind === 'hit') return <HitRow outline={outline} hit={result.hit} onOpen={lookUp} />;
    if (result.kind === 'surah') return <SurahRow surah={result.surah} onOpen={lookUp} />;
    if (result.kind === 'juz') return <JuzRow outline={outline} juz={result.juz} onOpen={lookUp} />;
    return (
      <Row
        icon="book-outline"
        title={ayahName(outline, result.ayah)}
        onPress={() => lookUp(result.ayah)}
        testID={`found-${result.ayah.surah}-${result.ayah.ayah}`}
      />
    );
  }

  if (results.length === 0) {
    if (!hits.value) return <Unloaded loaded={hits} />;
    return <Note testID="nothing-found">{t.quran.nothingFound}</Note>;
  }
  return (
    <>
      <LoadFailedBanner loaded={hits} />
      {hits.value?.[0] && <Note testID="found-count">{t.quran.found(hits.value.length)}</Note>}
      <ListCard
        key={query}
        data={results}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => row(item)}
        testID="search-results"
      />
    </>
  );
}
