import type { quran as english } from '../en/quran';
import { counted, ofAyat } from './plural';

export const quran: typeof english = {
  library: {
    title: 'المكتبة',
    loading: 'جارٍ التحميل',
    loadFailedTitle: 'تعذّر التحميل',
    loadFailed: 'في المتصفح، يحتاج التطبيق إلى اتصال حتى يكتمل تخزينه في الزيارة الأولى.',
  },

  bookmarks: {
    title: 'المحفوظات',
    detail: 'ما وضعت عليه علامة',
    recordName: 'المحفوظات',
    add: (name) => `إضافة ${name} إلى المحفوظات`,
    remove: (name) => `إزالة ${name} من المحفوظات`,
    kinds: { ayah: 'آية', hadith: 'حديث', dua: 'دعاء', name: 'من أسماء الله' },
    absent: 'غير متاح في هذا الإصدار',
    emptyTitle: 'لا محفوظات بعد',
    empty: 'اضغط علامة الحفظ على أي شيء في المكتبة، أو اضغط مطولًا على آية، لتجد ما حفظته هنا.',
    openQuran: 'فتح المصحف',
    fullTitle: 'امتلأت المحفوظات',
    full: (limit) => `بلغت المحفوظات حدّها الأقصى (${limit}). أزل أحدها من المكتبة لتضيف هذا.`,
  },

  quran: {
    title: 'القرآن الكريم',
    detail: 'اقرأ واستمع واحفظ',
    recordNames: { reading: 'مواضع القراءة', reader: 'إعدادات القرآن' },
    reference: (name, surah, ayah) => `${name} \u2066${surah}:${ayah}\u2069`,
    ayah: (ayah) => `الآية ${ayah}`,
    juz: (juz) => `الجزء ${juz}`,
    page: (page) => `الصفحة ${page}`,
    ayat: counted('آية واحدة', 'آيتان', 'آيات', 'آية', 'آية'),
    meccan: 'مكية',
    medinan: 'مدنية',

    continueReading: 'متابعة القراءة',
    startReading: 'بدء القراءة',
    earlier: 'حيث توقفت سابقًا',
    pace: (day, juz) => `أنت في الجزء ${juz}. ومن يقرأ جزءًا كل يوم فوِرده اليوم الجزء ${day}.`,
    share: {
      open: (pages, reference) =>
        `لتختم بنهاية الشهر، اقرأ اليوم إلى ${reference}: بقيت ${counted('صفحة واحدة', 'صفحتان', 'صفحات', 'صفحة', 'صفحة')(pages)}.`,
      read: 'أتممت وِرد اليوم.',
      finished: 'بلغت آخر المصحف.',
    },

    lists: { label: 'العرض حسب', surahs: 'السور', juz: 'الأجزاء' },
    search: 'ابحث في القرآن',
    searchExample: 'يس، أو \u20662:255\u2069، أو أي كلمة',
    clearSearch: 'مسح البحث',
    found: (count) => `وردت هذه الكلمات في ${ofAyat(count)}`,
    similar: 'كلمات مشابهة',
    beyond: {
      ayah: (last, name) => `تنتهي سورة ${name} عند الآية ${last}.`,
      surah: (last) => `رقم آخر سورة هو ${last}.`,
      juz: (last) => `رقم آخر جزء هو ${last}.`,
      page: (last) => `رقم آخر صفحة في هذا المصحف هو ${last}.`,
    },
    nothingFound:
      'لا نتائج. جرّب كلمات أقل، أو اسم سورة، أو رقمي السورة والآية مثل \u20662:255\u2069.',

    positionKept: 'موضع قراءتك محفوظ.',
    readFromHere: 'المتابعة من هنا',
    prostration: 'سجدة',
    prostrationNote: 'تختلف المذاهب في بعض مواضع السجود.',
    nextSurah: (name) => `التالية: ${name}`,
    previousSurah: (name) => `السابقة: ${name}`,
    startAgain: 'البدء من جديد',
    run: (first, last) => `الآيات من ${first} إلى ${last}، مترجمة معًا`,
    inRun: (first) => `ترجمتها مع الآية ${first} أعلاه.`,
    shareAyah: (reference) => `مشاركة ${reference}`,
    sharedReference: (name, _surah, ayah) => `سورة ${name}، الآية ${ayah}`,
    translatedBy: (translator) => `الترجمة: ${translator}`,
    runTranslatedBy: (first, last, translator) =>
      `ترجمة الآيات من ${first} إلى ${last}: ${translator}`,
    copied: 'نُسخت الآية. الصقها في أي محادثة.',
    shareFailed: 'تعذّرت مشاركة الآية من هنا.',

    memorise: 'إخفاء الآيات للتسميع',
    stopMemorising: 'إظهار كل الآيات',
    tapToShow: 'سمّع، ثم اضغط للتحقق',
    show: (reference) => `إظهار ${reference}`,
    hide: (reference) => `إخفاء ${reference}`,

    display: 'النص والترجمة',
    textSize: 'حجم الخط',
    smaller: 'تصغير الخط',
    larger: 'تكبير الخط',
    transliteration: 'النطق بالحروف اللاتينية',
    translation: 'ترجمة المعاني',
    translations: {
      en: { title: 'الإنجليزية', detail: 'صحيح إنترناشونال' },
      ur: { title: 'الأردية', detail: 'أبو الأعلى المودودي' },
      id: { title: 'الإندونيسية', detail: 'وزارة الشؤون الدينية الإندونيسية' },
      tr: { title: 'التركية', detail: 'رئاسة الشؤون الدينية التركية' },
      bn: { title: 'البنغالية', detail: 'محيي الدين خان' },
      fr: { title: 'الفرنسية', detail: 'محمد حميد الله' },
    },
    footnotes: 'الحواشي',
    footnotesOf: (ayah) => `الحواشي على الآية ${ayah}`,
    noTranslation: 'بلا ترجمة',

    credits: {
      text: {
        title: 'مشروع تنزيل',
        detail:
          'النص بالرسم العثماني دون تغيير، عبر مكتبة QUL من «ترتيل»، والنطق بالحروف اللاتينية',
      },
      published: (publisher, version) =>
        `من موقع ${publisher}، الإصدار \u2066${version}\u2069، دون تغيير`,
      copied: (publisher) => `من موقع ${publisher}، كما نقلها مشروع Quran JSON`,
      surahNames: { title: 'أسماء السور ومعانيها', detail: 'كتبها نموذج ذكاء اصطناعي لكل لغة' },
      collection: {
        title: 'مشروع Quran JSON',
        detail:
          'النطق بالحروف اللاتينية وبعض الترجمات، جمعها ريسان باغجا برادانا. رخصة CC BY-SA 4.0. ترجمات مشروع تنزيل للاستخدام غير التجاري.',
      },
      outline: { title: 'مشروع Quran Meta', detail: 'الأجزاء والصفحات والسجدات. رخصة MIT.' },
      fonts: { title: 'خط أميري قرآن وخط نوتو نسخ', detail: 'رخصة SIL للخطوط المفتوحة' },
      recitation: { title: 'شبكة Islamic Network', detail: 'تبثّ التلاوات' },
    },
  },

  recitation: {
    title: 'التلاوة',
    listen: 'استماع',
    listenFrom: (reference) => `الاستماع من ${reference}`,
    pause: 'إيقاف مؤقت',
    resume: 'تشغيل',
    options: 'القارئ والتكرار',
    reciter: 'القارئ',
    reciters: {
      alafasy: 'مشاري العفاسي',
      husary: 'محمود خليل الحصري',
      mahermuaiqly: 'ماهر المعيقلي',
      hudhaify: 'علي الحذيفي',
    },
    repeat: 'التكرار',
    repeatModes: { off: 'بلا تكرار', ayah: 'كل آية', range: 'مقطع' },
    times: 'المرات',
    fewer: 'مرات أقل',
    more: 'مرات أكثر',
    endless: 'حتى الإيقاف',
    round: (round, times) => `${round} من ${times}`,
    from: 'من الآية',
    to: 'إلى الآية',
    earlierStart: 'البدء من الآية السابقة',
    laterStart: 'البدء من الآية التالية',
    earlierEnd: 'الانتهاء عند الآية السابقة',
    laterEnd: 'الانتهاء عند الآية التالية',
    consentTitle: 'الاستماع يستخدم الإنترنت',
    consent: (host) =>
      `تُبثّ التلاوات من ${host}، وهو يطّلع على عنوان جهازك على الإنترنت والقارئ وكل آية تشغّلها. تستهلك الساعة نحو 30 ميغابايت. ولا شيء آخر في المكتبة يستخدم الإنترنت.`,
    problems: {
      offline: 'يحتاج الاستماع إلى اتصال، وقد تعذّر الوصول إلى خدمة التلاوة.',
      slow: 'طال تحميل التلاوة. أعد المحاولة باتصال أفضل.',
      missing: 'ليس لدى الخدمة تسجيل لهذه الآية بصوت هذا القارئ. اختر قارئًا آخر.',
      refused: 'رفضت خدمة التلاوة الطلب. حاول لاحقًا.',
      unplayable: 'تعذّر تشغيل التسجيل. أعد المحاولة، أو اختر قارئًا آخر.',
    },
    url: 'عنوان خدمة التلاوة',
    urlHint: 'أي خادم بتنظيم خادم Islamic Network. يصله اسم القارئ وكل آية تشغّلها.',
  },
};
