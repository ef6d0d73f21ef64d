import type { ReactElement, ReactNode } from 'react';
import { Countdown } from '../../components/connected/Countdown';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { CalendarDay, Instant } from '../../services/core/basics/calendarDay';
import { dayKind } from '../../services/core/fasts/dayKind';
import type { FastStatus } from '../../services/core/fasts/fastStatus';
import type { Fast } from '../../services/core/fasts/ramadan';
import { dayTimes } from '../../services/core/times/dayTimes';
import { formatDay, formatFullDate } from '../../services/i18n/format';
import { strings } from '../../services/i18n/language';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { FastTimes } from './FastTimes';

type Props = { status: FastStatus; almanac: PlaceAlmanac; now: Instant; eidUndo?: ReactNode };

function fastTitle({ number, date }: Fast): string {
  return strings().today.fastOn(number, formatDay(date));
}

/** For a forecast Eid that may prove a fast. */
function IfFasting({ date, almanac }: { date: CalendarDay; almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const { marked } = useTimeFormat(almanac.site.timezone);
  const { sehriEnd, maghrib } = dayTimes(almanac.site, date, almanac.calculation);
  return (
    <Text color="onNight" testID="if-fasting">
      {t.moments.ifFasting(marked(sehriEnd), marked(maghrib))}
    </Text>
  );
}

export function RamadanCard({ status, almanac, now, eidUndo }: Props): ReactElement {
  const t = useStrings();
  const { phase, ramadan, fast } = status;
  const isDay = phase === 'fasting';
  const sehri = isDay ? t.today.sehriEnded : t.names.sehri;
  const times = fast && (
    <FastTimes
      ends={[
        { fast, prayer: 'fajr', label: sehri, isMain: !isDay },
        { fast, prayer: 'maghrib', label: t.names.iftar, isMain: isDay },
      ]}
      almanac={almanac}
      isDay={isDay}
    />
  );

  switch (status.phase) {
    case 'waiting':
      return (
        <Horizon
          testID={fast ? 'fast-card' : 'ramadan-card'}
          ground={
            <>
              <Text variant="label" color="onNightMuted">
                {fast ? fastTitle(fast) : t.today.expected(formatFullDate(ramadan.start))}
              </Text>
              {times}
            </>
          }
        >
          <Text variant="label" color="onNightMuted">
            {t.today.ramadanOf(ramadan.year)}
          </Text>
          <Text role="heading" variant="heading" color="onNight">
            {t.today.beginsIn}
          </Text>
          <Countdown
            to={status.startsAt}
            variant="figure"
            color="onNight"
            unitColor="onNightMuted"
            testID="ramadan-countdown"
          />
        </Horizon>
      );

    case 'sehri':
      return (
        <Horizon ground={times} testID="fast-card">
          <Text variant="label" color="onNightMuted">
            {fastTitle(status.fast)}
          </Text>
          <Text role="heading" variant="heading" color="onNight">
            {t.today.timeToEat}
          </Text>
          <Countdown
            to={status.fast.times.sehriEnd.at}
            variant="countdown"
            color="onNight"
            testID="fast-countdown"
          />
        </Horizon>
      );

    case 'fasting': {
      const { sehriEnd, maghrib } = status.fast.times;
      return (
        <Horizon
          sunAt={(now - sehriEnd.at) / (maghrib.at - sehriEnd.at)}
          ground={times}
          testID="fast-card"
        >
          <Text variant="label" color="accent">
            {fastTitle(status.fast)}
          </Text>
          <Text role="heading" variant="heading">
            {t.today.sehriOver}
          </Text>
          <Countdown to={maghrib.at} variant="countdown" testID="fast-countdown" />
        </Horizon>
      );
    }

    case 'eid': {
      const isUnsure = dayKind(ramadan.eid, almanac.calendar) === 'perhaps';
      return (
        <Horizon
          ground={
            <>
              <Text color="onNightMuted">
                {(isUnsure ? t.today.expected : t.today.eidOn)(formatDay(ramadan.eid))}
              </Text>
              {isUnsure && <IfFasting date={ramadan.eid} almanac={almanac} />}
              {eidUndo}
            </>
          }
          testID="eid-card"
        >
          <Text variant="label" color="onNightMuted">
            {(isUnsure ? t.today.ramadanOf : t.today.ramadanOver)(ramadan.year)}
          </Text>
          <Text role="heading" variant="figure" color="onNight">
            {t.today.eid}
          </Text>
        </Horizon>
      );
    }
  }
}
