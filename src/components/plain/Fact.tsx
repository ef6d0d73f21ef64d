import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';

type Props = {
  label: string;
  testID: string;
  /** Of the value, if it is not the interface's. */
  lang?: string;
  /** The value keeps its digits as they are. */
  verbatim?: boolean;
  children: string;
};

/** A card's row with a small label over its value. */
export function Fact({ label, testID, lang, verbatim, children }: Props): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text testID={testID} lang={lang} verbatim={verbatim}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
