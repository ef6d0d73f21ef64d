import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/plain/ListCard';
import { Note } from '../../components/plain/Section';
import { LoadFailedBanner, Unloaded } from '../../components/plain/Unloaded';
import { useStrings } from '../../contexts/language';
import { usePrinted } from '../../contexts/prints';
import { useSetting } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import { idOf, refText } from '../../services/core/quran/quranOutline';
import type { Outline, Translation } from '../../services/core/quran/quranOutline';
import { referenceFinder } from '../../services/core/quran/referenceSearch';
import type { Reference, References } from '../../services/core/quran/referenceSearch';
import { translationFor } from '../../services/library/quran/editions';
import { NO_HITS, searchQuran } from '../../services/library/quran/search';
import type { Hit, Hits } from '../../services/library/quran/search';
import { surahName } from '../../services/library/quran/surahName';
import { HitRow } from './HitRow';
import { ReferenceRow } from './ReferenceRow';
import type { Open } from './rows';

type Result = Reference | { kind: 'hit'; hit: Hit };

/** What was named, then whole words, then surahs that may be meant, then similar words. */
function inOrder(outline: Outline, { sure, maybe }: References, found: Hits): Result[] {
  const hits = found.hits.map((hit): Result => ({ kind: 'hit', hit }));
  const surahs = maybe.map((surah): Result => ({ kind: 'surah', surah }));
  const isFirstHit = (named: Reference): boolean =>
    named.kind === 'ayah' && idOf(outline, named.ayah) === found.hits[0]?.id;
  return [
    ...sure.filter((named) => !isFirstHit(named)),
    ...(found.isSimilar ? [...surahs, ...hits] : [...hits, ...surahs]),
  ];
}

type Props = { outline: Outline; query: string; translation: Translation };

export function SearchResults({ outline: unprinted, query, translation }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const locale = useSetting('locale');
  const outline = usePrinted(unprinted);
  const findReferences = useMemo(
    () => referenceFinder(outline, [locale, translation, 'en']),
    [outline, locale, translation],
  );
  const references = useMemo(() => findReferences(query), [findReferences, query]);
  const { beyond } = references;
  const found = useLoaded(
    useCallback(async () => {
      const words = references.isWhole
        ? NO_HITS
        : await searchQuran(query, translation, translationFor(locale));
      // Beside what was named, similar words are only noise.
      return words.isSimilar && references.sure.length > 0 ? NO_HITS : words;
    }, [references, query, translation, locale]),
  );
  const results = useMemo(
    // A surah that may be meant waits to learn its place, so that no row moves under a finger.
    () =>
      found.state === 'loading'
        ? references.sure
        : inOrder(outline, references, found.value ?? NO_HITS),
    [outline, references, found],
  );

  const lookUp: Open = (ref) => navigation.navigate('Reader', { at: refText(ref) });
  const problem =
    beyond && t.quran.beyond[beyond.kind](beyond.last, beyond.surah ? surahName(beyond.surah) : '');

  if (results.length === 0) {
    if (!found.value) return <Unloaded loaded={found} />;
    return <Note testID="nothing-found">{problem ?? t.quran.nothingFound}</Note>;
  }
  const { hits, isSimilar } = found.value ?? NO_HITS;
  return (
    <>
      <LoadFailedBanner loaded={found} />
      {problem && <Note testID="beyond">{problem}</Note>}
      {hits.length > 0 && (
        <Note testID="found-count">
          {isSimilar
            ? t.facts([t.quran.similar, t.quran.ayat(hits.length)])
            : t.quran.found(hits.length)}
        </Note>
      )}
      <ListCard<Result>
        key={query}
        data={results}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === 'hit' ? (
            <HitRow outline={outline} hit={item.hit} onOpen={lookUp} />
          ) : (
            <ReferenceRow outline={outline} reference={item} onOpen={lookUp} />
          )
        }
        testID="search-results"
      />
    </>
  );
}
