import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space, themedStyles, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import type { TimeFormat } from '../../contexts/timeFormat';
import { hasImsak } from '../../services/core/dayTimes';
import type { Offsets } from '../../services/core/prayers';
import type { Fast } from '../../services/core/ramadan';
import { formatDay, formatOffset } from '../../services/i18n/format';

const COLUMNS = [
  { prayer: 'fajr', time: 'sehriEnd', name: 'sehri' },
  { prayer: 'maghrib', time: 'maghrib', name: 'iftar' },
] as const;

export function ColumnHeadings({ offsets }: { offsets?: Offsets }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.columns, styles.headings]}>
      <Text variant="tag" color="onNightMuted" style={styles.date}>
        {t.timetable.fast}
      </Text>
      {COLUMNS.map(({ prayer, name }) => (
        <Text key={prayer} variant="tag" color="onNight" style={styles.time}>
          {[t.names[name], formatOffset(offsets?.[prayer])].filter(Boolean).join('\n')}
        </Text>
      ))}
    </View>
  );
}

type Props = { fast: Fast; isToday: boolean; format: TimeFormat; offsets?: Offsets };

export const FastRow = memo(function FastRow({
  fast,
  isToday,
  format,
  offsets,
}: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const { number, date, times } = fast;
  const day = formatDay(date);
  const spokenDay = isToday ? t.timetable.todayIs(day) : day;
  const shownDay = isToday ? `${t.timetable.today}\n${day}` : day;
  const [sehri, iftar] = [format.spoken(times.sehriEnd), format.spoken(times.maghrib)];
  const fajr = hasImsak(times) && t.timetable.timeOf(t.names.fajr, format.marked(times.fajr));

  return (
    <View
      accessible
      role="group"
      aria-label={
        fajr
          ? t.timetable.rowLabelWithImsak(
              number,
              spokenDay,
              sehri,
              format.spoken(times.fajr),
              iftar,
            )
          : t.timetable.rowLabel(number, spokenDay, sehri, iftar)
      }
      style={[styles.row, !isLarge && styles.columns, isToday && styles.today]}
      testID={isToday ? 'timetable-today' : 'timetable-row'}
    >
      {isLarge ? (
        <>
          <Text variant="label" color="accent">
            {t.today.fastOn(number, spokenDay)}
          </Text>
          {COLUMNS.map(({ prayer, time, name }) => (
            <Text key={prayer} variant="caption">
              {[
                t.timetable.timeOf(t.names[name], format.marked(times[time])),
                prayer === 'fajr' && fajr,
                formatOffset(offsets?.[prayer]),
              ]
                .filter(Boolean)
                .join('\n')}
            </Text>
          ))}
        </>
      ) : (
        <>
          <Text variant="strong" color="accent" style={styles.number}>
            {number}
          </Text>
          <Text
            variant={isToday ? 'label' : 'caption'}
            color={isToday ? 'accent' : 'muted'}
            style={styles.date}
          >
            {shownDay}
          </Text>
          {COLUMNS.map(({ time }) => (
            <Text key={time} variant={isToday ? 'strong' : 'body'} style={styles.time}>
              {format.marked(times[time])}
              {time === 'sehriEnd' && fajr && (
                <Text variant="tag" color="muted">{`\n${fajr}`}</Text>
              )}
            </Text>
          ))}
        </>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { padding: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
  columns: { flexDirection: 'row', alignItems: 'center' },
  headings: { backgroundColor: colors.night, borderBottomWidth: 2, borderBottomColor: colors.sun },
  today: { backgroundColor: colors.accentWash },
  number: { minWidth: 26 },
  date: { flex: 1 },
  time: { width: '30%', textAlign: 'right' },
}));
