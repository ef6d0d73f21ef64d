import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useField } from '../../contexts/records';
import { askPermissionAndSync } from '../../services/alarms/actions';
import type { Prayer } from '../../services/core/prayers';
import { t } from '../../services/i18n/en';
import { updateRecord } from '../../services/storage/records';

const MODES = {
  off: { icon: 'notifications-off-outline', color: 'muted', following: 'notify' },
  notify: { icon: 'notifications-outline', color: 'accent', following: 'azan' },
  azan: { icon: 'volume-high', color: 'accent', following: 'off' },
} as const;

export const Bell = memo(function Bell({ prayer }: { prayer: Prayer }): ReactElement {
  const mode = useField('bells', prayer);
  const { icon, color, following } = MODES[mode];
  const cycle = (): void => {
    updateRecord('bells', { [prayer]: following });
    if (mode === 'off') void askPermissionAndSync();
  };
  return (
    <Touchable
      aria-label={t.prayerTimes.bellLabel(t.names[prayer], t.prayerTimes.bells[mode])}
      onPress={cycle}
      style={styles.bell}
      testID={`bell-${prayer}`}
    >
      <Icon name={icon} color={color} />
      <Text variant="tag" color={color}>
        {t.prayerTimes.bells[mode]}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
