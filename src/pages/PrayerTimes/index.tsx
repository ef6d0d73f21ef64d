import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CalculatedNote } from '../../components/connected/CalculatedNote';
import { CongregationAsk } from '../../components/connected/CongregationAsk';
import { JumpNote } from '../../components/connected/JumpNote';
import { MosqueExtras } from '../../components/connected/MosqueExtras';
import { NoPlace } from '../../components/connected/NoPlace';
import { ObstacleBanners } from '../../components/connected/ObstacleBanners';
import { QuietRow } from '../../components/connected/QuietRow';
import { Screen } from '../../components/connected/Screen';
import { EstimateNote, OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { Swipeable } from '../../components/plain/Swipeable';
import { useLargeText } from '../../components/theme';
import { useHasAnyBell, useHasObstacles, useQuietUntil } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { dateIn } from '../../services/core/basics/zones';
import { congregationsOn, hasCongregations } from '../../services/core/times/congregations';
import { dayTimes } from '../../services/core/times/dayTimes';
import { TIME_NAMES } from '../../services/core/times/prayers';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { DatePager } from './DatePager';
import { DayCard } from './DayCard';
import { FullerDay } from './FullerDay';
import { useShownDate } from './useShownDate';

function DayAt({ almanac, linked }: { almanac: PlaceAlmanac; linked?: string }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const { site, calculation } = almanac;
  const now = useMinute();
  const today = dateIn(site.timezone, now);
  const { date, page, backToToday } = useShownDate(today, linked);
  const times = dayTimes(site, date, calculation);
  const hasAnyBell = useHasAnyBell();
  const quietUntil = useQuietUntil();
  return (
    <>
      <DatePager
        date={date}
        almanac={almanac}
        onPage={page}
        onBackToToday={date === today ? undefined : backToToday}
      />
      <Swipeable onSwipe={page}>
        <DayCard date={date} times={times} now={now} almanac={almanac} />
      </Swipeable>
      {date >= today && (
        <CongregationAsk place={site} congregations={congregationsOn(date, almanac, times)} />
      )}
      <FullerDay date={date} now={now} almanac={almanac} />
      {quietUntil !== undefined && (
        <Card>
          <QuietRow until={quietUntil} onPress={() => navigation.navigate('Alarms')} />
        </Card>
      )}
      {hasAnyBell && almanac.fasts.marks[date]?.quietsBells && (
        <Card>
          <Row
            icon="moon-outline"
            title={t.fasts.bellsQuiet}
            detail={t.fasts.title}
            onPress={() => navigation.navigate('Fasts')}
            testID="bells-quiet"
          />
        </Card>
      )}
      <CalculatedNote calculation={almanac.calculation} times={times} />
      <JumpNote almanac={almanac} first={date} />
      <EstimateNote days={[times]} />
      <OtherClockNote zone={site.timezone} at={times.dhuhr.at} />
      <Note>
        {TIME_NAMES.some((name) => times[name].fromTable)
          ? t.prayerTimes.hintWithTable
          : t.prayerTimes.hint}
      </Note>
      {hasCongregations(almanac) && <MosqueExtras placeId={site.id} canShare isBrief />}
    </>
  );
}

export function PrayerTimesPage({ date }: { date?: string }): ReactElement {
  const almanac = useAlmanac();
  const hasAnyBell = useHasAnyBell();
  const isBlocked = useHasObstacles() && hasAnyBell;
  const banner = isBlocked && <ObstacleBanners gravestOnly />;
  // Pinned in large text, it would leave room for one prayer.
  const isLarge = useLargeText();
  return (
    <Screen inTab footer={!isLarge && banner}>
      {isLarge && banner}
      {almanac ? <DayAt almanac={almanac} linked={date} /> : <NoPlace />}
    </Screen>
  );
}
