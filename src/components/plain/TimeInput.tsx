import type { ReactElement } from 'react';
import { formatTime } from '../../services/i18n/format';
import { Picker } from './Picker';
import type { PickerProps } from './pickerProps';

export type TimeInputProps = Pick<PickerProps, 'label' | 'value' | 'onChange' | 'testID'> & {
  clock24: boolean;
};

export function TimeInput(props: TimeInputProps): ReactElement {
  const shown = formatTime(Date.parse(`2000-01-01T${props.value}:00Z`), 'UTC', props.clock24);
  return <Picker mode="time" shown={shown} {...props} />;
}
