import type { IconName } from '../../components/plain/Icon';
import type { Strings } from '../../services/i18n/catalogue';
import { linkTo } from '../../services/links';

type Entry = {
  icon: IconName;
  words(t: Strings): { title: string; detail: string };
  /** From `linkTo`. */
  link: string;
  testID: string;
};

export const ENTRIES: Entry[] = [
  {
    icon: 'book-outline',
    words: (t) => t.quran,
    link: linkTo('Quran'),
    testID: 'open-quran',
  },
  {
    icon: 'chatbox-ellipses-outline',
    words: (t) => t.hadith,
    link: linkTo('Hadith'),
    testID: 'open-hadith',
  },
  {
    icon: 'heart-outline',
    words: (t) => t.duas,
    link: linkTo('Duas'),
    testID: 'open-duas',
  },
  {
    icon: 'grid-outline',
    words: (t) => t.divineNames,
    link: linkTo('Names'),
    testID: 'open-names',
  },
  {
    icon: 'sync-outline',
    words: (t) => t.tasbeeh,
    link: linkTo('Tasbeeh'),
    testID: 'open-tasbeeh',
  },
  {
    icon: 'bookmarks-outline',
    words: (t) => t.bookmarks,
    link: linkTo('Bookmarks'),
    testID: 'open-bookmarks',
  },
];
