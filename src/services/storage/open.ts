import { loadActiveTable } from '../almanac';
import { phoneLanguages } from '../device/phoneLanguages';
import { applyLanguage } from '../i18n/language';
import { languageAmong } from '../i18n/languages';
import { loadSlots } from './disk';
import { storageHealth } from './health';
import { alarmOptions } from './records/alarmOptions';
import { alarms } from './records/alarms';
import { bells } from './records/bells';
import { mosques } from './records/mosques';
import { places } from './records/places';
import { settings } from './records/settings';
import { whereabouts } from './records/whereabouts';

/** What Today needs. Every other record loads on first use, so that opening stays quick. */
const AT_START_UP = [settings, places, mosques, bells, alarms, alarmOptions, whereabouts];

/** English stands in for a language that cannot be loaded. */
function followLanguage(): Promise<void> {
  const choice = settings.isLoaded()
    ? settings.get()
    : { ...settings.get(), locale: languageAmong(phoneLanguages()) };
  return applyLanguage(choice).catch(() => applyLanguage({ ...choice, locale: 'en' }));
}

settings.subscribe(() => void followLanguage());

/** Returns whether the records are ready. Calling it again retries any that could not be read. */
export async function openStorage(): Promise<boolean> {
  AT_START_UP.forEach((record) => void record.load());
  const isReady = (await loadSlots([])) && (await loadActiveTable());
  await followLanguage();
  if (isReady) storageHealth.setState({ phase: 'ready' });
  return isReady;
}
