import type { Face } from '../../src/services/library/fontFiles';
import { packageFile } from './source';

const PATHS: Record<Face, string> = {
  quran: 'amiri-quran/400Regular/AmiriQuran_400Regular',
  indopak: 'scheherazade-new/700Bold/ScheherazadeNew_700Bold',
  naskh: 'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular',
};

export function fontBytes(face: Face): Buffer {
  return packageFile(`@expo-google-fonts/${PATHS[face]}.ttf`);
}
