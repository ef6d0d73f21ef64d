import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/plain/Icon';
import { Text } from '../../components/plain/Text';
import { Touchable } from '../../components/plain/Touchable';
import { radius, space, themedStyles, useLargeText } from '../../components/theme';
import type { SheetColumn } from '../../services/core/mosque/parseTimetable';
import { isSingle } from '../../services/core/mosque/roles/roles';
import { columnText, roleName } from '../../services/mosque/sheetText';

type Props = { columns: SheetColumn[]; onPress: (column: SheetColumn) => void };

/** The sheet's own headings and first times, each with what it is taken for. */
export function Columns({ columns, onPress }: Props): ReactElement {
  const styles = useStyles();
  const isLarge = useLargeText();
  return (
    <View style={styles.grid}>
      {columns.map((column) => {
        const ink = isSingle(column.role) ? 'accent' : 'muted';
        return (
          <Touchable
            key={column.at}
            onPress={() => onPress(column)}
            style={[styles.column, isLarge && styles.whole]}
            testID={`column-${column.at}`}
          >
            <Text variant="caption" verbatim>
              {columnText(column)}
            </Text>
            <View style={styles.role}>
              <Text variant="label" color={ink} style={styles.name}>
                {roleName(column.role)}
              </Text>
              <Icon name="chevron-down" color={ink} size={16} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  column: {
    width: '48.5%',
    justifyContent: 'space-between',
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  whole: { width: '100%' },
  role: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
}));
