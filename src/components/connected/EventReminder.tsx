import type { ReactElement } from 'react';
import { useAlarm, useHasObstacles } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { EVENT_ALARMS, MAX_DAYS_BEFORE } from '../../services/core/alarms/alarms';
import type { EventId } from '../../services/core/calendar/events';
import { changeAlarm } from '../../services/storage/records/alarms';
import { Card } from '../plain/Card';
import { StepperRow } from '../plain/StepperRow';
import { AlarmSwitch } from './AlarmSwitch';
import { ObstacleBanners } from './ObstacleBanners';

export function EventReminderCard({
  eventId,
  title,
}: {
  eventId: EventId;
  title: string;
}): ReactElement {
  const t = useStrings();
  const alarm = useAlarm(EVENT_ALARMS[eventId]);
  return (
    <Card>
      <AlarmSwitch alarm={alarm} title={title} testID={`remind-${eventId}`} />
      {alarm.enabled && (
        <StepperRow
          label={t.eventReminders.daysBefore}
          lessLabel={t.eventReminders.later}
          moreLabel={t.eventReminders.earlier}
          value={alarm.daysBefore}
          min={0}
          max={MAX_DAYS_BEFORE}
          onChange={(daysBefore) => changeAlarm(alarm, { daysBefore })}
          testID={`remind-days-${eventId}`}
        />
      )}
    </Card>
  );
}

/** For an event's own page. */
export function EventReminder({ eventId }: { eventId: EventId }): ReactElement {
  const t = useStrings();
  const { enabled } = useAlarm(EVENT_ALARMS[eventId]);
  const hasObstacles = useHasObstacles();
  return (
    <>
      <EventReminderCard eventId={eventId} title={t.eventReminders.remindMe} />
      {enabled && hasObstacles && <ObstacleBanners gravestOnly />}
    </>
  );
}
