import type { ReactElement } from 'react';
import { formatDay } from '../../services/i18n/format';
import { Picker } from './Picker';
import type { PickerProps } from './pickerProps';

/** The years that the app has clock rules for. */
const YEARS = { min: '2000-01-01', max: '2099-12-31' };

export function DateInput(
  props: Pick<PickerProps, 'label' | 'value' | 'onChange' | 'testID'>,
): ReactElement {
  return <Picker mode="date" shown={formatDay(props.value)} {...YEARS} {...props} />;
}
