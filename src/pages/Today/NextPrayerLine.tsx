import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useTimeFormat } from '../../contexts/timeFormat';
import { formatDay } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { Countdown } from './Countdown';
import type { Moment } from './moment';

type Props = { moment: Moment; name: string; isTight: boolean };

export function NextPrayerLine({ moment, name, isTight }: Props): ReactElement {
  const { almanac, today, card, next } = moment;
  const t = useStrings();
  const format = useTimeFormat(almanac.site.timezone);
  const onPhone = format.onPhone(next.at);
  const captions = present(
    !isTight && t.today.nextPrayer,
    next.date !== today && t.today.timesOf(formatDay(next.date)),
  );
  const caption = captions.length > 0 && (
    <Text variant="caption" color="muted">
      {t.facts(captions)}
    </Text>
  );
  // The large card may already be counting down to the same minute.
  const isCounted = card.countsTo === next.at;
  // It takes the room that the countdown has left.
  const isCaptionBeside = isTight && isCounted;
  return (
    <View style={styles.head} testID="next-prayer">
      {!isCaptionBeside && caption}
      <View style={styles.line}>
        <View accessible style={styles.name}>
          <Text variant="heading">
            {t.today.prayerAt(name, format.marked(next.times[next.prayer]))}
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
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
});
