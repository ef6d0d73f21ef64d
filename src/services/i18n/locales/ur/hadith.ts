import type { hadith as english } from '../en/hadith';
import { plural } from './plural';

export const hadith: typeof english = {
  hadith: {
    title: 'حدیث',
    detail: 'ارشاداتِ نبوی، اور ہر دن کی ایک حدیث',
    ofTheDay: 'آج کی حدیث',
    collectionsTitle: 'مجموعے',
    collections: {
      nawawi: 'اربعینِ نووی',
      fasting: 'روزہ اور رمضان',
      bukhari: 'بخاری کی روایات',
      muslim: 'مسلم کی روایات',
      others: 'دیگر محدثین',
    },
    selection: 'یہ HadeethEnc.com کا انتخاب ہے، پوری بخاری یا مسلم نہیں۔',
    count: (count) => plural(count, { one: `${count} حدیث`, other: `${count} احادیث` }),
    place: (place) => `${place}`,
    search: 'اردو، عربی یا انگریزی میں تلاش',
    clearSearch: 'تلاش صاف کریں',
    nothingFound: 'کچھ نہیں ملا۔ کم الفاظ یا دوسرے ہجے آزمائیں۔',
    grade: 'درجہ',
    reference: 'حوالہ',
    explanation: 'شرح',
    number: (id) => `\u200fHadeethEnc نمبر ${id}`,
    version: (version) => `ماخذ: HadeethEnc.com، ورژن ${version}`,
    share: 'یہ حدیث شیئر کریں',
    copied: 'حدیث کاپی ہو گئی۔ کسی بھی چیٹ میں پیسٹ کر دیں۔',
    shareFailed: 'حدیث یہاں سے شیئر نہیں ہو سکی۔',
  },
};
