import DateTimePicker from '@react-native-community/datetimepicker';
import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { IsDarkContext } from '../../contexts/theme';
import { dateIn } from '../../services/core/basics/zones';
import { formatDay } from '../../services/i18n/format';
import { Button } from './Button';
import { FIRST_DAY, LAST_DAY } from './dateInputProps';
import type { DateInputProps } from './dateInputProps';

const noonOf = (date: string): Date => new Date(`${date}T12:00:00Z`);

/** In UTC, and kept as it was opened, for the same reasons as `TimeInput`. */
export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  const isDark = useContext(IsDarkContext);
  const [dialog, setDialog] = useState<ReactElement>();
  const picker = (
    <DateTimePicker
      mode="date"
      value={noonOf(value)}
      minimumDate={noonOf(FIRST_DAY)}
      maximumDate={noonOf(LAST_DAY)}
      timeZoneName="UTC"
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
      onValueChange={(_event, picked) => {
        setDialog(undefined);
        onChange(dateIn('UTC', picked.getTime()));
      }}
      onDismiss={() => setDialog(undefined)}
      testID={`${testID}-picker`}
    />
  );
  if (Platform.OS === 'ios') return picker;
  return (
    <>
      <Button
        kind="secondary"
        label={formatDay(value)}
        onPress={() => setDialog(picker)}
        testID={testID}
      />
      {dialog}
    </>
  );
}
