import type { settings as english } from '../en/settings';
import { backup } from './backup';

export const settings: typeof english = {
  ...backup,
  language: {
    title: 'اللغة',
    failed: 'تعذّر تحميل هذه اللغة. تحقق من اتصالك، ثم أعد تحميل التطبيق.',
    note: 'ترجمات التطبيق كتبها نموذج ذكاء اصطناعي، ولم يراجعها أهل اللغة بعد. تُعرض الأحاديث والأدعية بنصها العربي وحده.',
    digits: 'الأرقام',
    mealWord: 'وجبة ما قبل الفجر',
  },

  settings: {
    title: 'الإعدادات',
    advanced: 'إعدادات متقدمة',
    asrSchool: 'المذهب في وقت العصر',
    asrSchools: {
      standard: { title: 'الجمهور', detail: 'الشافعي والمالكي والحنبلي: العصر أبكر' },
      hanafi: { title: 'الحنفي', detail: 'العصر متأخر، وهو المعتاد في جنوب آسيا' },
    },
    highLatRule: 'خطوط العرض العليا',
    highLatNote: 'للأيام التي لا تُظلم فيها السماء بما يكفي للفجر أو العشاء فقط.',
    highLatRules: {
      angle: { title: 'حسب الزاوية', detail: 'جزء من ستين من الليل لكل درجة' },
      middle: { title: 'نصف الليل', detail: 'أقصى تبكير للفجر وتأخير للعشاء' },
      seventh: { title: 'سُبع الليل', detail: 'أقصى تأخير للفجر وتبكير للعشاء' },
    },
    calendar: 'التقويم الهجري',
    calendars: {
      tabular: { title: 'الاصطلاحي', detail: 'التقويم الحسابي المجدول' },
      ummAlQura: { title: 'أم القرى', detail: 'تقويم السعودية، ويوافقه معظم الخليج' },
    },
    clock24: 'نظام 24 ساعة',
    azanSound: 'صوت الأذان',
    azanSounds: { full: 'الأذان الكامل', short: 'الأذان القصير', chime: 'نغمة هادئة' },
    fullAzanOnIos: 'لا يشغّل الآيفون أكثر من 30 ثانية، فتستخدم التنبيهات الأذان القصير.',
    noRecording: 'لا تسجيل للأذان في هذه النسخة، فتُشغَّل النغمة الهادئة بدلًا منه.',
    preview: (name) => `تشغيل ${name}`,
    stopPreview: (name) => `إيقاف ${name}`,
    previewFailed: 'تعذّر تشغيل الصوت.',
    search: 'البحث عن الأماكن',
    searchUrl: 'عنوان خدمة البحث',
    searchUrlHint: 'أي خادم Nominatim. يصله ما تبحث عنه، وموقعك مقرّبًا إلى نحو 1 كم.',
    searchUrlReset: 'استخدام العنوان الافتراضي',
    credits: 'المصادر والحقوق',
    creditList: {
      azan: {
        title: 'تسجيل «الأذان، نداء المسلمين للصلاة»',
        detail: 'لعاقب عزيز، من ويكيميديا كومنز. والأذان القصير مقتطع منه.',
      },
      azanLicence: {
        title: 'رخصة \u2068CC BY-SA 4.0\u2069',
        detail: 'رخصة التسجيل والمقطع المأخوذ منه',
      },
      places: {
        title: '© مساهمو OpenStreetMap',
        detail:
          'البحث عن الأماكن عبر Nominatim، وحدود المناطق الزمنية. رخصة قواعد البيانات المفتوحة.',
      },
      towns: {
        title: 'بيانات GeoNames وSimpleMaps وcountry-coder',
        detail: 'المدن، مختصرة وبأسماء مضافة: رخصة \u2068CC BY 4.0\u2069. الحدود: رخصة ISC.',
      },
      cldr: { title: 'بيانات يونيكود CLDR', detail: 'البلدان والأسابيع وصيغ الجمع. رخصة يونيكود.' },
      magnetism: { title: 'النموذج المغناطيسي العالمي', detail: 'الشمال الجغرافي، عبر magvar' },
      sun: { title: 'مكتبة Astronomy Engine', detail: 'موضع الشمس. رخصة MIT.' },
      zones: { title: 'قاعدة IANA للمناطق الزمنية', detail: 'قواعد التوقيت، عبر Moment Timezone' },
      icons: { title: 'مجموعة Ionicons', detail: 'الأيقونات. رخصة MIT.' },
    },
    version: (app, zones) => `الإصدار ${app} · قواعد التوقيت ${zones}`,
  },
};
