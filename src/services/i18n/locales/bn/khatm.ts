import type { khatm as english } from '../en/khatm';

export const khatm: typeof english = {
  khatm: {
    title: 'কুরআন খতম',
    recordNames: { khatm: 'কুরআন খতম', finished: 'সম্পন্ন খতম' },
    start: 'খতম শুরু করুন',
    startDetail: 'পুরো কুরআন, আপনার বেছে নেওয়া তারিখের মধ্যে',
    lastFinished: (day) => `শেষ খতম সম্পন্ন হয়েছে ${day}`,
    intro:
      'রমজানের শেষ বা যেকোনো তারিখের মধ্যে কুরআন শেষ করুন। খতমের জায়গা আলাদা থাকে, তাই অন্য কোথাও পড়লেও তা হারায় না।',
    full: (most) => `তালিকায় ${most}টি সম্পন্ন খতম রাখা যায়। নতুন খতম শুরু করতে একটি মুছুন।`,

    continue: 'খতম চালিয়ে যান',
    page: (page) => `আজ: পৃষ্ঠা ${page}`,
    pages: (first, last) => `আজ: পৃষ্ঠা ${first} থেকে ${last}`,
    left: (pages) => `আর ${pages} পৃষ্ঠা বাকি`,
    leftUntil: (pages, reference) => `${reference} পর্যন্ত আর ${pages} পৃষ্ঠা বাকি`,
    leftInReader: (pages) => `খতম: আজ আর ${pages} পৃষ্ঠা বাকি`,
    read: 'আজকের পৃষ্ঠাগুলো পড়া হয়েছে।',
    late: 'তারিখ পেরিয়ে গেছে। নতুন তারিখ বেছে নিন।',

    setByHand: 'কতদূর পড়েছেন জানান',
    setByHandDetail: 'ছাপা কুরআন থেকে পড়ার পর',
    finishBy: 'শেষ করার তারিখ',
    reminder: 'প্রতিদিন খতমের রিমাইন্ডার',
    notice: 'আপনার খতমের আজকের পৃষ্ঠা',
    prints: {
      madinah: 'পৃষ্ঠাগুলো মদিনার ছাপা অনুযায়ী।',
      indopak: 'পৃষ্ঠাগুলো 15 লাইনের ইন্দো-পাক ছাপা অনুযায়ী।',
    },
    spread: 'বাদ পড়া দিনের পড়া বাকি দিনগুলোতে ভাগ হয়ে যায়।',

    finish: 'আমি শেষ করেছি',
    complete: 'আপনার খতম সম্পন্ন হয়েছে। আল্লাহ কবুল করুন।',
    delete: 'এই খতম মুছুন',
    deleted: 'খতম মুছে ফেলা হয়েছে।',
    finished: 'সম্পন্ন খতম',
    begun: (day) => `শুরু ${day}`,
    deleteFinished: (day) => `${day} তারিখে সম্পন্ন খতম মুছুন`,
    earlier: 'আগেরগুলো দেখান',

    positionKept: 'আপনার খতমের জায়গা আগের মতোই আছে।',
    backToIt: 'সেখানে ফিরুন',

    startFrom: 'যেখান থেকে শুরু',
    readNext: 'এরপর যেখান থেকে পড়বেন',
    beginning: 'একদম শুরু থেকে',
    unit: 'যে হিসাবে জানাবেন',
    units: { page: 'পৃষ্ঠা', juz: 'পারা', ayah: 'আয়াত' },
    surah: 'সূরার নম্বর',
    range: (most) => `1 থেকে ${most} পর্যন্ত একটি পূর্ণ সংখ্যা লিখুন।`,
    goals: { ramadan: 'রমজানের শেষ', date: 'নির্দিষ্ট তারিখ' },
    past: 'আজ বা পরের কোনো তারিখ বেছে নিন।',
    pace: (pages) => `আজ থেকে দিনে প্রায় ${pages} পৃষ্ঠা`,
  },
};
