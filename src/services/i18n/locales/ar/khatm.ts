import type { khatm as english } from '../en/khatm';
import { counted } from './plural';

const pageCount = counted('صفحة واحدة', 'صفحتان', 'صفحات', 'صفحة', 'صفحة');

export const khatm: typeof english = {
  khatm: {
    title: 'الختمة',
    recordNames: { khatm: 'الختمة', finished: 'الختمات المكتملة' },
    start: 'ابدأ ختمة',
    startDetail: 'القرآن كله، في موعد تختاره',
    lastFinished: (day) => `أتممت آخر ختمة يوم ${day}`,
    intro:
      'اقرأ القرآن إلى آخره، بنهاية رمضان أو في أي موعد. للختمة موضعها الخاص، فلا يضيع إذا قرأت في موضع آخر.',
    full: (most) => `تتسع القائمة لـ${most} ختمة مكتملة. احذف واحدة لتبدأ أخرى.`,

    continue: 'متابعة الختمة',
    page: (page) => `وِرد اليوم: الصفحة ${page}`,
    pages: (first, last) => `وِرد اليوم: الصفحات من ${first} إلى ${last}`,
    left: (pages) => `بقيت ${pageCount(pages)}`,
    leftUntil: (pages, reference) => `بقيت ${pageCount(pages)}، إلى ${reference}`,
    leftInReader: (pages) => `الختمة: بقيت اليوم ${pageCount(pages)}`,
    read: 'أتممت وِرد اليوم.',
    late: 'فات الموعد. اختر موعدًا جديدًا.',

    setByHand: 'تحديد موضعك',
    setByHandDetail: 'بعد القراءة من مصحف ورقي',
    finishBy: 'موعد الختم',
    reminder: 'تذكير يومي بالختمة',
    notice: 'وِرد اليوم من ختمتك',
    prints: {
      madinah: 'الصفحات بحسب مصحف المدينة.',
      indopak: 'الصفحات بحسب المصحف الهندي الباكستاني ذي 15 سطرًا.',
    },
    spread: 'يُوزَّع وِرد اليوم الفائت على الأيام الباقية.',

    finish: 'أتممت الختمة',
    complete: 'تمّت ختمتك. تقبّل الله منك.',
    delete: 'حذف هذه الختمة',
    deleted: 'حُذفت الختمة.',
    finished: 'الختمات المكتملة',
    begun: (day) => `بدأت يوم ${day}`,
    deleteFinished: (day) => `حذف الختمة التي تمّت يوم ${day}`,
    earlier: 'عرض الأقدم',

    positionKept: 'موضع ختمتك محفوظ.',
    backToIt: 'العودة إليه',

    startFrom: 'البدء من',
    readNext: 'موضع القراءة التالي',
    beginning: 'أول المصحف',
    unit: 'تحديد الموضع حسب',
    units: { page: 'الصفحة', juz: 'الجزء', ayah: 'الآية' },
    surah: 'رقم السورة',
    range: (most) => `أدخل عددًا صحيحًا من 1 إلى ${most}.`,
    goals: { ramadan: 'نهاية رمضان', date: 'تاريخ محدد' },
    past: 'اختر اليوم أو تاريخًا بعده.',
    pace: (pages) => `${pageCount(pages)} يوميًا تقريبًا، بدءًا من اليوم`,
  },
};
