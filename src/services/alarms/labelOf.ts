import type { Alarm } from '../core/alarms/alarms';
import { strings } from '../i18n/language';

export function labelOf({ label, starter }: Pick<Alarm, 'label' | 'starter'>): string {
  return starter ? strings().editAlarm.starters[starter] : label;
}
