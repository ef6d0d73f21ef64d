import type { fasts as english } from '../en/fasts';
import { plural } from './plural';

export const fasts: ReturnType<typeof english> = {
  fasts: {
    title: 'میرے روزے',
    detail: 'چھوٹے ہوئے، قضا اور نفلی روزے',
    recordNames: { days: 'روزوں کے نشان زدہ دن', options: 'روزوں کے معمولات اور گنتی' },
    days: (days) => `${days} دن`,
    owed: (count) =>
      count === 0
        ? 'کوئی قضا روزہ باقی نہیں'
        : plural(count, { one: `${count} قضا روزہ باقی`, other: `${count} قضا روزے باقی` }),
    owedParts: {
      missed: (count) => `چھوٹے ہوئے: ${count}`,
      earlier: (count) => `پچھلے برسوں کے: ${count}`,
      madeUp: (count) => `قضا رکھ لیے: ${count}`,
      settled: (count) => `کسی اور طرح ادا ہوئے: ${count}`,
      ahead: (count) => `آئندہ کے لیے طے شدہ: ${count}`,
    },
    keptNote: 'رمضان کے جن دنوں پر نشان نہ ہو، ان کا روزہ رکھا ہوا شمار ہوتا ہے۔',
    plan: 'روزہ طے کریں',
    earlier: 'پچھلے برسوں کے چھوٹے ہوئے روزے',
    wakeMe: 'مجھے سحری کے لیے جگائیں',
    alsoPlanned: 'رمضان کے علاوہ روزوں میں بھی',
    inBackup: 'اس میں وہ دن بھی ہیں جن پر آپ نے ”میرے روزے“ میں نشان لگایا۔',
    earlierInvalid: (limit) => `0 سے ${limit} تک کا پورا عدد لکھیں۔`,
    settled: 'کسی اور طرح ادا ہوئے',
    settledLess: 'ایک روزہ واپس شامل کریں',
    settledMore: 'ایک روزہ کم کریں',

    markTitle: 'دنوں پر نشان لگائیں',
    markings: {
      off: 'روزہ نہیں',
      makeUp: 'قضا روزہ',
      voluntary: 'نفلی روزہ',
      clear: 'کوئی نشان نہیں',
    },
    first: 'پہلا دن',
    last: 'آخری دن',
    offEffect: 'ان دنوں میں سحری یا افطار کے لیے کچھ نہیں بجے گا۔',
    quietBells: 'نماز کی گھنٹیاں بھی خاموش کریں',
    bellsQuiet: 'نماز کی گھنٹیاں خاموش ہیں',
    oneDay: 'ایک دن',
    runFrom: (day) => `${day} سے کئی دن`,
    until: (day) => `${day} تک`,
    otherDays: 'دیگر دن',
    problems: {
      backwards: 'آخری دن پہلے دن سے پہلے ہے۔',
      tooLong: (limit) => `ایک بار میں زیادہ سے زیادہ ${limit} دن چنیں۔`,
      outOfRange: '2000 سے 2099 تک کے دن چنیں۔',
      full: (limit) =>
        `زیادہ سے زیادہ ${limit} دنوں پر نشان لگ سکتا ہے۔ پہلے کچھ پرانے نشان ہٹائیں۔`,
      ramadan: (day) => `${day} رمضان میں ہے، اس لیے اس دن کوئی اور روزہ طے نہیں ہو سکتا۔`,
      eid: (day) => `آپ کے کیلنڈر میں ${day} کو عید ہے، اس لیے اس دن روزہ طے نہیں ہو سکتا۔`,
    },

    marked: 'نشان زدہ دن',
    showMore: 'مزید دکھائیں',
    displaced: 'طے نہیں رہا: اب رمضان یا عید ہے',
    standings: { kept: 'رکھا', missed: 'چھوٹ گیا', planned: 'طے شدہ', off: 'روزہ نہیں' },

    habitsTitle: 'معمول کے روزے',
    habits: {
      mondayThursday: 'پیر اور جمعرات',
      whiteDays: 'ایامِ بیض',
      shawwal: 'شوال کے چھ روزے',
      arafah: 'عرفہ',
      ashura: 'عاشورا',
    },
    habitDays: {
      mondayThursday: 'ہر ہفتے',
      whiteDays: 'ہر ہجری مہینے کی 13 سے 15 تاریخ',
      shawwal: '2 شوال سے۔ چھوڑا ہوا دن آخر میں شامل ہو جاتا ہے۔',
      arafah: '9 ذوالحجہ',
      ashura: '10 محرم اور اس سے پہلے کا دن',
    },
    habitsNote:
      'دونوں عیدیں اور 11 سے 13 ذوالحجہ ان میں شامل نہیں۔ بعض دنوں کے بارے میں مسالک میں اختلاف ہے۔',

    isFast: { today: 'آج روزہ ہے', tomorrow: 'کل روزہ ہے' },
    isOff: { today: 'آج روزہ نہیں', tomorrow: 'کل روزہ نہیں' },
    askOff: 'روزہ نہیں؟',
    skip: 'چھوڑ دیں',
    resume: 'کل روزہ رکھیں',
    endPause: 'وقفہ ختم کریں',
    confirm: {
      title: (day) => `کیا آپ نے ${day} کا قضا روزہ رکھا؟`,
      message: 'آپ کی تصدیق کے بعد شمار ہوگا۔',
      yes: 'جی، شمار کریں',
      no: 'نہیں',
    },
    movedOut: {
      title: 'اب رمضان میں نہیں',
      message: (days) =>
        `${days} پر ”روزہ نہیں“ کا نشان لگانے کے بعد رمضان کی تاریخیں بدل گئیں۔ کیا اب بھی چھوٹے ہوئے روزوں میں شمار کریں؟`,
      yes: 'شمار کریں',
      no: 'شمار نہ کریں',
    },
    movedIn: {
      title: 'اب رمضان میں ہے',
      message: (days) =>
        `${days} پر ”روزہ نہیں“ کا نشان لگانے کے بعد رمضان کی تاریخیں بدل گئیں۔ نشان ہٹانے تک سحری کے لیے کچھ نہیں بجے گا۔`,
      yes: 'میرا روزہ ہے',
    },
    owedInShaban: (day) => `رمضان کا آغاز ${day} کو متوقع ہے۔`,
  },

  now: {
    label: 'اس وقت',
    until: (prayer, next) => `${prayer}، ${next} تک`,
    nextIn: (prayer) => `${prayer} میں باقی`,
    ramadanIn: (days, hours, minutes) =>
      `رمضان میں ${days} دن، ${hours} ${plural(hours, { one: 'گھنٹہ', other: 'گھنٹے' })}، ${minutes} منٹ باقی`,
    firstFastIn: 'پہلا روزہ شروع ہونے میں باقی',
    pressing: { place: 'مقام جانچیں', eid: 'کیا عید ہے؟', firstFast: 'پہلا روزہ؟' },
    oddNight: 'آخری عشرے کی طاق رات',
    adhaGreeting: 'عید مبارک',
    dua: 'دعا',
    clocks: {
      forward: { today: 'آج گھڑیاں آگے ہو گئی ہیں', tonight: 'آج رات گھڑیاں آگے ہوں گی' },
      back: { today: 'آج گھڑیاں پیچھے ہو گئی ہیں', tonight: 'آج رات گھڑیاں پیچھے ہوں گی' },
    },
  },
};
