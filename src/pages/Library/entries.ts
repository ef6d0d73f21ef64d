import type { IconName } from '../../components/plain/Icon';
import { linkTo } from '../../services/navigation/links';

type Entry = {
  icon: IconName;
  /** The part of the catalogue that has its title and detail. */
  words: 'quran' | 'hadith' | 'duas' | 'divineNames' | 'tasbeeh' | 'bookmarks' | 'downloads';
  /** From `linkTo`. */
  link: string;
  testID: string;
};

export const ENTRIES: Entry[] = [
  { icon: 'book-outline', words: 'quran', link: linkTo('Quran'), testID: 'open-quran' },
  {
    icon: 'chatbox-ellipses-outline',
    words: 'hadith',
    link: linkTo('Hadith'),
    testID: 'open-hadith',
  },
  { icon: 'heart-outline', words: 'duas', link: linkTo('Duas'), testID: 'open-duas' },
  { icon: 'grid-outline', words: 'divineNames', link: linkTo('Names'), testID: 'open-names' },
  { icon: 'sync-outline', words: 'tasbeeh', link: linkTo('Tasbeeh'), testID: 'open-tasbeeh' },
  {
    icon: 'bookmarks-outline',
    words: 'bookmarks',
    link: linkTo('Bookmarks'),
    testID: 'open-bookmarks',
  },
];

/** Listed only for someone who has any. */
export const DOWNLOADS: Entry = {
  icon: 'download-outline',
  words: 'downloads',
  link: linkTo('Downloads'),
  testID: 'open-downloads',
};
