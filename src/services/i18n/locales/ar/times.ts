import type { times as english } from '../en/times';

export const times: ReturnType<typeof english> = {
  names: {
    fajr: 'الفجر',
    sunrise: 'الشروق',
    dhuhr: 'الظهر',
    asr: 'العصر',
    maghrib: 'المغرب',
    isha: 'العشاء',
    sehri: 'نهاية السحور',
    imsak: 'الإمساك',
    iftar: 'الإفطار',
  },

  markedEstimate: (time) => `≈${time}`,
  spokenEstimate: (time) => `${time}، تقديرًا`,
  offset: (signed) => `${signed} د`,
  offsetOf: (name, signed) => `${name} ${signed} د`,
  onPhone: (time) => `${time} على هاتفك`,
  estimates: {
    twilight: '≈ تقديري: لا تُظلم السماء هنا تمامًا، فيُقدَّر الوقت بجزء من الليل.',
    noShadow: '≈ تقديري: الشمس هنا أخفض من أن تُلقي ظلًا، فيؤخذ العصر من أقرب خط عرض يظهر فيه الظل.',
    polar:
      '≈ تقديري: لا يتعاقب الشروق والغروب هنا في هذا اليوم، فيؤخذان من أقرب خط عرض يتعاقبان فيه.',
  },

  otherClock: (placeZone, phoneZone) => `المواقيت بتوقيت ${placeZone}، وهاتفك بتوقيت ${phoneZone}.`,

  today: {
    title: 'اليوم',
    changePlace: (name) => `${name}. تغيير الموقع`,
    fastOn: (number, day) => `صيام ${number} رمضان · ${day}`,
    timeToEat: 'ينتهي السحور بعد',
    sehriOver: 'انتهى السحور. الإفطار بعد',
    imsakBefore: (fajr) => `يليه الفجر الساعة ${fajr}`,
    sehriEnded: 'انتهى السحور',
    ramadanOf: (year) => `رمضان ${year}`,
    beginsIn: 'يبدأ رمضان بعد',
    expected: (date) => `متوقع يوم ${date}`,
    ramadanOver: (year) => `انقضى رمضان ${year}`,
    eid: 'عيد مبارك',
    eidOn: (date) => `عيد الفطر يوم ${date}. لا صيام يوم العيد.`,
    eidQuestion: (day) => `هل أُعلن أن العيد ${day}؟`,
    eidExplanation: 'إن لم يُعلن فلا تغيّر شيئًا: يبقى صيام اليوم الثلاثين.',
    eidYes: 'نعم، انتهى رمضان',
    nextPrayer: 'الصلاة القادمة',
    prayerAt: (name, time) => `${name} ${time}`,
    timesOf: (day) => `مواقيت ${day}`,
    timetableDetail: 'السحور والإفطار لكل يوم',
  },

  prayerTimes: {
    title: 'المواقيت',
    previousDay: 'اليوم السابق',
    nextDay: 'اليوم التالي',
    backToToday: 'العودة إلى اليوم',
    hint: 'اضغط على صلاة لتعديل وقتها بالدقائق كما في مسجدك، أو لاختيار الاهتزاز فقط. واضغط على الجرس لتختار: متوقف أو صامت أو أذان. يسري ذلك على كل الأيام.',
    hintWithTable:
      'اضغط على الجرس لتختار: متوقف أو صامت أو أذان. واضغط على صلاة لتعديل وقتها بالدقائق أو لاختيار الاهتزاز فقط. يسري ذلك على كل الأيام.',
    offsetLabel: (name) => `تعديل ${name} بالدقائق`,
    earlier: (name) => `تقديم ${name} دقيقة`,
    later: (name) => `تأخير ${name} دقيقة`,
    nextOf: (name) => `${name} · التالي`,
    rowLabel: (name, time) => `${name}، ${time}`,
    shortenTitle: 'هذا يقصّر مدة الصيام',
    shortenFajr:
      'تأخير الفجر يؤخّر نهاية السحور أيضًا إلى ما بعد طلوع الفجر المحسوب. لا تفعل ذلك إلا اتباعًا لتقويم تثق به.',
    shortenMaghrib:
      'تقديم المغرب يقدّم الإفطار أيضًا إلى ما قبل الغروب المحسوب. لا تفعل ذلك إلا اتباعًا لتقويم تثق به.',
    shortenConfirm: 'تعديل رغم ذلك',
  },
};
