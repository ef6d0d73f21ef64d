import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AsrChoices } from '../../components/connected/AsrChoices';
import { AllMethodsRow, MethodChoices } from '../../components/connected/MethodChoices';
import { MosqueRow } from '../../components/connected/MosqueRow';
import { Screen } from '../../components/connected/Screen';
import { SideQuestion } from '../../components/connected/SideChoices';
import { ZoneRow } from '../../components/connected/ZoneRow';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useSideText } from '../../contexts/sides';
import { usePhoneZone } from '../../contexts/timeFormat';
import { isSameZone } from '../../services/core/basics/zones';
import {
  defaultsFor,
  likelyMethods,
  standingOfDefault,
} from '../../services/core/times/defaultsFor';
import { STANDARD_METHODS } from '../../services/core/times/methods';
import type { MethodName } from '../../services/core/times/methods';
import { finishOnboarding } from '../../services/places/finishOnboarding';
import { isTown } from '../../services/places/origin';
import { placeTitle } from '../../services/places/placeTitle';
import type { PlaceAlmanac } from '../../services/times/almanac';

export function MethodStep({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const place = almanac.site;
  const isOnPhonesClock = isSameZone(place.timezone, usePhoneZone());
  const { country } = useSideText()(place);
  const preselected = defaultsFor(place).method;
  const others = new Set<MethodName>([
    ...likelyMethods(place),
    'Jafari',
    ...STANDARD_METHODS,
    place.method,
  ]);
  others.delete(preselected);
  return (
    <Screen
      footer={
        <Button label={t.onboarding.finish} onPress={finishOnboarding} testID="onboarding-done" />
      }
    >
      <Text role="heading" variant="title" style={styles.title}>
        {t.onboarding.title}
      </Text>
      <Card>
        <Row
          icon="location-outline"
          title={placeTitle(place)}
          // A town's name has its country, and coordinates do not.
          detail={isTown(place) ? undefined : country}
          onPress={() => navigation.navigate('Location')}
          testID="onboarding-place"
        />
        {!isOnPhonesClock && <ZoneRow place={place} />}
      </Card>
      <SideQuestion place={place} />
      <MethodChoices title={t.method.title} methods={[preselected]} almanac={almanac}>
        <Note>{t.method[standingOfDefault(place)]}</Note>
      </MethodChoices>
      <MosqueRow place={place} />
      <AsrChoices>
        <Note>{t.method.asrExplained}</Note>
      </AsrChoices>
      <MethodChoices title={t.method.others} methods={[...others]} almanac={almanac}>
        <AllMethodsRow place={place} />
      </MethodChoices>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.sm } });
