import type { qibla as english } from '../en/qibla';

export const qibla: typeof english = {
  qibla: {
    title: 'القبلة',
    detail: 'اتجاه الصلاة',
    from: (place) => `من ${place}`,
    bearing: 'من الشمال الجغرافي',
    degrees: (degrees) => `${degrees}°`,
    distance: 'إلى الكعبة',
    // Not grouped: among Arabic digits a comma reads as a decimal point.
    km: (km) => `${km} كم`,
    underOneKm: 'أقل من 1 كم',
    points: ['ش', 'ق', 'ج', 'غ'],
    dial: (degrees) => `البوصلة. القبلة على ${degrees}° من الشمال الجغرافي باتجاه عقارب الساعة.`,

    turnLeft: (degrees) => `استدر ${degrees}° يسارًا`,
    turnRight: (degrees) => `استدر ${degrees}° يمينًا`,
    facing: 'أنت باتجاه القبلة',
    starting: 'جارٍ تحديد الشمال…',
    northUp: 'الشمال في الأعلى',
    noNeedle: {
      absent: 'لا بوصلة في هذا الجهاز، فلا يدور القرص. استعن بالشمس أو بخريطة.',
      silent:
        'لم تُعطِ البوصلة قراءة، فلا يدور القرص. حرّك الهاتف قليلًا، وتأكد من تفعيل خدمات الموقع.',
      invalid:
        'فقدت البوصلة اتجاه الشمال، فلا يدور القرص. ابتعد عن المعادن والمغناطيس، وحرّك الهاتف على شكل ∞.',
      weakField:
        'لا تعمل البوصلة بهذا القرب من قطب مغناطيسي، فلا يدور القرص. استعن بالشمس أو بخريطة.',
    },
    allowCompass: 'السماح بالبوصلة',
    rough: (degrees) =>
      `قد يزيد خطأ البوصلة على ${degrees}°. ابتعد عن المعادن والمغناطيس، وحرّك الهاتف على شكل ∞.`,
    calibrate: 'أمسك الهاتف أفقيًا، بعيدًا عن المعادن والمغناطيس. ولمعايرته، حرّكه على شكل ∞.',

    sunNow: {
      left: (degrees) => `استقبل الشمس، ثم استدر ${degrees}° يسارًا`,
      right: (degrees) => `استقبل الشمس، ثم استدر ${degrees}° يمينًا`,
      ahead: 'القبلة باتجاه الشمس تمامًا',
    },
    sunLater: {
      left: (degrees, day, time) =>
        `${day} الساعة ${time}، استقبل الشمس، ثم استدر ${degrees}° يسارًا`,
      right: (degrees, day, time) =>
        `${day} الساعة ${time}، استقبل الشمس، ثم استدر ${degrees}° يمينًا`,
      ahead: (day, time) => `${day} الساعة ${time}، تكون القبلة باتجاه الشمس تمامًا`,
    },
    sunWhy: 'كثيرًا ما تخطئ البوصلة داخل المباني. لا تنظر إلى الشمس مباشرة أبدًا.',
    noSun: 'لا تشرق الشمس هنا اليوم',
    noSunWhy: 'تحقق من البوصلة بخريطة بدلًا من ذلك.',

    elsewhereTitle: 'يبدو أنك في مكان آخر',
    elsewhereByClock: (place) => `هذه هي القبلة من ${place}، لكن هاتفك على منطقة زمنية أخرى.`,
    elsewhereByPosition: (place, km) =>
      `هذه هي القبلة من ${place}، لكن هاتفك على بعد ${km} كم من هناك.`,
    changePlace: 'تغيير الموقع',

    atKaaba: 'أنت قريب من الكعبة',
    atKaabaWhy:
      'بهذا القرب يتغير الاتجاه من شارع إلى آخر، وقد يخطئ المؤشر. استقبل المسجد الحرام، أو اتبع قبلة أقرب مسجد.',
    nearKaaba: 'أنت قريب من الكعبة، حيث يختلف الاتجاه من حي إلى آخر. قارنه بقبلة أقرب مسجد.',

    noPlaceTitle: 'اختر مدينتك',
    noPlaceBody: 'يختلف اتجاه الكعبة بحسب مكانك.',
    noPlaceAction: 'اختيار مدينة',
  },
};
