import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/language';
import { offerUndo, useUndoOffer } from '../../contexts/undoOffer';
import { Banner } from '../plain/Banner';
import { space } from '../theme';

export function UndoBanner(): ReactElement | null {
  const t = useStrings();
  const offer = useUndoOffer();
  if (!offer) return null;
  const undo = (): void => {
    offerUndo(undefined);
    offer.undo();
  };
  return (
    <View style={styles.offer}>
      <Banner
        tone="info"
        message={offer.message}
        maxLines={2}
        action={{ label: t.undo, onPress: undo }}
        dismiss={{ label: t.ok, onPress: () => offerUndo(undefined) }}
        testID="undo"
      />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { paddingVertical: space.sm } });
