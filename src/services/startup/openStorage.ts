import { phoneLanguages } from '../device/locale/phoneLanguages';
import { declareLanguage } from '../device/screen/pageLanguage';
import { applyLanguage, language } from '../i18n/language';
import { LANGUAGES, languageAmong } from '../i18n/languages';
import { loadSlots } from '../storage/disk';
import { storageHealth } from '../storage/health';
import { alarmOptions } from '../storage/records/alarmOptions';
import { alarms } from '../storage/records/alarms';
import { bells } from '../storage/records/bells';
import { settings } from '../storage/records/settings';
import { whereabouts } from '../storage/records/whereabouts';
import { ALMANAC_RECORDS, loadActiveTable } from '../times/almanac';

/** What Today needs. Every other record loads on first use, so that opening stays quick. */
const AT_START_UP = [...ALMANAC_RECORDS, bells, alarms, alarmOptions, whereabouts];

/** English stands in for a language that cannot be loaded. */
function followLanguage(): Promise<void> {
  const choice = settings.isLoaded()
    ? settings.get()
    : { ...settings.get(), locale: languageAmong(phoneLanguages()) };
  return applyLanguage(choice).catch(() => applyLanguage({ ...choice, locale: 'en' }));
}

settings.subscribe(() => void followLanguage());
language.subscribe(({ code, strings }) =>
  declareLanguage(code, LANGUAGES[code].direction, strings.appName),
);

/** Returns whether the records are ready. Calling it again retries any that could not be read. */
export async function openStorage(): Promise<boolean> {
  AT_START_UP.forEach((record) => void record.load());
  const isReady = (await loadSlots()) && (await loadActiveTable());
  await followLanguage();
  if (isReady) storageHealth.setState({ phase: 'ready' });
  return isReady;
}
