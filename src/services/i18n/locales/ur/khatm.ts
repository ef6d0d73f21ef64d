import type { khatm as english } from '../en/khatm';
import { plural } from './plural';

const pageCount = (pages: number) =>
  plural(pages, { one: `${pages} صفحہ`, other: `${pages} صفحات` });

export const khatm: typeof english = {
  khatm: {
    title: 'ختمِ قرآن',
    recordNames: { khatm: 'ختمِ قرآن', finished: 'مکمل کیے ہوئے ختم' },
    start: 'ختمِ قرآن شروع کریں',
    startDetail: 'پورا قرآن، اپنی چنی ہوئی تاریخ تک',
    lastFinished: (day) => `پچھلا ختم ${day} کو مکمل ہوا`,
    intro:
      'رمضان کے آخر یا کسی بھی تاریخ تک قرآن مکمل کریں۔ ختم کا نشان الگ رہتا ہے، اس لیے کہیں اور سے پڑھنے پر وہ نہیں کھوتا۔',
    full: (most) => `فہرست میں ${most} مکمل ختم رہ سکتے ہیں۔ نیا شروع کرنے کے لیے ایک حذف کریں۔`,

    continue: 'ختمِ قرآن جاری رکھیں',
    page: (page) => `آج: صفحہ ${page}`,
    pages: (first, last) => `آج: صفحہ ${first} سے ${last} تک`,
    left: (pages) => `${pageCount(pages)} باقی`,
    leftUntil: (pages, reference) => `${reference} تک ${pageCount(pages)} باقی`,
    leftInReader: (pages) => `ختمِ قرآن: آج ${pageCount(pages)} باقی`,
    read: 'آپ نے آج کے صفحات پڑھ لیے۔',
    late: 'تاریخ گزر چکی ہے۔ نئی تاریخ چنیں۔',

    setByHand: 'اپنا نشان لگائیں',
    setByHandDetail: 'چھپے ہوئے مصحف سے پڑھنے کے بعد',
    finishBy: 'مکمل کرنے کی تاریخ',
    reminder: 'ختمِ قرآن کی روزانہ یاد دہانی',
    notice: 'ختمِ قرآن کے آج کے صفحات',
    prints: {
      madinah: 'صفحات مصحفِ مدینہ کے مطابق ہیں۔',
      indopak: 'صفحات 15 سطری پاک و ہند مصحف کے مطابق ہیں۔',
    },
    spread: 'چھوٹے ہوئے دن کے صفحات باقی دنوں میں بٹ جاتے ہیں۔',

    finish: 'میں نے مکمل کر لیا',
    complete: 'آپ کا ختمِ قرآن مکمل ہوا۔ اللہ قبول فرمائے۔',
    delete: 'یہ ختم حذف کریں',
    deleted: 'ختم حذف ہو گیا۔',
    finished: 'مکمل کیے ہوئے ختم',
    begun: (day) => `آغاز ${day}`,
    deleteFinished: (day) => `${day} کو مکمل ہونے والا ختم حذف کریں`,
    earlier: 'پرانے دکھائیں',

    positionKept: 'آپ کے ختم کا نشان محفوظ ہے۔',
    backToIt: 'وہیں واپس جائیں',

    startFrom: 'کہاں سے شروع کریں',
    readNext: 'آگے کہاں سے پڑھنا ہے',
    beginning: 'شروع سے',
    unit: 'نشان کس حساب سے',
    units: { page: 'صفحہ', juz: 'پارہ', ayah: 'آیت' },
    surah: 'سورت نمبر',
    range: (most) => `1 سے ${most} تک کوئی پورا عدد لکھیں۔`,
    goals: { ramadan: 'رمضان کا آخر', date: 'کوئی تاریخ' },
    past: 'آج یا بعد کی کوئی تاریخ چنیں۔',
    pace: (pages) => `آج سے روزانہ تقریباً ${pageCount(pages)}`,
  },
};
