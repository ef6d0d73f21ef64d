import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/language';
import type { TypedDay } from '../../services/core/mosque/typedDays';
import { isBlank, typedTime } from '../../services/core/mosque/typedTime';
import { COLUMNS } from '../../services/core/times/tableDay';
import type { Column } from '../../services/core/times/tableDay';
import { strings } from '../../services/i18n/language';
import { columnName } from '../../services/mosque/tableText';
import { TextField } from '../plain/TextField';
import { space, useLargeText } from '../theme';

type Typed = TypedDay['typed'];

type Props = {
  /** Each field's test id is `<name>-<column>`. */
  name: string;
  columns: readonly Column[];
  required?: readonly Column[];
  typed: Typed;
  showsErrors: boolean;
  onChange: (typed: Typed) => void;
};

const MAX_LENGTH = 12;

const labelOf = (column: Column): string =>
  column === 'maghrib' ? strings().names.iftar : columnName(column);

function faultOf(
  typed: Typed,
  column: Column,
  required: readonly Column[] = [],
): 'timeMissing' | 'timeInvalid' | undefined {
  if (isBlank(typed[column])) return required.includes(column) ? 'timeMissing' : undefined;
  return typedTime(typed[column]) ? undefined : 'timeInvalid';
}

/** The labels of the fields that are missing or cannot be read. */
export function refusedFields(typed: Typed, required?: readonly Column[]): string[] {
  return COLUMNS.filter((column) => faultOf(typed, column, required)).map(labelOf);
}

export function TimeFields({
  name,
  columns,
  required,
  typed,
  showsErrors,
  onChange,
}: Props): ReactElement {
  const t = useStrings();
  const isLarge = useLargeText();
  return (
    <View style={styles.fields}>
      {columns.map((column) => {
        const fault = showsErrors ? faultOf(typed, column, required) : undefined;
        return (
          <View key={column} style={isLarge ? styles.whole : styles.half}>
            <TextField
              label={labelOf(column)}
              value={typed[column] ?? ''}
              onChangeText={(text) => onChange({ ...typed, [column]: text })}
              error={fault && t.tableMatch[fault]}
              inputMode="decimal"
              maxLength={MAX_LENGTH}
              testID={`${name}-${column}`}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  half: { width: '48%' },
  whole: { width: '100%' },
});
