import { useState } from 'react';
import type { ReactElement } from 'react';
import { AnnouncedDate } from '../../components/connected/AnnouncedDate';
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
import { DHUL_HIJJAH } from '../../services/core/calendar/hijri';
import { isCalendarYear } from '../../services/core/calendar/monthGrid';
import { DAY_OF_ADHA } from '../../services/core/fasts/dayKind';
import { formatDayAndYear } from '../../services/i18n/format';
import { linkTo, openLink } from '../../services/navigation/links';
import { EventCard } from './EventCard';

/** Without a Hijri `year`, it is the event's next occurrence. */
export function EventPage({ eventId, year }: { eventId: string; year?: string }): ReactElement {
  const t = useStrings();
  const today = useToday();
  const calendar = useHijriOptions();
  // An answer that puts the event in the past must not turn the page to the next year.
  const [answeredYear, setAnsweredYear] = useState<number>();
  const event = findEvent(eventId);
  if (!event) return <Gone />;

  const shownYear = isCalendarYear(Number(year)) ? Number(year) : answeredYear;
  const occurrence = shownYear
    ? occurrenceIn(shownYear, event, calendar)
    : nextOccurrence(event, today, calendar);
  const isOfAdha = event.month === DHUL_HIJJAH;
  return (
    <Screen title={t.eventTitles[event.id]}>
      <EventCard occurrence={occurrence} today={today} />
      <Card padded>
        <Text testID="event-description">{t.eventDescriptions[event.id]}</Text>
      </Card>
      <EventReminder eventId={event.id} />
      {(isOfAdha || event.id === 'ramadan') && (
        <AnnouncedDate
          title={isOfAdha ? t.moments.whenIsAdha : t.moments.firstFastOf(occurrence.year)}
          hijri={{ year: occurrence.year, month: event.month, day: isOfAdha ? DAY_OF_ADHA : 1 }}
          onAnswer={() => setAnsweredYear(occurrence.year)}
          name="event-date"
        />
      )}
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
