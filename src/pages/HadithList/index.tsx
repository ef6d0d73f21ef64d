import type { ReactElement } from 'react';
import { Gone } from '../../components/connected/Gone';
import { HadithRows } from '../../components/connected/HadithRows';
import { Screen } from '../../components/connected/Screen';
import { Absent } from '../../components/plain/Absent';
import { Unloaded } from '../../components/plain/Unloaded';
import { useHadithIndex } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { COLLECTIONS } from '../../services/library/hadith/files';

export function HadithListPage(params: { collection: string }): ReactElement {
  const t = useStrings();
  const index = useHadithIndex();
  const collection = COLLECTIONS.find((name) => name === params.collection);
  if (!collection) return <Gone />;
  return (
    <Screen title={t.hadith.collections[collection]} body="list">
      {index.state !== 'ready' ? (
        <Unloaded loaded={index} />
      ) : index.value ? (
        <HadithRows
          ids={index.value.lists[collection]}
          titles={index.value.titles}
          numbered={collection === 'nawawi'}
        />
      ) : (
        <Absent what="hadith" />
      )}
    </Screen>
  );
}
