import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimeFields } from '../../components/connected/TimeFields';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { DateInput } from '../../components/plain/DateInput';
import { IconButton } from '../../components/plain/IconButton';
import { useStrings } from '../../contexts/language';
import { addDays } from '../../services/core/basics/calendarDay';
import type { TypedDay } from '../../services/core/mosque/typedDays';
import { PRAYERS } from '../../services/core/times/prayers';

export const REQUIRED = ['sehriEnd', 'maghrib'] as const;
const ALL = [...REQUIRED, ...PRAYERS.filter((prayer) => prayer !== 'maghrib')];

type Props = {
  name: string;
  day: TypedDay;
  showsErrors: boolean;
  onChange: (day: TypedDay) => void;
  onRemove?: () => void;
};

export function DayCard({ name, day, showsErrors, onChange, onRemove }: Props): ReactElement {
  const t = useStrings();
  const [isOpened, setIsOpened] = useState(false);
  const showsAll = isOpened || ALL.slice(REQUIRED.length).some((column) => column in day.typed);
  const move = (days: number): void => onChange({ ...day, date: addDays(day.date, days) });
  return (
    <Card padded>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t.tableMatch.earlierDay}
          onPress={() => move(-1)}
          testID={`${name}-earlier`}
        />
        <DateInput
          label={t.tableMatch.date}
          value={day.date}
          onChange={(date) => onChange({ ...day, date })}
          testID={`${name}-date`}
        />
        <IconButton
          icon="chevron-forward"
          label={t.tableMatch.laterDay}
          onPress={() => move(1)}
          testID={`${name}-later`}
        />
      </View>
      <TimeFields
        name={name}
        columns={showsAll ? ALL : REQUIRED}
        required={REQUIRED}
        typed={day.typed}
        showsErrors={showsErrors}
        onChange={(typed) => onChange({ ...day, typed })}
      />
      {!showsAll && (
        <Button
          kind="plain"
          label={t.tableMatch.moreTimes}
          onPress={() => setIsOpened(true)}
          testID={`${name}-more`}
        />
      )}
      {onRemove && <Button kind="danger" label={t.tableMatch.removeRow} onPress={onRemove} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
