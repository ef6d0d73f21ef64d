import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { Choices } from '../../components/plain/Choices';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { HIGH_LAT_RULES } from '../../services/core/times/methods';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import { RecitationService } from './RecitationService';
import { SearchService } from './SearchService';

export function AdvancedPage(): ReactElement {
  const t = useStrings();
  return (
    <Screen title={t.settings.advanced} body="form">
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
    </Screen>
  );
}
