import type { times as english } from '../en/times';

export const times: ReturnType<typeof english> = {
  names: {
    fajr: 'ফজর',
    sunrise: 'সূর্যোদয়',
    dhuhr: 'জোহর',
    asr: 'আসর',
    maghrib: 'মাগরিব',
    isha: 'এশা',
    sehri: 'সেহরির শেষ',
    imsak: 'ইমসাক',
    iftar: 'ইফতার',
  },

  markedEstimate: (time) => `≈${time}`,
  spokenEstimate: (time) => `${time}, আনুমানিক`,
  offset: (signed) => `${signed} মিনিট`,
  offsetOf: (name, signed) => `${name} ${signed} মিনিট`,
  onPhone: (time) => `আপনার ফোনে ${time}`,
  estimates: {
    twilight: '≈ আনুমানিক: এখানে আকাশ পুরো অন্ধকার হয় না, তাই রাতের একটি অংশ ধরে হিসাব করা হয়েছে।',
    noShadow:
      '≈ আনুমানিক: এখানে সূর্য এত নিচে যে ছায়া পড়ে না, তাই সবচেয়ে কাছের যে অক্ষাংশে ছায়া পড়ে, সেখানকার আসর ধরা হয়েছে।',
    polar:
      '≈ আনুমানিক: এই দিনে এখানে সূর্যের উদয়-অস্ত হয় না, তাই সবচেয়ে কাছের যে অক্ষাংশে হয়, সেখানকার সূর্যোদয় ও সূর্যাস্ত ধরা হয়েছে।',
  },

  otherClock: (placeZone, phoneZone) =>
    `সময়গুলো ${placeZone} অনুযায়ী। আপনার ফোন চলছে ${phoneZone} অনুযায়ী।`,

  today: {
    title: 'আজ',
    changePlace: (name) => `${name}। স্থান বদলান`,
    fastOn: (number, day) => `রোজা ${number} · ${day}`,
    timeToEat: 'খাওয়ার সময় বাকি',
    sehriOver: 'সেহরির সময় শেষ। ইফতারের বাকি',
    imsakBefore: (fajr) => `এরপর ফজর শুরু ${fajr}`,
    sehriEnded: 'সেহরি শেষ হয়েছে',
    ramadanOf: (year) => `রমজান ${year}`,
    beginsIn: 'রমজান শুরু হতে বাকি',
    expected: (date) => `সম্ভাব্য তারিখ ${date}`,
    ramadanOver: (year) => `রমজান ${year} শেষ হয়েছে`,
    eid: 'ঈদ মোবারক',
    eidOn: (date) => `ঈদুল ফিতর ${date}। ঈদের দিন রোজা নেই।`,
    eidQuestion: (day) => `${day} ঈদ হবে বলে কি ঘোষণা এসেছে?`,
    eidExplanation: 'না এলে কিছু করতে হবে না: 30তম রোজা থাকছে।',
    eidYes: 'হ্যাঁ, রমজান শেষ',
    nextPrayer: 'পরবর্তী নামাজ',
    prayerAt: (name, time) => `${name} ${time}`,
    timesOf: (day) => `সময়সূচি: ${day}`,
    timetableDetail: 'প্রতি রোজার সেহরি ও ইফতার',
  },

  prayerTimes: {
    title: 'নামাজ',
    previousDay: 'আগের দিন',
    nextDay: 'পরের দিন',
    backToToday: 'আজকের দিনে ফিরুন',
    hint: 'মসজিদের সঙ্গে মিনিট মেলাতে বা শুধু ভাইব্রেশন বাছতে নামাজের নামে চাপুন। বন্ধ, নীরব বা আজান বেছে নিতে ঘণ্টা চিহ্নে চাপুন। দুটিই প্রতিদিনের জন্য প্রযোজ্য।',
    hintWithTable:
      'বন্ধ, নীরব বা আজান বেছে নিতে ঘণ্টা চিহ্নে চাপুন। সময় সমন্বয় করতে বা শুধু ভাইব্রেশন বাছতে নামাজের নামে চাপুন। দুটিই প্রতিদিনের জন্য প্রযোজ্য।',
    offsetLabel: (name) => `${name}: সময় সমন্বয়, মিনিটে`,
    earlier: (name) => `${name} এক মিনিট আগে`,
    later: (name) => `${name} এক মিনিট পরে`,
    nextOf: (name) => `${name} · পরবর্তী`,
    rowLabel: (name, time) => `${name}, ${time}`,
    shortenTitle: 'এতে রোজার সময় কমে যাবে',
    shortenFajr:
      'ফজরের সময় পিছিয়ে দিলে সেহরির শেষ সময়ও হিসাব করা সুবহে সাদিকের পরে চলে যায়। শুধু নির্ভরযোগ্য কোনো সময়সূচি মানতে হলেই এটি করুন।',
    shortenMaghrib:
      'মাগরিবের সময় এগিয়ে আনলে ইফতারও হিসাব করা সূর্যাস্তের আগে চলে আসে। শুধু নির্ভরযোগ্য কোনো সময়সূচি মানতে হলেই এটি করুন।',
    shortenConfirm: 'তবুও বদলান',
  },
};
