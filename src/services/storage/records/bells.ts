import { object, optional, picklist } from 'valibot';
import { ALERT_MODES } from '../../core/alarms/sounds';
import type { AlertMode } from '../../core/alarms/sounds';
import { byPrayer } from '../../core/times/prayers';
import type { Prayer } from '../../core/times/prayers';
import { defineRecord } from '../record';
import { fieldsOf } from '../shapes';

const mode = optional(picklist(ALERT_MODES), 'off');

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

export function setEveryBell(alertMode: AlertMode): void {
  bells.update((modes) => ({ ...modes, ...byPrayer(() => alertMode) }));
}
