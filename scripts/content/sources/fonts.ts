import { FONTS } from '../../../src/services/library/fontFiles';
import type { Face } from '../../../src/services/library/fontFiles';
import { fontBytes } from '../fontBytes';
import { asset } from '../source';
import type { Source } from '../source';

export const fonts: Source = {
  build: () =>
    (Object.keys(FONTS) as Face[]).map((face) => asset(FONTS[face].file, fontBytes(face))),
};
