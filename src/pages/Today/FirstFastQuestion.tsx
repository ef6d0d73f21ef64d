import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { weekdayOf } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import type { HijriOptions } from '../../services/core/calendar/hijri';
import { asksFirstFast, firstFastChoices } from '../../services/core/fasts/moonSighting';
import { formatDayOfMonth } from '../../services/i18n/calendarText';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';

type Props = { today: CalendarDay; calendar: HijriOptions };

export function FirstFastQuestion({ today, calendar }: Props): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  // An answer in the past would otherwise take the question away, and the means to undo it.
  const [answeredOn, setAnsweredOn] = useState<CalendarDay>();
  if (answeredOn !== today && !asksFirstFast(today, calendar)) return null;

  const choose = (hijriAdjust: number): void => {
    setAnsweredOn(today);
    setFields(settings, { hijriAdjust });
  };
  return (
    <Card padded testID="first-fast">
      <View>
        <Text role="heading" aria-level={2} variant="strong">
          {t.moments.firstFast}
        </Text>
        <Text variant="caption" color="muted">
          {t.moments.firstFastWhy}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t.moments.firstFast} style={styles.dates}>
        {firstFastChoices(today, calendar).map(({ date, hijriAdjust }) => {
          const isChosen = hijriAdjust === calendar.hijriAdjust;
          const ink = isChosen ? 'onAccent' : 'accent';
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isChosen}
              filled
              onPress={() => choose(hijriAdjust)}
              style={[styles.date, isLarge && styles.wide, isChosen && styles.chosen]}
              testID={`first-fast-${date}`}
            >
              <Text variant="label" color={ink}>
                {t.shortWeekdays[weekdayOf(date)]}
              </Text>
              <Text variant="tag" color={ink}>
                {formatDayOfMonth(date)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  date: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
  },
  wide: { flexBasis: '30%' },
  chosen: { backgroundColor: colors.accent },
}));
