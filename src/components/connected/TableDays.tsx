import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { useTimeFormat } from '../../contexts/timeFormat';
import type { CalendarDay } from '../../services/core/basics/calendarDay';
import { dayTimes } from '../../services/core/times/dayTimes';
import { PRAYERS } from '../../services/core/times/prayers';
import { minutesOf } from '../../services/core/times/tableDay';
import type { Column } from '../../services/core/times/tableDay';
import type { Calculation, Site } from '../../services/core/times/types';
import { formatDayAndYear } from '../../services/i18n/format';
import { clockText, columnName } from '../../services/mosque/tableText';
import { ListCard } from '../plain/ListCard';
import { Text } from '../plain/Text';
import { Touchable } from '../plain/Touchable';
import { space, useLargeText } from '../theme';

type Props = {
  site: Site;
  dates: CalendarDay[];
  columnsOn: (date: CalendarDay) => Column[];
  calculation: Calculation;
  /** Its times go under the others, and `spoken` says what they are. */
  beside?: { calculation: Calculation; spoken(name: string, time: string, other: string): string };
  header: ReactElement;
  onPress?: (date: CalendarDay) => void;
};

/** Days to hold against a printed sheet. */
export function TableDays(props: Props): ReactElement {
  const { site, dates, columnsOn, calculation, beside, header, onPress } = props;
  const t = useStrings();
  const isLarge = useLargeText();
  const clock24 = useSetting('clock24');
  const { marked } = useTimeFormat(site.timezone);

  const row = (date: CalendarDay): ReactElement => {
    const times = dayTimes(site, date, calculation);
    const others = beside && dayTimes(site, date, beside.calculation);
    const congregation = calculation.table?.days[date]?.congregation ?? {};
    const cells = [
      ...columnsOn(date).map((column) => ({
        name: columnName(column),
        time: marked(times[column]),
        other: others && marked(others[column]),
      })),
      ...PRAYERS.filter((prayer) => congregation[prayer]).map((prayer) => ({
        name: t.tableImport.congregation(t.names[prayer]),
        time: clockText(minutesOf(congregation[prayer] as string), clock24),
        other: undefined,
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
          {cells.map(({ name, time, other }) => (
            <View key={name} style={isLarge ? styles.wideCell : styles.cell}>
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
