import type { ReactElement } from 'react';
import { EventReminderCard } from '../../components/connected/EventReminder';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { Note } from '../../components/plain/Section';
import { useHasAnyAlarm, useHasObstacles } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { dateIn } from '../../services/core/basics/zones';
import { EVENT_IDS, upcomingEvents } from '../../services/core/calendar/events';

export function EventRemindersPage(): ReactElement {
  const t = useStrings();
  const now = useMinute();
  const almanac = useAlmanac();
  const hasAnyAlarm = useHasAnyAlarm();
  const warning = useHasObstacles() && hasAnyAlarm && <ObstacleBanners gravestOnly />;
  const coming = almanac && upcomingEvents(dateIn(almanac.site.timezone, now), almanac.calendar);
  return (
    <Screen title={t.eventReminders.title} footer={warning}>
      <Note>{t.eventReminders.intro}</Note>
      {(coming?.map(({ event }) => event.id) ?? EVENT_IDS).map((id) => (
        <EventReminderCard key={id} eventId={id} title={t.eventTitles[id]} />
      ))}
    </Screen>
  );
}
