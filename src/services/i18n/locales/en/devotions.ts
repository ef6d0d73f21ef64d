import { adhkar } from './adhkar';
import { divineNames } from './divineNames';
import { duas } from './duas';
import { duaSources } from './duaSources';
import { hadith } from './hadith';
import { tasbeeh } from './tasbeeh';

export const devotions = {
  ...duas,
  ...duaSources,
  ...adhkar,
  ...hadith,
  ...divineNames,
  ...tasbeeh,

  /** The hadith's edition. With `ar`, hadith and duas show their Arabic alone. */
  scriptureIn: 'en' as 'en' | 'ar' | 'ur',
  shownInEnglish: 'The app has no translation of this in your language, so it is shown in English.',

  absent: {
    hadith: 'This build has no hadith',
    duas: 'This build lacks some of these duas',
    recordings: 'This build has no recordings',
    howToGet:
      'Install a release of the app. If you built it yourself, run “npm run content” with a connection, and build it again.',
  },

  devotionCredits: {
    hadith: (version: string, urduVersion: string) => ({
      title: 'HadeethEnc.com',
      detail: `The hadith, with their translations, grades and explanations, unchanged. Version ${version}, and ${urduVersion} in Urdu.`,
    }),
    duas: { title: 'Dua & Dhikr, by Fitrahive', detail: 'The duas and adhkar. MIT licence.' },
    riyad: {
      title: 'AhmedBaset’s hadith-json',
      detail: 'The Arabic of the dua for Laylat al-Qadr, from Riyad as-Salihin',
    },
    recordings: {
      title: 'Recordings of the 99 Names',
      detail:
        'Mohammed Sadiq, Mirza Abid Ali Baig and Graphic Junction, from Wikimedia Commons. CC BY-SA 4.0. Their loudness is evened out.',
    },
    modelWritten: {
      title: 'Model-written parts',
      detail:
        'An AI model wrote the names’ and presets’ meanings and transliterations, those of the duas that say so, and all the duas’ titles. It also chose the duas, the hadith on fasting and the hadith of the day.',
    },
  },
};
