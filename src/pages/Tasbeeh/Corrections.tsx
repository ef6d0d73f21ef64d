import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/plain/Button';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { space, useLargeText } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { resetCount, undoTap } from '../../services/library/tasbeeh/counting';
import type { Counted } from '../../services/library/tasbeeh/counting';

type Props = Counted & { isAtZero: boolean };

export const Corrections = memo(function Corrections({
  isAtZero,
  ...counted
}: Props): ReactElement {
  const t = useStrings();
  const isLarge = useLargeText();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <View style={styles.row}>
      <Button
        kind="plain"
        icon={isLarge ? undefined : 'arrow-undo-outline'}
        label={t.tasbeeh.undo}
        onPress={() => undoTap(counted)}
        testID="tasbeeh-undo"
      />
      <Button
        kind="plain"
        icon={isLarge ? undefined : 'refresh-outline'}
        label={t.tasbeeh.reset}
        onPress={() => setIsAsking(!isAtZero)}
        testID="tasbeeh-reset"
      />
      {isAsking && (
        <ConfirmSheet
          title={t.tasbeeh.resetTitle}
          message={t.tasbeeh.resetMessage}
          confirmLabel={t.tasbeeh.reset}
          onConfirm={() => resetCount(counted)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: space.sm,
  },
});
