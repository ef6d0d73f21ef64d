import { Children, Fragment } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../theme';

/** A padded card holds loose content. Any other holds rows, with a line between them. */
export function Card({
  children,
  padded,
  ...props
}: ViewProps & { padded?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded]} {...props}>
      {padded
        ? children
        : Children.toArray(children).map((row, index) => (
            <Fragment key={(row as ReactElement).key}>
              {index > 0 && <View style={styles.line} />}
              {row}
            </Fragment>
          ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  line: { height: 1, backgroundColor: colors.line },
}));
