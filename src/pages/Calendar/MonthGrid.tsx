import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Swipeable } from '../../components/plain/Swipeable';
import { Text } from '../../components/plain/Text';
import { TOUCH_TARGET, radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useHijriOptions } from '../../contexts/dates';
import { useFastPlans } from '../../contexts/fasts';
import { useStrings } from '../../contexts/language';
import { WEEKDAYS } from '../../services/core/alarms/alarms';
import { FRIDAY } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { inWeeks } from '../../services/core/calendar/monthGrid';
import type { GridDay, HijriMonth } from '../../services/core/calendar/monthGrid';
import { hasHabit } from '../../services/core/fasts/habits';
import { standingOf } from '../../services/core/fasts/owedFasts';
import { DayCell } from './DayCell';
import { EventMark } from './EventMark';
import { FastMark } from './FastMark';

type Props = {
  month: HijriMonth;
  days: GridDay[];
  today: CalendarDay;
  firstWeekday: number;
  onPage: (months: number) => void;
  onPress: (day: GridDay) => void;
};

function Key({ mark, label }: { mark: ReactElement; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.key}>
      {mark}
      <Text variant="tag" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function MonthGrid({
  month,
  days,
  today,
  firstWeekday,
  onPage,
  onPress,
}: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const calendar = useHijriOptions();
  const fasts = useFastPlans();
  // Someone who keeps no record is shown none.
  const hasRecord = useMemo(() => hasHabit(fasts) || Object.keys(fasts.marks).length > 0, [fasts]);
  const standings = new Map(
    hasRecord ? days.map(({ date }) => [date, standingOf(date, today, calendar, fasts)]) : [],
  );
  const keys = [
    days.some(({ occurrence }) => occurrence) && {
      label: t.calendar.eventKey,
      mark: <EventMark isEve={false} />,
    },
    days.some(({ occurrence }) => occurrence?.event.isNight) && {
      label: t.calendar.eveKey,
      mark: <EventMark isEve />,
    },
    ...[...new Set(standings.values())].map(
      (standing) =>
        standing && { label: t.fasts.standings[standing], mark: <FastMark standing={standing} /> },
    ),
  ].filter((key) => !!key);
  // On a narrow phone the grid gives up its padding and margins, so that a day still fits a thumb.
  const spare = Math.max(0, (useWindowDimensions().width - 7 * TOUCH_TARGET) / 2);
  const margin = Math.min(space.lg, spare);
  const padding = Math.min(space.sm, spare - margin);

  return (
    <View style={{ marginHorizontal: margin - space.lg }}>
      <Swipeable onSwipe={onPage}>
        <View
          style={[styles.card, margin > 0 && styles.rounded, { paddingHorizontal: padding }]}
          testID="month-grid"
        >
          <View aria-hidden style={styles.week} testID="weekdays">
            {WEEKDAYS.map((column) => (firstWeekday + column) % 7).map((weekday) => (
              <Text
                key={weekday}
                variant="tag"
                color={weekday === FRIDAY ? 'accent' : 'muted'}
                centered
                style={styles.weekday}
              >
                {(isLarge ? t.calendar.weekdayLetters : t.shortWeekdays)[weekday]}
              </Text>
            ))}
          </View>
          {inWeeks(days, firstWeekday).map((week, row) => (
            <View key={row} style={styles.week}>
              {week.map((day, column) =>
                day ? (
                  <DayCell
                    key={column}
                    month={month}
                    gridDay={day}
                    isToday={day.date === today}
                    standing={standings.get(day.date)}
                    isTight={isLarge}
                    onPress={onPress}
                  />
                ) : (
                  <View key={column} style={styles.gap} />
                ),
              )}
            </View>
          ))}
          {keys.length > 0 && (
            <View aria-hidden style={styles.keys}>
              {keys.map((key) => (
                <Key key={key.label} {...key} />
              ))}
            </View>
          )}
        </View>
      </Swipeable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 2, paddingVertical: space.sm, backgroundColor: colors.surface },
  rounded: { borderRadius: radius.card },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: space.xs },
  gap: { flex: 1 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
