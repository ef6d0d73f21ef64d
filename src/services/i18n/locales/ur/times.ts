import type { times as english } from '../en/times';

export const times: ReturnType<typeof english> = {
  names: {
    fajr: 'فجر',
    sunrise: 'طلوع',
    dhuhr: 'ظہر',
    asr: 'عصر',
    maghrib: 'مغرب',
    isha: 'عشاء',
    sehri: 'ختمِ سحری',
    imsak: 'امساک',
    iftar: 'افطار',
  },

  markedEstimate: (time) => `≈${time}`,
  spokenEstimate: (time) => `${time}، اندازاً`,
  offset: (signed) => `${signed} منٹ`,
  offsetOf: (name, signed) => `${name} ${signed} منٹ`,
  onPhone: (time) => `آپ کے فون پر ${time}`,
  estimates: {
    twilight: '≈ اندازاً: یہاں پورا اندھیرا نہیں ہوتا، اس لیے رات کے ایک حصے سے حساب کیا گیا ہے۔',
    noShadow:
      '≈ اندازاً: یہاں سورج اتنا نیچا ہے کہ سایہ نہیں بنتا، اس لیے عصر اُس قریب ترین عرض بلد سے لی گئی ہے جہاں سایہ بنتا ہے۔',
    polar:
      '≈ اندازاً: اس دن یہاں سورج کا طلوع و غروب نہیں ہوتا، اس لیے یہ اوقات اُس قریب ترین عرض بلد سے لیے گئے ہیں جہاں ہوتا ہے۔',
  },

  otherClock: (placeZone, phoneZone) =>
    `اوقات ${placeZone} کے مطابق ہیں۔ آپ کا فون ${phoneZone} پر ہے۔`,

  today: {
    title: 'آج',
    changePlace: (name) => `${name}۔ مقام بدلیں`,
    fastOn: (number, day) => `روزہ ${number} · ${day}`,
    timeToEat: 'سحری ختم ہونے میں باقی',
    sehriOver: 'سحری ختم ہو چکی۔ افطار میں باقی',
    imsakBefore: (fajr) => `اس کے بعد فجر ${fajr} پر ہے`,
    sehriEnded: 'سحری ختم ہوئی',
    ramadanOf: (year) => `رمضان ${year}`,
    beginsIn: 'آغازِ رمضان میں باقی',
    expected: (date) => `${date} کو متوقع`,
    ramadanOver: (year) => `رمضان ${year} مکمل ہوا`,
    eid: 'عید مبارک',
    eidOn: (date) => `عید الفطر ${date} کو ہے۔ عید کے دن روزہ نہیں ہوتا۔`,
    eidQuestion: (day) => `کیا اعلان ہو گیا ہے کہ ${day} عید ہوگی؟`,
    eidExplanation: 'اگر نہیں، تو کچھ کرنے کی ضرورت نہیں: 30واں روزہ برقرار ہے۔',
    eidYes: 'جی، رمضان ختم ہو گیا',
    nextPrayer: 'اگلی نماز',
    prayerAt: (name, time) => `${name} ${time}`,
    timesOf: (day) => `${day} کے اوقات`,
    timetableDetail: 'ہر روزے کی سحری اور افطار',
  },

  prayerTimes: {
    title: 'اوقاتِ نماز',
    previousDay: 'پچھلا دن',
    nextDay: 'اگلا دن',
    backToToday: 'آج پر واپس',
    hint: 'اپنی مسجد سے ملانے کے لیے نماز کو چھو کر منٹ کم یا زیادہ کریں، یا صرف وائبریشن چنیں۔ بند، خاموش یا اذان چننے کے لیے گھنٹی دبائیں۔ دونوں ہر دن پر لاگو ہیں۔',
    hintWithTable:
      'بند، خاموش یا اذان چننے کے لیے گھنٹی دبائیں۔ منٹوں کی کمی بیشی یا صرف وائبریشن کے لیے نماز کو چھوئیں۔ دونوں ہر دن پر لاگو ہیں۔',
    offsetLabel: (name) => `${name} میں منٹوں کی کمی بیشی`,
    earlier: (name) => `${name} ایک منٹ پہلے`,
    later: (name) => `${name} ایک منٹ دیر سے`,
    nextOf: (name) => `${name} · اگلی`,
    rowLabel: (name, time) => `${name}، ${time}`,
    shortenTitle: 'اس سے روزہ چھوٹا ہو جائے گا',
    shortenFajr:
      'فجر دیر سے کرنے پر سحری بھی حساب سے نکلی صبح صادق کے بعد ختم ہوگی۔ ایسا صرف کسی قابلِ اعتماد نقشۂ اوقات کی پیروی میں کریں۔',
    shortenMaghrib:
      'مغرب پہلے کرنے پر افطار بھی حساب سے نکلے غروبِ آفتاب سے پہلے ہو جائے گا۔ ایسا صرف کسی قابلِ اعتماد نقشۂ اوقات کی پیروی میں کریں۔',
    shortenConfirm: 'پھر بھی بدلیں',
  },
};
