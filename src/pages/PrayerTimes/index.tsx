import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { NoPlace } from '../../components/NoPlace';
import { ObstacleBanners } from '../../components/ObstacleBanners';
import { Screen } from '../../components/Screen';
import { Note } from '../../components/Section';
import { EstimateNote, OtherClockNote } from '../../components/TimeNotes';
import { useMinute } from '../../contexts/clock';
import { useAlmanac, useRecord } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import { addDays } from '../../services/core/calendarDay';
import { dayTimes } from '../../services/core/dayTimes';
import { nextPrayer } from '../../services/core/nextPrayer';
import { TIME_NAMES } from '../../services/core/prayers';
import { dateIn } from '../../services/core/zones';
import { t } from '../../services/i18n/en';
import { hasAnyBell } from '../../services/storage/selectors';
import type { PlaceAlmanac } from '../../services/storage/selectors';
import { DatePager } from './DatePager';
import { Swipeable } from './Swipeable';
import { TimeRow } from './TimeRow';

function DayAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const { site, calculation } = almanac;
  const now = useMinute();
  const format = useTimeFormat(site.timezone);
  const bells = useRecord('bells');
  const [daysAhead, setDaysAhead] = useState(0);
  const page = useCallback((days: number) => setDaysAhead((ahead) => ahead + days), []);

  const date = addDays(dateIn(site.timezone, now), daysAhead);
  const times = dayTimes(site, date, calculation);
  const next = nextPrayer(now, almanac);
  return (
    <>
      <DatePager date={date} almanac={almanac} daysAhead={daysAhead} onChange={setDaysAhead} />
      <Swipeable onSwipe={page}>
        <Card>
          {TIME_NAMES.map((name) => (
            <TimeRow
              key={name}
              name={name}
              shown={format.marked(times[name])}
              spoken={format.spoken(times[name])}
              isNext={next.date === date && next.prayer === name}
            />
          ))}
        </Card>
      </Swipeable>
      {hasAnyBell(bells) && <ObstacleBanners />}
      <EstimateNote days={[times]} />
      <OtherClockNote zone={site.timezone} at={times.dhuhr.at} />
      <Note>{t.prayerTimes.hint}</Note>
    </>
  );
}

export function PrayerTimesPage(): ReactElement {
  const almanac = useAlmanac();
  return <Screen inTab>{almanac ? <DayAt almanac={almanac} /> : <NoPlace />}</Screen>;
}
