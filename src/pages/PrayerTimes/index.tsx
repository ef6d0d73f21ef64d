import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { JumpNote } from '../../components/connected/JumpNote';
import { NoPlace } from '../../components/connected/NoPlace';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { Screen } from '../../components/connected/Screen';
import { EstimateNote, OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { Note } from '../../components/plain/Section';
import { Swipeable } from '../../components/plain/Swipeable';
import { useHasAnyBell } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { PlaceAlmanac } from '../../services/almanac';
import { addDays } from '../../services/core/calendarDay';
import { dayTimes, hasImsak } from '../../services/core/dayTimes';
import { nextPrayer } from '../../services/core/nextPrayer';
import { TIME_NAMES } from '../../services/core/prayers';
import { dateIn } from '../../services/core/zones';
import { DatePager } from './DatePager';
import { TimeRow } from './TimeRow';

function DayAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const { site, calculation } = almanac;
  const now = useMinute();
  const format = useTimeFormat(site.timezone);
  const hasAnyBell = useHasAnyBell();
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
              imsak={name === 'fajr' && hasImsak(times) ? format.marked(times.sehriEnd) : undefined}
              isNext={next.date === date && next.prayer === name}
            />
          ))}
        </Card>
      </Swipeable>
      {hasAnyBell && <ObstacleBanners />}
      <JumpNote almanac={almanac} first={date} />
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
