import { assetFile } from '../content/files';

/** `ems` is the line's height, and the room for marks that reach past the first and last lines. */
export const FONTS = {
  quran: {
    family: 'AmiriQuran',
    file: assetFile('fonts/amiri_quran.ttf'),
    ems: { line: 2.2, above: 0.25, below: 0.45 },
  },
  naskh: {
    family: 'NotoNaskhArabic',
    file: assetFile('fonts/noto_naskh_arabic.ttf'),
    ems: { line: 1.8, above: 0.15, below: 0.05 },
  },
};

export type Face = keyof typeof FONTS;
