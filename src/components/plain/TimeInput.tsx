import DateTimePicker from '@react-native-community/datetimepicker';
import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { IsDarkContext } from '../../contexts/theme';
import { formatTime } from '../../services/i18n/format';
import { Button } from './Button';
import type { TimeInputProps } from './timeInputProps';

/** The picker works in UTC, because Hermes keeps a stale zone behind Date's local getters. */
export function TimeInput({
  label,
  value,
  clock24,
  onChange,
  testID,
}: TimeInputProps): ReactElement {
  const isDark = useContext(IsDarkContext);
  // Kept as it was opened, since a new render would put Android's dialog back to the old time.
  const [dialog, setDialog] = useState<ReactElement>();
  const time = new Date(`2000-01-01T${value}:00Z`);
  const picker = (
    <DateTimePicker
      mode="time"
      value={time}
      timeZoneName="UTC"
      is24Hour={clock24}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
      onValueChange={(_event, picked) => {
        setDialog(undefined);
        onChange(formatTime(picked.getTime(), 'UTC', true));
      }}
      onDismiss={() => setDialog(undefined)}
      testID={`${testID}-picker`}
    />
  );
  // iOS draws a button of its own. Android's picker is a dialog, open while it is rendered.
  if (Platform.OS === 'ios') return picker;
  return (
    <>
      <Button
        kind="secondary"
        label={formatTime(time.getTime(), 'UTC', clock24)}
        onPress={() => setDialog(picker)}
        testID={testID}
      />
      {dialog}
    </>
  );
}
