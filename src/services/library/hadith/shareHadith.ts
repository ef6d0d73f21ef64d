import { shareText } from '../../device/sharing/share';
import type { ShareOutcome } from '../../device/sharing/shareTypes';
import { strings } from '../../i18n/language';
import { HADITH_VERSION } from './files';
import type { Hadith } from './hadith';

export function shareHadith({ id, en, ar }: Hadith): Promise<ShareOutcome> {
  const t = strings();
  const [texts, { reference, grade }] =
    t.scriptureIn === 'ar' ? [[ar.text], ar] : [[ar.text, en.text], en];
  const source = [
    t.facts([reference, grade]),
    t.hadith.number(id),
    t.hadith.version(HADITH_VERSION),
  ];
  return shareText([...texts, source.join('\n')].join('\n\n'));
}
