// A link names a page and its parameters, as `?page=EditPlace&placeId=a`.
import { createStore } from 'zustand/vanilla';

declare global {
  /** Each page's parameters, by its name. The routes fill this in. */
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface LinkablePages {}
}

export type Destination = { page: string; params: Record<string, string> };

export function formatLink(page: string, params: object = {}): string {
  const given = Object.entries(params).filter(([, value]) => typeof value === 'string');
  return `?${new URLSearchParams({ page, ...Object.fromEntries(given) })}`;
}

export function linkTo<Page extends keyof LinkablePages>(
  page: Page,
  ...[params]: undefined extends LinkablePages[Page]
    ? [LinkablePages[Page]?]
    : [LinkablePages[Page]]
): string {
  return formatLink(page, params);
}

export function parseLink(link: string): Destination {
  const query = new URLSearchParams(link.slice(link.indexOf('?') + 1));
  const { page = '', ...params } = Object.fromEntries(query);
  return { page, params };
}

/** Held until there are screens to show it: a tap on a notice can come before them. */
export const requestedLink = createStore<{ link?: string }>(() => ({}));

export function openLink(link: string): void {
  requestedLink.setState({ link });
}
