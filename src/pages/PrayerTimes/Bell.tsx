import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useField } from '../../contexts/records';
import { askPermissionAndSync } from '../../services/alarms/actions';
import type { Prayer } from '../../services/core/times/prayers';
import { bells, setBell } from '../../services/storage/records/bells';

const MODES = {
  off: { icon: 'notifications-off-outline', color: 'muted', following: 'notify' },
  notify: { icon: 'notifications-outline', color: 'accent', following: 'azan' },
  vibrate: { icon: 'phone-portrait-outline', color: 'accent', following: 'azan' },
  azan: { icon: 'volume-high', color: 'accent', following: 'off' },
} as const;

export const Bell = memo(function Bell({ prayer }: { prayer: Prayer }): ReactElement {
  const t = useStrings();
  const mode = useField(bells, prayer);
  const { icon, color, following } = MODES[mode];
  const cycle = (): void => {
    setBell(prayer, following);
    if (mode === 'off') void askPermissionAndSync();
  };
  return (
    <Touchable
      aria-label={t.alarms.bellLabel(t.names[prayer], t.alarms.bells[mode])}
      onPress={cycle}
      style={styles.bell}
      testID={`bell-${prayer}`}
    >
      <Icon name={icon} color={color} />
      <Text variant="tag" color={color}>
        {t.alarms.bells[mode]}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bell: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
