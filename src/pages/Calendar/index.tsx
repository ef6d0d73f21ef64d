import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Message } from '../../components/plain/Message';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { firstWeekday } from '../../services/firstWeekday';
import { Month } from './Month';

export function CalendarPage(): ReactElement {
  const t = useStrings();
  const weekStart = useLoaded(firstWeekday);
  return (
    <Screen inTab>
      {weekStart.state === 'ready' && <Month firstWeekday={weekStart.value} />}
      {weekStart.state === 'failed' && (
        <Message
          icon="calendar-outline"
          title={t.calendar.failedTitle}
          body={t.calendar.failedBody}
          actionLabel={t.tryAgain}
          onAction={weekStart.retry}
        />
      )}
    </Screen>
  );
}
