import { version } from '../../../../package.json';

export const IDENTIFYING_HEADERS: Record<string, string> = {
  'User-Agent': `RamadanPrayerTime/${version} (org.ramadanprayertime.app)`,
};
