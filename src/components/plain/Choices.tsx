import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { RadioRow } from './RadioRow';
import type { RowProps } from './Row';
import { Section } from './Section';

type Props<T> = {
  title: string;
  /** Each row's test id is `<name>-<option>`. */
  name: string;
  options: readonly T[];
  describe: (option: T) => Pick<RowProps, 'title' | 'verbatim' | 'detail' | 'action'>;
  value: T;
  onChange: (option: T) => void;
  children?: ReactNode;
};

export function Choices<T extends string>(props: Props<T>): ReactElement {
  const { title, name, options, describe, value, onChange, children } = props;
  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={option}
            checked={option === value}
            onPress={() => onChange(option)}
            testID={`${name}-${option}`}
            {...describe(option)}
          />
        ))}
      </Card>
      {children}
    </Section>
  );
}
