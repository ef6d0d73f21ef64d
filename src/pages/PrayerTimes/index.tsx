import { useState } from 'react';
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
import type { PlaceAlmanac } from '../../services/storage/selectors';
import { DatePager } from './DatePager';
import { TimeRow } from './TimeRow';

function DayAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const { site, calculation } = almanac;
  const now = useMinute();
  const format = useTimeFormat(site.timezone);
  const hasBell = Object.values(useRecord('bells')).some((mode) => mode !== 'off');
  const [daysAhead, setDaysAhead] = useState(0);

  const date = addDays(dateIn(site.timezone, now), daysAhead);
  const times = dayTimes(site, date, calculation);
  const next = nextPrayer(now, almanac);
  return (
    <>
      <DatePager date={date} almanac={almanac} daysAhead={daysAhead} onChange={setDaysAhead} />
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
      {hasBell && <ObstacleBanners />}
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
