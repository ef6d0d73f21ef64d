import type { OtherTabs } from './tabTypes';

const NAME = 'ramadan-prayer-time';
const channel = new BroadcastChannel(NAME);

export const otherTabs: OtherTabs = {
  // A page served over plain HTTP has no locks, and must still save.
  keepOut: async (task) => (isSecureContext ? navigator.locks.request(NAME, task) : task()),
  announceWrite: () => channel.postMessage(null),
  onWrite(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
