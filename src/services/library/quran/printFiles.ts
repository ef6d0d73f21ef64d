import { jsonFile } from '../../content/files';
import type { Outline } from '../../core/quran/quranOutline';

/** Absent from a build without the line files. */
export const PRINT_PARTS = jsonFile<NonNullable<Outline['prints']>>('mushaf/parts');
