import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { Card } from '../../components/plain/Card';
import { useCongregationLines } from '../../contexts/congregations';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { CalendarDay, Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { awaitedCongregation } from '../../services/core/times/congregations';
import { hasImsak } from '../../services/core/times/dayTimes';
import { nextPrayer } from '../../services/core/times/nextPrayer';
import { offsetsOn } from '../../services/core/times/offsetsOn';
import { TIME_NAMES } from '../../services/core/times/prayers';
import type { Prayer, TimeName } from '../../services/core/times/prayers';
import type { DayTimes } from '../../services/core/times/types';
import { formatMidnightNote } from '../../services/i18n/calendarText';
import { formatDay, formatOffset } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { PlainTimeRow, PrayerRow } from './TimeRow';
import type { TimeTextProps } from './TimeText';

type Props = { date: CalendarDay; times: DayTimes; now: Instant; almanac: PlaceAlmanac };

export function DayCard({ date, times, now, almanac }: Props): ReactElement {
  const t = useStrings();
  const zone = almanac.site.timezone;
  const format = useTimeFormat(zone);
  const mosque = useCongregationLines(date, almanac, times);
  const offsets = offsetsOn(date, almanac.calculation);
  const next = nextPrayer(now, almanac);
  const called = awaitedCongregation(now, almanac);
  const awaited = called?.date === date ? called : undefined;
  const [open, setOpen] = useState<Prayer>();
  const toggle = useCallback((prayer: Prayer) => {
    setOpen((last) => (last === prayer ? undefined : prayer));
  }, []);

  const textOf = (name: TimeName): Omit<TimeTextProps, 'name'> => {
    const notes = present(
      formatMidnightNote(times[name].at, date, zone),
      name === 'fajr' &&
        hasImsak(times) &&
        t.today.prayerAt(t.names.imsak, format.marked(times.sehriEnd)),
      name !== 'sunrise' && formatOffset(offsets?.[name]),
    );
    const isNext = !awaited && next.date === date && next.prayer === name;
    return {
      shown: format.marked(times[name]),
      spoken: format.spoken(times[name]),
      note: t.facts(notes),
      title: isNext ? t.prayerTimes.nextOf(mosque.nameOf(name)) : mosque.nameOf(name),
      congregation: mosque.linesUnder(name, awaited).join('\n'),
      isNext: isNext || awaited?.follows === name,
      testID: `time-${name}`,
    };
  };

  // Far from the equator, the next prayer on this date's clock can belong to its neighbour.
  const carried = next.date !== date && dateIn(zone, next.at) === date && (
    <PlainTimeRow
      name={next.prayer}
      title={t.prayerTimes.nextOf(t.names[next.prayer])}
      shown={format.marked(next.times[next.prayer])}
      spoken={format.spoken(next.times[next.prayer])}
      note={t.moments.belongsTo(formatDay(next.date))}
      isNext
      rowID="row-carried"
    />
  );

  return (
    <Card>
      {next.date < date && carried}
      {TIME_NAMES.map((name) =>
        name === 'sunrise' ? (
          <PlainTimeRow key={name} name={name} rowID="row-sunrise" {...textOf(name)} />
        ) : (
          <PrayerRow
            key={name}
            name={name}
            date={date}
            offset={offsets?.[name] ?? 0}
            isOpen={open === name}
            onToggle={toggle}
            {...textOf(name)}
          />
        ),
      )}
      {next.date > date && carried}
    </Card>
  );
}
