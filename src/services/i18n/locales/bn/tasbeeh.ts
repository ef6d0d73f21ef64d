import type { tasbeeh as english } from '../en/tasbeeh';
import { plural } from './plural';

export const tasbeeh: typeof english = {
  tasbeeh: {
    title: 'তাসবিহ',
    detail: 'জিকির গুনুন',
    recordNames: { dhikrs: 'জিকির', tallies: 'তাসবিহের গণনা', tasbeeh: 'তাসবিহের সেটিংস' },
    presets: {
      tasbih: { name: 'সুবহানাল্লাহ', meaning: 'আল্লাহ পবিত্র' },
      tahmid: { name: 'আলহামদুলিল্লাহ', meaning: 'সব প্রশংসা আল্লাহর' },
      takbir: { name: 'আল্লাহু আকবার', meaning: 'আল্লাহ সর্বশ্রেষ্ঠ' },
      istighfar: { name: 'আস্তাগফিরুল্লাহ', meaning: 'আমি আল্লাহর কাছে ক্ষমা চাই' },
      tahlil: { name: 'লা ইলাহা ইল্লাল্লাহ', meaning: 'আল্লাহ ছাড়া কোনো ইলাহ নেই' },
      glory: { name: 'সুবহানাল্লাহি ওয়া বিহামদিহি', meaning: 'পবিত্রতা ও প্রশংসা আল্লাহর' },
      hawqala: {
        name: 'লা হাওলা ওয়ালা কুওয়াতা ইল্লা বিল্লাহ',
        meaning: 'আল্লাহর সাহায্য ছাড়া কোনো শক্তি বা সামর্থ্য নেই',
      },
      salawat: {
        name: 'আল্লাহুম্মা সাল্লি আলা মুহাম্মাদ ওয়া আলা আলি মুহাম্মাদ',
        meaning: 'হে আল্লাহ, মুহাম্মাদ ও মুহাম্মাদের পরিবারের ওপর রহমত বর্ষণ করুন',
      },
    },
    round: 'নামাজের পরের একশ তাসবিহ',
    roundDetail: '33, 33 ও 34 বার, নিজে থেকেই পরেরটিতে যায়',

    number: (count) => `${count}`,
    ofTarget: (target) => `লক্ষ্য ${target}`,
    start: 'এখানে যেকোনো জায়গায় চাপুন',
    part: (part, parts) => `${parts} ভাগের মধ্যে ${part}`,
    reached: (times) =>
      plural(times, { one: 'লক্ষ্য পূর্ণ হয়েছে', other: `লক্ষ্য ${times} বার পূর্ণ হয়েছে` }),
    allTime: (total) => `সর্বমোট: ${total}`,
    undo: 'ফেরান',
    reset: 'রিসেট',
    resetTitle: 'গণনা রিসেট করবেন?',
    resetMessage: 'গণনা 0 হয়ে যাবে। সর্বমোট সংখ্যা থেকে যাবে।',

    choose: 'জিকির বেছে নিন',
    progress: (count, target) => `${target} বারের মধ্যে ${count}`,
    tick: 'প্রতি চাপে ভাইব্রেশন',
    tickDetail: 'লক্ষ্য পূর্ণ হলে সব সময়ই ভাইব্রেশন হয়, আরও জোরে।',
    add: 'নিজের জিকির যোগ করুন',
    full: (limit) => `নিজের সর্বোচ্চ ${limit}টি জিকির রাখা যায়। নতুন যোগ করতে একটি মুছুন।`,
    edit: (name) => `${name} সম্পাদনা করুন`,
    newTitle: 'নতুন জিকির',
    editTitle: 'জিকির সম্পাদনা',
    name: 'নাম বা বাক্য',
    nameMissing: 'জিকিরটি বা তার একটি নাম লিখুন।',
    arabic: 'আরবি (ঐচ্ছিক)',
    target: 'লক্ষ্য',
    targetHint: (max) => `1 থেকে ${max}`,
    targetInvalid: (max) => `1 থেকে ${max} পর্যন্ত একটি পূর্ণ সংখ্যা লিখুন।`,
    delete: 'মুছুন',
    deleteTitle: (name) => `${name} মুছবেন?`,
    deleteMessage: 'এর গণনা ও সর্বমোট সংখ্যাও মুছে যাবে।',
  },
};
