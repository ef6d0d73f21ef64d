import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { IsDarkContext } from '../../contexts/theme';
import { TOUCH_TARGET, radius, space, useColors } from '../theme';
import type { PickerProps } from './pickerProps';

export function Picker({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  testID,
}: PickerProps): ReactElement {
  const colors = useColors();
  const isDark = useContext(IsDarkContext);
  // Half a time reads as empty, and half a year as 0002. The last whole value stands meanwhile.
  const [halfTyped, setHalfTyped] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      value={halfTyped ?? value}
      min={min}
      max={max}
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
