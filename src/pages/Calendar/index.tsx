import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Unloaded } from '../../components/plain/Unloaded';
import { useLoaded } from '../../contexts/useLoaded';
import { firstWeekday } from '../../services/calendar/firstWeekday';
import { Month } from './Month';

export function CalendarPage(): ReactElement {
  const weekStart = useLoaded(firstWeekday);
  return (
    <Screen inTab>
      {weekStart.state === 'ready' ? (
        <Month firstWeekday={weekStart.value} />
      ) : (
        <Unloaded loaded={weekStart} />
      )}
    </Screen>
  );
}
