import { useNavigation } from '@react-navigation/native';
import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CalculatedNote } from '../../components/connected/CalculatedNote';
import { CongregationAsk } from '../../components/connected/CongregationAsk';
import { JumpNote } from '../../components/connected/JumpNote';
import { NoPlace } from '../../components/connected/NoPlace';
import { QuietRow } from '../../components/connected/QuietRow';
import { Screen } from '../../components/connected/Screen';
import { EstimateNote, OtherClockNote } from '../../components/connected/TimeNotes';
import { Card } from '../../components/plain/Card';
import { space, useLargeText } from '../../components/theme';
import { useQuietUntil } from '../../contexts/alarmStatus';
import { useMinute } from '../../contexts/clock';
import { useLanguage } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { usePhoneZone } from '../../contexts/timeFormat';
import { clocksDiffer, dateIn } from '../../services/core/basics/zones';
import { dateBegun } from '../../services/core/fasts/afterMaghrib';
import { dayKind } from '../../services/core/fasts/dayKind';
import { leadingCard } from '../../services/core/fasts/leadingCard';
import { eidPrompt } from '../../services/core/fasts/moonSighting';
import { nearDay } from '../../services/core/fasts/nearDay';
import { isInSeason, occasionAt } from '../../services/core/fasts/season';
import { congregationsOn } from '../../services/core/times/congregations';
import { hasImsak } from '../../services/core/times/dayTimes';
import { nextPrayer } from '../../services/core/times/nextPrayer';
import { LANGUAGES } from '../../services/i18n/languages';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { ClockWarning } from './ClockWarning';
import { Dates } from './Dates';
import { EidUndo } from './EidUndo';
import { IftarDua } from './IftarDua';
import { LargeCard } from './LargeCard';
import { Links } from './Links';
import { MyFastsRow } from './MyFastsRow';
import { NearDayRow } from './NearDayRow';
import { UncheckedPosition } from './PlaceNotices';
import { PrayerCard } from './PrayerCard';
import { SettingsButton } from './SettingsButton';
import { TodayHeader } from './TodayHeader';
import { useAlarmLine } from './useAlarmLine';
import { useQuestion } from './useQuestion';

/** Below this height, the full card and anything more would leave no room for the prayer times. */
const SHORT_SCREEN = 760;

function Lines({ lines }: { lines: ReactNode[] }): ReactElement | null {
  return lines.length > 0 ? <Card>{lines}</Card> : null;
}

function TodayAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const { site, calendar, fasts } = almanac;
  const zone = site.timezone;
  const [today, begun] = [dateIn(zone, now), dateBegun(now, almanac)];
  const occasion = occasionAt(now, almanac);
  const card = leadingCard(now, almanac, occasion);
  const next = nextPrayer(now, almanac);
  const near = nearDay(now, almanac);
  const eid = eidPrompt(now, almanac);
  const undoable = eid?.kind === 'undo' ? eid.ramadan : undefined;
  const inSeason = isInSeason(today, calendar);
  const mayFast = card.fast !== undefined || dayKind(begun, calendar, fasts) === 'perhaps';

  const alarmLine = useAlarmLine(almanac, now, inSeason || mayFast || near?.kind === 'planned');
  const quietUntil = useQuietUntil();
  const question = useQuestion(almanac, now, eid);
  const isElsewhere = clocksDiffer(zone, usePhoneZone(), now);
  const hasTallLines = LANGUAGES[useLanguage().code].lineScale !== undefined;
  const congregations = congregationsOn(next.date, almanac, next.times);
  const extras = [
    hasTallLines,
    question,
    card.fast && occasion,
    near,
    isElsewhere,
    hasImsak(next.times),
    congregations.length > 0,
  ];
  // Large text cannot fit the prayer times on a screen, so there nothing gives way to them.
  const isLarge = useLargeText();
  const isShort = useWindowDimensions().height < SHORT_SCREEN && !isLarge;
  const isTight = isShort && (card.kind === 'iftar' || extras.some(Boolean));
  // In large text they would push the countdown off the screen, so they follow it.
  const dates = <Dates almanac={almanac} now={now} />;
  const lines = Children.toArray([
    near && <NearDayRow key="near" day={near} marks={fasts.marks} />,
    alarmLine,
    quietUntil !== undefined && (
      <QuietRow key="quiet" until={quietUntil} onPress={() => navigation.navigate('Alarms')} />
    ),
  ]);
  // A coming fast keeps its alarm beside it. What else does not fit goes under the prayer times.
  const room = isShort ? (near?.kind === 'planned' ? 2 : 1) : lines.length;
  const asked = (
    <>
      <UncheckedPosition place={site} now={now} />
      {question}
    </>
  );

  return (
    <View style={isShort ? styles.close : styles.apart}>
      <TodayHeader site={site}>{!isLarge && dates}</TodayHeader>
      <ClockWarning zone={zone} now={now} />
      <LargeCard
        card={card}
        almanac={almanac}
        now={now}
        occasion={occasion}
        isTight={isTight}
        eidUndo={undoable && <EidUndo ramadan={undoable} on="night" />}
      />
      <Lines lines={lines.slice(0, room)} />
      {isLarge && asked}
      {isLarge && dates}
      <PrayerCard
        isTight={isTight}
        isCounted={card.countsTo === next.at}
        next={next}
        almanac={almanac}
        now={now}
      />
      {card.kind === 'iftar' && <IftarDua />}
      {!isLarge && asked}
      <Lines lines={lines.slice(room)} />
      {/* A table's own misfit is the mosque's to mend, and is only shown as in doubt. */}
      <CongregationAsk
        place={site}
        congregations={congregations.filter(({ isTyped }) => isTyped)}
      />
      {undoable && card.kind !== 'eid' && <EidUndo ramadan={undoable} on="page" />}
      <CalculatedNote calculation={almanac.calculation} times={next.times} />
      <OtherClockNote zone={zone} at={now} />
      <JumpNote almanac={almanac} first={next.date} />
      <EstimateNote days={card.fast ? [next.times, card.fast.times] : [next.times]} />
      <Links
        myFasts={
          (mayFast || near || card.kind === 'iftar') && (
            <MyFastsRow date={card.fast?.date ?? begun} today={today} near={near} />
          )
        }
        hasTimetable={inSeason}
        hasAlarms={!alarmLine}
      />
    </View>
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

const styles = StyleSheet.create({ close: { gap: space.sm }, apart: { gap: space.md } });
