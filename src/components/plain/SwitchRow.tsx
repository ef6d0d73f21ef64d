import type { ReactElement } from 'react';
import { Row } from './Row';
import type { RowProps } from './Row';
import { SwitchMark } from './SwitchMark';

type Props = Pick<RowProps, 'title' | 'detail' | 'icon' | 'testID'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={<SwitchMark on={value} />}
      {...row}
    />
  );
}
