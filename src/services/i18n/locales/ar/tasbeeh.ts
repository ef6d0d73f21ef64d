import type { tasbeeh as english } from '../en/tasbeeh';
import { counted } from './plural';

export const tasbeeh: typeof english = {
  tasbeeh: {
    title: 'السبحة',
    detail: 'عُدّ أذكارك',
    recordNames: { dhikrs: 'الأذكار', tallies: 'أعداد التسبيح', tasbeeh: 'إعدادات السبحة' },
    presets: {
      tasbih: { name: 'التسبيح', meaning: 'تنزيه الله عن كل نقص' },
      tahmid: { name: 'التحميد', meaning: 'الثناء كله لله' },
      takbir: { name: 'التكبير', meaning: 'الله أعظم من كل شيء' },
      istighfar: { name: 'الاستغفار', meaning: 'طلب المغفرة من الله' },
      tahlil: { name: 'التهليل', meaning: 'لا معبود بحق إلا الله' },
      glory: { name: 'التسبيح والحمد', meaning: 'تنزيه الله مع الثناء عليه' },
      hawqala: { name: 'الحوقلة', meaning: 'لا قدرة على شيء إلا بعون الله' },
      salawat: { name: 'الصلاة على النبي', meaning: 'الدعاء للنبي محمد وآله' },
    },
    round: 'المئة بعد الصلاة',
    roundDetail: '33 ثم 33 ثم 34، بانتقال تلقائي',

    number: (count) => `${count}`,
    ofTarget: (target) => `من ${target}`,
    start: 'اضغط في أي مكان هنا',
    part: (part, parts) => `الذكر ${part} من ${parts}`,
    reached: (times) =>
      times === 1
        ? 'اكتمل العدد'
        : `اكتمل العدد ${counted('مرة', 'مرتين', 'مرات', 'مرة', 'مرة')(times)}`,
    allTime: (total) => `الإجمالي: ${total}`,
    undo: 'تراجع',
    reset: 'تصفير',
    resetTitle: 'تصفير العدّاد؟',
    resetMessage: 'يعود العدّاد إلى 0، ويبقى الإجمالي.',

    choose: 'اختر ذكرًا',
    progress: (count, target) => `${count} من ${target}`,
    tick: 'اهتزاز مع كل ضغطة',
    tickDetail: 'عند اكتمال العدد يهتز الهاتف دائمًا، وبقوة أكبر.',
    add: 'إضافة ذكر',
    full: (limit) => `بلغت أذكارك الخاصة حدّها الأقصى (${limit}). احذف أحدها لتضيف غيره.`,
    edit: (name) => `تعديل ${name}`,
    newTitle: 'ذكر جديد',
    editTitle: 'تعديل الذكر',
    name: 'الاسم أو النص',
    nameMissing: 'أدخل نص الذكر أو اسمًا له.',
    arabic: 'النص العربي (اختياري)',
    target: 'العدد المطلوب',
    targetHint: (max) => `من 1 إلى ${max}`,
    targetInvalid: (max) => `أدخل عددًا صحيحًا من 1 إلى ${max}.`,
    delete: 'حذف',
    deleteTitle: (name) => `حذف «${name}»؟`,
    deleteMessage: 'يُحذف معه عدّاده وإجماليه.',
  },
};
