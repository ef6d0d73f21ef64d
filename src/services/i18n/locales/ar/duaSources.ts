import type { duaSources as english } from '../en/duaSources';

export const duaSources: typeof english = {
  duaSources: {
    books: {
      adabMufrad: 'البخاري في الأدب المفرد',
      bukhari: 'البخاري',
      muslim: 'مسلم',
      abuDawud: 'أبو داود',
      tirmidhi: 'الترمذي',
      nasaiKubra: 'النسائي في الكبرى',
      nasaiAmal: 'النسائي في عمل اليوم والليلة',
      nasai: 'النسائي',
      ibnMajah: 'ابن ماجه',
      ahmad: 'أحمد',
      darimi: 'الدارمي',
      hakim: 'الحاكم',
      bayhaqi: 'البيهقي',
      ibnHibban: 'ابن حبان',
      ibnSunni: 'ابن السني',
      riyad: 'رياض الصالحين',
    },
    numbered: (book, number) => `${book} ${number}`,
    grades: { sahih: 'صحيح', hasan: 'حسن' },
    practices: {
      aDay: (times) => `${times} في اليوم`,
      orHundredADay: (times) => `${times}، أو 100 مرة في اليوم`,
      afterFajr: (times) => `${times}، بعد صلاة الفجر`,
      oftenThrice: (times) => `${times}. ويقرؤها كثيرون ثلاثًا بعد الفجر والمغرب.`,
    },
    modelWritten: 'كتب هذا المعنى نموذج ذكاء اصطناعي.',
  },
};
