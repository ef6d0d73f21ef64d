import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/plain/ListCard';
import { Segments } from '../../components/plain/Segments';
import { useStrings } from '../../contexts/language';
import { usePrinted } from '../../contexts/prints';
import type { Outline } from '../../services/core/quran/quranOutline';
import { startReading } from '../../services/library/quran/position';
import { JuzRow, SurahRow } from './rows';
import type { Open } from './rows';

const LISTS = ['surahs', 'juz'] as const;

export function Contents(props: { outline: Outline }): ReactElement {
  const outline = usePrinted(props.outline);
  const t = useStrings();
  const navigation = useNavigation();
  const [chosen, choose] = useState<(typeof LISTS)[number]>('surahs');
  const list = useDeferredValue(chosen);
  const read: Open = (ref) => {
    startReading(outline, ref);
    navigation.navigate('Reader');
  };

  return (
    <>
      <Segments
        label={t.quran.lists.label}
        name="list"
        options={LISTS}
        describe={(option) => t.quran.lists[option]}
        value={chosen}
        onChange={choose}
      />
      {list === 'surahs' ? (
        <ListCard
          key={list}
          data={outline.surahs}
          renderItem={({ item }) => <SurahRow surah={item} onOpen={read} />}
          testID="surahs"
        />
      ) : (
        <ListCard
          key={list}
          data={outline.juzStarts}
          renderItem={({ index }) => <JuzRow outline={outline} juz={index + 1} onOpen={read} />}
          testID="juz"
        />
      )}
    </>
  );
}
