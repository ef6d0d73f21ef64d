import { findFocusedRoute } from '@react-navigation/native';
import type { LinkingOptions } from '@react-navigation/native';
import { formatLink } from '../services/navigation/links';
import { stateFor } from './linkedState';

/** The page is in the query, so a reload finds the app on any server and in any folder. */
export const ADDRESS_BAR: LinkingOptions<object> | undefined = {
  prefixes: [],
  getStateFromPath: stateFor,
  getPathFromState(state) {
    const { name = 'Home', params } = findFocusedRoute(state) ?? {};
    const isHome = name === 'Home' || name === 'Today';
    // A mosque's link stays in the fragment, which no server sees. One that is there is kept.
    const { fragment, ...others } = (params ?? {}) as { fragment?: string };
    const hash = fragment && !location.hash ? `#${fragment}` : '';
    return location.pathname + (isHome ? '' : formatLink(name, others)) + hash;
  },
};
