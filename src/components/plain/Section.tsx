import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';

/** Small print that lines up with the text inside a card. */
export function Note({ children, testID }: { children: string; testID?: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" style={styles.inset} testID={testID}>
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" color="accent" style={styles.inset}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  inset: { paddingHorizontal: space.lg },
});
