import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import type { RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'verbatim' | 'detail' | 'action' | 'onPress' | 'testID'> & {
  checked: boolean;
};

export function RadioRow({ checked, ...row }: Props): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={checked}
      start={
        <Icon
          name={checked ? 'radio-button-on' : 'radio-button-off'}
          color={checked ? 'accent' : 'outline'}
        />
      }
      end={null}
      {...row}
    />
  );
}
