import type { Almanac } from '../core/almanac';
import type { AlarmChoices } from '../core/notices';
import type { Place, Records } from './schemas';

export type PlaceAlmanac = Almanac & { site: Place };

export function activePlace({ places }: Pick<Records, 'places'>): Place | undefined {
  return places.find((place) => place.isActive);
}

export function almanacOf(
  site: Place,
  { settings, offsets }: Pick<Records, 'settings' | 'offsets'>,
): PlaceAlmanac {
  const { method, asrSchool, highLatRule, hijriAdjust, shortRamadans } = settings;
  return {
    site,
    calculation: { method, asrSchool, highLatRule, offsets },
    calendar: { hijriAdjust, shortRamadans },
  };
}

export function sehriChoice(alarms: Records['alarms']): AlarmChoices['sehri'] {
  return {
    enabled: alarms.sehriEnabled,
    minutesBefore: alarms.sehriMinutesBefore,
    onlyInRamadan: alarms.sehriOnlyInRamadan,
  };
}

export function hasAnyBell(bells: Records['bells']): boolean {
  return Object.values(bells).some((mode) => mode !== 'off');
}

export function hasAnyAlarm({ alarms, bells }: Records): boolean {
  return alarms.sehriEnabled || alarms.iftarEnabled || hasAnyBell(bells);
}
