import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useLargeText } from '../theme';
import type { ColorName } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

export type RowProps = Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'testID'> & {
  title: string;
  /** For a title that may be a paragraph. */
  titleLines?: number;
  /** The title keeps its digits as they are. */
  verbatim?: boolean;
  detail?: string;
  /** A decoration, which gives up its room to large text. */
  icon?: IconName;
  color?: ColorName;
  start?: ReactNode;
  /** A chevron, if the row can be pressed and nothing else is given. */
  end?: ReactNode;
  /** A second control, beside the part that can be pressed. */
  action?: ReactNode;
};

export function Row({
  title,
  titleLines,
  verbatim,
  detail,
  icon,
  color,
  start,
  end,
  action,
  ...press
}: RowProps): ReactElement {
  const isLarge = useLargeText();
  const content = (
    <>
      {start}
      {icon && !isLarge && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="strong" color={color} numberOfLines={titleLines} verbatim={verbatim}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {end === undefined && press.onPress ? (
        <Icon name="chevron-forward" color="muted" size={18} />
      ) : (
        end
      )}
    </>
  );

  if (!press.onPress) {
    return (
      <View accessible style={styles.row} testID={press.testID}>
        {content}
      </View>
    );
  }
  if (!action) {
    return (
      <Touchable style={styles.row} {...press}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={styles.withAction}>
      <Touchable style={[styles.row, styles.texts]} {...press}>
        {content}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
  withAction: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
});
