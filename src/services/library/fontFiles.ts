import { assetFile } from '../content/files';
import type { Print } from '../core/quran/prints';

/** `ems` is the line's height, and the room for marks that reach past the first and last lines. */
export const FONTS = {
  quran: {
    family: 'AmiriQuran',
    file: assetFile('fonts/amiri_quran.ttf'),
    ems: { line: 2.2, above: 0.25, below: 0.45 },
  },
  indopak: {
    family: 'ScheherazadeNewBold',
    file: assetFile('fonts/scheherazade_new_bold.ttf'),
    ems: { line: 2.1, above: 0.6, below: 0.5 },
  },
  naskh: {
    family: 'NotoNaskhArabic',
    file: assetFile('fonts/noto_naskh_arabic.ttf'),
    ems: { line: 1.8, above: 0.15, below: 0.05 },
  },
};

export type Face = keyof typeof FONTS;

export const FACE_OF_PRINT = { madinah: 'quran', indopak: 'indopak' } satisfies Record<Print, Face>;
