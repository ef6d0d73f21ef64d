import { useState } from 'react';
import type { ReactElement } from 'react';
import { EventReminderCard } from '../../components/connected/EventReminder';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { Note } from '../../components/plain/Section';
import { useHasAnyAlarm, useHasObstacles } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useEvents } from '../../contexts/events';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { dateIn } from '../../services/core/basics/zones';
import { EVENTS, upcomingEvents } from '../../services/core/calendar/events';
import { alarms } from '../../services/storage/records/alarms';

export function EventRemindersPage(): ReactElement {
  const t = useStrings();
  const now = useMinute();
  const almanac = useAlmanac();
  const hasAnyAlarm = useHasAnyAlarm();
  const warning = useHasObstacles() && hasAnyAlarm && <ObstacleBanners gravestOnly />;
  const shown = useEvents();
  // One that was on as the page opened can be switched off here, whatever the calendar shows.
  const [wereOn] = useState(() => alarms.get().flatMap(({ id, enabled }) => (enabled ? id : [])));
  const events = EVENTS.filter((event) => shown.includes(event) || wereOn.includes(event.id));
  const coming =
    almanac && upcomingEvents(dateIn(almanac.site.timezone, now), almanac.calendar, events);
  return (
    <Screen title={t.eventReminders.title} footer={warning}>
      <Note>{t.eventReminders.intro}</Note>
      {(coming?.map(({ event }) => event) ?? events).map(({ id }) => (
        <EventReminderCard key={id} eventId={id} title={t.eventTitles[id]} />
      ))}
    </Screen>
  );
}
