import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useFastQuestion } from '../../components/connected/useFastQuestion';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import type { CalendarDay, Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { RAMADAN, isAnnounced, toHijri } from '../../services/core/calendar/hijri';
import { dateBegun } from '../../services/core/fasts/afterMaghrib';
import type { EidPrompt } from '../../services/core/fasts/moonSighting';
import { owedFasts } from '../../services/core/fasts/owedFasts';
import { ramadanOf } from '../../services/core/fasts/ramadan';
import { SHABAN } from '../../services/core/fasts/season';
import { formatDay } from '../../services/i18n/format';
import { awaitsOffer } from '../../services/places/timetableOffer';
import { setFields } from '../../services/storage/record';
import { fastOptions } from '../../services/storage/records/fasts';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { EidQuestion } from './EidQuestion';
import { usePlaceQuestion } from './PlaceNotices';
import { TimetableOffer } from './TimetableOffer';
import { useAlarmQuestion } from './useAlarmQuestion';
import { useCalendarOffer } from './useCalendarOffer';
import { useFirstFastQuestion } from './useFirstFastQuestion';
import { useTableEnding } from './useTableEnding';

/** Once in each Sha'ban, while there is still time to make them up. */
function useOwedReminder(
  { calendar, fasts }: PlaceAlmanac,
  today: CalendarDay,
): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigation();
  const options = useRecord(fastOptions);
  const { year, month } = toHijri(today, calendar);
  const isDue = month === SHABAN && options.toldOwedIn !== year;
  const left = useMemo(
    () => (isDue ? owedFasts(fasts.marks, options, today, calendar).left : 0),
    [isDue, fasts, options, today, calendar],
  );
  if (left === 0) return null;
  const close = (): void => setFields(fastOptions, { toldOwedIn: year });
  const open = (): void => {
    close();
    navigation.navigate('Fasts');
  };
  return (
    <Banner
      key="owed"
      tone="info"
      title={t.fasts.owed(left)}
      message={t.fasts.owedInShaban(formatDay(ramadanOf(year, calendar).start))}
      action={{ label: t.fasts.title, onPress: open }}
      dismiss={{ label: t.ok, onPress: close }}
      testID="owed-reminder"
    />
  );
}

/** The one thing that Today asks: first what puts its times in doubt, then what will not wait. */
export function useQuestion(
  almanac: PlaceAlmanac,
  now: Instant,
  eid: EidPrompt | undefined,
): ReactElement | undefined {
  const { site, calendar } = almanac;
  const today = dateIn(site.timezone, now);
  const firstFast = useFirstFastQuestion(today, calendar);
  const isFirstFastKnown = isAnnounced(toHijri(today, calendar).year, RAMADAN, calendar);
  const calendarOffer = useCalendarOffer(almanac, today);
  const questions = [
    usePlaceQuestion(site, now),
    eid?.kind === 'ask' && <EidQuestion key="eid" prompt={eid} zone={site.timezone} now={now} />,
    useAlarmQuestion(almanac, now),
    !isFirstFastKnown && firstFast,
    useFastQuestion(dateBegun(now, almanac)),
    awaitsOffer(site) && <TimetableOffer key="timetable" almanac={almanac} />,
    useTableEnding(almanac, now),
    useOwedReminder(almanac, today),
    !eid && calendarOffer,
    // Once answered, it stays only to be undone.
    firstFast,
  ];
  return questions.find((question) => !!question);
}
