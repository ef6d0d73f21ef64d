import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { IsDarkContext } from '../../contexts/theme';
import { TOUCH_TARGET, radius, space, useColors } from '../theme';
import { FIRST_DAY, LAST_DAY } from './dateInputProps';
import type { DateInputProps } from './dateInputProps';

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  const colors = useColors();
  const isDark = useContext(IsDarkContext);
  // A year that is half typed reads as 0002. The last whole date stands meanwhile.
  const [halfTyped, setHalfTyped] = useState<string>();
  return (
    <input
      type="date"
      aria-label={label}
      value={halfTyped ?? value}
      min={FIRST_DAY}
      max={LAST_DAY}
      required
      onChange={({ target }) => {
        setHalfTyped(target.validity.valid ? undefined : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setHalfTyped(undefined)}
      data-testid={testID}
      style={{
        font: '600 1rem system-ui, sans-serif',
        minHeight: TOUCH_TARGET,
        minWidth: 0,
        paddingInline: space.md,
        border: 0,
        borderRadius: radius.control,
        color: colors.accent,
        background: colors.accentWash,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
