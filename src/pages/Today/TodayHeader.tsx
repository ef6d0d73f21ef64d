import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { placeHeading, placeTitle } from '../../services/places/placeTitle';
import type { Place } from '../../services/storage/records/places';
import { SettingsButton } from './SettingsButton';

type Props = { site: Place; pointer: ReactNode; children: ReactNode };

export function TodayHeader({ site, pointer, children }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.line}>
        <Touchable
          aria-label={t.today.changePlace(placeTitle(site))}
          onPress={() => navigation.navigate('Location')}
          style={styles.place}
          testID="today-place"
        >
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {placeHeading(site)}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        {pointer}
        <SettingsButton />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  place: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
