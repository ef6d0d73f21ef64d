import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';

// Otherwise the hidden tab's controls can still take the keyboard's focus.
enableScreens();

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

// As the service worker is registered, and no part of the first screen's code.
addEventListener('load', () =>
  import('../src/services/library/quran/keepTranslationsStored').then(
    ({ keepTranslationsStored }) => keepTranslationsStored(),
    () => undefined,
  ),
);
