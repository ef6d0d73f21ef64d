import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { HijriAdjustRow } from '../../components/HijriAdjustRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useMinute } from '../../contexts/clock';
import { useActivePlace, useRecord } from '../../contexts/records';
import { ramadanFor } from '../../services/core/ramadan';
import { dateIn } from '../../services/core/zones';
import { t } from '../../services/i18n/en';
import { updateRecord } from '../../services/storage/records';

export function ClockAndCalendar(): ReactElement {
  const settings = useRecord('settings');
  const today = dateIn(useActivePlace()?.timezone ?? 'UTC', useMinute());
  return (
    <Section title={t.settings.display}>
      <Card>
        <SwitchRow
          title={t.settings.clock24}
          value={settings.clock24}
          onChange={(clock24) => updateRecord('settings', { clock24 })}
          testID="clock24"
        />
        <HijriAdjustRow ramadanStart={ramadanFor(today, settings).start} />
      </Card>
    </Section>
  );
}
