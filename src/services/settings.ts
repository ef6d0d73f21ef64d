// Changes of settings that touch more than the one field.
import { activePlace } from './almanac';
import { setFields } from './storage/record';
import { settings } from './storage/records/settings';

export function finishOnboarding(): void {
  setFields(settings, { onboarded: true, methodChosen: activePlace() !== undefined });
}

/** Says how long this Ramadan is, whatever the calendar forecasts. Undefined takes that back. */
export function setRamadanLength(year: number, days: 29 | 30 | undefined): void {
  const holding = (years: number[], holds: boolean): number[] => [
    ...years.filter((other) => other !== year),
    ...(holds ? [year] : []),
  ];
  settings.update((chosen) => ({
    ...chosen,
    shortRamadans: holding(chosen.shortRamadans, days === 29),
    longRamadans: holding(chosen.longRamadans, days === 30),
  }));
}

/** People leave out the scheme, and paste the address with its last slash or search path. */
export function tidyServiceUrl(typed: string): string {
  const address = typed.trim().replace(/(\/search)?\/*$/, '');
  return address === '' || address.includes('://') ? address : `https://${address}`;
}
