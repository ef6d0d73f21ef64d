import { createStore } from 'zustand/vanilla';
import { readPhoneZone } from './device/phoneClock';

export const phoneZone = createStore<string>(readPhoneZone);

export function refreshPhoneZone(): string {
  phoneZone.setState(readPhoneZone(), true);
  return phoneZone.getState();
}
