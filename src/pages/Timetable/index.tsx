import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { NoPlace } from '../../components/connected/NoPlace';
import { Screen } from '../../components/connected/Screen';
import { IconButton } from '../../components/plain/IconButton';
import { ShareBanner } from '../../components/plain/ShareBanner';
import { useTodayIn } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { useAlmanac, useSetting } from '../../contexts/records';
import { fastsOf, ramadanFor, ramadanOf } from '../../services/core/fasts/ramadan';
import type { Fast } from '../../services/core/fasts/ramadan';
import { shareText } from '../../services/device/sharing/share';
import type { ShareOutcome } from '../../services/device/sharing/shareTypes';
import { timetableText } from '../../services/fasts/timetableText';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { FastList } from './FastList';
import { MoonSighting } from './MoonSighting';

function TimetableAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const today = useTodayIn(almanac.site.timezone);
  const clock24 = useSetting('clock24');
  // A change of dates never swaps the year under the user: only a new day does.
  const yearNow = (): { on: string; year: number } => ({
    on: today,
    year: ramadanFor(today, almanac.calendar).year,
  });
  const [held, setHeld] = useState(yearNow);
  if (held.on !== today) setHeld(yearNow);
  const ramadan = useMemo(() => ramadanOf(held.year, almanac.calendar), [held, almanac]);
  const fasts = useMemo(() => fastsOf(ramadan, almanac), [ramadan, almanac]);

  const [shared, setShared] = useState<{ of: Fast[]; outcome: ShareOutcome }>();
  const outcome = shared?.of === fasts ? shared.outcome : undefined;
  const share = async (): Promise<void> =>
    setShared({
      of: fasts,
      outcome: await shareText(timetableText(ramadan, fasts, almanac, clock24)),
    });

  return (
    <Screen
      title={t.today.ramadanOf(ramadan.year)}
      titleAction={
        <>
          <IconButton
            icon="image-outline"
            label={t.shareMonth.title}
            onPress={() => navigation.navigate('ShareTimetable', { year: String(ramadan.year) })}
            testID="share-files"
          />
          <IconButton
            icon="share-social-outline"
            label={t.timetable.share}
            onPress={share}
            testID="share-timetable"
          />
        </>
      }
      body="list"
      footer={<MoonSighting start={ramadan.start} today={today} calendar={almanac.calendar} />}
    >
      <ShareBanner outcome={outcome} words={t.timetable} />
      <FastList fasts={fasts} almanac={almanac} today={today} />
    </Screen>
  );
}

export function TimetablePage(): ReactElement {
  const t = useStrings();
  const almanac = useAlmanac();
  if (almanac) return <TimetableAt almanac={almanac} />;
  return (
    <Screen title={t.timetable.title}>
      <NoPlace />
    </Screen>
  );
}
