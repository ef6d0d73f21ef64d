import type { moments as english } from '../en/moments';

/** The genitive ending is র after a vowel sign, and ের after a consonant. */
const genitive = (word: string) => word + (/[\u09be-\u09cc]$/.test(word) ? 'র' : 'ের');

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
    firstFastWhy: 'আপনার এলাকার ঘোষণা মেনে চলুন। তারিখ ও অ্যালার্ম সে অনুযায়ী বদলে যাবে।',

    eidExpected: 'ক্যালেন্ডার অনুযায়ী ঈদ হওয়ার কথা। চাঁদ দেখা না গেলে আরও একটি রোজা আছে।',
    eidNo: 'না, রোজা 30টি হবে',
    saidShort: (year) => `আপনি রমজান ${year} ধরেছেন 29 দিনের।`,
    saidLong: (year) => `আপনি রমজান ${year} ধরেছেন 30 দিনের।`,
    undo: 'ফিরিয়ে নিন',

    friday: 'জুমা',
    lastTen: 'শেষ দশ রাত',
    lastTenFrom: (day) => `শেষ দশ রাত শুরু ${day}, ইফতারের সময় থেকে`,
    notPhoneClock: 'এই সময়গুলো আপনার ফোনের ঘড়ি অনুযায়ী নয়।',
  },
};
