import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Countdown } from '../../components/connected/Countdown';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import { useCongregationLines } from '../../contexts/congregations';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import { awaitedCongregation } from '../../services/core/times/congregations';
import { hasImsak } from '../../services/core/times/dayTimes';
import type { NextPrayer } from '../../services/core/times/nextPrayer';
import { TIME_NAMES } from '../../services/core/times/prayers';
import { formatMidnightNote } from '../../services/i18n/calendarText';
import { formatDay, formatOffset } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { AwaitedCongregation } from './AwaitedCongregation';

type Props = {
  next: NextPrayer;
  almanac: PlaceAlmanac;
  now: Instant;
  /** The large card is already counting down to the same minute. */
  isCounted: boolean;
  isTight: boolean;
};

/** The next prayer, and the six times of its day. */
export function PrayerCard({ next, almanac, now, isCounted, isTight }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isLarge = useLargeText();
  const { site, calculation } = almanac;
  const format = useTimeFormat(site.timezone);
  const onPhone = format.onPhone(next.at);
  const isToday = next.date === dateIn(site.timezone, now);
  const mosque = useCongregationLines(next.date, next.times, almanac);
  const awaited = awaitedCongregation(now, almanac);
  const captions = present(
    !isTight && t.today.nextPrayer,
    !isToday && t.today.timesOf(formatDay(next.date)),
  );
  const caption = captions.length > 0 && (
    <Text variant="caption" color="muted">
      {t.facts(captions)}
    </Text>
  );
  // It takes the room that the countdown has left.
  const isCaptionBeside = isTight && isCounted;
  // A short screen has room for one of them, and the grid still marks the next prayer.
  const namesNext = !(isTight && awaited);

  return (
    <Card testID="today-times">
      {awaited && <AwaitedCongregation congregation={awaited} zone={site.timezone} />}
      <View style={[styles.head, namesNext && styles.next]} testID="next-prayer">
        {!(namesNext && isCaptionBeside) && caption}
        {namesNext && (
          <View style={styles.line}>
            <View accessible style={styles.nextName}>
              <Text variant="heading">
                {t.today.prayerAt(
                  mosque.nameOf(next.prayer),
                  format.marked(next.times[next.prayer]),
                )}
              </Text>
              {onPhone && (
                <Text variant="tag" color="muted">
                  {onPhone}
                </Text>
              )}
            </View>
            {isCaptionBeside && caption}
            {!isCounted && (
              <Countdown to={next.at} variant="heading" color="accent" testID="prayer-countdown" />
            )}
          </View>
        )}
      </View>
      <View style={styles.grid}>
        {TIME_NAMES.map((name) => {
          const isNext = name === next.prayer;
          const congregation = mosque.lineUnder(name);
          const notes = present(
            formatMidnightNote(next.times[name].at, next.date, site.timezone),
            name !== 'sunrise' && formatOffset(calculation.offsets?.[name]),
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
                <Text variant="strong">{format.marked(next.times[name])}</Text>
                {isNext && (
                  <Text variant="tag" color="accent">
                    {t.moments.isNext}
                  </Text>
                )}
              </View>
              {congregation !== '' && (
                <Text variant="tag" color="accent">
                  {congregation}
                </Text>
              )}
              {name === 'fajr' && hasImsak(next.times) && (
                <Text variant="tag" color="muted" testID="today-imsak">
                  {t.today.prayerAt(t.names.imsak, format.marked(next.times.sehriEnd))}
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
}

const useStyles = themedStyles((colors) => ({
  head: { paddingHorizontal: space.lg },
  next: { paddingTop: space.sm, paddingBottom: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  nextName: { flexShrink: 1 },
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
