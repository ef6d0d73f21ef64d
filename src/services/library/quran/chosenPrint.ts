// How the user reads: in which print, and by the page or by the ayah.
import { inPrint } from '../../core/quran/prints';
import type { PrintedOutline } from '../../core/quran/prints';
import type { Outline } from '../../core/quran/quranOutline';
import { LANGUAGES } from '../../i18n/languages';
import { setFields } from '../../storage/record';
import { reader } from '../../storage/records/reader';
import type { ReaderSettings } from '../../storage/records/reader';
import { reading } from '../../storage/records/reading';
import { settings } from '../../storage/records/settings';

export type Manner = Required<Pick<ReaderSettings, 'print' | 'view'>>;

const PLAIN: Manner = { print: 'madinah', view: 'ayat' };

/** The language suggests a manner only to someone who has not begun to read. */
function suggested(): Partial<Manner> | undefined {
  return reading.get().length === 0 ? LANGUAGES[settings.get().locale].reading : undefined;
}

export function chosen<Field extends keyof Manner>(field: Field): Manner[Field] {
  const stored: Partial<Manner> = reader.get();
  return stored[field] ?? suggested()?.[field] ?? PLAIN[field];
}

export function onMannerChange(listener: () => void): () => void {
  const stops = [reader, reading, settings].map((record) => record.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** Call it before the first position is kept, so that the manner stays as it was first seen. */
export function settleManner(): void {
  if (suggested()) setFields(reader, { print: chosen('print'), view: chosen('view') });
}

export function inChosenPrint(outline: Outline): PrintedOutline {
  return inPrint(outline, chosen('print'));
}
