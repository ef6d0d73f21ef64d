import type { ReactElement } from 'react';
import { EventReminder } from '../../components/connected/EventReminder';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { Text } from '../../components/plain/Text';
import { useHijriOptions, useToday } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { findEvent, nextOccurrence, occurrenceIn } from '../../services/core/calendar/events';
import { isCalendarYear } from '../../services/core/calendar/monthGrid';
import { formatDayAndYear } from '../../services/i18n/format';
import { linkTo, openLink } from '../../services/navigation/links';
import { EventCard } from './EventCard';

/** Without a Hijri `year`, it is the event's next occurrence. */
export function EventPage({ eventId, year }: { eventId: string; year?: string }): ReactElement {
  const t = useStrings();
  const today = useToday();
  const calendar = useHijriOptions();
  const event = findEvent(eventId);
  if (!event) return <Gone />;

  const occurrence = isCalendarYear(Number(year))
    ? occurrenceIn(Number(year), event, calendar)
    : nextOccurrence(event, today, calendar);
  return (
    <Screen title={t.eventTitles[event.id]}>
      <EventCard occurrence={occurrence} today={today} />
      <Card padded>
        <Text testID="event-description">{t.eventDescriptions[event.id]}</Text>
      </Card>
      <EventReminder eventId={event.id} />
      <Card>
        {[...new Set([occurrence.beginsOn, occurrence.date])].map((date) => (
          <Row
            key={date}
            icon="time-outline"
            title={t.calendar.dayTimes}
            detail={formatDayAndYear(date)}
            onPress={() => openLink(linkTo('PrayerTimes', { date }))}
            testID="event-times"
          />
        ))}
      </Card>
      <Note>{t.calendar.forecast}</Note>
    </Screen>
  );
}
