import type { mosque as english } from '../en/mosque';
import { counted, ofDays, ofMinutes, plural } from './plural';

const dayCount = counted('يوم واحد', 'يومان', 'أيام', 'يومًا', 'يوم');
const onDays = (days: number, first: string): string =>
  plural(days, {
    one: `يوم ${first}`,
    two: `في يومين، أولهما ${first}`,
    other: `في ${ofDays(days)}، أولها ${first}`,
  });

export const mosque: ReturnType<typeof english> = {
  mosque: {
    title: 'جدول المسجد',
    recordName: 'جداول المساجد',
    follow: 'اتباع جدول مسجدي',
    followDetail: 'طابق يومًا واحدًا من جدوله، أو أضف الجدول كاملًا',
    inUse: 'مواقيته هي المعتمدة، وتُكمل الطريقة أدناه ما ينقصه.',
    intro: 'تطبع مساجد كثيرة مواقيت لا توافق أي طريقة حساب. خذ مواقيتك من جدول مسجدك.',
    match: 'المطابقة من يوم واحد',
    matchDetail: 'اكتب وقتي نهاية السحور والإفطار من صف واحد، ويجد التطبيق ما يوافقهما.',
    import: 'إضافة الجدول كاملًا',
    importDetail: 'الصقه، أو اختر ملف CSV أو ملفًا نصيًا. مطابق بالدقيقة.',
    addDays: 'إضافة أيام أخرى',
    name: 'اسم المسجد أو الجدول',
    nameMissing: 'سمِّ الجدول، باسم مسجدك مثلًا.',
    span: (days, first, last) =>
      days === 1 ? `${dayCount(days)}: ${first}` : `${dayCount(days)}: من ${first} إلى ${last}`,
    lent: 'هذا جدول مكان قريب، ويُستخدم هنا أيضًا.',
    correctHint: 'اضغط على يوم لتصحيح أحد مواقيته.',
    correctBlank: 'الوقت المتروك فارغًا يحسبه التطبيق.',
    remove: 'حذف الجدول',
    removeBody: (name, method) =>
      `ستُحذف مواقيت «${name}»، وتعود المواقيت والمنبّهات إلى طريقة «${method}».`,

    runsOut: (name, day, method) =>
      `آخر أيام جدول «${name}» هو ${day}. بعده تتبع المواقيت والمنبّهات طريقة «${method}».`,
    dayCalculated: (name, method) =>
      `هذا اليوم ليس في جدول «${name}». هذه المواقيت محسوبة بطريقة «${method}».`,
    timesCalculated: (name, list, method) =>
      `ما لم يرد في جدول «${name}» حُسب بطريقة «${method}»: ${list}.`,
    fastsCalculated: (count, numbers, name, method) => {
      const days = plural(count, { one: 'لليوم', two: 'لليومين', other: 'للأيام' });
      return `في جدول «${name}» مواقيت ناقصة ${days} ${numbers} من رمضان، وقد حُسبت بطريقة «${method}».`;
    },
    offsetsReturn: 'وتعود التعديلات التي حلّ محلها.',
    checkMatch: 'قد تبدأ مواقيت مسجدك بالابتعاد عن هذه. اكتب صف اليوم من جدوله لتبقى متطابقة.',
    stillRight: 'ما زالت متطابقة',
  },

  tableImport: {
    paste: 'الجدول',
    chooseFile: 'اختيار ملف',
    fileFailed: 'تعذّر فتح هذا الملف. انسخ نصه والصقه هنا.',
    check: 'فحص الجدول',
    review: 'قارن بجدول مسجدك',
    legend: 'تحت كل وقت نظيره المحسوب.',
    compared: (name, time, other) => `${name} ${time}، والمحسوب ${other}`,
    edit: 'العودة إلى النص',
    use: 'اعتماد هذا الجدول',
    isOver: 'هذه الأيام كلها مضت. راجع السنة، أو أضف جدول هذا العام.',
    missingDays: (days, first) =>
      plural(days, {
        one: `ينقص بين صفوفه يوم واحد، وستُحسب مواقيته: ${first}.`,
        two: `ينقص بين صفوفه يومان، وستُحسب مواقيتهما. أولهما ${first}.`,
        other: `ينقص بين صفوفه ${dayCount(days)}، وستُحسب مواقيتها. أولها ${first}.`,
      }),
    dropsOffsets: 'تعود تعديلات هذه المواقيت في هذا المكان إلى 0، لتكون كما طُبعت.',
    merges: 'تُضاف هذه الأيام إلى الجدول المحفوظ، وتحلّ محل ما يوافقها في التاريخ.',
    pasteHint: 'صف لكل يوم، مع تاريخه. انسخ عناوين الأعمدة أيضًا.',
    columns: 'أعمدة جدولك، وما فُهم من كل منها. اضغط على عمود لتغييره.',
    noHeading: 'بلا عنوان',
    iftar: 'المغرب والإفطار',
    congregation: (prayer) => `إقامة ${prayer}`,
    otherSchool: 'لمذهب آخر',
    leftOut: 'مستبعد',
    noSehri: 'ليس في هذا الجدول وقت نهاية السحور ولا دخول الفجر، وسيحسبهما التطبيق.',
    noIftar: 'ليس في هذا الجدول وقت الإفطار، وسيحسبه التطبيق.',
    nothingLeft: 'كل الأوقات مستبعدة. اضغط على عمود لاعتماده.',
    daysWithout: (name, days, first) =>
      `وقت «${name}» ناقص ${onDays(days, first)}، وسيحسبه التطبيق.`,
    timesLeftOut: (name, days, first) =>
      `استُبعد وقت «${name}» ${onDays(days, first)}، لتعذّر قراءته أو لوقوعه في غير موضعه.`,
    linesLeftOut: (lines, first) => `أسطر فيها أوقات ولم تُستعمل: ${lines}. ${first}`,
  },

  tableProblem: {
    title: 'لم يُحفظ شيء',
    question: 'سؤال واحد',
    line: (line, text) => `السطر ${line}: ${text}`,
    tooLarge: (kilobytes) => `يزيد الحجم على ${kilobytes} كيلوبايت. أضف سنة واحدة على الأكثر.`,
    noRoom: (limit) =>
      `مع الأيام المحفوظة التي لم تأتِ بعد، سيزيد الجدول على ${ofDays(limit)}. أضف أيامًا أقل الآن، والباقي لاحقًا.`,
    tooManyDays: (days) => `لا يتسع الجدول لأكثر من ${ofDays(days)}. أضف سنة واحدة في كل مرة.`,
    notText:
      'هذا ليس نصًا عاديًا. احفظ الجدول بصيغة «\u2068CSV UTF-8\u2069»، أو انسخ صفوفه والصقها هنا.',
    noTimes: 'لم يُعثر على صفوف مواقيت. يُكتب الصف هكذا: 8 فبراير, 5:47, 17:04',
    noDates: 'لم يُعثر على تواريخ. اكتب في كل صف يومه وشهره، مثل 8 فبراير.',
    badDate: 'ليس في هذا الصف تاريخ يمكن قراءته. اكتبه هكذا: 8 فبراير 2027.',
    weekday: (day) => `يوم الأسبوع في هذا الصف لا يوافق تاريخه، ${day}. هل الجدول لسنة أخرى؟`,
    twice: (day) => `ورد يوم ${day} مرتين. احذف أحد الصفين، أو صحّح تاريخه.`,
    badTime: (name, day) => `تعذّرت قراءة وقت «${name}» يوم ${day}. اكتبه هكذا: 5:10 أو 17:40.`,
    order: (name, time, day) =>
      `وقت «${name}» (${time}) يوم ${day} في غير ترتيبه: فهو يسبق وقتًا ينبغي أن يكون قبله.`,
    ragged:
      'عدد المواقيت في هذا الصف يختلف عن عددها في الصف الذي فوقه. اجعل الأعمدة نفسها في كل صف.',
    hourOut: (day) =>
      `مواقيت ${day} تختلف ساعة كاملة عن حساب الشمس هنا. راجع التوقيت الصيفي في الجدول، والمنطقة الزمنية لهذا المكان.`,
    beforeSunset: (time, day, sunset) =>
      `وقت الإفطار (${time}) يوم ${day} يسبق غروب الشمس هنا (${sunset}). راجع الوقت والتاريخ والمكان.`,
    far: (name, time, day) =>
      `وقت «${name}» (${time}) يوم ${day} لا يوافق حساب الشمس هنا. راجع الوقت وعموده والمكان.`,
    jump: (name, time, day) =>
      `وقت «${name}» (${time}) يوم ${day} بعيد عن وقته في الأيام المجاورة. قارنه بالجدول المطبوع.`,
    asPrinted: 'هكذا هو في المطبوع',
    whichDate: 'تحتمل التواريخ أكثر من قراءة. ما تاريخ هذا الصف؟',
    newHeadings: 'تتغير عناوين الأعمدة عند هذا السطر. أضف الصفوف التي فوقه أولًا، ثم الباقي.',
    tooWide: 'في هذا السطر أكثر من يوم واحد. اجعل لكل يوم سطرًا.',
    shortFast: (minutes, day) =>
      `في ${day} ينتهي السحور بعد آخر فجر في الطرق المدرجة بفارق ${ofMinutes(minutes)}، فيكون الصوم أقصر مما تسمح به. تأكد أنه ليس وقت الإقامة.`,
    firstDate: 'الجدول يرقّم أيامه ولا يذكر تواريخها. ما تاريخ هذا الصف؟',
    whichColumn: 'يحتمل هذا العمود أكثر من قراءة. ماذا يمثّل؟',
    otherRole: 'شيء آخر',
    rightTime: 'الوقت الصحيح',
    rightRow: (line) => `السطر ${line} بعد تصحيحه`,
    correct: 'اعتماد تصحيحي',
    unchanged: 'غيّره أولًا، أو استبعده.',
    datesAreRight: 'التواريخ صحيحة',
    leaveTimeOut: 'استبعاد هذا الوقت',
    leaveRowOut: 'استبعاد هذا الصف',
    leaveAllOut: (count) => `استبعاد كل المشكوك فيه (${count})`,
    changeColumn: 'تغيير عموده أو استبعاده',
  },

  tableMatch: {
    intro: 'اكتب مواقيت صف واحد من الجدول. وتكون المطابقة أدق بثلاثة صفوف بينها أسابيع.',
    earlierDay: 'اليوم السابق',
    laterDay: 'اليوم التالي',
    moreTimes: 'إضافة بقية الصلوات',
    addRow: 'إضافة يوم آخر',
    removeRow: 'إزالة هذا اليوم',
    timeMissing: 'أدخل هذا الوقت.',
    timeInvalid: 'اكتبه هكذا: 5:10.',
    find: 'البحث عمّا يطابق',
    noFit: (name) =>
      `لا طريقة ولا زاوية تعطي هذه المواقيت: وقت «${name}» لا يطابق. راجع ما كتبته، أو أضف الجدول كاملًا.`,
    fajrAngle: (angle) => `الفجر بزاوية ${angle}°`,
    ishaAngle: (angle) => `العشاء بزاوية ${angle}°`,
    ishaInterval: (minutes) => `العشاء بعد المغرب بمقدار ${ofMinutes(minutes)}`,
    imsak: (minutes) =>
      minutes === 0
        ? 'ينتهي السحور عند الفجر'
        : `ينتهي السحور قبل الفجر بمقدار ${ofMinutes(minutes)}`,
    schools: {
      standard: 'العصر على مذهب الجمهور، في كل الأماكن',
      hanafi: 'العصر على المذهب الحنفي، في كل الأماكن',
    },
    within: (minutes) =>
      minutes === 0
        ? 'هذا يطابق المواقيت التي كتبتها. راجع بقية الأيام قبل الحفظ.'
        : `لا يزيد الفرق عن المواقيت التي كتبتها على ${ofMinutes(minutes)}. راجع بقية الأيام قبل الحفظ.`,
    legend: 'تحت كل وقت نظيره المعتمد لديك الآن.',
    compared: (name, time, other) => `${name} ${time}، والحالي ${other}`,
    use: 'اعتماد هذه المواقيت',
    date: 'تاريخ الصف',
    parts: (minutes, day) =>
      `تنطبق طرق أخرى أيضًا، ويزيد فرقها عن هذه على ${ofMinutes(minutes)} ابتداءً من ${day}، فاختير أطولها صومًا. صف من ذلك الوقت يحسم الأمر، وستطلبه منك صفحة «اليوم».`,
  },

  shareMonth: {
    title: 'صورة أو تقويم',
    picture: 'مشاركة صورة',
    calendar: 'ملف تقويم',
    timeWithNote: (time, note) => `${time} (${note})`,
    calendarHint: (minutes) => {
      const when =
        minutes === 0 ? 'عند نهاية السحور' : `قبل نهاية السحور بمقدار ${ofMinutes(minutes)}`;
      return `في ملف التقويم تنبيه ${when}، وآخر عند الإفطار. أعد استيراده بعد أي تغيير.`;
    },
    saved: 'تجد الملف في التنزيلات.',
    source: (name) => `الجدول: ${name}`,
    date: 'التاريخ',
    sehriEvent: (number) => `نهاية السحور (${number} رمضان)`,
    iftarEvent: (number) => `الإفطار (${number} رمضان)`,
  },
};
