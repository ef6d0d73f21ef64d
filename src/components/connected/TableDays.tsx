import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { dayTimes } from '../../services/core/times/dayTimes';
import { SLOTS } from '../../services/core/times/slots';
import { minutesOf } from '../../services/core/times/tableDay';
import type { Column, TableDay } from '../../services/core/times/tableDay';
import type { Calculation, Site } from '../../services/core/times/types';
import { formatDayAndYear } from '../../services/i18n/format';
import { slotName } from '../../services/mosque/congregationText';
import { clockText, columnName } from '../../services/mosque/tableText';
import { ListCard } from '../plain/ListCard';
import { Text } from '../plain/Text';
import { Touchable } from '../plain/Touchable';
import { space, useLargeText } from '../theme';

/** A day is several lines tall, so few fill a screen. */
const FIRST_SCREEN = { initialDrawBatchSize: 4 };
const FIRST_SCREEN_OF_PAIRS = { initialDrawBatchSize: 2 };

type CongregationsOn = (date: CalendarDay) => TableDay['congregation'];

type Props = {
  site: Site;
  dates: CalendarDay[];
  columnsOn: (date: CalendarDay) => Column[];
  calculation: Calculation;
  /** In place of the table's own. */
  congregationsOn?: CongregationsOn;
  /** Its times go under the others, and `spoken` says what they are. */
  beside?: {
    site?: Site;
    calculation: Calculation;
    congregationsOn?: CongregationsOn;
    spoken(name: string, time: string, other: string): string;
  };
  header: ReactElement;
  onPress?: (date: CalendarDay) => void;
};

/** Days to hold against a printed sheet. */
export function TableDays(props: Props): ReactElement {
  const { site, dates, columnsOn, calculation, congregationsOn, beside, header, onPress } = props;
  const t = useStrings();
  const isLarge = useLargeText();
  const clock24 = useSetting('clock24');
  const { marked } = useTimeFormat(site.timezone);
  const otherSite = beside?.site ?? site;
  const otherFormat = useTimeFormat(otherSite.timezone);
  const shown = (clock: string): string => clockText(minutesOf(clock), clock24);

  const row = (date: CalendarDay): ReactElement => {
    const times = dayTimes(site, date, calculation);
    const others = beside && dayTimes(otherSite, date, beside.calculation);
    const congregation =
      (congregationsOn ? congregationsOn(date) : calculation.table?.days[date]?.congregation) ?? {};
    const otherCongregation = beside?.congregationsOn?.(date) ?? {};
    const cells = [
      ...columnsOn(date).map((column) => ({
        name: columnName(column),
        time: marked(times[column]),
        other: others && otherFormat.marked(others[column]),
      })),
      ...SLOTS.filter((slot) => congregation[slot] ?? otherCongregation[slot]).map((slot) => ({
        name: slotName(slot),
        time: congregation[slot] ? shown(congregation[slot]) : t.mosqueLink.none,
        other: otherCongregation[slot] && shown(otherCongregation[slot]),
      })),
    ];
    const label = t.list([
      formatDayAndYear(date),
      ...cells.map(({ name, time, other }) =>
        beside && other ? beside.spoken(name, time, other) : t.timetable.timeOf(name, time),
      ),
    ]);
    const content = (
      <>
        <Text variant="label" color="accent">
          {formatDayAndYear(date)}
        </Text>
        <View style={styles.cells}>
          {cells.map(({ name, time, other }, at) => (
            <View key={at} style={isLarge ? styles.wideCell : styles.cell}>
              <Text variant="tag" color="muted">
                {name}
              </Text>
              <Text variant="strong">{time}</Text>
              {other && (
                <Text variant="caption" color="muted">
                  {other}
                </Text>
              )}
            </View>
          ))}
        </View>
      </>
    );
    const shared = { style: styles.row, testID: `day-${date}` };
    return onPress ? (
      <Touchable onPress={() => onPress(date)} {...shared}>
        {content}
      </Touchable>
    ) : (
      <View accessible role="group" aria-label={label} {...shared}>
        {content}
      </View>
    );
  };

  return (
    <ListCard
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      overrideProps={beside ? FIRST_SCREEN_OF_PAIRS : FIRST_SCREEN}
      tabIndex={0}
      testID="table-days"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, padding: space.lg, paddingBottom: space.xs },
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: { width: '33.3%', paddingEnd: space.sm },
  wideCell: { minWidth: '50%', maxWidth: '100%', paddingEnd: space.sm },
});
