import { createNavigationContainerRef } from '@react-navigation/native';
import type { PartialState, NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { closeSheets } from '../components/plain/openSheets';
import { onOutsideLink } from '../services/device/links/outsideLinks';
import { linkTo, openLink, parseLink, requestedLink } from '../services/navigation/links';
import { mosqueFragmentIn } from '../services/navigation/mosqueFragment';
import { PAGES, TABS } from './pages';

export const navigator = createNavigationContainerRef();

const isTab = (page: string): boolean => Object.keys(TABS).includes(page);
const isPage = (page: string): boolean => Object.keys(PAGES).includes(page);

/** Home lies under whatever a link opens, so there is always a way back. */
export function stateFor(link: string): PartialState<NavigationState> {
  const { page: name, params } = parseLink(link);
  if (isPage(name)) return { routes: [{ name: 'Home' }, { name, params }] };
  if (isTab(name)) return { routes: [{ name: 'Home', state: { routes: [{ name, params }] } }] };
  return { routes: [{ name: 'Home' }] };
}

export function openRequestedLink(): void {
  const { link } = requestedLink.getState();
  if (link === undefined || !navigator.isReady()) return;
  requestedLink.setState({ link: undefined });
  closeSheets();
  const { page, params } = parseLink(link);
  const payload = isPage(page)
    ? { name: page, params }
    : { name: 'Home', params: { screen: isTab(page) ? page : 'Today', params } };
  navigator.dispatch({ type: 'NAVIGATE', payload: { ...payload, pop: true } });
}

/** A mosque's is the only link that the app takes from outside. */
function openOutsideLink(link: string): void {
  const fragment = mosqueFragmentIn(link);
  if (fragment) openLink(linkTo('MosqueLink', { fragment }));
}

export function useRequestedLinks(): void {
  useEffect(() => requestedLink.subscribe(openRequestedLink), []);
  // Second, since a browser tells of its link at once.
  useEffect(() => onOutsideLink(openOutsideLink), []);
}
