import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AnnouncedDate } from '../../components/connected/AnnouncedDate';
import { HijriAdjustRow } from '../../components/connected/HijriAdjustRow';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Sheet } from '../../components/plain/Sheet';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { RAMADAN } from '../../services/core/calendar/hijri';
import type { HijriOptions } from '../../services/core/calendar/hijri';
import { ramadanToSettle } from '../../services/core/fasts/moonSighting';
import { isShort, ramadanOf } from '../../services/core/fasts/ramadan';
import { switchRamadanLength } from '../../services/fasts/announcements';
import { formatDay } from '../../services/i18n/format';

type Props = { start: CalendarDay; today: CalendarDay; calendar: HijriOptions };

export function MoonSighting({ start, today, calendar }: Props): ReactElement {
  const t = useStrings();
  // Fixed as the sheet opens, since its own controls can move today into another month.
  const [year, setYear] = useState<number>();
  const ramadan = year === undefined ? undefined : ramadanOf(year, calendar);
  const isLarge = useLargeText();
  const close = (): void => setYear(undefined);
  return (
    <>
      <Touchable
        onPress={() => setYear(ramadanToSettle(today, calendar).year)}
        style={styles.note}
        testID="moon-sighting"
      >
        <Text variant={isLarge ? 'tag' : 'caption'} color="muted" style={styles.text}>
          {t.timetable.moonSighting}
        </Text>
        <Text variant="label" color="accent">
          {t.timetable.adjust}
        </Text>
      </Touchable>
      {ramadan && (
        <Sheet title={t.timetable.adjustTitle} onClose={close}>
          <AnnouncedDate
            title={t.moments.firstFastOf(ramadan.year)}
            hijri={{ year: ramadan.year, month: RAMADAN, day: 1 }}
            name="ramadan-start"
          />
          <Card>
            <HijriAdjustRow ramadanStart={start} />
            <SwitchRow
              title={t.timetable.shortRamadan(ramadan.year)}
              detail={t.timetable.eidOn(formatDay(ramadan.eid))}
              value={isShort(ramadan)}
              onChange={(value) => switchRamadanLength(ramadan.year, value)}
              testID="short-ramadan"
            />
          </Card>
          <Button label={t.done} onPress={close} testID="sheet-done" />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
