import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { HOUR } from '../../services/core/basics/calendarDay';
import type { Instant } from '../../services/core/basics/calendarDay';
import { instantIn } from '../../services/core/basics/zones';
import { isShort } from '../../services/core/fasts/moonSighting';
import type { EidPrompt } from '../../services/core/fasts/moonSighting';
import { setRamadanLength } from '../../services/fasts/ramadanLength';
import { formatRelativeDay } from '../../services/i18n/format';

type Props = { prompt: EidPrompt; zone: string; now: Instant };

/** Its first answer is the one that departs from the forecast. */
export function EidQuestion({ prompt: { ramadan, day30 }, zone, now }: Props): ReactElement {
  const t = useStrings();
  const yes = { label: t.today.eidYes, onPress: () => setRamadanLength(ramadan.year, 29) };
  const no = { label: t.moments.eidNo, onPress: () => setRamadanLength(ramadan.year, 30) };
  return (
    <Banner
      tone="info"
      title={t.today.eidQuestion(formatRelativeDay(instantIn(zone, day30, 12 * HOUR), now, zone))}
      {...(isShort(ramadan)
        ? { message: t.moments.eidExpected, action: no, dismiss: yes }
        : { message: t.today.eidExplanation, action: yes })}
      testID="eid-question"
    />
  );
}
