import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { NoPlace } from '../../components/NoPlace';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { DamageBanner } from '../../components/StorageBanners';
import { EstimateNote, OtherClockNote } from '../../components/TimeNotes';
import { useMinute } from '../../contexts/clock';
import { useAlmanac } from '../../contexts/records';
import { fastStatus } from '../../services/core/fastStatus';
import { nextPrayer } from '../../services/core/nextPrayer';
import { t } from '../../services/i18n/en';
import type { PlaceAlmanac } from '../../services/storage/selectors';
import { AlarmLine } from './AlarmLine';
import { ClockWarning } from './ClockWarning';
import { EidQuestion } from './EidQuestion';
import { PrayerCard } from './PrayerCard';
import { RamadanCard } from './RamadanCard';
import { SettingsButton } from './SettingsButton';
import { TodayHeader } from './TodayHeader';

function TodayAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const zone = almanac.site.timezone;
  const status = fastStatus(now, almanac);
  const next = nextPrayer(now, almanac);
  return (
    <>
      <TodayHeader almanac={almanac} now={now} />
      <ClockWarning zone={zone} now={now} />
      <RamadanCard status={status} almanac={almanac} now={now} />
      <Card>
        <AlarmLine almanac={almanac} now={now} />
      </Card>
      <EidQuestion status={status} zone={zone} now={now} />
      <OtherClockNote zone={zone} at={now} />
      <PrayerCard next={next} almanac={almanac} now={now} />
      <EstimateNote days={status.fast ? [next.times, status.fast.times] : [next.times]} />
      <Card>
        <Row
          icon="calendar-outline"
          title={t.timetable.title}
          detail={t.today.timetableDetail}
          onPress={() => navigation.navigate('Timetable')}
          testID="open-timetable"
        />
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
