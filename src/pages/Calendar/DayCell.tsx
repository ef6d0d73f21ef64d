import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { GridDay, HijriMonth } from '../../services/core/calendar/monthGrid';
import type { Standing } from '../../services/core/fasts/owedFasts';
import { dayOfMonth, formatDayOfMonth } from '../../services/i18n/calendarText';
import { formatFullDate, formatHijri } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { EventMark } from './EventMark';
import { FastMark } from './FastMark';

type Props = {
  month: HijriMonth;
  gridDay: GridDay;
  isToday: boolean;
  standing: Standing | undefined;
  /** Large text leaves room only for numbers. */
  isTight: boolean;
  onPress: (day: GridDay) => void;
};

export function DayCell({
  month,
  gridDay,
  isToday,
  standing,
  isTight,
  onPress,
}: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { day, date, occurrence } = gridDay;
  const isEve = occurrence !== undefined && occurrence.date !== date;
  const title = occurrence && t.eventTitles[occurrence.event.id];
  const opensMonth = day === 1 || dayOfMonth(date) === 1;
  const words = isToday ? t.calendar.today : opensMonth ? formatDayOfMonth(date) : undefined;
  const facts = present(
    isToday && t.calendar.today,
    t.calendar.dayLabel(formatHijri({ ...month, day }), formatFullDate(date)),
    title && isEve ? t.calendar.beginsThisEvening(title) : title,
    standing && t.fasts.standings[standing],
  );

  return (
    <Touchable
      filled={isToday}
      onPress={() => onPress(gridDay)}
      style={[styles.cell, occurrence && !isEve && styles.event, isToday && styles.today]}
      testID={`day-${day}`}
    >
      <View role="group" aria-label={t.list(facts)} style={styles.numbers}>
        <Text variant={isTight ? 'label' : 'heading'} color={isToday ? 'onAccent' : 'text'}>
          {day}
        </Text>
        <Text
          variant="tag"
          color={isToday ? 'onAccent' : 'muted'}
          numberOfLines={1}
          style={styles.small}
        >
          {(!isTight && words) || dayOfMonth(date)}
        </Text>
      </View>
      {standing && (
        <View style={styles.standing} testID={`fast-mark-${standing}`}>
          <FastMark standing={standing} color={isToday ? 'onAccent' : undefined} />
        </View>
      )}
      {occurrence && (
        <View style={styles.mark} testID={isEve ? 'eve-mark' : 'event-mark'}>
          <EventMark isEve={isEve} color={isToday ? 'onAccent' : 'accent'} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    minWidth: 0,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.control,
  },
  event: { backgroundColor: colors.accentWash },
  today: { backgroundColor: colors.accent },
  numbers: { alignItems: 'center' },
  small: { fontWeight: '400' },
  standing: { position: 'absolute', top: 0, start: 3 },
  mark: { position: 'absolute', top: 3, end: 5 },
}));
