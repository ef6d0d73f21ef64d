import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { IconButton } from './IconButton';

type Props<Item> = {
  /** The buttons' test ids are `<name>-previous` and `<name>-next`. */
  name: string;
  labels: { previous: string; next: string };
  previous: Item | undefined;
  next: Item | undefined;
  onTurn: (item: Item) => void;
  children: ReactNode;
};

/** A page's main control, between the ways to its neighbours. */
export function Pager<Item>(props: Props<Item>): ReactElement {
  const turner = (way: 'previous' | 'next'): ReactElement => {
    const item = props[way];
    return (
      <IconButton
        icon={way === 'next' ? 'chevron-forward' : 'chevron-back'}
        label={props.labels[way]}
        disabled={item === undefined}
        onPress={() => item !== undefined && props.onTurn(item)}
        testID={`${props.name}-${way}`}
      />
    );
  };
  return (
    <View style={styles.row}>
      {turner('previous')}
      <View style={styles.middle}>{props.children}</View>
      {turner('next')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  middle: { flex: 1 },
});
