import { FlashList } from '@shopify/flash-list';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';

function Line(): ReactElement {
  return <View style={useStyles().line} />;
}

const AS_GIVEN = { disabled: true };

/** A card of rows that fills the rest of a page, for lists of any length. */
export function ListCard<T>(props: FlashListProps<T>): ReactElement {
  return (
    <View style={useStyles().card}>
      <FlashList
        ItemSeparatorComponent={Line}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={AS_GIVEN}
        {...props}
      />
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
