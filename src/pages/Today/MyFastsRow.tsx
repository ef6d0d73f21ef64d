import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/plain/ActionRow';
import { useStrings } from '../../contexts/language';
import { offerUndo } from '../../contexts/undoOffer';
import { addDays } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { isFastIfResumed } from '../../services/core/fasts/nearDay';
import type { NearDay } from '../../services/core/fasts/nearDay';
import type { Almanac } from '../../services/core/times/almanac';
import { formatRun } from '../../services/fasts/fastText';
import { markDays } from '../../services/fasts/myFasts';
import { NotFastingSheet } from './NotFastingSheet';

type Props = { date: CalendarDay; today: CalendarDay; near: NearDay | undefined; almanac: Almanac };

export function MyFastsRow({ date, today, near, almanac }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  // Undo would take back today as well, which has already been missed.
  const rest = near?.kind === 'off' &&
    near.when === 'today' &&
    near.last > today && {
      first: addDays(today, 1),
      last: near.last,
    };
  const resume = rest && {
    label: isFastIfResumed(rest.first, almanac) ? t.fasts.resume : t.fasts.endPause,
    onPress: () =>
      offerUndo({
        message: t.removed(formatRun(rest)),
        undo: markDays(rest, { marking: 'resume' }),
      }),
    testID: 'fast-tomorrow',
  };
  const ask = {
    label: t.fasts.askOff,
    onPress: () => setIsAsking(true),
    testID: 'not-fasting',
  };
  const openOtherDays = (): void => {
    setIsAsking(false);
    navigation.navigate('Fasts', { mark: 'off' });
  };
  return (
    <>
      <ActionRow
        icon="checkmark-circle-outline"
        title={t.fasts.title}
        onPress={() => navigation.navigate('Fasts')}
        button={resume || ask}
        testID="open-fasts"
      />
      {isAsking && (
        <NotFastingSheet
          date={date}
          today={today}
          onOtherDays={openOtherDays}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
