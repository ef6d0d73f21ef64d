import { requireContent } from '../../services/content/loadContent';
import { TRANSLATIONS } from '../../services/core/quran/quranOutline';
import type { Strings } from '../../services/i18n/catalogue';
import { isolate } from '../../services/i18n/format';
import { PUBLICATIONS } from '../../services/library/quran/files';
import type { Publications } from '../../services/library/quran/files';

export const loadPublications = (): Promise<Publications> => requireContent(PUBLICATIONS);

/** Each translator, with the publisher and the version that this build holds. */
export function translationCredits(
  t: Strings,
  publications: Publications,
): [credit: { title: string; detail: string }, url: string][] {
  const { credits, translations } = t.quran;
  return TRANSLATIONS.map((code) => {
    const { title: language, detail: translator } = translations[code];
    const title = t.facts([translator, language]);
    const published = publications[code];
    if (published)
      return [
        { title, detail: credits.published(published.publisher, isolate(published.version)) },
        published.url,
      ];
    // The package took the Indonesian from QuranEnc, and the rest from Tanzil.
    const site = code === 'id' ? 'QuranEnc.com' : 'Tanzil.net';
    return [{ title, detail: credits.copied(site) }, `https://${site.toLowerCase()}`];
  });
}
