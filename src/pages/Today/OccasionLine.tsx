import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { TOUCH_TARGET, space, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { requireContent } from '../../services/content/loadContent';
import type { Occasion } from '../../services/core/fasts/season';
import { DUA_BOOK } from '../../services/library/duas/files';
import type { DuaBook } from '../../services/library/duas/files';

const DUAS: Record<Occasion['id'], string> = {
  oddNight: 'ramadan-laylatAlQadr',
  eidAlFitr: 'ramadan-newMoon',
  arafah: 'afterPrayer-oneness',
  // The Quran gives it for the days of Hajj.
  eidAlAdha: 'ramadan-bothWorlds',
  ashura: 'ramadan-repentance',
};

const load = (): Promise<DuaBook> => requireContent(DUA_BOOK);

type Props = { occasion: Occasion | undefined; onNight: boolean };

function Line({ occasion: { id }, onNight }: Props & { occasion: Occasion }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  // A build can lack some of the duas.
  const dua = useLoaded(load).value?.duas.find((each) => each.id === DUAS[id]);
  const isLarge = useLargeText();
  const ink = onNight ? 'onNight' : 'accent';
  return (
    <View style={[styles.line, !isLarge && styles.close]} testID="occasion">
      <Text variant="label" color={onNight ? 'onNight' : 'text'} style={styles.name}>
        {id === 'oddNight' ? t.now.oddNight : t.eventTitles[id]}
      </Text>
      {dua && (
        <Touchable
          filled
          onPress={() => navigation.navigate('DuaDetail', { id: dua.id })}
          style={styles.link}
          testID="occasion-dua"
        >
          <Text variant="strong" color={ink}>
            {t.now.dua}
          </Text>
          <Icon name="chevron-forward" color={ink} size={18} />
        </Touchable>
      )}
    </View>
  );
}

/** The last line of the large card, on a day or night that is special. */
export function OccasionLine({ occasion, onNight }: Props): ReactElement | null {
  return occasion ? <Line occasion={occasion} onNight={onNight} /> : null;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: TOUCH_TARGET,
  },
  close: { marginVertical: -space.sm },
  name: { flexGrow: 1, flexBasis: '50%', paddingVertical: space.xs },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
