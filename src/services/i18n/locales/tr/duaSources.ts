import type { duaSources as english } from '../en/duaSources';

export const duaSources: typeof english = {
  duaSources: {
    books: {
      adabMufrad: 'Buhârî’nin el-Edebü’l-Müfred’i',
      bukhari: 'Buhârî',
      muslim: 'Müslim',
      abuDawud: 'Ebû Dâvûd',
      tirmidhi: 'Tirmizî',
      nasaiKubra: 'Nesâî’nin el-Kübrâ’sı',
      nasaiAmal: 'Nesâî’nin Amelü’l-Yevm ve’l-Leyle’si',
      nasai: 'Nesâî',
      ibnMajah: 'İbn Mâce',
      ahmad: 'Ahmed b. Hanbel',
      darimi: 'Dârimî',
      hakim: 'Hâkim',
      bayhaqi: 'Beyhakî',
      ibnHibban: 'İbn Hibbân',
      ibnSunni: 'İbnü’s-Sünnî',
      riyad: 'Riyâzü’s-Sâlihîn',
    },
    numbered: (book, number) => `${book} ${number}`,
    grades: { sahih: 'Sahih', hasan: 'Hasen' },
    practices: {
      aDay: (times) => `Günde ${times}`,
      orHundredADay: (times) => `${times} ya da günde 100 kez`,
      afterFajr: (times) => `${times}, sabah namazından sonra`,
      oftenThrice: (times) =>
        `${times}. Birçok kişi sabah ve akşam namazlarından sonra üç kez okur.`,
    },
    modelWritten: 'Bu anlamı bir yapay zekâ modeli yazdı.',
  },
};
