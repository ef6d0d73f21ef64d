import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '../../components/plain/List';
import { radius, themedStyles } from '../../components/theme';
import type { AyahRef, Outline, Surah } from '../../services/core/quran/quranOutline';
import type { SurahText } from '../../services/library/quran/surahText';
import { AyahRow } from './AyahRow';
import { SurahEnd, SurahHead } from './SurahEnds';
import { HEAD, useAyahScrolling } from './useAyahScrolling';
import type { Memorising } from './useMemorising';
import type { ReadingCursor } from './useReadingCursor';

type Props = {
  outline: Outline;
  surah: Surah;
  text: SurahText;
  textSize: number;
  memorising: Memorising;
  cursor: ReadingCursor;
  recited: AyahRef | undefined;
  isReciting: boolean;
  onListen: (ref: AyahRef) => void;
  onTurn: (surah: number) => void;
};

export function AyahList(props: Props): ReactElement {
  const { outline, surah, text, textSize, memorising, cursor, recited, onListen, onTurn } = props;
  const styles = useStyles();
  const recitedAyah = recited?.surah === surah.number ? recited.ayah : undefined;
  const scrolling = useAyahScrolling(surah, cursor, props.isReciting ? recitedAyah : undefined);

  return (
    <View style={styles.page}>
      <List
        holdsStill
        {...scrolling}
        keyExtractor={String}
        getItemType={(row) => (row === HEAD ? 'head' : 'ayah')}
        renderItem={({ item: ayah }) =>
          ayah === HEAD ? (
            <SurahHead surah={surah} text={text} textSize={textSize} />
          ) : (
            <AyahRow
              outline={outline}
              at={{ surah: surah.number, ayah }}
              text={text}
              textSize={textSize}
              isRecited={ayah === recitedAyah}
              cover={memorising.coverOf(surah.firstId + ayah - 1)}
              onListen={onListen}
            />
          )
        }
        ListFooterComponent={<SurahEnd outline={outline} surah={surah} onTurn={onTurn} />}
        testID="ayat"
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
}));
