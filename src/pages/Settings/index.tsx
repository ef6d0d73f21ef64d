import type { ReactElement } from 'react';
import { CalculationChoices } from '../../components/CalculationChoices';
import { Choices } from '../../components/Choices';
import { Screen } from '../../components/Screen';
import { Note } from '../../components/Section';
import { useSetting } from '../../contexts/records';
import { HIGH_LAT_RULES } from '../../services/core/methods';
import { t } from '../../services/i18n/en';
import { updateRecord } from '../../services/storage/records';
import { AzanSoundChoices } from './AzanSoundChoices';
import { ClockAndCalendar } from './ClockAndCalendar';
import { Credits } from './Credits';
import { SearchService } from './SearchService';

export function SettingsPage(): ReactElement {
  return (
    <Screen title={t.settings.title} body="form">
      <CalculationChoices />
      <AzanSoundChoices />
      <ClockAndCalendar />
      <Choices
        title={t.settings.highLatRule}
        name="high-lat"
        options={HIGH_LAT_RULES}
        describe={(rule) => t.settings.highLatRules[rule]}
        value={useSetting('highLatRule')}
        onChange={(highLatRule) => updateRecord('settings', { highLatRule })}
      >
        <Note>{t.settings.highLatNote}</Note>
      </Choices>
      <SearchService />
      <Credits />
    </Screen>
  );
}
