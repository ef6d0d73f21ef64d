import { requireContent } from '../../content/loadContent';
import { runOf } from '../../core/quran/ayahText';
import { surahOf } from '../../core/quran/quranOutline';
import type { AyahRef, Translation } from '../../core/quran/quranOutline';
import { shareText } from '../../device/sharing/share';
import type { ShareOutcome } from '../../device/sharing/shareTypes';
import { strings } from '../../i18n/language';
import { joinsAyat } from './editions';
import { PUBLICATIONS } from './files';
import { surahName } from './surahName';
import { loadAyah, loadFootnotes, loadOutline, loadSurah } from './text';

async function translationOf(ref: AyahRef, code: Translation): Promise<string[]> {
  const { surah, ayah } = ref;
  const t = strings().quran;
  const ayat = await loadSurah(code, surah);
  const [first, last] = joinsAyat(code) ? runOf(ayat, ayah) : [ayah, ayah];
  const translator = t.translations[code].detail;
  const published = (await requireContent(PUBLICATIONS))[code];
  return [
    ayat[ayah - 1] ?? '',
    ...(await loadFootnotes(code, ref)),
    first === last ? t.translatedBy(translator) : t.runTranslatedBy(first, last, translator),
    ...(published ? [t.credits.published(published.publisher, published.version)] : []),
  ];
}

async function messageOf(ref: AyahRef, translation: Translation | 'off'): Promise<string> {
  const name = surahName(surahOf(await loadOutline(), ref.surah));
  const lines = [
    await loadAyah('arabic', ref),
    strings().quran.sharedReference(name, ref.surah, ref.ayah),
    ...(translation === 'off' ? [] : await translationOf(ref, translation)),
  ];
  return lines.join('\n\n');
}

/** It fails if the footnotes cannot be loaded, since a translation may not go without them. */
export function shareAyah(ref: AyahRef, translation: Translation | 'off'): Promise<ShareOutcome> {
  return messageOf(ref, translation).then(shareText, () => 'failed');
}
