import { linkTo } from '../../services/links';
import type { Entry } from './entries';

/** They stand between the Quran and Bookmarks. */
export const DEVOTION_ENTRIES: Entry[] = [
  {
    icon: 'chatbox-ellipses-outline',
    describe: ({ hadith: { title, detail } }) => ({ title, detail }),
    link: linkTo('Hadith'),
    testID: 'open-hadith',
  },
  {
    icon: 'heart-outline',
    describe: ({ duas: { title, detail } }) => ({ title, detail }),
    link: linkTo('Duas'),
    testID: 'open-duas',
  },
  {
    icon: 'grid-outline',
    describe: ({ divineNames: { title, detail } }) => ({ title, detail }),
    link: linkTo('Names'),
    testID: 'open-names',
  },
  {
    icon: 'sync-outline',
    describe: ({ tasbeeh: { title, detail } }) => ({ title, detail }),
    link: linkTo('Tasbeeh'),
    testID: 'open-tasbeeh',
  },
];
