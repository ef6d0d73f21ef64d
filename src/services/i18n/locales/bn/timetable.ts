import type { timetable as english } from '../en/timetable';

export const timetable: ReturnType<typeof english> = {
  timetable: {
    title: 'রমজানের সময়সূচি',
    share: 'সময়সূচি শেয়ার করুন',
    fast: 'রোজা',
    today: 'আজ',
    todayIs: (day) => `আজ, ${day}`,
    timeOf: (name, time) => `${name} ${time}`,
    rowLabel: (number, day, sehri, iftar) =>
      `রোজা ${number}, ${day}। সেহরির শেষ সময় ${sehri}। ইফতার ${iftar}।`,
    rowLabelWithImsak: (number, day, imsak, fajr, iftar) =>
      `রোজা ${number}, ${day}। সেহরির শেষ সময় ইমসাক, ${imsak}। ফজর ${fajr}। ইফতার ${iftar}।`,
    estimated: '≈ মানে আনুমানিক সময়, যেদিন সূর্য এখানে নির্ধারিত কোণে পৌঁছায় না।',
    moonSighting: 'স্থানীয়ভাবে চাঁদ দেখা সাপেক্ষে তারিখ বদলাতে পারে।',
    adjust: 'সমন্বয়',
    adjustTitle: 'চাঁদ দেখা',
    shortRamadan: (year) => `রমজান ${year} হবে 29 দিনের`,
    eidOn: (day) => `ঈদ ${day}`,
    copied: 'সময়সূচি কপি হয়েছে। যেকোনো চ্যাটে পেস্ট করুন।',
    shareFailed: 'এখান থেকে সময়সূচি শেয়ার করা যায়নি।',
  },

  share: {
    heading: (year, place) => `রমজান ${year} · ${place}`,
    zone: (zone) => `টাইম জোন: ${zone}`,
    method: (method) => `পদ্ধতি: ${method}`,
    offsets: (list) => `সময় সমন্বয়: ${list}`,
    offsetNames: {
      fajr: 'ফজর ও সেহরি',
      dhuhr: 'জোহর',
      asr: 'আসর',
      maghrib: 'মাগরিব ও ইফতার',
      isha: 'এশা',
    },
    row: (number, day, sehri, iftar) => `${number}. ${day}: ${sehri} – ${iftar}`,
    rowWithImsak: (number, day, imsak, fajr, iftar) =>
      `${number}. ${day}: ${imsak} (${fajr}) – ${iftar}`,
    columnsWithImsak: 'সেহরির শেষ সময় ইমসাক (ফজর) – ইফতার',
    columns: 'সেহরির শেষ সময় – ইফতার',
  },

  hijriAdjust: {
    label: 'হিজরি তারিখ সমন্বয় (দিন)',
    begins: (day) => `রমজান শুরু ${day}`,
    everyYear: 'এতে প্রতি বছরের সব তারিখ সরে যায়।',
    beginsAsSet: (day) => `আপনার ধরা তারিখে রমজান শুরু ${day}। এতে প্রতি বছরের বাকি তারিখ সরে যায়।`,
    less: 'রমজান এক দিন পরে শুরু করুন',
    more: 'রমজান এক দিন আগে শুরু করুন',
  },
};
