import type { devotions as english } from '../en/devotions';
import { adhkar } from './adhkar';
import { divineNames } from './divineNames';
import { duas } from './duas';
import { duaSources } from './duaSources';
import { hadith } from './hadith';
import { tasbeeh } from './tasbeeh';

export const devotions: typeof english = {
  ...duas,
  ...duaSources,
  ...adhkar,
  ...hadith,
  ...divineNames,
  ...tasbeeh,

  scriptureIn: 'ur',
  shownInEnglish: 'ایپ میں اس کا اردو ترجمہ نہیں ہے، اس لیے انگریزی ترجمہ دکھایا جا رہا ہے۔',

  absent: {
    hadith: 'اس ورژن میں احادیث نہیں ہیں',
    duas: 'اس ورژن میں ان میں سے کچھ دعائیں نہیں ہیں',
    recordings: 'اس ورژن میں ریکارڈنگز نہیں ہیں',
    howToGet:
      'ایپ کا جاری شدہ ورژن انسٹال کریں۔ اگر آپ نے اسے خود بنایا ہے تو انٹرنیٹ کے ساتھ ”\u2066npm run content\u2069“ چلائیں اور دوبارہ بنائیں۔',
  },

  devotionCredits: {
    hadith: (version, urduVersion) => ({
      title: 'HadeethEnc.com',
      detail: `احادیث، ان کے ترجمے، درجے اور شرح، کسی تبدیلی کے بغیر۔ اردو ورژن ${urduVersion}، انگریزی ورژن ${version}۔`,
    }),
    duas: { title: 'دعا و ذکر، از Fitrahive', detail: 'دعائیں اور اذکار۔ ایم آئی ٹی لائسنس۔' },
    riyad: {
      title: 'احمد باسط کا hadith-json',
      detail: 'شبِ قدر کی دعا کا عربی متن، ریاض الصالحین سے',
    },
    recordings: {
      title: 'اسمائے حسنیٰ کی ریکارڈنگز',
      detail:
        'محمد صادق، مرزا عابد علی بیگ اور گرافک جنکشن، ویکی میڈیا کامنز سے۔ لائسنس \u2068CC BY-SA 4.0\u2069۔ آواز کی بلندی یکساں کی گئی ہے۔',
    },
    modelWritten: {
      title: 'ماڈل کے لکھے ہوئے حصے',
      detail:
        'اسمائے حسنیٰ، تسبیح کے اذکار اور نشان زدہ دعاؤں کے معنی اور تلفظ، اور تمام دعاؤں کے عنوان مصنوعی ذہانت کے ایک ماڈل نے لکھے ہیں۔ دعاؤں، روزے کی احادیث اور آج کی حدیث کا انتخاب بھی اسی نے کیا ہے۔',
    },
  },
};
