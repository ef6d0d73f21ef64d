import { refOf } from '../../core/quran/quranOutline';
import type { Outline } from '../../core/quran/quranOutline';
import { nextRecited, recordingOf, recordingUrl } from '../../core/quran/recitation';
import type { Recited, Repeat } from '../../core/quran/recitation';
import { strings } from '../../i18n/language';
import { reader } from '../../storage/records/reader';
import { storedSource } from '../downloads/stored';
import type { Programme } from '../playback';
import { hasAgreed } from './consent';
import { ayahName } from './surahName';

export function urlOf(item: Recited): string {
  const { recitationUrl, reciter } = reader.get();
  return recordingUrl(recitationUrl, reciter, recordingOf(item));
}

async function sourceOf(item: Recited): Promise<string | undefined> {
  // Shelves that cannot be read are no reason not to stream.
  const stored = await storedSource(reader.get().reciter, recordingOf(item)).catch(() => undefined);
  return stored ?? (hasAgreed() ? urlOf(item) : undefined);
}

export function recitationProgramme(outline: Outline, repeat: () => Repeat): Programme<Recited> {
  return {
    sourceOf,
    after: (item) => nextRecited(outline, item, repeat()),
    describe: ({ id }) => ({
      title: ayahName(outline, refOf(outline, id)),
      artist: strings().recitation.reciters[reader.get().reciter],
    }),
  };
}
