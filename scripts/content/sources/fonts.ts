import { FONTS } from '../../../src/services/library/fontFiles';
import { asset, packageFile } from '../source';
import type { Source } from '../source';

const regular = (name: string, file: string): Buffer =>
  packageFile(`@expo-google-fonts/${name}/400Regular/${file}_400Regular.ttf`);

export const fonts: Source = {
  build: () => [
    asset(FONTS.quran.file, regular('amiri-quran', 'AmiriQuran')),
    asset(FONTS.naskh.file, regular('noto-naskh-arabic', 'NotoNaskhArabic')),
  ],
};
