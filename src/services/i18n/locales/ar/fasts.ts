import { present } from '../../present';
import type { fasts as english } from '../en/fasts';
import { ofDays, ofHours, ofMinutes } from './plural';

export const fasts: ReturnType<typeof english> = {
  fasts: {
    title: 'صيامي',
    detail: 'الأيام الفائتة والقضاء والتطوع',
    recordNames: { days: 'أيام الصيام المحدّدة', options: 'عادات الصيام وأعداده' },
    days: (days) => `لمدة ${ofDays(days)}`,
    owed: (count) => (count === 0 ? 'لا أيام للقضاء' : `بقي قضاء ${ofDays(count)}`),
    owedParts: {
      missed: (count) => `الفائت: ${count}`,
      earlier: (count) => `من سنوات سابقة: ${count}`,
      madeUp: (count) => `ما قُضي: ${count}`,
      settled: (count) => `ما أُدّي بوجه آخر: ${count}`,
      ahead: (count) => `أيام قادمة محدّدة: ${count}`,
    },
    keptNote: 'يُعدّ كل يوم من رمضان يومًا صمته، ما لم تحدّد غير ذلك.',
    plan: 'خطّط لصيام',
    earlier: 'الفائت من سنوات سابقة',
    wakeMe: 'أيقظني للسحور',
    alsoPlanned: 'وفي الصيام خارج رمضان أيضًا',
    inBackup: 'ويُظهر أيضًا الأيام التي حدّدتها في «صيامي».',
    earlierInvalid: (limit) => `أدخل عددًا صحيحًا من 0 إلى ${limit}.`,
    settled: 'ما أُدّي بوجه آخر',
    settledLess: 'أعد يومًا إلى العدد',
    settledMore: 'اطرح يومًا من العدد',

    markTitle: 'تحديد أيام',
    markings: { off: 'لا أصوم', makeUp: 'صيام قضاء', voluntary: 'صيام تطوع', clear: 'بلا تحديد' },
    first: 'أول يوم',
    last: 'آخر يوم',
    offEffect: 'لا يرنّ شيء للسحور ولا للإفطار في هذه الأيام.',
    quietBells: 'أسكت أجراس الصلاة أيضًا',
    bellsQuiet: 'أجراس الصلاة صامتة',
    oneDay: 'يوم واحد',
    runFrom: (day) => `عدة أيام، بدءًا من ${day}`,
    until: (day) => `حتى ${day}`,
    otherDays: 'أيام أخرى',
    problems: {
      backwards: 'آخر يوم يسبق أول يوم.',
      tooLong: (limit) => `لا تحدّد أكثر من ${ofDays(limit)} في المرة الواحدة.`,
      outOfRange: 'اختر أيامًا من سنة 2000 إلى 2099.',
      full: (limit) => `لا يمكن تحديد أكثر من ${ofDays(limit)}. امسح بعض الأيام القديمة أولًا.`,
      ramadan: (day) => `${day} من رمضان، فلا يمكن التخطيط لصيام آخر فيه.`,
      eid: (day) => `${day} يوم عيد في تقويمك، فلا يمكن التخطيط لصيامه.`,
    },

    marked: 'الأيام المحدّدة',
    showMore: 'عرض المزيد',
    displaced: 'خارج الخطة: صار من رمضان أو عيدًا',
    standings: { kept: 'تم صيامه', missed: 'فائت', planned: 'مخطّط له', off: 'بلا صيام' },

    habitsTitle: 'الصيام المعتاد',
    habits: {
      mondayThursday: 'الاثنين والخميس',
      whiteDays: 'الأيام البيض',
      shawwal: 'الست من شوال',
      arafah: 'عرفة',
      ashura: 'عاشوراء',
    },
    habitDays: {
      mondayThursday: 'كل أسبوع',
      whiteDays: 'من 13 إلى 15 من كل شهر هجري',
      shawwal: 'من 2 شوال. اليوم الذي تتخطاه يُضاف في آخرها.',
      arafah: '9 من ذي الحجة',
      ashura: '10 محرم واليوم الذي قبله',
    },
    habitsNote:
      'يُستثنى منها العيدان وأيام التشريق، من 11 إلى 13 من ذي الحجة. وتختلف المذاهب في بعض هذه الأيام.',

    isFast: { today: 'اليوم صيام', tomorrow: 'غدًا صيام' },
    isOff: { today: 'لا صيام اليوم', tomorrow: 'لا صيام غدًا' },
    askOff: 'بلا صيام؟',
    skip: 'تخطٍّ',
    resume: 'أصوم غدًا',
    endPause: 'إنهاء التوقّف',
    confirm: {
      title: (day) => `هل تم صيام القضاء يوم ${day}؟`,
      message: 'يُحسب بعد تأكيدك.',
      yes: 'نعم، احسبه',
      no: 'لا',
    },
    movedOut: {
      title: 'لم يعد من رمضان',
      message: (days) =>
        `تغيّرت تواريخ رمضان بعد تحديد ${days} بلا صيام. هل يبقى ذلك في عدد الفائت؟`,
      yes: 'يبقى',
      no: 'لا يُحسب',
    },
    movedIn: {
      title: 'صار من رمضان',
      message: (days) =>
        `تغيّرت تواريخ رمضان بعد تحديد ${days} بلا صيام. لن يرنّ شيء للسحور حتى تتراجع عن ذلك.`,
      yes: 'سأصوم',
    },
    owedInShaban: (day) => `يُتوقع أن يبدأ رمضان يوم ${day}.`,
  },

  now: {
    label: 'الآن',
    until: (prayer, next) => `${prayer}، حتى ${next}`,
    nextIn: (prayer) => `${prayer} بعد`,
    ramadanIn: (days, hours, minutes) =>
      `يبدأ رمضان بعد ${present(days && ofDays(days), hours && ofHours(hours), minutes && ofMinutes(minutes)).join(' و') || 'لحظات'}`,
    firstFastIn: 'يبدأ أول صيام بعد',
    pressing: { place: 'تحقق من المكان', eid: 'هل هو العيد؟', firstFast: 'أول صيام؟' },
    oddNight: 'ليلة وتر من العشر الأواخر',
    adhaGreeting: 'عيد مبارك',
    dua: 'دعاء',
    clocks: {
      forward: { today: 'قُدِّمت الساعة اليوم', tonight: 'تُقدَّم الساعة الليلة' },
      back: { today: 'أُخِّرت الساعة اليوم', tonight: 'تُؤخَّر الساعة الليلة' },
    },
  },
};
