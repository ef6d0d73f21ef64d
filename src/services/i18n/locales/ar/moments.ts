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
    firstFastWhy: 'اتبع ما يُعلن في بلد إقامتك. تتغير التواريخ والمنبّهات تبعًا لذلك.',

    eidExpected: 'هذا ما يتوقعه التقويم. وإن لم تثبت رؤية الهلال، فقد بقي صيام يوم آخر.',
    eidNo: 'لا، سنصوم اليوم الثلاثين',
    saidShort: (year) => `ضبطت رمضان ${year} على 29 يومًا.`,
    saidLong: (year) => `ضبطت رمضان ${year} على 30 يومًا.`,
    undo: 'تراجع',

    friday: 'الجمعة',
    lastTen: 'العشر الأواخر',
    lastTenFrom: (day) => `تبدأ العشر الأواخر عند إفطار يوم ${day}`,
    notPhoneClock: 'هذه المواقيت ليست بتوقيت هاتفك.',
  },
};
