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
    return location.pathname + (isHome ? '' : formatLink(name, params));
  },
};
