// Changes of settings that touch more than the one field.
import type { MethodName } from './core/methods';
import { records, updateRecord } from './storage/records';
import { activePlace } from './storage/selectors';

export function chooseMethod(method: MethodName): void {
  updateRecord('settings', { method, methodChosen: true });
}

export function finishOnboarding(): void {
  const methodChosen = activePlace(records.getState()) !== undefined;
  updateRecord('settings', { onboarded: true, methodChosen });
}

export function setRamadanIsShort(year: number, isShort: boolean): void {
  const others = records.getState().settings.shortRamadans.filter((other) => other !== year);
  updateRecord('settings', { shortRamadans: isShort ? [...others, year] : others });
}

/** People leave out the scheme, and paste the address with its last slash or search path. */
export function tidySearchUrl(typed: string): string {
  const address = typed.trim().replace(/(\/search)?\/*$/, '');
  return address === '' || address.includes('://') ? address : `https://${address}`;
}
