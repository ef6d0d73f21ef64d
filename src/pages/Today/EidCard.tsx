import type { ReactElement, ReactNode } from 'react';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { dayKind, isCertainEid } from '../../services/core/fasts/dayKind';
import type { Ramadan } from '../../services/core/fasts/ramadan';
import { dayTimes } from '../../services/core/times/dayTimes';
import { formatDay } from '../../services/i18n/format';
import type { LargeCardProps } from './largeCardProps';
import { OccasionLine } from './OccasionLine';

type IfFastingProps = Pick<LargeCardProps, 'almanac' | 'now'> & { date: CalendarDay };

/** For a forecast Eid that may prove a fast. */
function IfFasting({ date, almanac, now }: IfFastingProps): ReactElement | null {
  const t = useStrings();
  const { marked } = useTimeFormat(almanac.site.timezone);
  const { sehriEnd, maghrib, isha } = dayTimes(almanac.site, date, almanac.calculation);
  if (now >= isha.at) return null;
  return (
    <Text variant="caption" color="onNight" testID="if-fasting">
      {now < sehriEnd.at
        ? t.moments.ifFasting(marked(sehriEnd), marked(maghrib))
        : t.moments.ifFastingByDay(marked(maghrib))}
    </Text>
  );
}

/** Eid al-Fitr is given the Ramadan that it ends. */
type Props = LargeCardProps & { date: CalendarDay; ramadan?: Ramadan; undo?: ReactNode };

export function EidCard(props: Props): ReactElement {
  const { date, ramadan, undo, almanac, now, occasion, isTight } = props;
  const t = useStrings();
  const { calendar, fasts } = almanac;
  const isCertain = isCertainEid(date, calendar);
  const day = formatDay(date);
  const when = isCertain ? (ramadan ? t.today.eidOn(day) : day) : t.today.expected(day);
  return (
    <Horizon
      tight={isTight}
      ground={
        <>
          <Text variant="caption" color="onNightMuted">
            {when}
          </Text>
          {dayKind(date, calendar, fasts) === 'perhaps' && (
            <IfFasting date={date} almanac={almanac} now={now} />
          )}
          {undo}
          <OccasionLine occasion={occasion} onNight />
        </>
      }
      testID="eid-card"
    >
      {ramadan && (
        <Text variant="label" color="onNightMuted">
          {(isCertain ? t.today.ramadanOver : t.today.ramadanOf)(ramadan.year)}
        </Text>
      )}
      <Text role="heading" variant={isTight ? 'title' : 'figure'} color="onNight">
        {ramadan ? t.today.eid : t.now.adhaGreeting}
      </Text>
    </Horizon>
  );
}
