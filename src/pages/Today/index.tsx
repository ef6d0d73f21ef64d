import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { JumpNote } from '../../components/connected/JumpNote';
import { MethodRow } from '../../components/connected/MethodRow';
import { NoPlace } from '../../components/connected/NoPlace';
import { Screen } from '../../components/connected/Screen';
import { DamageBanner } from '../../components/connected/StorageBanners';
import { EstimateNote, OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import type { PlaceAlmanac } from '../../services/almanac';
import { fastStatus } from '../../services/core/fastStatus';
import { nextPrayer } from '../../services/core/nextPrayer';
import { AlarmLine } from './AlarmLine';
import { ClockWarning } from './ClockWarning';
import { EidQuestion } from './EidQuestion';
import { PlaceNotices } from './PlaceNotices';
import { PrayerCard } from './PrayerCard';
import { RamadanCard } from './RamadanCard';
import { SettingsButton } from './SettingsButton';
import { TimetableOffer } from './TimetableOffer';
import { TodayHeader } from './TodayHeader';

function TodayAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const now = useMinute();
  const zone = almanac.site.timezone;
  const status = fastStatus(now, almanac);
  const next = nextPrayer(now, almanac);
  return (
    <>
      <TodayHeader almanac={almanac} now={now} />
      <ClockWarning zone={zone} now={now} />
      <PlaceNotices place={almanac.site} now={now} />
      <RamadanCard status={status} almanac={almanac} now={now} />
      <Card>
        <AlarmLine almanac={almanac} now={now} />
      </Card>
      <EidQuestion status={status} zone={zone} now={now} />
      {almanac.site.hasOffer && <TimetableOffer almanac={almanac} />}
      <OtherClockNote zone={zone} at={now} />
      <PrayerCard next={next} almanac={almanac} now={now} />
      <JumpNote almanac={almanac} first={next.date} />
      <EstimateNote days={status.fast ? [next.times, status.fast.times] : [next.times]} />
      <Card>
        <Row
          icon="calendar-outline"
          title={t.timetable.title}
          detail={t.today.timetableDetail}
          onPress={() => navigation.navigate('Timetable')}
          testID="open-timetable"
        />
        <MethodRow place={almanac.site} />
      </Card>
    </>
  );
}

export function TodayPage(): ReactElement {
  const almanac = useAlmanac();
  return (
    <Screen inTab>
      <DamageBanner />
      {almanac ? (
        <TodayAt almanac={almanac} />
      ) : (
        <>
          <SettingsButton />
          <NoPlace />
        </>
      )}
    </Screen>
  );
}
