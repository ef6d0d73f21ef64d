import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/plain/Card';
import { Icon } from '../../components/plain/Icon';
import { IconButton } from '../../components/plain/IconButton';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import { MAX_CUSTOM_ALARMS, customOnly } from '../../services/core/alarms/alarms';
import type { CalendarDay, Instant } from '../../services/core/basics/calendarDay';
import { dateIn } from '../../services/core/basics/zones';
import type { Almanac } from '../../services/core/times/almanac';
import { EXTRA_TIMES, extraTimesOn } from '../../services/core/times/extraTimes';
import type { ExtraTime } from '../../services/core/times/extraTimes';
import type { DayTime } from '../../services/core/times/types';
import { formatDay } from '../../services/i18n/format';
import { alarms } from '../../services/storage/records/alarms';
import { reckoningText } from '../../services/times/reckoningText';

type RowProps = { name: ExtraTime; time: DayTime; almanac: Almanac };

function ExtraTimeRow({ name, time, almanac }: RowProps): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const zone = almanac.site.timezone;
  const format = useTimeFormat(zone);
  const hasRoom = useSelected(alarms, (all) => customOnly(all).length < MAX_CUSTOM_ALARMS);
  const title = t.fullerDay.names[name];
  // A point of the night can fall on either of two dates.
  const heading = name === 'duha' ? title : t.facts([title, formatDay(dateIn(zone, time.at))]);
  const reckoning = reckoningText(name, almanac.calculation, t);
  return (
    <View style={styles.row} testID={`row-${name}`}>
      <View
        accessible
        role="group"
        aria-label={t.list([t.prayerTimes.rowLabel(heading, format.spoken(time)), reckoning])}
        style={styles.fill}
      >
        <Text variant="label" color="muted">
          {heading}
        </Text>
        <Text variant="heading" testID={`time-${name}`}>
          {format.marked(time)}
        </Text>
        <Text variant="caption" color="muted">
          {reckoning}
        </Text>
      </View>
      {hasRoom && (
        <IconButton
          icon="alarm-outline"
          label={t.fullerDay.setAlarm(title)}
          onPress={() => navigation.navigate('EditAlarm', { anchor: name })}
          testID={`alarm-at-${name}`}
        />
      )}
    </View>
  );
}

type Props = { date: CalendarDay; now: Instant; almanac: Almanac };

/** Duha and the night, folded away until they are asked for. */
export function FullerDay({ date, now, almanac }: Props): ReactElement {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const times = isOpen && extraTimesOn(date, now, almanac);
  return (
    <Card>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.row, styles.fold]}
        testID="fuller-day"
      >
        <Text variant="strong" style={styles.fill}>
          {t.fullerDay.title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" size={18} />
      </Touchable>
      {times &&
        [...EXTRA_TIMES]
          .sort((a, b) => times[a].at - times[b].at)
          .map((name) => (
            <ExtraTimeRow key={name} name={name} time={times[name]} almanac={almanac} />
          ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.md,
  },
  fold: { paddingEnd: space.lg },
  fill: { flex: 1 },
});
