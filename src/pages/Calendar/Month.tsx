import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { HijriAdjustRow } from '../../components/connected/HijriAdjustRow';
import { useMovedOutQuestion } from '../../components/connected/useFastQuestion';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { TabPager } from '../../components/plain/TabPager';
import { useHijriOptions, useToday } from '../../contexts/dates';
import { useEvents } from '../../contexts/events';
import { useStrings } from '../../contexts/language';
import { useIsDrawn } from '../../contexts/useIsDrawn';
import { addDays } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { upcomingEvents } from '../../services/core/calendar/events';
import type { Occurrence } from '../../services/core/calendar/events';
import { firstOfMonth, toHijri } from '../../services/core/calendar/hijri';
import { addMonths, daysOfMonth, isCalendarYear } from '../../services/core/calendar/monthGrid';
import type { GridDay, HijriMonth } from '../../services/core/calendar/monthGrid';
import { ramadanFor } from '../../services/core/fasts/ramadan';
import { isInSeason } from '../../services/core/fasts/season';
import { formatHijriMonth, formatMonthSpan } from '../../services/i18n/calendarText';
import { formatHijri } from '../../services/i18n/format';
import { linkTo, openLink } from '../../services/navigation/links';
import { EventList } from './EventList';
import { MonthGrid } from './MonthGrid';
import { ShiaDatesRow } from './ShiaDatesRow';

const LISTED_EVENTS = 5;

export function Month({ firstWeekday }: { firstWeekday: number }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const today = useToday();
  const calendar = useHijriOptions();
  const events = useEvents();
  const movedOut = useMovedOutQuestion();
  const isDrawn = useIsDrawn();
  const hijriToday = toHijri(today, calendar);
  const { year: thisYear, month: thisMonth } = hijriToday;

  // Until another month is chosen, the page follows today's.
  const [chosen, setChosen] = useState<HijriMonth>();
  const page = useCallback(
    (months: number) =>
      setChosen((last) => {
        const next = addMonths(last ?? { year: thisYear, month: thisMonth }, months);
        if (next.year === thisYear && next.month === thisMonth) return undefined;
        return isCalendarYear(next.year) ? next : last;
      }),
    [thisYear, thisMonth],
  );
  const month = chosen ?? { year: thisYear, month: thisMonth };
  const isCurrent = month.year === thisYear && month.month === thisMonth;
  const days = daysOfMonth(month, calendar, events);
  const first = firstOfMonth(month.year, month.month, calendar);
  const isOutOfRange = (months: number): boolean => !isCalendarYear(addMonths(month, months).year);

  // The list reaches as far for everyone, so that added nights do not push Eid off it.
  const listedFrom = (from: CalendarDay): Occurrence[] => {
    const last = upcomingEvents(from, calendar)[LISTED_EVENTS - 1]?.date ?? from;
    return upcomingEvents(from, calendar, events).filter(({ date }) => date <= last);
  };

  const openEvent = ({ event, year }: Occurrence): void =>
    navigation.navigate('Event', { eventId: event.id, year: String(year) });
  const openDay = ({ date, occurrence }: GridDay): void => {
    if (occurrence) return openEvent(occurrence);
    openLink(linkTo('PrayerTimes', { date }));
  };

  return (
    <>
      <TabPager
        heading={t.calendar.title}
        todayLabel={t.calendar.todayIs(formatHijri(hijriToday))}
        onBackToToday={isCurrent ? undefined : () => setChosen(undefined)}
        title={formatHijriMonth(month)}
        subtitle={formatMonthSpan(first, addDays(first, days.length - 1))}
        previous={{
          label: t.calendar.previousMonth,
          testID: 'previous-month',
          disabled: isOutOfRange(-1),
        }}
        next={{ label: t.calendar.nextMonth, testID: 'next-month', disabled: isOutOfRange(1) }}
        onPage={page}
        testID="pager-month"
      />
      <MonthGrid
        month={month}
        days={days}
        today={today}
        firstWeekday={firstWeekday}
        onPage={page}
        onPress={openDay}
      />
      <Card>
        <Row
          icon="checkmark-circle-outline"
          title={t.fasts.title}
          detail={t.fasts.detail}
          onPress={() => navigation.navigate('Fasts')}
          testID="calendar-fasts"
        />
        {!isInSeason(today, calendar) && (
          <Row
            icon="calendar-outline"
            title={t.timetable.title}
            onPress={() => navigation.navigate('Timetable')}
            testID="calendar-timetable"
          />
        )}
      </Card>
      {isDrawn && (
        <>
          <EventList
            title={
              isCurrent ? t.calendar.comingNext : t.calendar.comingFrom(formatHijriMonth(month))
            }
            occurrences={listedFrom(isCurrent ? today : first)}
            today={today}
            onPress={openEvent}
          />
          <Card>
            <HijriAdjustRow ramadanStart={ramadanFor(today, calendar).start} />
            <ShiaDatesRow />
          </Card>
          {movedOut}
          <Note>{t.calendar.forecast}</Note>
        </>
      )}
    </>
  );
}
