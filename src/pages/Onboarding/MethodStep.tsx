import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CalculationChoices } from '../../components/CalculationChoices';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { DamageBanner } from '../../components/StorageBanners';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { ZoneRow } from '../../components/ZoneRow';
import { methodForZone } from '../../services/core/methodForZone';
import { t } from '../../services/i18n/en';
import { finishOnboarding } from '../../services/settings';
import type { Place } from '../../services/storage/schemas';

export function MethodStep({ place }: { place: Place }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <Button label={t.onboarding.finish} onPress={finishOnboarding} testID="onboarding-done" />
      }
    >
      <DamageBanner />
      <Text role="heading" variant="title" style={styles.title}>
        {t.onboarding.title}
      </Text>
      <Text color="muted">{t.onboarding.intro(t.methods[methodForZone(place.timezone)].name)}</Text>
      <Card>
        <Row
          icon="location-outline"
          title={place.name}
          onPress={() => navigation.navigate('Location')}
          testID="onboarding-place"
        />
        <ZoneRow place={place} />
      </Card>
      <CalculationChoices />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.lg } });
