import type { hadith as english } from '../en/hadith';
import { counted } from './plural';

export const hadith: typeof english = {
  hadith: {
    title: 'الحديث',
    detail: 'أحاديث نبوية، وحديث لكل يوم',
    ofTheDay: 'حديث اليوم',
    collectionsTitle: 'المجموعات',
    collections: {
      nawawi: 'الأربعون النووية',
      fasting: 'الصيام ورمضان',
      bukhari: 'ما رواه البخاري',
      muslim: 'ما رواه مسلم',
      others: 'ما رواه غيرهما',
    },
    selection: 'هذه مختارات موسوعة الأحاديث النبوية، وليست صحيح البخاري أو مسلم كاملًا.',
    count: counted('حديث واحد', 'حديثان', 'أحاديث', 'حديثًا', 'حديث'),
    place: (place) => `${place}`,
    search: 'ابحث في الأحاديث',
    clearSearch: 'مسح البحث',
    nothingFound: 'لا نتائج. جرّب كلمات أقل، أو إملاءً آخر.',
    grade: 'الدرجة',
    reference: 'التخريج',
    explanation: 'الشرح',
    number: (id) => `موسوعة الأحاديث النبوية، رقم ${id}`,
    version: (version) => `من موقع HadeethEnc.com، الإصدار ${version}`,
    share: 'مشاركة الحديث',
    copied: 'نُسخ الحديث. الصقه في أي محادثة.',
    shareFailed: 'تعذّرت مشاركة الحديث من هنا.',
  },
};
