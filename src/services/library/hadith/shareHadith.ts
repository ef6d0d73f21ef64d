import { shareText } from '../../device/sharing/share';
import type { ShareOutcome } from '../../device/sharing/shareTypes';
import { strings } from '../../i18n/language';
import { HADITH_VERSIONS } from './files';
import type { Hadith } from './hadith';

export function shareHadith(hadith: Hadith): Promise<ShareOutcome> {
  const t = strings();
  const { id, language, arabic, text, reference, grade } = hadith;
  const texts = language === 'ar' ? [arabic] : [arabic, text];
  const source = [
    t.facts([reference, grade]),
    t.hadith.number(id),
    t.hadith.version(HADITH_VERSIONS[language]),
  ];
  return shareText([...texts, source.join('\n')].join('\n\n'));
}
