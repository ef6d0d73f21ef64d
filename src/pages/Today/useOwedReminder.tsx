import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { toHijri } from '../../services/core/calendar/hijri';
import { owedFasts } from '../../services/core/fasts/owedFasts';
import { ramadanOf } from '../../services/core/fasts/ramadan';
import { SHABAN } from '../../services/core/fasts/season';
import { formatDay } from '../../services/i18n/format';
import { setFields } from '../../services/storage/record';
import { fastOptions } from '../../services/storage/records/fasts';
import type { PlaceAlmanac } from '../../services/times/almanac';

/** Once in each Sha'ban, while there is still time to make them up. */
export function useOwedReminder(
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
