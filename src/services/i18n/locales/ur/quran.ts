import type { quran as english } from '../en/quran';
import { plural } from './plural';

export const quran: typeof english = {
  library: {
    title: 'کتب خانہ',
    loading: 'لوڈ ہو رہا ہے',
    loadFailedTitle: 'یہ لوڈ نہیں ہو سکا',
    loadFailed: 'براؤزر میں پہلی بار سب کچھ محفوظ ہو جانے تک ایپ کو انٹرنیٹ چاہیے۔',
  },

  bookmarks: {
    title: 'بک مارکس',
    detail: 'جن پر آپ نے نشان لگایا',
    recordName: 'بک مارکس',
    add: (name) => `${name} کو بک مارک کریں`,
    remove: (name) => `${name} سے بک مارک ہٹائیں`,
    kinds: { ayah: 'آیت', hadith: 'حدیث', dua: 'دعا', name: 'اللہ کا نام' },
    absent: 'ایپ کے اس ورژن میں نہیں',
    emptyTitle: 'ابھی کوئی بک مارک نہیں',
    empty: 'کتب خانے میں کسی بھی چیز پر بک مارک دبائیں، یا آیت کو دبائے رکھیں، وہ یہاں مل جائے گی۔',
    openQuran: 'قرآن کھولیں',
    fullTitle: 'مزید بک مارک کی جگہ نہیں',
    full: (limit) =>
      `آپ ${limit} بک مارک رکھ سکتے ہیں۔ اسے شامل کرنے کے لیے کتب خانے میں سے ایک ہٹائیں۔`,
  },

  quran: {
    title: 'قرآن',
    detail: 'پڑھیں، سنیں اور حفظ کریں',
    recordNames: { reading: 'تلاوت کے نشان', reader: 'قرآن کی ترتیبات' },
    reference: (name, surah, ayah) => `${name} \u2066${surah}:${ayah}\u2069`,
    ayah: (ayah) => `آیت ${ayah}`,
    juz: (juz) => `پارہ ${juz}`,
    page: (page) => `صفحہ ${page}`,
    ayat: (count) => plural(count, { one: `${count} آیت`, other: `${count} آیات` }),
    meccan: 'مکی',
    medinan: 'مدنی',

    continueReading: 'تلاوت جاری رکھیں',
    startReading: 'تلاوت شروع کریں',
    earlier: 'جہاں آپ پہلے تھے',

    lists: { label: 'فہرست', surahs: 'سورتیں', juz: 'پارے' },
    search: 'قرآن میں تلاش',
    searchExample: 'النور، \u20662:255\u2069 یا کوئی لفظ',
    clearSearch: 'تلاش صاف کریں',
    found: (count) =>
      plural(count, {
        one: `یہ الفاظ ${count} آیت میں ہیں`,
        other: `یہ الفاظ ${count} آیات میں ہیں`,
      }),
    similar: 'ملتے جلتے الفاظ',
    beyond: {
      ayah: (last, name) => `سورہ ${name} آیت ${last} پر ختم ہوتی ہے۔`,
      surah: (last) => `آخری سورت کا نمبر ${last} ہے۔`,
      juz: (last) => `آخری پارے کا نمبر ${last} ہے۔`,
      page: (last) => `اس مصحف کا آخری صفحہ ${last} ہے۔`,
    },
    nothingFound: 'کچھ نہیں ملا۔ کم الفاظ، سورت کا نام، یا \u20662:255\u2069 جیسا حوالہ آزمائیں۔',

    positionKept: 'آپ کی تلاوت کا نشان محفوظ ہے۔',
    readFromHere: 'یہاں سے آگے پڑھیں',
    prostration: 'سجدہ',
    prostrationNote: 'چند سجدوں میں مسالک کا اختلاف ہے۔',
    nextSurah: (name) => `اگلی: ${name}`,
    previousSurah: (name) => `پچھلی: ${name}`,
    startAgain: 'پھر شروع کریں',
    run: (first, last) => `آیات ${first} تا ${last} کا یکجا ترجمہ`,
    inRun: (first) => `ترجمہ اوپر آیت ${first} کے ساتھ ہے۔`,
    shareAyah: (reference) => `${reference} شیئر کریں`,
    sharedReference: (name, surah, ayah) => `قرآن، ${name} \u2066${surah}:${ayah}\u2069`,
    translatedBy: (translator) => `ترجمہ: ${translator}`,
    runTranslatedBy: (first, last, translator) =>
      `آیات ${first} تا ${last} کا ترجمہ: ${translator}`,
    copied: 'آیت کاپی ہو گئی۔ کسی بھی چیٹ میں پیسٹ کر دیں۔',
    shareFailed: 'آیت یہاں سے شیئر نہیں ہو سکی۔',

    memorise: 'حفظ کے لیے آیات چھپائیں',
    stopMemorising: 'سب آیات دکھائیں',
    tapToShow: 'زبانی پڑھیں، پھر چھو کر جانچیں',
    show: (reference) => `${reference} دکھائیں`,
    hide: (reference) => `${reference} چھپائیں`,

    display: 'متن اور ترجمہ',
    textSize: 'متن کا سائز',
    smaller: 'متن چھوٹا کریں',
    larger: 'متن بڑا کریں',
    transliteration: 'رومن تلفظ',
    translation: 'ترجمہ',
    translations: {
      en: { title: 'انگریزی', detail: 'صحیح انٹرنیشنل' },
      ur: { title: 'اردو', detail: 'ابوالاعلیٰ مودودی' },
      id: { title: 'انڈونیشیائی', detail: 'انڈونیشیا کی وزارتِ مذہبی امور' },
      tr: { title: 'ترکی', detail: 'ادارۂ دیانت' },
      bn: { title: 'بنگالی', detail: 'محی الدین خان' },
      fr: { title: 'فرانسیسی', detail: 'محمد حمید اللہ' },
    },
    footnotes: 'حواشی',
    footnotesOf: (ayah) => `آیت ${ayah} کے حواشی`,
    noTranslation: 'صرف عربی',

    credits: {
      text: {
        title: 'تنزیل',
        detail: 'رسمِ عثمانی کا متن، کسی تبدیلی کے بغیر، ترتیل کی QUL کے ذریعے، اور رومن تلفظ',
      },
      published: (publisher, version) => `ماخذ: ${publisher}، ورژن ${version}، کسی تبدیلی کے بغیر`,
      copied: (publisher) => `ماخذ: ${publisher}، جیسا Quran JSON نے نقل کیا`,
      surahNames: {
        title: 'سورتوں کے نام اور معنی',
        detail: 'ہر زبان کے لیے مصنوعی ذہانت کے ایک ماڈل نے لکھے ہیں',
      },
      collection: {
        title: 'Quran JSON',
        detail:
          'رومن تلفظ اور کچھ تراجم، جنہیں ریسان باگجا پرادانا نے جمع کیا۔ لائسنس \u2068CC BY-SA 4.0\u2069۔ تنزیل کے تراجم غیر تجارتی استعمال کے لیے ہیں۔',
      },
      outline: { title: 'Quran Meta', detail: 'پارے، صفحات اور سجدے۔ ایم آئی ٹی لائسنس۔' },
      fonts: { title: 'امیری قرآن اور نوٹو نسخ عربی', detail: 'ایس آئی ایل اوپن فونٹ لائسنس' },
      recitation: { title: 'اسلامک نیٹ ورک', detail: 'آن لائن تلاوت کا ذریعہ' },
    },
  },

  recitation: {
    title: 'تلاوت',
    listen: 'سنیں',
    listenFrom: (reference) => `${reference} سے سنیں`,
    pause: 'وقفہ',
    resume: 'چلائیں',
    options: 'قاری اور تکرار',
    reciter: 'قاری',
    reciters: {
      alafasy: 'مشاری العفاسی',
      husary: 'محمود خلیل الحصری',
      mahermuaiqly: 'ماہر المعیقلی',
      hudhaify: 'علی الحذیفی',
    },
    repeat: 'تکرار',
    repeatModes: { off: 'بند', ayah: 'ہر آیت', range: 'چند آیات' },
    times: 'کتنی بار',
    fewer: 'کم بار',
    more: 'زیادہ بار',
    endless: 'روکنے تک',
    round: (round, times) => `${times} میں سے ${round}`,
    from: 'اس آیت سے',
    to: 'اس آیت تک',
    earlierStart: 'ایک آیت پہلے شروع کریں',
    laterStart: 'ایک آیت بعد شروع کریں',
    earlierEnd: 'ایک آیت پہلے ختم کریں',
    laterEnd: 'ایک آیت بعد ختم کریں',
    consentTitle: 'سننے میں انٹرنیٹ استعمال ہوتا ہے',
    consent: (host) =>
      `تلاوت ${host} سے چلتی ہے، جسے آپ کا آئی پی ایڈریس، قاری اور آپ کی چلائی ہوئی ہر آیت معلوم ہوتی ہے۔ ایک گھنٹے میں تقریباً 30 ایم بی خرچ ہوتے ہیں۔ کتب خانے کی کوئی اور چیز انٹرنیٹ استعمال نہیں کرتی۔`,
    problems: {
      offline:
        'یہ آیت اس قاری کی آواز میں ڈاؤن لوڈ نہیں ہوئی، اس لیے انٹرنیٹ چاہیے۔ تلاوت کی سروس سے رابطہ نہیں ہو سکا۔',
      slow: 'تلاوت لوڈ ہونے میں بہت دیر لگ رہی ہے۔ بہتر انٹرنیٹ پر پھر کوشش کریں۔',
      missing: 'سروس کے پاس اس قاری کی آواز میں یہ آیت نہیں۔ کوئی اور قاری چنیں۔',
      refused: 'تلاوت کی سروس نے درخواست رد کر دی۔ بعد میں کوشش کریں۔',
      unplayable: 'ریکارڈنگ نہیں چل سکی۔ پھر کوشش کریں، یا کوئی اور قاری چنیں۔',
    },
    url: 'تلاوت کی سروس کا پتا',
    urlHint:
      'اسلامک نیٹ ورک جیسی ساخت کا کوئی بھی سرور۔ اسے قاری کا نام اور آپ کی چلائی ہوئی ہر آیت بھیجی جاتی ہے۔',
  },
};
