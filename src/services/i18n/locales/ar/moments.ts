import type { moments as english } from '../en/moments';

export const moments: ReturnType<typeof english> = {
  moments: {
    iftarNow: 'حان وقت الإفطار',
    nextSehri: 'نهاية السحور القادم',
    nightOf: (day, month) => `ليلة ${day} ${month}`,
    isNext: 'التالي',
    afterMidnight: 'بعد منتصف الليل',
    beforeMidnight: 'قبل منتصف الليل',
    belongsTo: (day) => `ليوم ${day}`,

    firstFast: 'متى أول أيام صيامك؟',
    firstFastOf: (year) => `أول أيام صيام رمضان ${year}`,
    whenIsAdha: 'متى عيد الأضحى؟',
    firstFastWhy: 'اتبع ما يُعلن في بلد إقامتك. تتغير التواريخ والمنبّهات تبعًا لذلك.',

    eidExpected: 'هذا ما يتوقعه التقويم. وإن لم تثبت رؤية الهلال، فقد بقي صيام يوم آخر.',
    eidNo: 'لا، لم ينتهِ رمضان',
    ifFasting: (end, iftar) =>
      `إن كنت لا تزال صائمًا، فالسحور ينتهي الساعة ${end} والإفطار الساعة ${iftar}.`,
    ifFastingByDay: (iftar) => `إن كنت لا تزال صائمًا، فالإفطار الساعة ${iftar}.`,
    saidDate: (year) => `ضبطت هذا التاريخ لعام ${year} فقط.`,
    saidShort: (year) => `ضبطت رمضان ${year} على 29 يومًا.`,
    saidLong: (year) => `ضبطت رمضان ${year} على 30 يومًا.`,
    undo: 'تراجع',

    calendarOffer: {
      title: 'هل تريد استخدام تقويم أم القرى؟',
      why: 'هو أكثر موافقة للتواريخ المعلنة في هذا البلد.',
      dates: (name, first, eid) => `${name}: أول الصيام ${first}، والعيد ${eid}`,
      dropsAdjustment: 'يعود تعديل التاريخ الهجري إلى 0.',
      accept: 'استخدامه',
      decline: 'إبقاء تقويمي',
    },
    friday: 'الجمعة',
    lastTen: 'العشر الأواخر',
    lastTenFrom: (day) => `تبدأ العشر الأواخر عند إفطار يوم ${day}`,
    notPhoneClock: 'هذه المواقيت ليست بتوقيت هاتفك.',
  },
};
