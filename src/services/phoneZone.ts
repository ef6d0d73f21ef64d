import { createStore } from 'zustand/vanilla';
import { readPhoneZone } from './device/phoneClock';

/** Empty until the first screen is drawn, because a browser is slow to give its first reading. */
export const phoneZone = createStore<string>(() => '');

export function refreshPhoneZone(): string {
  phoneZone.setState(readPhoneZone(), true);
  return phoneZone.getState();
}
