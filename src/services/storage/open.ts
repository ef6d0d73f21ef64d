import { setLanguage } from '../i18n/language';
import { loadSlots } from './disk';
import { storageHealth } from './health';
import { alarmOptions } from './records/alarmOptions';
import { alarms } from './records/alarms';
import { bells } from './records/bells';
import { places } from './records/places';
import { settings } from './records/settings';

/** What Today needs. Every other record loads on first use, so that opening stays quick. */
const AT_START_UP = [settings, places, bells, alarms, alarmOptions];

settings.subscribe(() => setLanguage(settings.get().locale));

/** Returns whether the records are ready. Calling it again retries any that could not be read. */
export async function openStorage(): Promise<boolean> {
  AT_START_UP.forEach((record) => void record.load());
  const isReady = await loadSlots([]);
  if (isReady) storageHealth.setState({ phase: 'ready' });
  return isReady;
}
