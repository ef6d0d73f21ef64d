import type { duaSources as english } from '../en/duaSources';

export const duaSources: typeof english = {
  duaSources: {
    books: {
      adabMufrad: 'বুখারির আল-আদাবুল মুফরাদ',
      bukhari: 'বুখারি',
      muslim: 'মুসলিম',
      abuDawud: 'আবু দাউদ',
      tirmidhi: 'তিরমিজি',
      nasaiKubra: 'নাসায়ির আস-সুনানুল কুবরা',
      nasaiAmal: 'নাসায়ির আমালুল ইয়াওমি ওয়াল লাইলাহ',
      nasai: 'নাসায়ি',
      ibnMajah: 'ইবনে মাজাহ',
      ahmad: 'মুসনাদে আহমাদ',
      darimi: 'দারিমি',
      hakim: 'হাকিম',
      bayhaqi: 'বায়হাকি',
      ibnHibban: 'ইবনে হিব্বান',
      ibnSunni: 'ইবনুস সুন্নি',
      riyad: 'রিয়াদুস সালেহিন',
    },
    numbered: (book, number) => `${book} ${number}`,
    grades: { sahih: 'সহিহ', hasan: 'হাসান' },
    practices: {
      aDay: (times) => `দিনে ${times}`,
      orHundredADay: (times) => `${times}, অথবা দিনে 100 বার`,
      afterFajr: (times) => `${times}, ফজরের পর`,
      oftenThrice: (times) => `${times}। অনেকে ফজর ও মাগরিবের পর তিনবার পড়েন।`,
    },
    modelWritten: 'এই অর্থ একটি এআই মডেল লিখেছে।',
  },
};
