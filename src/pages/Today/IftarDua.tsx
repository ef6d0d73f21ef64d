import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DuaText } from '../../components/connected/DuaText';
import { Card } from '../../components/plain/Card';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useLanguage } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import { loadIftarDua } from '../../services/library/duas/duas';
import { shortSourceOf } from '../../services/library/duas/wording';

/** Its text and font load when it is shown. A build without the duas shows nothing. */
export function IftarDua(): ReactElement | null {
  const { code, strings: t } = useLanguage();
  const dua = useLoaded(useCallback(() => loadIftarDua(code), [code])).value;
  if (!dua) return null;
  return (
    <Card padded testID="iftar-dua">
      <View style={styles.dua}>
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {t.duas.iftarDua}
        </Text>
        <DuaText dua={dua} size={20} />
        <Text variant="caption" color="muted" testID="dua-source">
          {shortSourceOf(dua)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ dua: { gap: space.xs } });
