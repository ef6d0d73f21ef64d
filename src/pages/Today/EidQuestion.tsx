import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { HOUR } from '../../services/core/basics/calendarDay';
import type { Instant } from '../../services/core/basics/calendarDay';
import { instantIn } from '../../services/core/basics/zones';
import type { EidPrompt } from '../../services/core/fasts/moonSighting';
import { answerEid } from '../../services/fasts/announcements';
import { formatRelativeDay } from '../../services/i18n/format';

type Props = { prompt: EidPrompt; zone: string; now: Instant };

/** Its first answer is the one that departs from the forecast. */
export function EidQuestion({ prompt, zone, now }: Props): ReactElement {
  const t = useStrings();
  const { ramadan, date } = prompt;
  const yes = { label: t.today.eidYes, onPress: () => answerEid(prompt, true) };
  const no = { label: t.moments.eidNo, onPress: () => answerEid(prompt, false) };
  return (
    <Banner
      tone="info"
      title={t.today.eidQuestion(formatRelativeDay(instantIn(zone, date, 12 * HOUR), now, zone))}
      {...(date === ramadan.eid
        ? { message: t.moments.eidExpected, action: no, dismiss: yes }
        : { message: t.today.eidExplanation, action: yes, dismiss: no })}
      testID="eid-question"
    />
  );
}
