import { object } from 'yup';
import { ALERT_MODES } from '../../core/notices';
import type { AlertMode } from '../../core/notices';
import { byPrayer } from '../../core/prayers';
import type { Prayer } from '../../core/prayers';
import { defineRecord } from '../record';
import { fieldsOf, oneOf } from '../shapes';

const mode = oneOf(ALERT_MODES).default('off');

export const bells = defineRecord({
  key: 'bells',
  name: (t) => t.alarms.recordNames.bells,
  shape: fieldsOf(object(byPrayer(() => mode))),
  version: 1,
});

/** A function, because `tsc` checks no value that stands under a computed key. */
export function setBell(prayer: Prayer, alertMode: AlertMode): void {
  bells.update((modes) => ({ ...modes, [prayer]: alertMode }));
}
