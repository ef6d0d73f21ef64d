import type { moments as english } from '../en/moments';
import { genitive } from './genitive';

export const moments: ReturnType<typeof english> = {
  moments: {
    iftarNow: 'ইফতারের সময় হয়েছে',
    nextSehri: 'পরের সেহরির শেষ সময়',
    nightOf: (day, month) => `${day} ${genitive(month)} রাত`,
    isNext: 'পরবর্তী',
    afterMidnight: 'মধ্যরাতের পরে',
    beforeMidnight: 'মধ্যরাতের আগে',
    belongsTo: (day) => `${day} তারিখের`,

    firstFast: 'আপনার প্রথম রোজা কবে?',
    firstFastOf: (year) => `রমজান ${year}: প্রথম রোজা`,
    whenIsAdha: 'ঈদুল আজহা কবে?',
    firstFastWhy: 'আপনার এলাকার ঘোষণা মেনে চলুন। তারিখ ও অ্যালার্ম সে অনুযায়ী বদলে যাবে।',

    eidExpected: 'ক্যালেন্ডার অনুযায়ী ঈদ হওয়ার কথা। চাঁদ দেখা না গেলে আরও একটি রোজা আছে।',
    eidNo: 'না, রমজান শেষ হয়নি',
    ifFasting: (end, iftar) => `এখনও রোজা রাখলে সেহরির শেষ সময় ${end}, ইফতার ${iftar}।`,
    ifFastingByDay: (iftar) => `এখনও রোজা রাখলে ইফতার ${iftar}।`,
    saidDate: (year) => `এই তারিখ আপনি শুধু ${year} সালের জন্য ধরেছেন।`,
    saidShort: (year) => `আপনি রমজান ${year} ধরেছেন 29 দিনের।`,
    saidLong: (year) => `আপনি রমজান ${year} ধরেছেন 30 দিনের।`,
    undo: 'ফিরিয়ে নিন',

    calendarOffer: {
      title: 'উম্মুল কুরা ক্যালেন্ডার ব্যবহার করবেন?',
      why: 'এ দেশে ঘোষিত তারিখের সঙ্গে এটি বেশি মেলে।',
      dates: (name, first, eid) => `${name}: প্রথম রোজা ${first}, ঈদ ${eid}`,
      dropsAdjustment: 'আপনার হিজরি তারিখ সমন্বয় আবার 0 হবে।',
      accept: 'ব্যবহার করুন',
      decline: 'আমারটাই থাক',
    },
    friday: 'জুমা',
    lastTen: 'শেষ দশ রাত',
    lastTenFrom: (day) => `শেষ দশ রাত শুরু ${day}, ইফতারের সময় থেকে`,
    notPhoneClock: 'এই সময়গুলো আপনার ফোনের ঘড়ি অনুযায়ী নয়।',
  },
};
