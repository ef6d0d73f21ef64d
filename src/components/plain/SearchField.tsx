import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

type Props = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  clearLabel: string;
  /** Its button's is `<testID>-clear`. */
  testID: string;
};

export function SearchField({ clearLabel, ...field }: Props): ReactElement {
  return (
    <TextField
      autoCapitalize="none"
      returnKeyType="search"
      action={
        field.value !== '' && (
          <IconButton
            icon="close"
            label={clearLabel}
            onPress={() => field.onChangeText('')}
            testID={`${field.testID}-clear`}
          />
        )
      }
      {...field}
    />
  );
}
