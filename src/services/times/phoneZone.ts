import { createStore } from 'zustand/vanilla';
import { isKnownZone } from '../core/basics/zones';
import { readPhoneZone } from '../device/locale/phoneClock';

export const phoneZone = createStore<string>(readPhoneZone);

export function refreshPhoneZone(): string {
  phoneZone.setState(readPhoneZone(), true);
  return phoneZone.getState();
}

/** For reading a clock by. A phone may name a zone that is newer than the app. */
export function usableZone(zone: string, placeZone = 'UTC'): string {
  return isKnownZone(zone) ? zone : placeZone;
}
