import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { notifications } from '../../services/device/notifications/notifications';

/** A maker's battery manager does not reveal its state, so this is advice and stays. */
export function PowerManagerBanner(): ReactElement | null {
  const t = useStrings();
  const [manager, setManager] = useState<{ open?: () => Promise<void> }>({});
  useEffect(() => {
    notifications.findPowerManager().then(
      (open) => setManager({ open }),
      () => setManager({}),
    );
  }, []);
  if (!manager.open) return null;
  return (
    <Banner
      tone="info"
      message={t.alarms.powerManager}
      action={{ label: t.alarms.openSettings, onPress: manager.open }}
      testID="power-manager"
    />
  );
}
