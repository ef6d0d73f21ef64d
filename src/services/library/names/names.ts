import { loadContent } from '../../content/loadContent';
import type { Strings } from '../../i18n/catalogue';
import type { Programme } from '../playback';
import { recordingFile } from './files';
import { NAME_LIST } from './list';

const NAME_COUNT = NAME_LIST.length;

export type DivineName = Record<'arabic' | 'transliteration' | 'meaning', string> & {
  number: number;
};
export type Names = { names: DivineName[]; hasRecordings: boolean };

export async function loadNames(t: Strings): Promise<Names> {
  const [meanings, spellings, recording] = await Promise.all([
    t.divineNames.meanings() as Promise<Record<number, string>>,
    t.divineNames.spellings(),
    loadContent(recordingFile(1)),
  ]);
  const names = NAME_LIST.map(([arabic, latin], index) => ({
    number: index + 1,
    arabic,
    transliteration: spellings[index] ?? latin,
    meaning: meanings[index + 1] ?? '',
  }));
  return { names, hasRecordings: recording !== undefined };
}

export const ONE_NAME: Programme<number> = {
  sourceOf: (number) => loadContent(recordingFile(number)),
};

export const ALL_NAMES: Programme<number> = {
  ...ONE_NAME,
  after: (number) => (number < NAME_COUNT ? number + 1 : undefined),
};
