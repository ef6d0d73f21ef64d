import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { AsrChoices } from '../../components/connected/AsrChoices';
import { LanguageRow } from '../../components/connected/LanguageRow';
import { Screen } from '../../components/connected/Screen';
import { Card } from '../../components/plain/Card';
import { Choices } from '../../components/plain/Choices';
import { Row } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useAlmanac, useSetting } from '../../contexts/records';
import { ZONE_DATA_VERSION } from '../../services/core/basics/zones';
import { HIGH_LAT_RULES } from '../../services/core/times/methods';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import { AzanSoundChoices } from './AzanSoundChoices';
import { ClockAndCalendar } from './ClockAndCalendar';
import { Methods } from './Methods';
import { RecitationService } from './RecitationService';
import { SearchService } from './SearchService';

export function SettingsPage(): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const almanac = useAlmanac();
  return (
    <Screen title={t.settings.title} body="form">
      <LanguageRow />
      {almanac && <Methods almanac={almanac} />}
      <AsrChoices />
      <AzanSoundChoices />
      <ClockAndCalendar />
      <Choices
        title={t.settings.highLatRule}
        name="high-lat"
        options={HIGH_LAT_RULES}
        describe={(rule) => t.settings.highLatRules[rule]}
        value={useSetting('highLatRule')}
        onChange={(highLatRule) => setFields(settings, { highLatRule })}
      >
        <Note>{t.settings.highLatNote}</Note>
      </Choices>
      <SearchService />
      <RecitationService />
      <Card>
        <Row
          icon="archive-outline"
          title={t.backup.title}
          detail={t.backup.detail}
          onPress={() => navigation.navigate('Backup')}
          testID="open-backup"
        />
        <Row
          icon="information-circle-outline"
          title={t.settings.credits}
          detail={t.settings.version(version, ZONE_DATA_VERSION)}
          onPress={() => navigation.navigate('Credits')}
          testID="open-credits"
        />
      </Card>
    </Screen>
  );
}
