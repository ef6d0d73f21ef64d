import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space, themedStyles, useLargeText } from '../../components/theme';
import { TEXT_END } from '../../components/theme/direction';
import { useStrings } from '../../contexts/language';
import type { TimeFormat } from '../../contexts/timeFormat';
import { FRIDAY, weekdayOf } from '../../services/core/basics/calendarDay';
import { FIRST_OF_LAST_TEN } from '../../services/core/fasts/ramadan';
import type { Fast } from '../../services/core/fasts/ramadan';
import { hasImsak } from '../../services/core/times/dayTimes';
import { offsetsOn } from '../../services/core/times/offsetsOn';
import type { Offsets } from '../../services/core/times/prayers';
import type { Calculation, DayTime } from '../../services/core/times/types';
import { formatMidnightNote } from '../../services/i18n/calendarText';
import { formatDay, formatOffset } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';

const COLUMNS = [
  { prayer: 'fajr', time: 'sehriEnd', name: 'sehri' },
  { prayer: 'maghrib', time: 'maghrib', name: 'iftar' },
] as const;

export function ColumnHeadings({ offsets }: { offsets: Offsets }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.columns, styles.headings]}>
      <Text variant="tag" color="onNightMuted" style={styles.date}>
        {t.timetable.fast}
      </Text>
      {COLUMNS.map(({ prayer, name }) => (
        <Text key={prayer} variant="tag" color="onNight" style={styles.time}>
          {present(t.names[name], formatOffset(offsets[prayer])).join('\n')}
        </Text>
      ))}
    </View>
  );
}

type Props = {
  fast: Fast;
  isToday: boolean;
  /** Marked as no fast. Only this screen says so, and nothing that is shared. */
  isOff: boolean;
  zone: string;
  format: TimeFormat;
  calculation: Calculation;
};

export const FastRow = memo(function FastRow({
  fast,
  isToday,
  isOff,
  zone,
  format,
  calculation,
}: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const { number, date, times } = fast;
  const day = formatDay(date);
  const spokenDay = isToday ? t.timetable.todayIs(day) : day;
  const isFriday = weekdayOf(date) === FRIDAY;
  // In most languages the prayer's name is also the weekday's.
  const jumuah = isFriday && t.weekdays[FRIDAY] !== t.moments.friday && t.moments.friday;
  const isLastTen = number >= FIRST_OF_LAST_TEN;
  const marks = present(isOff && t.fasts.standings.off, jumuah, isLastTen && t.moments.lastTen);

  const midnight = (time: DayTime): string | undefined => formatMidnightNote(time.at, date, zone);
  const spoken = (time: DayTime): string => t.list(present(format.spoken(time), midnight(time)));
  const [sehri, iftar] = [spoken(times.sehriEnd), spoken(times.maghrib)];
  const fullDay = t.list([spokenDay, ...marks]);
  const label = hasImsak(times)
    ? t.timetable.rowLabelWithImsak(number, fullDay, sehri, spoken(times.fajr), iftar)
    : t.timetable.rowLabel(number, fullDay, sehri, iftar);
  const fajr = hasImsak(times) && t.timetable.timeOf(t.names.fajr, format.marked(times.fajr));
  const notesOn = (time: 'sehriEnd' | 'maghrib'): string[] =>
    present(midnight(times[time]), time === 'sehriEnd' && fajr);

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.row, !isLarge && styles.columns, isToday && styles.today]}
      testID={isToday ? 'timetable-today' : 'timetable-row'}
    >
      {isLarge ? (
        <>
          <Text variant="label" color="accent">
            {t.facts([t.today.fastOn(number, spokenDay), ...marks])}
          </Text>
          {COLUMNS.map(({ prayer, time, name }) => (
            <Text key={prayer} variant="caption">
              {present(
                t.timetable.timeOf(t.names[name], format.marked(times[time])),
                ...notesOn(time),
                formatOffset(offsetsOn(date, calculation)?.[prayer]),
              ).join('\n')}
            </Text>
          ))}
        </>
      ) : (
        <>
          <Text
            variant="strong"
            color={isLastTen ? 'onNight' : 'accent'}
            centered
            style={[styles.number, isLastTen && styles.lastTen]}
          >
            {number}
          </Text>
          <Text
            variant={isToday || isFriday ? 'label' : 'caption'}
            color={isToday ? 'accent' : isFriday ? 'text' : 'muted'}
            style={styles.date}
          >
            {isToday ? `${t.timetable.today}\n${day}` : day}
            {isOff && <Text variant="tag">{`\n${t.fasts.standings.off}`}</Text>}
            {jumuah && <Text variant="tag" color="accent">{`\n${jumuah}`}</Text>}
          </Text>
          {COLUMNS.map(({ time }) => (
            <Text key={time} variant={isToday ? 'strong' : 'body'} style={styles.time}>
              {format.marked(times[time])}
              {notesOn(time).map((note) => (
                <Text key={note} variant="tag" color="muted">{`\n${note}`}</Text>
              ))}
            </Text>
          ))}
        </>
      )}
    </View>
  );
});

/** Follows the fast at whose iftar those nights begin. */
export function LastTenHeading({ eve }: { eve: Fast }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <Text variant="tag" color="onNight" style={styles.band} testID="last-ten">
      {t.moments.lastTenFrom(formatDay(eve.date))}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { padding: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
  columns: { flexDirection: 'row', alignItems: 'center' },
  headings: { backgroundColor: colors.night, borderBottomWidth: 2, borderBottomColor: colors.sun },
  today: { backgroundColor: colors.accentWash },
  number: { minWidth: 28, marginStart: -space.xs, marginEnd: space.xs },
  lastTen: { backgroundColor: colors.night, borderRadius: space.sm, overflow: 'hidden' },
  band: { backgroundColor: colors.night, paddingHorizontal: space.md, paddingVertical: space.sm },
  date: { flex: 1 },
  time: { width: '30%', textAlign: TEXT_END },
}));
