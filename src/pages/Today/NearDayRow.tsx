import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/plain/ActionRow';
import { useHasAnyBell } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import type { DayMarks } from '../../services/core/calendar/fastPlans';
import type { NearDay } from '../../services/core/fasts/nearDay';
import { markDays } from '../../services/fasts/myFasts';
import { formatDay } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';

/** Says that a fast is coming, or that there is none, and one tap turns it the other way. */
export function NearDayRow({ day, marks }: { day: NearDay; marks: DayMarks }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const { kind, when, first, last } = day;
  const isOff = kind === 'off';
  const facts = present(
    last > first && t.fasts.until(formatDay(last)),
    useHasAnyBell() && marks[first]?.quietsBells && t.fasts.bellsQuiet,
  );
  return (
    <ActionRow
      icon={isOff ? 'pause-circle-outline' : 'today-outline'}
      title={(isOff ? t.fasts.isOff : t.fasts.isFast)[when]}
      detail={facts.length > 0 ? t.facts(facts) : undefined}
      onPress={() => navigation.navigate('Fasts')}
      button={{
        label: isOff ? t.undo : t.fasts.skip,
        onPress: () => markDays(day, { marking: isOff ? 'resume' : 'off' }),
        testID: isOff ? 'not-fasting-undo' : 'skip-fast',
      }}
      testID={isOff ? 'not-fasting-line' : 'coming-fast'}
    />
  );
}
