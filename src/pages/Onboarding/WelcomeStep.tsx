import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { Horizon } from '../../components/plain/Horizon';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useGpsOrLocationPage } from '../../contexts/gps';
import { useLanguage, useStrings } from '../../contexts/language';
import { LANGUAGES } from '../../services/i18n/languages';
import { finishOnboarding } from '../../services/places/finishOnboarding';

export function WelcomeStep(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const gps = useGpsOrLocationPage();
  return (
    <Screen>
      <View style={styles.language}>
        <Button
          kind="plain"
          icon="language"
          label={LANGUAGES[useLanguage().code].name}
          onPress={() => navigation.navigate('Language')}
          testID="open-language"
        />
      </View>
      <View style={styles.hero}>
        <Horizon
          tall
          ground={
            <Text variant="caption" color="onNightMuted">
              {t.onboarding.privacy}
            </Text>
          }
        >
          <Text role="heading" variant="figure" color="onNight" style={styles.name}>
            {t.appName}
          </Text>
          <Text color="onNight">{t.onboarding.promise}</Text>
        </Horizon>
      </View>
      <Button
        icon="navigate"
        label={gps.isLocating ? t.location.locating : t.onboarding.useLocation}
        busy={gps.isLocating}
        onPress={gps.locate}
        testID="use-my-location"
      />
      <Button
        kind="secondary"
        icon="search"
        label={t.onboarding.chooseCity}
        onPress={() => navigation.navigate('Location')}
        testID="choose-city"
      />
      <Text variant="caption" color="muted" centered>
        {t.onboarding.gpsNote}
      </Text>
      <View style={styles.otherWays}>
        <Button
          kind="plain"
          label={t.onboarding.skip}
          onPress={finishOnboarding}
          testID="onboarding-skip"
        />
        <Button
          kind="plain"
          label={t.backup.restore}
          onPress={() => navigation.navigate('Backup')}
          testID="open-backup"
        />
        <Button
          kind="plain"
          label={t.mosqueLink.open}
          onPress={() => navigation.navigate('MosqueImport')}
          testID="open-import"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignItems: 'flex-end', marginBottom: -space.md },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  hero: { flexGrow: 1, paddingBottom: space.md },
  name: { marginTop: 2 * space.xl, marginBottom: space.sm, maxWidth: 240 },
});
