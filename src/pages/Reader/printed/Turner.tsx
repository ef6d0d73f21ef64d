import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/plain/IconButton';
import { Text } from '../../../components/plain/Text';
import { Touchable } from '../../../components/plain/Touchable';
import { radius } from '../../../components/theme';
import { useDirection, useStrings } from '../../../contexts/language';

type Props = { page: number; count: number; onTurn: (pages: 1 | -1) => void; onGoTo: () => void };

/** The next page is to the left, whichever way the interface runs. */
export function Turner({ page, count, onTurn, onGoTo }: Props): ReactElement {
  const t = useStrings();
  const atStart = useDirection() === 'rtl' ? -1 : 1;
  const button = (icon: 'chevron-back' | 'chevron-forward', isNext: boolean): ReactElement => (
    <IconButton
      icon={icon}
      label={isNext ? t.mushaf.next : t.mushaf.previous}
      disabled={!isNext && page === 1}
      onPress={() => onTurn(isNext ? 1 : -1)}
      testID={isNext ? 'mushaf-next' : 'mushaf-previous'}
    />
  );
  return (
    <View style={styles.row}>
      {button('chevron-back', atStart === 1)}
      <Touchable
        accessibilityHint={t.mushaf.goTo}
        onPress={onGoTo}
        style={styles.number}
        testID="mushaf-go-to"
      >
        <Text variant="label" color="accent" centered>
          {t.mushaf.pageOf(page, count)}
        </Text>
      </Touchable>
      {button('chevron-forward', atStart === -1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { flex: 1, justifyContent: 'center', borderRadius: radius.control },
});
