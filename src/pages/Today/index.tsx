import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScrollView } from 'react-native';
import { NoPlace } from '../../components/connected/NoPlace';
import { Screen } from '../../components/connected/Screen';
import { Card } from '../../components/plain/Card';
import { space, useLargeText } from '../../components/theme';
import { useMinute } from '../../contexts/clock';
import { useAlmanac } from '../../contexts/records';
import { onVisibilityChange } from '../../services/device/screen/appVisibility';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { ClockWarning } from './ClockWarning';
import { Dates } from './Dates';
import { EidUndo } from './EidUndo';
import { IftarDua } from './IftarDua';
import { LargeCard } from './LargeCard';
import { Links } from './Links';
import { momentAt } from './moment';
import { Notes } from './Notes';
import { OccasionLine } from './OccasionLine';
import { PrayerCard } from './PrayerCard';
import { QuestionPointer, measureAboveQuestion } from './QuestionPointer';
import { SettingsButton } from './SettingsButton';
import { TodayHeader } from './TodayHeader';
import { useFit } from './useFit';
import { useLines } from './useLines';
import { useQuestion } from './useQuestion';

function Lines({ lines }: { lines: ReactNode[] }): ReactElement | null {
  return lines.length > 0 ? <Card>{lines}</Card> : null;
}

type Props = { almanac: PlaceAlmanac; scrollTo: (y: number) => void };

function TodayAt({ almanac, scrollTo }: Props): ReactElement {
  const now = useMinute();
  // Each sync of the alarms draws this again, and leaves the cards as they are.
  const moment = useMemo(() => momentAt(now, almanac), [now, almanac]);
  const { card, eid } = moment;
  const { lines, hasAlarmLine } = useLines(moment);
  const question = useQuestion(almanac, now, eid);
  const { isShort, isTight, linesAbove, isOccasionBelow } = useFit(moment, question !== undefined);
  const isLarge = useLargeText();

  const undoable = eid?.kind === 'undo' ? eid.ramadan : undefined;
  const gap = isShort ? styles.close : styles.apart;
  // In large text they would push the countdown off the screen, so they follow it.
  const dates = <Dates almanac={almanac} now={now} />;
  const times = <PrayerCard moment={moment} isTight={isTight} />;
  const asksFirst = isLarge || question?.pressing !== undefined;
  const pointer = question?.pressing && (
    <QuestionPointer about={question.pressing} scrollTo={scrollTo} />
  );

  return (
    <View style={gap}>
      <View style={gap} onLayout={measureAboveQuestion}>
        <TodayHeader site={almanac.site} pointer={!isLarge && pointer}>
          {isLarge ? pointer : dates}
        </TodayHeader>
        <ClockWarning zone={almanac.site.timezone} now={now} />
        <LargeCard
          card={card}
          almanac={almanac}
          now={now}
          occasion={isOccasionBelow ? undefined : moment.occasion}
          isTight={isTight}
          eidUndo={undoable && <EidUndo ramadan={undoable} on="night" />}
        />
        <Lines lines={lines.slice(0, linesAbove)} />
        {!isLarge && times}
      </View>
      {asksFirst && question?.element}
      {isLarge && dates}
      {isLarge && times}
      {card.kind === 'iftar' && <IftarDua />}
      {isOccasionBelow && (
        <Card padded>
          <OccasionLine occasion={moment.occasion} onNight={false} />
        </Card>
      )}
      {!asksFirst && question?.element}
      <Lines lines={lines.slice(linesAbove)} />
      {undoable && card.kind !== 'eid' && <EidUndo ramadan={undoable} on="page" />}
      <Notes moment={moment} />
      <Links moment={moment} hasAlarms={!hasAlarmLine} />
    </View>
  );
}

export function TodayPage(): ReactElement {
  const almanac = useAlmanac();
  const scroller = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => scroller.current?.scrollTo({ y, animated: false }),
    [],
  );
  // Left scrolled in the evening, it would open at sehri with the countdown out of sight.
  useEffect(() => onVisibilityChange((isVisible) => isVisible && scrollTo(0)), [scrollTo]);
  return (
    <Screen inTab scrollRef={scroller}>
      {almanac ? (
        <TodayAt almanac={almanac} scrollTo={scrollTo} />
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
