import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useCongregationLines } from '../../contexts/congregations';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { hasImsak } from '../../services/core/times/dayTimes';
import { offsetsOn } from '../../services/core/times/offsetsOn';
import { TIME_NAMES } from '../../services/core/times/prayers';
import { formatMidnightNote } from '../../services/i18n/calendarText';
import { formatOffset } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { AwaitedCongregation } from './AwaitedCongregation';
import type { Moment } from './moment';
import { NextPrayerLine } from './NextPrayerLine';

type Props = { moment: Moment; isTight: boolean };

/** What comes next, and the six times of its day. */
export const PrayerCard = memo(function PrayerCard({ moment, isTight }: Props): ReactElement {
  const { almanac, next, awaited } = moment;
  const { date, times } = moment.listed;
  const { site, calculation } = almanac;
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const format = useTimeFormat(site.timezone);
  const mosque = useCongregationLines(date, almanac, times);

  return (
    <Card testID="today-times">
      {awaited ? (
        <AwaitedCongregation congregation={awaited} zone={site.timezone} />
      ) : (
        <NextPrayerLine moment={moment} name={mosque.nameOf(next.prayer)} isTight={isTight} />
      )}
      <View style={styles.grid}>
        {TIME_NAMES.map((name) => {
          const isNext = !awaited && name === next.prayer;
          const notes = present(
            formatMidnightNote(times[name].at, date, site.timezone),
            name !== 'sunrise' && formatOffset(offsetsOn(date, calculation)?.[name]),
          );
          return (
            <View
              key={name}
              accessible
              style={[styles.cell, isLarge && styles.wideCell, isNext && styles.nextCell]}
              testID={`today-${name}`}
            >
              <Text variant="caption" color={isNext ? 'accent' : 'muted'}>
                {mosque.nameOf(name)}
              </Text>
              <View style={styles.time}>
                <Text variant="strong">{format.marked(times[name])}</Text>
                {isNext && (
                  <Text variant="tag" color="accent">
                    {t.moments.isNext}
                  </Text>
                )}
              </View>
              {mosque.linesUnder(name).map((line) => (
                <Text key={line} variant="tag" color="accent">
                  {line}
                </Text>
              ))}
              {name === 'fajr' && hasImsak(times) && (
                <Text variant="tag" color="muted" testID="today-imsak">
                  {t.today.prayerAt(t.names.imsak, format.marked(times.sehriEnd))}
                </Text>
              )}
              {notes.map((note) => (
                <Text key={note} variant="tag" color="muted">
                  {note}
                </Text>
              ))}
            </View>
          );
        })}
      </View>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  cell: {
    width: '33.33%',
    paddingStart: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  wideCell: { width: '100%' },
  nextCell: { backgroundColor: colors.accentWash },
}));
