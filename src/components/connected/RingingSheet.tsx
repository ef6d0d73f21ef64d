import { useEffect, useReducer } from 'react';
import type { ReactElement } from 'react';
import { useAlarmStatus } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { canSnooze, snoozeRing, stopRing } from '../../services/alarms/answers';
import { isReminder } from '../../services/core/alarms/notices';
import { isAudible } from '../../services/core/alarms/sounds';
import { MINUTE } from '../../services/core/basics/calendarDay';
import { openLink } from '../../services/navigation/links';
import { Banner } from '../plain/Banner';
import { Button } from '../plain/Button';
import { Sheet } from '../plain/Sheet';
import { Text } from '../plain/Text';

export function RingingSheet(): ReactElement | null {
  const t = useStrings();
  const { ringing: notice } = useAlarmStatus();
  // Snooze can run out at any minute. `useMinute` needs a navigator, and this is outside them.
  const [, drawAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = notice && setTimeout(drawAgain, MINUTE - (Date.now() % MINUTE));
    return () => clearTimeout(timer);
  });
  if (!notice) return null;
  const stop = (): void => void stopRing(notice);
  const snooze = canSnooze(notice) ? (): void => void snoozeRing(notice) : undefined;
  const open = (): void => {
    stop();
    openLink(notice.link);
  };
  return (
    // A half-asleep tap beside the sheet is no proof of being up.
    <Sheet isUrgent title={notice.title} onClose={snooze ?? stop}>
      <Text color="muted">{notice.body}</Text>
      {notice.isMute && <Banner message={t.settings.previewFailed} testID="ring-mute" />}
      {isReminder(notice) && <Button label={t.alarms.open} onPress={open} testID="open-ringing" />}
      <Button
        kind={isReminder(notice) ? 'secondary' : 'primary'}
        label={!isAudible(notice.sound) || isReminder(notice) ? t.ok : t.stop}
        onPress={stop}
        testID="stop-ringing"
      />
      {snooze && <Button kind="secondary" label={t.snooze} onPress={snooze} testID="snooze" />}
    </Sheet>
  );
}
