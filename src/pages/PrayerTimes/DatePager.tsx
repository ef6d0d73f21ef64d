import type { ReactElement } from 'react';
import { TabPager } from '../../components/plain/TabPager';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { toHijri } from '../../services/core/calendar/hijri';
import { formatDayAndYear, formatHijri } from '../../services/i18n/format';
import { placeHeading } from '../../services/places/placeTitle';
import type { PlaceAlmanac } from '../../services/times/almanac';

type Props = {
  date: CalendarDay;
  almanac: PlaceAlmanac;
  onPage: (days: number) => void;
  onBackToToday?: () => void;
};

export function DatePager({ date, almanac, ...paging }: Props): ReactElement {
  const t = useStrings();
  return (
    <TabPager
      heading={placeHeading(almanac.site)}
      todayLabel={t.today.title}
      title={formatDayAndYear(date)}
      subtitle={formatHijri(toHijri(date, almanac.calendar))}
      previous={{ label: t.prayerTimes.previousDay, testID: 'previous-day' }}
      next={{ label: t.prayerTimes.nextDay, testID: 'next-day' }}
      testID="pager-date"
      {...paging}
    />
  );
}
