import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ringing, stopRinging } from '../services/device/tabRinger.web';
import { t } from '../services/i18n/en';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function RingingSheet(): ReactElement | null {
  const { notice } = useStore(ringing);
  if (!notice) return null;
  return (
    <Sheet title={notice.title} onClose={stopRinging}>
      <Text color="muted">{notice.body}</Text>
      <Button
        label={notice.sound === 'silent' ? t.ok : t.stop}
        onPress={stopRinging}
        testID="stop-ringing"
      />
    </Sheet>
  );
}
