import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DuaText } from '../../components/connected/DuaText';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { loadContent } from '../../services/content/loadContent';
import { IFTAR_DUA } from '../../services/library/duas/files';
import type { Dua } from '../../services/library/duas/files';

const load = (): Promise<Dua | undefined> => loadContent(IFTAR_DUA);

/** Its text and font load when it is shown. A build without the duas shows nothing. */
export function IftarDua(): ReactElement | null {
  const t = useStrings();
  const dua = useLoaded(load).value;
  if (!dua) return null;
  return (
    <Card padded testID="iftar-dua">
      <View style={styles.dua}>
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {t.duas.iftarDua}
        </Text>
        <DuaText dua={dua} size={20} />
        <Text lang="en" variant="caption" color="muted">
          {dua.source}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ dua: { gap: space.xs } });
