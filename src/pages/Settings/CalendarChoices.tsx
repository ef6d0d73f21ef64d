import type { ReactElement } from 'react';
import { HijriAdjustRow } from '../../components/connected/HijriAdjustRow';
import { Card } from '../../components/plain/Card';
import { Choices } from '../../components/plain/Choices';
import { useToday } from '../../contexts/dates';
import { useStrings } from '../../contexts/language';
import { useRecord } from '../../contexts/records';
import { HIJRI_CALENDARS } from '../../services/core/calendar/hijri';
import { ramadanFor } from '../../services/core/fasts/ramadan';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';

export function CalendarChoices(): ReactElement {
  const t = useStrings();
  const chosen = useRecord(settings);
  const today = useToday();
  return (
    <Choices
      title={t.settings.calendar}
      name="calendar"
      options={HIJRI_CALENDARS}
      describe={(calendar) => t.settings.calendars[calendar]}
      value={chosen.calendar}
      onChange={(calendar) => setFields(settings, { calendar, calendarChosen: true })}
    >
      <Card>
        <HijriAdjustRow ramadanStart={ramadanFor(today, chosen).start} />
      </Card>
    </Choices>
  );
}
