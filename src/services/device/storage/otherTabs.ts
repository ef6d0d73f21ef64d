import type { OtherTabs } from './tabTypes';

/** A phone runs one copy of the app. */
export const otherTabs: OtherTabs = {
  keepOut: (task) => task(),
  announceWrite() {},
  onWrite: () => () => {},
};
