import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles } from '../../components/theme';
import { useCongregationLines } from '../../contexts/congregations';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import type { PrayerNow } from '../../services/core/times/prayerNow';
import { numbersKept, splitDuration } from '../../services/i18n/format';
import { HeadedCountdown } from './HeadedCountdown';
import type { LargeCardProps } from './largeCardProps';
import { OccasionLine } from './OccasionLine';

type Props = LargeCardProps & PrayerNow & { ramadanAt: Instant | undefined };

/** It has no sky, so that nobody takes its countdown for time to eat. */
export function NowCard(props: Props): ReactElement {
  const { began, ends, ramadanAt, almanac, now, occasion, isTight } = props;
  const t = useStrings();
  const styles = useStyles();
  const { marked } = useTimeFormat(almanac.site.timezone);
  const isBetween = began.name === 'sunrise';
  const { nameOf } = useCongregationLines(dateIn(almanac.site.timezone, now), almanac);
  const [name, next] = [nameOf(began.name), nameOf(ends.name)];
  const left = ramadanAt === undefined ? undefined : splitDuration(ramadanAt - now);
  const hasFoot = left !== undefined || occasion !== undefined;
  return (
    <View style={styles.card} testID="now-card">
      <View style={[styles.part, !isTight && styles.roomy]}>
        <Text variant="label" color="accent">
          {t.facts([t.now.label, t.calendar.span(marked(began), marked(ends))])}
        </Text>
        <HeadedCountdown
          heading={isBetween ? t.now.nextIn(next) : t.now.until(name, next)}
          to={ends.at}
          color="text"
          isTight={isTight}
          testID="now-countdown"
        />
      </View>
      <View style={[styles.track, !hasFoot && styles.clearOfCorners]}>
        <View
          style={[styles.gone, { width: `${(100 * (now - began.at)) / (ends.at - began.at)}%` }]}
        />
      </View>
      {hasFoot && (
        <View style={styles.part}>
          {left && (
            <Text variant="caption" color="muted" testID="ramadan-countdown">
              {numbersKept(t.now.ramadanIn(left.days, left.hours, left.minutes))}
            </Text>
          )}
          <OccasionLine occasion={occasion} onNight={false} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  part: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  roomy: { paddingVertical: space.lg },
  track: { flexDirection: 'row', height: 4, backgroundColor: colors.line },
  clearOfCorners: { marginHorizontal: space.lg, marginBottom: space.sm },
  gone: { backgroundColor: colors.sun },
}));
