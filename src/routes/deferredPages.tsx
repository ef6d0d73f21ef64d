// The pushed pages bring the form and list libraries, so they load after the first screen is up.
// React.lazy would do, but it holds its fallback for 300 ms even when the code is already there.
import { useEffect, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import type * as pushedPages from './pushedPages';

type Pages = typeof pushedPages;

const NAMES = [
  'Alarms',
  'EditPlace',
  'Location',
  'Pending',
  'Settings',
  'Timetable',
  'ZonePicker',
] as const;
const PRELOAD_DELAY = 200;

let loaded: Pages | undefined;

async function load(): Promise<Pages> {
  return (loaded ??= await import('./pushedPages'));
}

function deferred(name: keyof Pages): ComponentType {
  return function DeferredPage(props): ReactElement | null {
    const [{ pages, error }, setResult] = useState<{ pages?: Pages; error?: unknown }>({
      pages: loaded,
    });
    useEffect(() => {
      if (pages) return;
      load().then(
        (all) => setResult({ pages: all }),
        (cause: unknown) => setResult({ error: cause }),
      );
    }, [pages]);

    if (error) throw error;
    const Page = pages?.[name] as ComponentType | undefined;
    return Page ? <Page {...props} /> : null;
  };
}

export const PUSHED_PAGES = NAMES.map((name) => ({ name, component: deferred(name) }));

export function usePreloadedPages(): void {
  useEffect(() => {
    // A failure shows when a page is opened and tries again.
    const timer = setTimeout(() => load().catch(() => undefined), PRELOAD_DELAY);
    return () => clearTimeout(timer);
  }, []);
}
