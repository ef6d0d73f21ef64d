import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Section } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import type { Occurrence } from '../../services/core/calendar/events';
import { formatEventDate, formatTimeToEvent } from '../../services/i18n/calendarText';

type Props = {
  title: string;
  occurrences: Occurrence[];
  today: CalendarDay;
  onPress: (occurrence: Occurrence) => void;
};

export function EventList({ title, occurrences, today, onPress }: Props): ReactElement {
  const t = useStrings();
  return (
    <Section title={title}>
      <Card testID="event-list">
        {occurrences.map((occurrence) => {
          const { id, isNight } = occurrence.event;
          const timeLeft = formatTimeToEvent(occurrence, today);
          const date = formatEventDate(occurrence);
          return (
            <Row
              key={id}
              icon={isNight ? 'moon-outline' : 'star-outline'}
              title={t.eventTitles[id]}
              detail={timeLeft ? t.facts([date, timeLeft]) : date}
              onPress={() => onPress(occurrence)}
              testID={`event-${id}`}
            />
          );
        })}
      </Card>
    </Section>
  );
}
