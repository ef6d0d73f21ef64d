import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AdhkarReminder } from '../../components/connected/AdhkarReminder';
import { ReadingReminder } from '../../components/connected/ReadingReminder';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Section } from '../../components/plain/Section';
import { useAlarm } from '../../contexts/alarmStatus';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import { HADITH } from '../../services/core/alarms/alarms';
import { hasHadith } from '../../services/library/hadith/hadith';
import { KHATM_REMINDER, isUnderWay } from '../../services/library/khatm/khatm';
import { alarms } from '../../services/storage/records/alarms';
import { khatm } from '../../services/storage/records/khatm';

export function Reminders(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const hadith = useAlarm(HADITH);
  // Shown while that is found out, so that the rows below do not move under a finger.
  const isHadithOffered = useLoaded(hasHadith).value !== false || hadith.enabled;
  const khatmReminder = useAlarm(KHATM_REMINDER);
  const isKhatmOffered = useSelected(khatm, isUnderWay) || khatmReminder.enabled;
  const eventsOn = useSelected(
    alarms,
    (list) => list.filter(({ kind, enabled }) => kind === 'event' && enabled).length,
  );
  return (
    <Section title={t.alarms.reminders}>
      <Card>
        <Row
          title={t.eventReminders.title}
          detail={t.eventReminders.count(eventsOn)}
          onPress={() => navigation.navigate('EventReminders')}
          testID="open-event-reminders"
        />
        {isHadithOffered && <ReadingReminder alarm={HADITH} title={t.alarms.hadith} />}
        <AdhkarReminder sitting="morning" />
        <AdhkarReminder sitting="evening" />
        {isKhatmOffered && <ReadingReminder alarm={KHATM_REMINDER} title={t.khatm.reminder} />}
      </Card>
    </Section>
  );
}
