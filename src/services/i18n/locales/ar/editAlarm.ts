import type { editAlarm as english } from '../en/editAlarm';
import { counted } from './plural';

export const editAlarm: ReturnType<typeof english> = {
  editAlarm: {
    newTitle: 'منبّه جديد',
    title: 'تعديل المنبّه',
    startFrom: 'اقتراحات',
    starters: {
      cooking: 'بدء الطبخ',
      lastCall: 'التنبيه الأخير',
      iftarCooking: 'إعداد الإفطار',
      iftarSoon: 'الإفطار بعد 15 دقيقة',
    },
    label: 'الاسم',
    labelMissing: 'سمِّ المنبّه لتعرفه حين يرنّ.',
    follows: 'مرتبط بوقت',
    anchors: { sehriEnd: 'نهاية السحور', clock: 'ساعة محددة' },
    time: 'الوقت',
    side: 'قبل أو بعد',
    sides: { before: 'قبل', after: 'بعد' },
    minutes: 'الدقائق',
    minutesHint: (most) => `من 0 إلى ${most}.`,
    minutesInvalid: (most) => `أدخل عددًا صحيحًا من الدقائق، من 0 إلى ${most}.`,
    days: 'الأيام',
    daysMissing: 'اختر يومًا واحدًا على الأقل.',
    sound: 'الصوت',
    sounds: {
      sehri: 'نغمة الإيقاظ',
      fajr: 'أذان الفجر',
      full: 'الأذان الكامل',
      short: 'الأذان القصير',
      chime: 'نغمة هادئة',
      vibrate: 'اهتزاز فقط',
      silent: 'صامت',
    },
    wakingNote:
      'يرنّ مثل منبّه السحور، مع «إيقاف» و«غفوة». وبين نهاية السحور والمغرب، تُشغَّل النغمة الهادئة بدلًا من نغمة الإيقاظ.',
    wouldRing: (day, time) => `الرنين التالي: ${day} الساعة ${time}`,
    cannot: {
      forbidden: 'لن يرنّ حتى تسمح بالإشعارات.',
      muted: 'صوته مكتوم في إعدادات النظام.',
    },
    full: (most) =>
      `لديك ${counted('منبّه واحد', 'منبّهان', 'منبّهات', 'منبّهًا', 'منبّه')(most)}، وهو الحد الأقصى. احذف منبّهًا لتضيف غيره.`,
    delete: 'حذف المنبّه',
    deleteTitle: (label) => `حذف «${label}»؟`,
    deleteBody: 'لن يرنّ بعد الآن.',
    deleteConfirm: 'حذف',
  },
};
