import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { PAGES } from '../src/routes/pages';

// Otherwise the hidden tab's controls can still take the keyboard's focus.
enableScreens();

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

/** Time for the first screen, and for what the first tap may open. */
const OPENING_TIME = 1000;
const FIRST_TAPS_TIME = 6000;

async function storeTranslations(): Promise<void> {
  (await import('../src/services/library/quran/keepTranslationsStored')).keepTranslationsStored();
}

/** For a network that goes before the service worker has stored the app. */
async function loadEveryPage(): Promise<void> {
  if (navigator.serviceWorker?.controller) return;
  for (const load of Object.values(PAGES)) await load();
}

addEventListener('load', () => {
  setTimeout(() => storeTranslations().catch(() => undefined), OPENING_TIME);
  setTimeout(() => loadEveryPage().catch(() => undefined), FIRST_TAPS_TIME);
});
