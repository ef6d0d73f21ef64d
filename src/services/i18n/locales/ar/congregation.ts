import type { congregation as english } from '../en/congregation';
import { ofDays, ofMinutes } from './plural';

export const congregation: ReturnType<typeof english> = {
  congregation: {
    title: 'أوقات الإقامة',
    detail: 'الصلوات الخمس والجمعة والتراويح والعيد',
    names: { jumuah: 'الجمعة', tarawih: 'التراويح', eid: 'صلاة العيد' },
    line: (times) => `الإقامة ${times}`,
    inDoubt: 'غير مؤكدة',
    intro:
      'اكتب وقتًا مثل 5:45، أو عدد الدقائق بعد الأذان مثل 15. لا تغيّر هذه الأوقات السحور ولا الإفطار ولا الأذان.',
    daily: 'كل يوم',
    weekly: 'الجمعة ورمضان',
    after: (minutes) =>
      minutes === 0 ? 'عند دخول الوقت' : `بعد ${ofMinutes(minutes)} من دخول الوقت`,
    afterSunrise: (minutes) =>
      minutes === 0 ? 'عند الشروق' : `بعد ${ofMinutes(minutes)} من الشروق`,
    inTable: 'هذا الوقت موجود في الجدول.',
    invalid: (most) => `اكتب وقتًا مثل 5:45، أو دقائق مثل 15، بحد أقصى ${most}.`,
    early: (name, time, day) => `موعد «${name}» ${time} يسبق دخول وقت الصلاة يوم ${day}.`,
    late: (name, time, day) => `موعد «${name}» ${time} يأتي بعد خروج وقت الصلاة يوم ${day}.`,
    ask: 'أدخل الوقت الجديد',
    checkClocks: 'راجع أوقات الإقامة في مسجدك',
    checkFields: (names) => `صحّح ما يلي: ${names}.`,
    tableAsks: (names) => `في الجدول أوقات لما يلي: ${names}. أيها تعتمد؟`,
    useTyped: 'أوقاتي، من اليوم فصاعدًا',
    useTable: 'أوقات الجدول، وأوقاتي لبقية الأيام',
    dayHint: 'إن تُرك فارغًا اتبع أوقات الإقامة التي كتبتها، إن وُجدت.',
    atMosque: 'في المسجد',
    atMosqueDetail: 'يتبع الإقامة، ولا يرنّ في يوم لا وقت إقامة له.',
    noAlarm: 'لا يُعرف له وقت إقامة، فلن يرنّ.',
    noAlarmOn: (day) => `لا وقت لهذه الإقامة يوم ${day}، فلا منبّه فيه.`,
  },

  mosqueLink: {
    share: 'مشاركة مسجدي',
    shareDetail: 'رابط واحد، أو رمز QR، لجميع الأسر',
    send: 'مشاركة الرابط',
    code: 'رمز QR للرابط',
    holds: (town) =>
      `فيه اسم المسجد وبلدته (${town}) وتوقيته وطريقة حسابه ومواقيته، وليس فيه موقعك ولا إعداداتك.`,
    noOffsets: 'تعديلاتك على المواقيت ليست في الرابط.',
    noCode: 'هذا الرابط أطول من أن يحمله رمز QR.',
    nothing: 'أضف جدول مسجدك أو أوقات الإقامة أولًا.',
    message: (name, app) =>
      `مواقيت الصلاة في ${name}. افتح هذا الرابط، أو الصق هذه الرسالة في ${app}:`,
    copied: 'نُسخ الرابط. الصقه في رسالة.',
    shareFailed: 'تعذّرت المشاركة. حاول مرة أخرى.',

    open: 'فتح رابط مسجد',
    paste: 'الرابط، أو الرسالة التي تحتويه',
    orLink: 'أو الصق رابط مسجدك.',
    preview: 'عرض مواقيته',
    title: 'مواقيت مسجدك',
    problems: {
      none: 'ليس في هذا النص رابط مسجد. انسخ الرسالة كاملة.',
      cut: 'هذا الرابط ناقص. انسخه كاملًا، أو اطلبه من جديد.',
      altered: 'هذا الرابط معدَّل أو تالف. اطلبه من جديد.',
      newer: 'هذا الرابط من إصدار أحدث من التطبيق. حدّث التطبيق ثم افتحه من جديد.',
    },
    tooLarge: (days, kilobytes) =>
      `هذا الرابط كبير جدًا: فيه أكثر من ${ofDays(days)} أو ${kilobytes} كيلوبايت.`,
    addsPlace: (town) => `سيصبح مكانك: ${town}.`,
    forPlace: (place) => `لمكانك: ${place}.`,
    replaces: (name) => `يحل محل مواقيت ${name}، وستُحذف.`,
    changes: (days) => `الأيام التي تتغير: ${days}. وهي مذكورة أدناه.`,
    noChanges: 'لا يتغير أي يوم في جدولك.',
    laterSehri: (minutes, day) =>
      `سينتهي السحور بعد وقته الحالي بفارق ${ofMinutes(minutes)} في ${day}.`,
    earlierIftar: (minutes, day) =>
      `سيكون الإفطار قبل وقته الحالي بفارق ${ofMinutes(minutes)} في ${day}.`,
    ownStay: 'تبقى منبّهاتك وتعديلاتك كما هي.',
    wasBefore: (now, before) => `${now} (حاليًا: ${before})`,
    none: 'لا يوجد',
    use: 'اعتماد هذه المواقيت',
  },

  monthSheet: {
    title: 'جدول الشهر',
    detail: 'أي شهر، للقراءة أو الطباعة أو المشاركة',
    calendar: 'التقويم',
    kinds: { gregorian: 'ميلادي', hijri: 'هجري' },
    csv: 'ملف CSV',
    jamaah: 'الإقامة',
    partlyCalculated: (method, names) =>
      `ما نقص في الجدول من هذه المواقيت محسوب بطريقة ${method}: ${names}.`,
    scan: (app) => `امسح الرمز لتجد هذه المواقيت في ${app}.`,
  },
};
