import DateTimePicker from '@react-native-community/datetimepicker';
import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { IsDarkContext } from '../../contexts/theme';
import { Button } from './Button';
import type { PickerProps } from './pickerProps';

/** It works in UTC, because Hermes keeps a stale zone behind Date's local getters. */
export function Picker(props: PickerProps): ReactElement {
  const { mode, label, value, shown, min, max, clock24, onChange, testID } = props;
  const isDark = useContext(IsDarkContext);
  // Kept as it was opened, since a new render would put Android's dialog back to the old value.
  const [dialog, setDialog] = useState<ReactElement>();
  const instantOf = (text: string): Date =>
    new Date(mode === 'date' ? `${text}T12:00:00Z` : `2000-01-01T${text}:00Z`);
  const picker = (
    <DateTimePicker
      mode={mode}
      value={instantOf(value)}
      minimumDate={min ? instantOf(min) : undefined}
      maximumDate={max ? instantOf(max) : undefined}
      timeZoneName="UTC"
      is24Hour={clock24}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
      onValueChange={(_event, picked) => {
        setDialog(undefined);
        const text = picked.toISOString();
        onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
      }}
      onDismiss={() => setDialog(undefined)}
      testID={`${testID}-picker`}
    />
  );
  // iOS draws a button of its own. Android's picker is a dialog, open while it is rendered.
  if (Platform.OS === 'ios') return picker;
  return (
    <>
      <Button kind="secondary" label={shown} onPress={() => setDialog(picker)} testID={testID} />
      {dialog}
    </>
  );
}
