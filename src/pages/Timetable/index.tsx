import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { NoPlace } from '../../components/connected/NoPlace';
import { Screen } from '../../components/connected/Screen';
import { Banner } from '../../components/plain/Banner';
import { IconButton } from '../../components/plain/IconButton';
import { useMinute } from '../../contexts/clock';
import { useStrings } from '../../contexts/language';
import { useAlmanac, useSetting } from '../../contexts/records';
import type { PlaceAlmanac } from '../../services/almanac';
import { fastsOf, ramadanFor } from '../../services/core/ramadan';
import { dateIn } from '../../services/core/zones';
import { shareText } from '../../services/device/share';
import type { ShareOutcome } from '../../services/device/types';
import { timetableText } from '../../services/i18n/timetableText';
import { FastList } from './FastList';
import { MoonSighting } from './MoonSighting';

function TimetableAt({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const today = dateIn(almanac.site.timezone, useMinute());
  const clock24 = useSetting('clock24');
  const [outcome, setOutcome] = useState<ShareOutcome>();
  const ramadan = useMemo(() => ramadanFor(today, almanac.calendar), [today, almanac]);
  const fasts = useMemo(() => fastsOf(ramadan, almanac), [ramadan, almanac]);

  const share = async (): Promise<void> =>
    setOutcome(await shareText(timetableText(ramadan, fasts, almanac, clock24)));

  return (
    <Screen
      title={t.today.ramadanOf(ramadan.year)}
      titleAction={
        <IconButton
          icon="share-social-outline"
          label={t.timetable.share}
          onPress={share}
          testID="share-timetable"
        />
      }
      body="list"
      footer={<MoonSighting ramadan={ramadan} />}
    >
      {outcome === 'copied' && <Banner tone="info" message={t.timetable.copied} />}
      {outcome === 'failed' && <Banner message={t.timetable.shareFailed} />}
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
