import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles } from '../../components/theme';
import { useToday } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { useAlmanac } from '../../contexts/records';
import { daysBetween } from '../../services/core/basics/calendarDay';
import { ramadanFor } from '../../services/core/fasts/ramadan';
import { JUZ_COUNT, idOf, partOf, refOf } from '../../services/core/quran/quranOutline';
import type { Outline } from '../../services/core/quran/quranOutline';
import { juzRead, todaysShare } from '../../services/core/quran/readingPlan';
import { dayBeganAt } from '../../services/library/quran/position';
import { ayahName } from '../../services/library/quran/surahName';
import type { Position } from '../../services/storage/records/reading';

/** A bar for each juz, filled as far as it is read, with a dot under the day's. */
function JuzBars({ read, day }: { read: number; day: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: JUZ_COUNT }, (_, index) => (
        <View key={index} style={styles.juz}>
          <View style={styles.bar}>
            <View
              style={[styles.read, { width: `${Math.max(0, Math.min(1, read - index)) * 100}%` }]}
            />
          </View>
          {index + 1 === day && <View style={styles.dot} />}
        </View>
      ))}
    </View>
  );
}

type Props = { outline: Outline; position: Position | undefined };

/** In Ramadan: the reader's position beside a juz a day, and today's share. */
export function ReadingLine({ outline, position }: Props): ReactElement | null {
  const t = useStrings();
  const styles = useStyles();
  const almanac = useAlmanac();
  const today = useToday();
  if (!almanac) return null;
  const { start, eid } = ramadanFor(today, almanac.calendar);
  if (today < start || today >= eid) return null;

  const day = daysBetween(start, today) + 1;
  const id = position ? idOf(outline, position) : 1;
  const share = todaysShare(outline, {
    id,
    dayBeganAt: position ? dayBeganAt(outline, position, today) : id,
    day,
    days: daysBetween(start, eid),
  });

  return (
    <View accessible style={styles.ground} testID="reading-line">
      <JuzBars read={juzRead(outline, id)} day={day} />
      <Text variant="caption" color="onNightMuted">
        {t.quran.pace(day, partOf(outline.juzStarts, id))}
      </Text>
      <Text variant="label" color="onNight">
        {share.state === 'open'
          ? t.quran.share.open(share.pages, ayahName(outline, refOf(outline, share.lastId)))
          : t.quran.share[share.state]}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { gap: space.sm, padding: space.lg, borderTopWidth: 2, borderTopColor: colors.sun },
  bars: { flexDirection: 'row', gap: 2 },
  juz: { flex: 1, gap: space.xs },
  bar: { height: 14, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.night },
  read: { height: '100%', backgroundColor: colors.sun },
  dot: {
    alignSelf: 'center',
    width: 5,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.onNight,
  },
}));
