import { RECORDINGS, TEXTS } from '../devotions/downloads';
import { recordingFiles } from '../devotions/recordings';
import { textFiles } from '../devotions/texts';
import { GITHUB_ADVICE } from '../source';
import type { Source } from '../source';

export const devotions: Source = {
  downloads: {
    what: "the hadith, the duas and the names' recordings",
    otherwise: 'the Library says what is absent',
    advice: GITHUB_ADVICE,
    files: [...TEXTS, ...RECORDINGS],
  },
  build: async (downloaded) => [...textFiles(downloaded), ...(await recordingFiles(downloaded))],
};
