import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CalculationChoices } from '../../components/connected/CalculationChoices';
import { Screen } from '../../components/connected/Screen';
import { DamageBanner } from '../../components/connected/StorageBanners';
import { ZoneRow } from '../../components/connected/ZoneRow';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { methodForZone } from '../../services/core/methodForZone';
import { finishOnboarding } from '../../services/settings';
import type { Place } from '../../services/storage/records/places';

export function MethodStep({ place }: { place: Place }): ReactElement {
  const t = useStrings();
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
