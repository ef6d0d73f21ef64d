import { plural } from './plural';

export const hadith = {
  hadith: {
    title: 'Hadith',
    detail: 'The Prophet’s sayings, and one for each day',
    ofTheDay: 'Hadith of the day',
    collectionsTitle: 'Collections',
    collections: {
      nawawi: 'Nawawi’s Forty',
      fasting: 'Fasting and Ramadan',
      bukhari: 'Narrated by Bukhari',
      muslim: 'Narrated by Muslim',
      others: 'Other collectors',
    },
    selection: 'These are HadeethEnc.com’s selections, and not the whole of Bukhari or Muslim.',
    count: (count: number) => plural(count, { one: `${count} hadith`, other: `${count} hadith` }),
    place: (place: number) => `${place}`,
    search: 'Search in Arabic or English',
    clearSearch: 'Clear the search',
    nothingFound: 'Nothing was found. Try fewer words, or another spelling.',
    grade: 'Grade',
    reference: 'Reference',
    explanation: 'Explanation',
    number: (id: number) => `HadeethEnc no. ${id}`,
    version: (version: string) => `From HadeethEnc.com, version ${version}`,
    share: 'Share this hadith',
    copied: 'The hadith is copied. Paste it into any chat.',
    shareFailed: 'The hadith could not be shared from here.',
  },
};
