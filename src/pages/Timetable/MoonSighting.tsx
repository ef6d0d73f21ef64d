import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HijriAdjustRow } from '../../components/HijriAdjustRow';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { radius, space, useLargeText } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useSetting } from '../../contexts/records';
import type { Ramadan } from '../../services/core/ramadan';
import { t } from '../../services/i18n/en';
import { formatDay } from '../../services/i18n/format';
import { setRamadanIsShort } from '../../services/settings';

export function MoonSighting({ ramadan }: { ramadan: Ramadan }): ReactElement {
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
