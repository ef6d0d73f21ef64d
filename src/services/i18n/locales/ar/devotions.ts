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

  scriptureIn: 'ar',
  shownInEnglish: 'ليس في التطبيق ترجمة لهذا بلغتك، فيُعرض بالإنجليزية.',

  absent: {
    hadith: 'لا أحاديث في هذه النسخة',
    duas: 'تنقص هذه النسخة بعضُ هذه الأدعية',
    recordings: 'لا تسجيلات في هذه النسخة',
    howToGet:
      'ثبّت إصدارًا رسميًا من التطبيق. وإن كنت بنيته بنفسك، فنفّذ «\u2066npm run content\u2069» وأنت متصل بالإنترنت، ثم أعد بناءه.',
  },

  devotionCredits: {
    hadith: (version, urduVersion) => ({
      title: 'موسوعة الأحاديث النبوية (HadeethEnc.com)',
      detail: `الأحاديث مع ترجماتها ودرجاتها وشروحها، دون تغيير. الإصدار ${version}، وبالأردية ${urduVersion}.`,
    }),
    duas: { title: 'الدعاء والذكر، من Fitrahive', detail: 'الأدعية والأذكار. رخصة MIT.' },
    riyad: {
      title: 'مجموعة hadith-json من AhmedBaset',
      detail: 'نص دعاء ليلة القدر، من رياض الصالحين',
    },
    recordings: {
      title: 'تسجيلات الأسماء الحسنى',
      detail:
        'محمد صادق وميرزا عابد علي بيغ وGraphic Junction، من ويكيميديا كومنز. رخصة \u2068CC BY-SA 4.0\u2069. وُحّد مستوى صوتها.',
    },
    modelWritten: {
      title: 'ما كتبه الذكاء الاصطناعي',
      detail:
        'كتب نموذج ذكاء اصطناعي المعاني والنطق بالحروف اللاتينية للأسماء الحسنى ولأذكار السبحة وللأدعية التي ذُكر ذلك تحتها، وكتب عناوين الأدعية كلها. وهو الذي اختار الأدعية وأحاديث الصيام وحديث اليوم.',
    },
  },
};
