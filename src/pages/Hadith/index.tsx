import { useCallback, useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Absent } from '../../components/plain/Absent';
import { SearchField } from '../../components/plain/SearchField';
import { Unloaded } from '../../components/plain/Unloaded';
import { useHadithIndex } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { useAhead } from '../../contexts/useAhead';
import { MAX_HADITH_QUERY } from '../../services/core/devotions/hadithSearch';
import type { HadithIndex } from '../../services/library/hadith/hadith';
import { prepareHadithSearch } from '../../services/library/hadith/search';
import { Collections } from './Collections';
import { Found } from './Found';

function Finder({ index }: { index: HadithIndex }): ReactElement {
  const t = useStrings();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  useAhead(useCallback(() => prepareHadithSearch(t.scriptureIn), [t.scriptureIn]));
  return (
    <>
      <SearchField
        label={t.hadith.search}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_HADITH_QUERY}
        clearLabel={t.hadith.clearSearch}
        testID="hadith-search"
      />
      {query === '' ? <Collections index={index} /> : <Found query={query} titles={index.titles} />}
    </>
  );
}

export function HadithPage(): ReactElement {
  const t = useStrings();
  const index = useHadithIndex();
  return (
    <Screen title={t.hadith.title} body="list">
      {index.state !== 'ready' ? (
        <Unloaded loaded={index} />
      ) : index.value ? (
        <Finder index={index.value} />
      ) : (
        <Absent what="hadith" />
      )}
    </Screen>
  );
}
