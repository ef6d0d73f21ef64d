import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { List } from './List';
import type { ListProps } from './List';

function Line(): ReactElement {
  return <View style={useStyles().line} />;
}

/** A card of rows that fills the rest of a page. */
export function ListCard<T>(props: ListProps<T>): ReactElement {
  return (
    <View style={useStyles().card}>
      <List ItemSeparatorComponent={Line} {...props} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flex: 1,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    marginBottom: space.sm,
    overflow: 'hidden',
  },
  line: { height: 1, backgroundColor: colors.line },
}));
