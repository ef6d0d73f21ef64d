import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { notifications } from '../../services/device/notifications/notifications';

/** A maker's battery manager does not reveal its state, so this banner never goes away. */
export function PowerManagerBanner(): ReactElement | null {
  const t = useStrings();
  const openManager = useLoaded(notifications.findPowerManager).value;
  if (!openManager) return null;
  return (
    <Banner
      tone="info"
      message={t.alarms.powerManager}
      action={{ label: t.alarms.openSettings, onPress: openManager }}
      testID="power-manager"
    />
  );
}
