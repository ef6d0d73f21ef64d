import { useCallback, useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { SearchField } from '../../components/plain/SearchField';
import { Unloaded } from '../../components/plain/Unloaded';
import { useColors } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useTranslation } from '../../contexts/quran';
import { useSetting } from '../../contexts/records';
import { useAhead } from '../../contexts/useAhead';
import { useLoaded } from '../../contexts/useLoaded';
import type { Outline } from '../../services/core/quran/quranOutline';
import { translationFor } from '../../services/library/quran/editions';
import { openQuran } from '../../services/library/quran/open';
import { MAX_QUERY_LENGTH, prepareSearch } from '../../services/library/quran/search';
import { Contents } from './Contents';
import { SearchResults } from './SearchResults';

function Finder({ outline }: { outline: Outline }): ReactElement {
  const t = useStrings();
  const { muted } = useColors();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const shown = useTranslation();
  const locale = useSetting('locale');
  const translation = shown === 'off' ? translationFor(locale) : shown;

  useAhead(useCallback(() => prepareSearch(translation), [translation]));

  return (
    <>
      <SearchField
        label={t.quran.search}
        placeholder={t.quran.searchExample}
        placeholderTextColor={muted}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_QUERY_LENGTH}
        clearLabel={t.quran.clearSearch}
        testID="quran-search"
      />
      {query === '' ? (
        <Contents outline={outline} />
      ) : (
        <SearchResults outline={outline} query={query} translation={translation} />
      )}
    </>
  );
}

export function QuranPage(): ReactElement {
  const t = useStrings();
  const outline = useLoaded(openQuran);
  return (
    <Screen title={t.quran.title} body="list">
      {outline.value ? <Finder outline={outline.value} /> : <Unloaded loaded={outline} />}
    </Screen>
  );
}
