import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HijriAdjustRow } from '../../components/connected/HijriAdjustRow';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Sheet } from '../../components/plain/Sheet';
import { SwitchRow } from '../../components/plain/SwitchRow';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import type { Ramadan } from '../../services/core/ramadan';
import { formatDay } from '../../services/i18n/format';
import { setRamadanIsShort } from '../../services/settings';

export function MoonSighting({ ramadan }: { ramadan: Ramadan }): ReactElement {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const isShort = useSetting('shortRamadans').includes(ramadan.year);
  const isLarge = useLargeText();
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.note} testID="moon-sighting">
        <Text variant={isLarge ? 'tag' : 'caption'} color="muted" style={styles.text}>
          {t.timetable.moonSighting}
        </Text>
        <Text variant="label" color="accent">
          {t.timetable.adjust}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={t.timetable.adjustTitle} onClose={close}>
          <Text color="muted">{t.timetable.adjustIntro}</Text>
          <Card>
            <HijriAdjustRow ramadanStart={ramadan.start} />
            <SwitchRow
              title={t.timetable.shortRamadan(ramadan.year)}
              detail={t.timetable.eidOn(formatDay(ramadan.eid))}
              value={isShort}
              onChange={(value) => setRamadanIsShort(ramadan.year, value)}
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
