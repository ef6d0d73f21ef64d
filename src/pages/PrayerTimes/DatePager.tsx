import type { ReactElement } from 'react';
import { TabPager } from '../../components/plain/TabPager';
import { useStrings } from '../../contexts/language';
import type { PlaceAlmanac } from '../../services/almanac';
import type { CalendarDay } from '../../services/core/calendarDay';
import { toHijri } from '../../services/core/hijri';
import { formatDayAndYear, formatHijri } from '../../services/i18n/format';
import { placeTitle } from '../../services/i18n/placeTitle';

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
      heading={placeTitle(almanac.site)}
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
