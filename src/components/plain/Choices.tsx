import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { RadioRow } from './RadioRow';
import type { RowProps } from './Row';
import { Section } from './Section';

type Description = Pick<RowProps, 'title' | 'verbatim' | 'detail' | 'action'>;

type ChoiceProps = Description & {
  option: string;
  checked: boolean;
  onChoose: (option: string) => void;
  testID: string;
};

const Choice = memo(function Choice({ option, onChoose, ...row }: ChoiceProps): ReactElement {
  return <RadioRow onPress={() => onChoose(option)} {...row} />;
});

type Props<T> = {
  title: string;
  /** Each row's test id is `<name>-<option>`. */
  name: string;
  options: readonly T[];
  describe: (option: T) => Description;
  value: T;
  onChange: (option: T) => void;
  children?: ReactNode;
};

export function Choices<T extends string>(props: Props<T>): ReactElement {
  const { title, name, options, describe, value, onChange, children } = props;
  // One lasting handler, so that a choice draws two rows again and not the whole list.
  const latest = useRef(onChange);
  useLayoutEffect(() => void (latest.current = onChange));
  const choose = useCallback((option: string) => latest.current(option as T), []);
  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Choice
            key={option}
            option={option}
            checked={option === value}
            onChoose={choose}
            testID={`${name}-${option}`}
            {...describe(option)}
          />
        ))}
      </Card>
      {children}
    </Section>
  );
}
