// Changes of settings that touch more than the one field.
import { activePlace } from './almanac';
import type { MethodName } from './core/methods';
import { setFields } from './storage/record';
import { settings } from './storage/records/settings';

export function chooseMethod(method: MethodName): void {
  setFields(settings, { method, methodChosen: true });
}

export function finishOnboarding(): void {
  setFields(settings, { onboarded: true, methodChosen: activePlace() !== undefined });
}

export function setRamadanIsShort(year: number, isShort: boolean): void {
  settings.update((chosen) => {
    const others = chosen.shortRamadans.filter((other) => other !== year);
    return { ...chosen, shortRamadans: isShort ? [...others, year] : others };
  });
}

/** People leave out the scheme, and paste the address with its last slash or search path. */
export function tidySearchUrl(typed: string): string {
  const address = typed.trim().replace(/(\/search)?\/*$/, '');
  return address === '' || address.includes('://') ? address : `https://${address}`;
}
