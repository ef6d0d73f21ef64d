import type { hadith as english } from '../en/hadith';

export const hadith: typeof english = {
  hadith: {
    title: 'Hadis',
    detail: 'Sabda Nabi dan hadis harian',
    ofTheDay: 'Hadis hari ini',
    collectionsTitle: 'Koleksi',
    collections: {
      nawawi: 'Arbain Nawawi',
      fasting: 'Puasa dan Ramadan',
      bukhari: 'Riwayat Bukhari',
      muslim: 'Riwayat Muslim',
      others: 'Riwayat lainnya',
    },
    selection: 'Ini hadis pilihan HadeethEnc.com, bukan seluruh Sahih Bukhari atau Muslim.',
    count: (count) => `${count} hadis`,
    place: (place) => `${place}`,
    search: 'Cari dalam bahasa Arab atau Inggris',
    clearSearch: 'Hapus pencarian',
    nothingFound: 'Tidak ada hasil. Kurangi kata, atau coba ejaan lain.',
    grade: 'Derajat',
    reference: 'Rujukan',
    explanation: 'Penjelasan',
    number: (id) => `HadeethEnc no. ${id}`,
    version: (version) => `Dari HadeethEnc.com, versi ${version}`,
    share: 'Bagikan hadis ini',
    copied: 'Hadis disalin. Tempel di obrolan mana saja.',
    shareFailed: 'Hadis tidak bisa dibagikan dari sini.',
  },
};
