import type { editAlarm as english } from '../en/editAlarm';

export const editAlarm: ReturnType<typeof english> = {
  editAlarm: {
    newTitle: 'নতুন অ্যালার্ম',
    title: 'অ্যালার্ম বদলান',
    startFrom: 'নমুনা থেকে নিন',
    starters: {
      cooking: 'রান্না শুরু',
      lastCall: 'শেষ ডাক',
      iftarCooking: 'ইফতারি বানানো',
      iftarSoon: 'ইফতারের 15 মিনিট বাকি',
    },
    label: 'নাম',
    labelMissing: 'অ্যালার্মের একটি নাম দিন, যাতে বাজলে চিনতে পারেন।',
    follows: 'যে সময় ধরে বাজবে',
    anchors: { sehriEnd: 'সেহরির শেষ সময়', clock: 'ঘড়ির সময়' },
    time: 'সময়',
    side: 'আগে না পরে',
    sides: { before: 'আগে', after: 'পরে' },
    minutes: 'মিনিট',
    minutesHint: (most) => `0 থেকে ${most}।`,
    minutesInvalid: (most) => `0 থেকে ${most} পর্যন্ত পূর্ণ সংখ্যায় মিনিট লিখুন।`,
    days: 'দিন',
    daysMissing: 'অন্তত একটি দিন বেছে নিন।',
    sound: 'শব্দ',
    sounds: {
      sehri: 'জাগানোর টোন',
      fajr: 'ফজরের আজান',
      full: 'পূর্ণ আজান',
      short: 'ছোট আজান',
      chime: 'মৃদু টোন',
      vibrate: 'শুধু ভাইব্রেশন',
      silent: 'নীরব',
    },
    wakingNote:
      'এটি সেহরির অ্যালার্মের মতো বাজে, “থামান” ও “স্নুজ” বোতামসহ। সেহরির শেষ সময় থেকে মাগরিব পর্যন্ত এর বদলে মৃদু টোন বাজে।',
    wouldRing: (day, time) => `এরপর বাজবে: ${day} ${time}`,
    cannot: {
      forbidden: 'নোটিফিকেশনের অনুমতি না দিলে এটি বাজবে না।',
      muted: 'এর শব্দ ফোনের সেটিংসে নীরব করা আছে।',
    },
    full: (most) => `আপনার ${most}টি অ্যালার্ম আছে, এর বেশি রাখা যায় না। নতুন যোগ করতে একটি মুছুন।`,
    delete: 'অ্যালার্ম মুছুন',
    deleteTitle: (label) => `“${label}” মুছবেন?`,
    deleteBody: 'এটি আর বাজবে না।',
    deleteConfirm: 'মুছুন',
  },
};
