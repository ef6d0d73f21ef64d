import type { duaSources as english } from '../en/duaSources';

export const duaSources: typeof english = {
  duaSources: {
    books: {
      adabMufrad: 'Bukhari dalam al-Adabul Mufrad',
      bukhari: 'Bukhari',
      muslim: 'Muslim',
      abuDawud: 'Abu Dawud',
      tirmidhi: 'Tirmizi',
      nasaiKubra: 'Nasai dalam al-Kubra',
      nasaiAmal: 'Nasai dalam Amalul Yaum wal Lailah',
      nasai: 'Nasai',
      ibnMajah: 'Ibnu Majah',
      ahmad: 'Ahmad',
      darimi: 'Darimi',
      hakim: 'Hakim',
      bayhaqi: 'Baihaqi',
      ibnHibban: 'Ibnu Hibban',
      ibnSunni: 'Ibnus Sunni',
      riyad: 'Riyadus Salihin',
    },
    numbered: (book, number) => `${book} no. ${number}`,
    grades: { sahih: 'Dinilai sahih', hasan: 'Dinilai hasan' },
    practices: {
      aDay: (times) => `${times} sehari`,
      orHundredADay: (times) => `${times}, atau 100 kali sehari`,
      afterFajr: (times) => `${times}, setelah Subuh`,
      oftenThrice: (times) =>
        `${times}. Banyak yang membacanya tiga kali setelah Subuh dan Magrib.`,
    },
    modelWritten: 'Arti ini ditulis oleh model AI.',
  },
};
