import type { duaSources as english } from '../en/duaSources';

export const duaSources: typeof english = {
  duaSources: {
    books: {
      adabMufrad: 'بخاری کی الادب المفرد',
      bukhari: 'بخاری',
      muslim: 'مسلم',
      abuDawud: 'ابو داؤد',
      tirmidhi: 'ترمذی',
      nasaiKubra: 'نسائی کی السنن الکبریٰ',
      nasaiAmal: 'نسائی کی عمل الیوم واللیلۃ',
      nasai: 'نسائی',
      ibnMajah: 'ابن ماجہ',
      ahmad: 'مسند احمد',
      darimi: 'دارمی',
      hakim: 'حاکم',
      bayhaqi: 'بیہقی',
      ibnHibban: 'ابن حبان',
      ibnSunni: 'ابن السنی',
      riyad: 'ریاض الصالحین',
    },
    numbered: (book, number) => `${book} ${number}`,
    grades: { sahih: 'صحیح', hasan: 'حسن' },
    practices: {
      aDay: (times) => `دن میں ${times}`,
      orHundredADay: (times) => `${times}، یا دن میں 100 بار`,
      afterFajr: (times) => `${times}، فجر کے بعد`,
      oftenThrice: (times) => `${times}۔ بہت سے لوگ فجر اور مغرب کے بعد تین بار پڑھتے ہیں۔`,
    },
    modelWritten: 'یہ ترجمہ مصنوعی ذہانت کے ماڈل نے لکھا ہے۔',
  },
};
