import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHijriOptions } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { addDays, weekdayOf } from '../../services/core/basics/calendarDay';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { firstOfMonth, isAnnounced } from '../../services/core/calendar/hijri';
import type { HijriDate } from '../../services/core/calendar/hijri';
import { firstDayChoices } from '../../services/core/fasts/moonSighting';
import { setFirstDay } from '../../services/fasts/announcements';
import { formatDayOfMonth } from '../../services/i18n/calendarText';
import { Card } from '../plain/Card';
import { Text } from '../plain/Text';
import { Touchable } from '../plain/Touchable';
import { radius, space, themedStyles, useLargeText } from '../theme';
import { AnswerUndo } from './AnswerUndo';

type Props = {
  title: string;
  /** The day that is asked about. The answer moves its month. */
  hijri: HijriDate;
  onAnswer?: () => void;
  /** Each date's test id is `<name>-<date>`. */
  name: string;
};

export function AnnouncedDate({ title, hijri, onAnswer, name }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const calendar = useHijriOptions();
  const { year, month, day } = hijri;
  const current = firstOfMonth(year, month, calendar);
  const answer = (first?: CalendarDay): void => {
    onAnswer?.();
    setFirstDay(year, month, first);
  };
  return (
    <Card padded testID={name}>
      <View>
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {t.moments.firstFastWhy}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} style={styles.dates}>
        {firstDayChoices(year, month, calendar).map((first) => {
          const date = addDays(first, day - 1);
          const isChosen = first === current;
          const ink = isChosen ? 'onAccent' : 'accent';
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isChosen}
              filled
              onPress={() => answer(first)}
              style={[styles.date, isLarge && styles.wide, isChosen && styles.chosen]}
              testID={`${name}-${date}`}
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
      {isAnnounced(year, month, calendar) && (
        <AnswerUndo
          said={t.moments.saidDate(year)}
          onUndo={() => answer()}
          testID={`${name}-undo`}
        />
      )}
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
