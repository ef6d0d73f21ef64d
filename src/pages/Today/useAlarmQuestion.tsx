import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useAlarm } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { stopUntilRamadan, wakeForRamadan } from '../../services/alarms/actions';
import { alarmQuestion } from '../../services/core/alarms/alarmQuestion';
import { SEHRI } from '../../services/core/alarms/alarms';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { plansFrom } from '../../services/core/fasts/dayKind';
import { setFields } from '../../services/storage/record';
import { alarmOptions } from '../../services/storage/records/alarmOptions';
import { alarms } from '../../services/storage/records/alarms';
import type { PlaceAlmanac } from '../../services/times/almanac';

/** Offers the sehri alarm as Ramadan nears, and to stop it afterwards. Each is asked once a year. */
export function useAlarmQuestion(almanac: PlaceAlmanac, now: Instant): ReactElement | null {
  const t = useStrings();
  const sehri = useAlarm(SEHRI);
  const { answeredBefore, answeredAfter } = useRecord(alarmOptions);
  const question = alarmQuestion(useRecord(alarms), now, almanac);
  if (!question) return null;
  const { when, year } = question;
  if (year === (when === 'before' ? answeredBefore : answeredAfter)) return null;

  const close = (): void =>
    setFields(alarmOptions, when === 'before' ? { answeredBefore: year } : { answeredAfter: year });
  const accept = (): void => {
    close();
    (when === 'before' ? wakeForRamadan : stopUntilRamadan)();
  };
  const { before, after, afterWithPlans } = t.alarmQuestions;
  // Planned fasts keep their alarms, so for them nothing stops until next Ramadan.
  const hasPlans = plansFrom(dateIn(almanac.site.timezone, now), almanac.fasts);
  const { title, yes, no } =
    when === 'before' ? before : { ...after, ...(hasPlans && afterWithPlans) };
  return (
    <Banner
      key={when}
      tone="info"
      title={title}
      message={when === 'before' ? before.message(-sehri.offsetMin) : after.message}
      action={{ label: yes, onPress: accept, testID: 'alarm-question-yes' }}
      dismiss={{ label: no, onPress: close, testID: 'alarm-question-no' }}
      testID={`alarm-question-${when}`}
    />
  );
}
