import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStrings } from '../../contexts/language';
import { ringing, stopRinging } from '../../services/device/tabRinger.web';
import { Button } from '../plain/Button';
import { Sheet } from '../plain/Sheet';
import { Text } from '../plain/Text';

export function RingingSheet(): ReactElement | null {
  const t = useStrings();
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
