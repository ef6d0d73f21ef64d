import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';
import { useColors } from '../theme';

/** Only shows the state: the whole row is the control. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        trackColor={{ true: colors.accent, false: colors.outline }}
        thumbColor={Platform.select({ android: colors.onNight })}
      />
    </View>
  );
}
