import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { useDirection } from '../../contexts/language';
import { TOUCH_TARGET, radius, space, themedStyles, typeScale, useColors } from '../theme';
import { Text, useTypeStyle } from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  action?: ReactNode;
  /** For text that is in Arabic whatever the interface's language. */
  takesArabic?: boolean;
};

export function TextField({
  label,
  hint,
  error,
  action,
  takesArabic,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const type = useTypeStyle('body');
  const isRightToLeft = useDirection() === 'rtl' || takesArabic;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={typeScale.body.maxScale}
          selectionColor={colors.sun}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[type, styles.input, isRightToLeft && styles.fromRight]}
          {...input}
        />
        {action}
      </View>
      {(error ?? hint) !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  // Unlike a text, a field takes left and right as the screen's own sides.
  fromRight: { textAlign: 'right' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
