import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { IsDarkContext } from '../../contexts/theme';
import { TOUCH_TARGET, radius, space, useColors } from '../theme';
import type { TimeInputProps } from './timeInputProps';

export function TimeInput({ label, value, onChange, testID }: TimeInputProps): ReactElement {
  const colors = useColors();
  const isDark = useContext(IsDarkContext);
  // The browser reports a half-typed time as empty, and the last whole one stands meanwhile.
  const [isHalfTyped, setIsHalfTyped] = useState(false);
  return (
    <input
      type="time"
      aria-label={label}
      value={isHalfTyped ? '' : value}
      onChange={({ target }) => {
        setIsHalfTyped(target.value === '');
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setIsHalfTyped(false)}
      data-testid={testID}
      style={{
        font: '600 1rem system-ui, sans-serif',
        minHeight: TOUCH_TARGET,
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
