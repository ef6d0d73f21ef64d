import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { AsrChoices } from '../../components/connected/AsrChoices';
import { MethodRow } from '../../components/connected/MethodRow';
import { Screen } from '../../components/connected/Screen';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { useStrings } from '../../contexts/language';
import { useActivePlace } from '../../contexts/records';
import { ZONE_DATA_VERSION } from '../../services/core/basics/zones';
import { isolate } from '../../services/i18n/format';
import { AzanSoundChoices } from './AzanSoundChoices';
import { ClockAndCalendar } from './ClockAndCalendar';
import { LanguageRow } from './LanguageRow';

function LanguageAndMethod(): ReactElement {
  const place = useActivePlace();
  return (
    <Card>
      <LanguageRow />
      {place && <MethodRow place={place} />}
    </Card>
  );
}

export function SettingsPage(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Screen title={t.settings.title}>
      <LanguageAndMethod />
      <AsrChoices />
      <AzanSoundChoices />
      <ClockAndCalendar />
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
          detail={t.settings.version(isolate(version), isolate(ZONE_DATA_VERSION))}
          onPress={() => navigation.navigate('Credits')}
          testID="open-credits"
        />
      </Card>
    </Screen>
  );
}
