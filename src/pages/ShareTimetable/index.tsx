import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gone } from '../../components/connected/Gone';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { ButtonRow } from '../../components/plain/ButtonRow';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { ShareBanner } from '../../components/plain/ShareBanner';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { isCalendarYear } from '../../services/core/calendar/monthGrid';
import { fastsOf, ramadanOf } from '../../services/core/fasts/ramadan';
import { capturePicture } from '../../services/device/sharing/capturePicture';
import { shareFile } from '../../services/device/sharing/shareFile';
import type { FileOutcome } from '../../services/device/sharing/shareTypes';
import { SEHRI_ALERT_MINUTES, fastCalendar } from '../../services/fasts/fastCalendar';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { MonthPicture } from './MonthPicture';

const FORMS = ['picture', 'calendar'] as const;
type Form = (typeof FORMS)[number];

function ShareAt({ almanac, year }: { almanac: PlaceAlmanac; year: number }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const ramadan = useMemo(() => ramadanOf(year, almanac.calendar), [year, almanac]);
  const fasts = useMemo(() => fastsOf(ramadan, almanac), [ramadan, almanac]);
  const picture = useRef<View>(null);
  const [busy, setBusy] = useState<Form>();
  const [outcome, setOutcome] = useState<FileOutcome>();

  const ways: Record<Form, () => Promise<FileOutcome>> = {
    picture: async () =>
      shareFile({
        name: `ramadan-${ramadan.year}.png`,
        type: 'image/png',
        content: await capturePicture(picture.current as View),
        encoding: 'base64',
      }),
    calendar: () =>
      shareFile({
        name: `ramadan-${ramadan.year}.ics`,
        type: 'text/calendar',
        content: fastCalendar(ramadan, fasts, almanac, Date.now()),
        encoding: 'utf8',
      }),
  };
  const share = async (form: Form): Promise<void> => {
    setBusy(form);
    setOutcome(await ways[form]().catch(() => 'failed' as const));
    setBusy(undefined);
  };

  return (
    <Screen
      title={t.shareMonth.title}
      footer={
        <View style={styles.footer}>
          <ShareBanner outcome={outcome} words={t.timetable} />
          <ButtonRow>
            {FORMS.map((form) => (
              <Button
                key={form}
                kind={form === 'picture' ? 'primary' : 'secondary'}
                label={t.shareMonth[form]}
                busy={busy === form}
                onPress={() => void share(form)}
                testID={`share-${form}`}
              />
            ))}
          </ButtonRow>
        </View>
      }
    >
      <View tabIndex={0}>
        <MonthPicture ref={picture} ramadan={ramadan} fasts={fasts} almanac={almanac} />
      </View>
      <Note>{t.shareMonth.calendarHint(SEHRI_ALERT_MINUTES)}</Note>
      <Card>
        <Row
          icon="calendar-outline"
          title={t.monthSheet.title}
          detail={t.monthSheet.detail}
          onPress={() => navigation.navigate('MonthSheet', { month: `${year}-09` })}
          testID="open-month"
        />
      </Card>
    </Screen>
  );
}

export function ShareTimetablePage({ year }: { year: string }): ReactElement {
  const almanac = useAlmanac();
  return almanac && isCalendarYear(Number(year)) ? (
    <ShareAt almanac={almanac} year={Number(year)} />
  ) : (
    <Gone />
  );
}

const styles = StyleSheet.create({ footer: { gap: space.sm } });
