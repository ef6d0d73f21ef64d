import { onReconnect } from '../../device/network/network';
import { storeTranslation } from '../../device/storage/storeTranslation';
import { language } from '../../i18n/language';
import { reader } from '../../storage/records/reader';
import { translationFor } from './editions';

function storeThoseInUse(): void {
  const { code, strings } = language.getState();
  // Until its strings have come, the language is not known.
  if (strings === undefined) return;
  const { translation = 'off' } = reader.get();
  // A search reads the language's own translation, even where none is shown.
  for (const each of new Set([translationFor(code), translation])) {
    if (each !== 'off') storeTranslation(each).catch(() => undefined);
  }
}

/** For a browser: the translations in use are stored, however they came to be in use. */
export function keepTranslationsStored(): void {
  storeThoseInUse();
  language.subscribe(storeThoseInUse);
  reader.subscribe(storeThoseInUse);
  onReconnect(storeThoseInUse);
}
