import type { settings as english } from '../en/settings';
import { backup } from './backup';

export const settings: typeof english = {
  ...backup,
  language: {
    title: 'زبان',
    failed: 'یہ زبان لوڈ نہیں ہو سکی۔ انٹرنیٹ دیکھ لیں، پھر ایپ دوبارہ کھولیں۔',
    note: 'ایپ کے ترجمے مصنوعی ذہانت کے ماڈل نے لکھے ہیں، اور اہلِ زبان نے ابھی نہیں پڑھے۔ جن احادیث کا اردو ترجمہ نہیں، وہ انگریزی میں ہیں۔',
    digits: 'ہندسے',
    mealWord: 'صبح صادق سے پہلے کا کھانا',
  },

  settings: {
    title: 'ترتیبات',
    advanced: 'مزید ترتیبات',
    asrSchool: 'عصر کا مسلک',
    asrSchools: {
      standard: { title: 'جمہور', detail: 'شافعی، مالکی اور حنبلی: عصر جلدی' },
      hanafi: { title: 'حنفی', detail: 'عصر دیر سے، جنوبی ایشیا میں رائج' },
    },
    highLatRule: 'بلند عرض بلد کا اصول',
    highLatNote: 'صرف ان دنوں کے لیے جب فجر یا عشاء کے لیے کافی اندھیرا نہیں ہوتا۔',
    highLatRules: {
      angle: { title: 'زاویے سے', detail: 'ہر درجے کے لیے رات کا ساٹھواں حصہ' },
      middle: { title: 'آدھی رات', detail: 'فجر سب سے جلدی، عشاء سب سے دیر سے' },
      seventh: { title: 'رات کا ساتواں حصہ', detail: 'فجر سب سے دیر سے، عشاء سب سے جلدی' },
    },
    calendar: 'ہجری کیلنڈر',
    calendars: {
      tabular: { title: 'جدولی', detail: 'حسابی کیلنڈر' },
      ummAlQura: { title: 'ام القریٰ', detail: 'سعودی عرب اور اکثر خلیجی ملکوں کا' },
    },
    clock24: '24 گھنٹے کی گھڑی',
    azanSound: 'اذان کی آواز',
    azanSounds: { full: 'مکمل اذان', short: 'مختصر اذان', chime: 'ہلکی گھنٹی' },
    fullAzanOnIos: 'آئی فون زیادہ سے زیادہ 30 سیکنڈ چلاتا ہے، اس لیے الرٹ میں مختصر اذان چلتی ہے۔',
    noRecording: 'اس ورژن میں اذان کی ریکارڈنگ نہیں، اس لیے اس کی جگہ ہلکی گھنٹی بجتی ہے۔',
    preview: (name) => `${name} سنیں`,
    stopPreview: (name) => `${name} روکیں`,
    previewFailed: 'آواز نہیں چل سکی۔',
    search: 'مقام کی تلاش',
    searchUrl: 'تلاش کی سروس کا پتا',
    searchUrlHint:
      'کوئی بھی Nominatim سرور۔ اسے آپ کی تلاش کے الفاظ، اور تقریباً 1 کلومیٹر کے اندازے سے جی پی ایس لوکیشن بھیجی جاتی ہے۔',
    searchUrlReset: 'اصل پتا بحال کریں',
    credits: 'اظہارِ تشکر',
    creditList: {
      azan: {
        title: '”اذان - مسلمانوں کی نماز کی پکار“',
        detail: 'از عاقب عزیز، ویکی میڈیا کامنز۔ مختصر اذان اسی سے لی گئی ہے۔',
      },
      azanLicence: {
        title: 'لائسنس \u2068CC BY-SA 4.0\u2069',
        detail: 'ریکارڈنگ اور اس کے مختصر حصے کا لائسنس',
      },
      places: {
        title: 'معاونینِ \u2066© OpenStreetMap\u2069',
        detail: 'مقام کی تلاش بذریعہ Nominatim، اور ٹائم زون کی حدود۔ اوپن ڈیٹابیس لائسنس۔',
      },
      towns: {
        title: 'ماخذ: GeoNames\u200f، SimpleMaps اور country-coder',
        detail: 'شہر، منتخب اور اضافی ناموں کے ساتھ: \u2068CC BY 4.0\u2069۔ سرحدیں: ISC لائسنس۔',
      },
      cldr: { title: 'یونیکوڈ CLDR', detail: 'ممالک، ہفتے اور جمع کے صیغے۔ یونیکوڈ لائسنس۔' },
      magnetism: { title: 'عالمی مقناطیسی ماڈل', detail: 'حقیقی شمال، بذریعہ magvar' },
      sun: { title: 'Astronomy Engine', detail: 'سورج کا مقام۔ ایم آئی ٹی لائسنس۔' },
      zones: {
        title: 'ٹائم زون ڈیٹابیس، از IANA',
        detail: 'گھڑی کے قواعد، بذریعہ Moment Timezone',
      },
      icons: { title: 'Ionicons', detail: 'آئیکن۔ ایم آئی ٹی لائسنس۔' },
    },
    version: (app, zones) => `ورژن ${app} · ٹائم زون کے قواعد ${zones}`,
  },
};
