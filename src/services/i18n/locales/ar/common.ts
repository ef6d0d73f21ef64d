import type { common as english } from '../en/common';
import { ofLetters } from './plural';

export const common: typeof english = {
  appName: 'مواقيت رمضان',
  back: 'رجوع',
  cancel: 'إلغاء',
  done: 'تم',
  ok: 'حسنًا',
  stop: 'إيقاف',
  tryAgain: 'أعد المحاولة',
  next: 'التالي',
  removed: (name) => `تمت الإزالة: ${name}`,
  save: 'حفظ',
  undo: 'تراجع',
  deletesTable: (name) => `سيُحذف معه جدول المسجد: ${name}.`,
  leave: {
    title: 'الخروج دون حفظ؟',
    body: 'سيضيع ما أدخلته هنا.',
    confirm: 'خروج',
  },
  tooLong: (limit) => `النص طويل: لا تزد على ${ofLetters(limit)}.`,
  urlInvalid: 'أدخل عنوانًا أوله \u2066https://\u2069، بلا مسافات ولا «?» ولا «#».',
  list: (items) => items.join('، '),
  facts: (facts) => facts.join(' · '),
  storage: {
    recordNames: {
      settings: 'الإعدادات',
      places: 'الأماكن وتعديلات المواقيت',
      whereabouts: 'بيانات السفر',
    },
    damaged: (list) =>
      `تعذّرت قراءة بعض بياناتك المحفوظة (${list})، فراجعها. الباقي سليم، وقد حُفظت نسخة من الجزء التالف.`,
    newer: (list) =>
      `حُفظت بياناتك (${list}) بإصدار أحدث من التطبيق، وتُركت كما هي. حدّث التطبيق لاستخدامها. وإلى ذلك الحين، لن تُحفظ تغييراتك عليها.`,
    saveFailed: 'لم يُحفظ آخر تغيير، وسيضيع عند إغلاق التطبيق. أفرغ بعض مساحة التخزين.',
    unreadableTitle: 'تعذّر فتح بياناتك المحفوظة',
    unreadableBody:
      'لم يُغيَّر شيء ولم يُحذف. أفرغ بعض مساحة التخزين أو أعد تشغيل الجهاز، ثم أعد المحاولة.',
  },

  crash: {
    title: 'حدث خطأ',
    body: 'تعذّر عرض هذه الشاشة. أماكنك وإعداداتك ومنبّهاتك لم تتغير.',
  },
};
