// Changes of settings that touch more than the one field.
import { activePlace } from './almanac';
import { setFields } from './storage/record';
import { settings } from './storage/records/settings';

export function finishOnboarding(): void {
  setFields(settings, { onboarded: true, methodChosen: activePlace() !== undefined });
}

/** Says that this Ramadan has 29 days, or 30, whatever the calendar forecasts. */
export function setRamadanIsShort(year: number, isShort: boolean): void {
  const holding = (years: number[], holds: boolean): number[] => [
    ...years.filter((other) => other !== year),
    ...(holds ? [year] : []),
  ];
  settings.update((chosen) => ({
    ...chosen,
    shortRamadans: holding(chosen.shortRamadans, isShort),
    longRamadans: holding(chosen.longRamadans, !isShort),
  }));
}

/** People leave out the scheme, and paste the address with its last slash or search path. */
export function tidySearchUrl(typed: string): string {
  const address = typed.trim().replace(/(\/search)?\/*$/, '');
  return address === '' || address.includes('://') ? address : `https://${address}`;
}
