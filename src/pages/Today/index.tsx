import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CalculatedNote } from '../../components/connected/CalculatedNote';
import { JumpNote } from '../../components/connected/JumpNote';
import { MethodRow } from '../../components/connected/MethodRow';
import { NoPlace } from '../../components/connected/NoPlace';
import { QuietRow } from '../../components/connected/QuietRow';
import { Screen } from '../../components/connected/Screen';
import { EstimateNote, OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { useQuietUntil } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { dateIn } from '../../services/core/basics/zones';
import { fastJustEnded } from '../../services/core/fasts/afterMaghrib';
import { countdownEnd, fastStatus } from '../../services/core/fasts/fastStatus';
import { eidPrompt } from '../../services/core/fasts/moonSighting';
import { nextPrayer } from '../../services/core/times/nextPrayer';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { AlarmLine } from './AlarmLine';
import { AlarmQuestion } from './AlarmQuestion';
import { CalendarOffer } from './CalendarOffer';
import { ClockWarning } from './ClockWarning';
import { EidQuestion } from './EidQuestion';
import { EidUndo } from './EidUndo';
import { FirstFastQuestion } from './FirstFastQuestion';
import { IftarCard } from './IftarCard';
import { IftarDua } from './IftarDua';
import { PlaceNotices } from './PlaceNotices';
import { PrayerCard } from './PrayerCard';
import { RamadanCard } from './RamadanCard';
import { SettingsButton } from './SettingsButton';
import { TableEnding } from './TableEnding';
import { TimetableOffer } from './TimetableOffer';
import { TodayHeader } from './TodayHeader';

function TodayAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const now = useMinute();
  const zone = almanac.site.timezone;
  const today = dateIn(zone, now);
  const quietUntil = useQuietUntil();
  const status = fastStatus(now, almanac);
  const next = nextPrayer(now, almanac);
  const ended = fastJustEnded(now, almanac);
  const eid = eidPrompt(now, almanac);
  const undoable = eid?.kind === 'undo' ? eid.ramadan : undefined;
  const showsEid = !ended && status.phase === 'eid';
  const isCounted = !ended && countdownEnd(status) === next.at;
  return (
    <>
      <TodayHeader almanac={almanac} now={now} />
      <ClockWarning zone={zone} now={now} />
      <PlaceNotices place={almanac.site} now={now} />
      {ended ? (
        <IftarCard ended={ended} next={status.fast} almanac={almanac} />
      ) : (
        <RamadanCard
          status={status}
          almanac={almanac}
          now={now}
          eidUndo={undoable && <EidUndo ramadan={undoable} on="night" />}
        />
      )}
      <Card>
        <AlarmLine almanac={almanac} now={now} />
        {quietUntil !== undefined && (
          <QuietRow until={quietUntil} onPress={() => navigation.navigate('Alarms')} />
        )}
      </Card>
      {ended && <IftarDua />}
      {eid?.kind === 'ask' && <EidQuestion prompt={eid} zone={zone} now={now} />}
      <AlarmQuestion almanac={almanac} now={now} eid={eid} />
      <FirstFastQuestion today={today} calendar={almanac.calendar} />
      {undoable && !showsEid && <EidUndo ramadan={undoable} on="page" />}
      <TimetableOffer almanac={almanac} />
      {!eid && <CalendarOffer almanac={almanac} today={today} />}
      <TableEnding almanac={almanac} now={now} />
      <CalculatedNote calculation={almanac.calculation} times={next.times} />
      <OtherClockNote zone={zone} at={now} />
      <PrayerCard isCounted={isCounted} next={next} almanac={almanac} now={now} />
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
        <Row
          icon="compass-outline"
          title={t.qibla.title}
          detail={t.qibla.detail}
          onPress={() => navigation.navigate('Qibla')}
          testID="open-qibla"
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
