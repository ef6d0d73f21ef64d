import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/plain/Icon';
import { Touchable } from '../../components/plain/Touchable';
import { space, themedStyles, useLargeText } from '../../components/theme';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import type { Prayer } from '../../services/core/times/prayers';
import { Bell } from './Bell';
import { OffsetStepper } from './OffsetStepper';
import { TimeText } from './TimeText';
import type { TimeTextProps } from './TimeText';
import { VibrationSwitch } from './VibrationSwitch';

/** A time with nothing to set. */
export function PlainTimeRow({ rowID, ...text }: TimeTextProps & { rowID: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.time, text.isNext && styles.next]} testID={rowID}>
      <TimeText {...text} />
    </View>
  );
}

type Props = TimeTextProps & {
  name: Prayer;
  date: CalendarDay;
  offset: number;
  isOpen: boolean;
  onToggle: (prayer: Prayer) => void;
};

/** A tap shows the prayer's stepper, and its switch for vibration. */
export const PrayerRow = memo(function PrayerRow({
  date,
  offset,
  isOpen,
  onToggle,
  ...text
}: Props): ReactElement {
  const styles = useStyles();
  const isLarge = useLargeText();
  const { name, isNext } = text;
  const stepper = isOpen && <OffsetStepper prayer={name} date={date} offset={offset} />;
  return (
    <View style={isNext && styles.next}>
      <View style={styles.line}>
        <Touchable
          aria-expanded={isOpen}
          onPress={() => onToggle(name)}
          style={[styles.time, styles.fill]}
          testID={`row-${name}`}
        >
          <TimeText {...text} />
          {!isOpen && !isLarge && <Icon name="options-outline" color="outline" size={18} />}
        </Touchable>
        {!isLarge && stepper}
        <Bell prayer={name} />
      </View>
      {isLarge && stepper}
      {isOpen && <VibrationSwitch prayer={name} />}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.sm,
    paddingVertical: space.md,
  },
  fill: { flex: 1 },
  next: { backgroundColor: colors.accentWash },
}));
