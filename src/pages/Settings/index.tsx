import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsrChoices } from '../../components/connected/AsrChoices';
import { MethodRow } from '../../components/connected/MethodRow';
import { Screen } from '../../components/connected/Screen';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';
import { useActivePlace } from '../../contexts/records';
import { AzanSoundChoices } from './AzanSoundChoices';
import { CalendarChoices } from './CalendarChoices';
import { ClockRow } from './ClockRow';
import { LanguageRow } from './LanguageRow';

function LanguageMethodAndClock(): ReactElement {
  const place = useActivePlace();
  return (
    <Card>
      <LanguageRow />
      {place && <MethodRow place={place} />}
      <ClockRow />
    </Card>
  );
}

export function SettingsPage(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Screen title={t.settings.title}>
      <LanguageMethodAndClock />
      <AsrChoices />
      <AzanSoundChoices />
      <CalendarChoices />
      <Card>
        <Row
          icon="archive-outline"
          title={t.backup.title}
          onPress={() => navigation.navigate('Backup')}
          testID="open-backup"
        />
        <Row
          icon="construct-outline"
          title={t.settings.advanced}
          onPress={() => navigation.navigate('Advanced')}
          testID="open-advanced"
        />
        <Row
          icon="information-circle-outline"
          title={t.settings.credits}
          onPress={() => navigation.navigate('Credits')}
          testID="open-credits"
        />
      </Card>
    </Screen>
  );
}
