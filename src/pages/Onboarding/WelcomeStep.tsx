import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Horizon } from '../../components/Horizon';
import { Screen } from '../../components/Screen';
import { DamageBanner } from '../../components/StorageBanners';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useGps } from '../../contexts/gps';
import { t } from '../../services/i18n/en';
import { finishOnboarding } from '../../services/settings';

export function WelcomeStep(): ReactElement {
  const navigation = useNavigation();
  const gps = useGps((gpsProblem) => gpsProblem && navigation.navigate('Location', { gpsProblem }));
  return (
    <Screen>
      <DamageBanner />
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
      <Button
        kind="plain"
        label={t.onboarding.skip}
        onPress={finishOnboarding}
        testID="onboarding-skip"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingVertical: space.md },
  name: { marginTop: 2 * space.xl, marginBottom: space.sm, maxWidth: 240 },
});
