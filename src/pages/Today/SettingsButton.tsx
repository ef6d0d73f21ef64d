import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/plain/IconButton';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';

export function SettingsButton(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <View style={styles.corner}>
      <IconButton
        icon="settings-outline"
        label={t.settings.title}
        onPress={() => navigation.navigate('Settings')}
        testID="open-settings"
      />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { alignItems: 'flex-end', marginEnd: -space.sm } });
