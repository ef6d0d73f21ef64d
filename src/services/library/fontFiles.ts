import { assetFile } from '../content/files';

export const FONTS = {
  quran: { family: 'AmiriQuran', file: assetFile('fonts/amiri_quran.ttf') },
  naskh: { family: 'NotoNaskhArabic', file: assetFile('fonts/noto_naskh_arabic.ttf') },
};

export type Face = keyof typeof FONTS;
