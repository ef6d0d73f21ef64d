import type { mushaf as english } from '../en/mushaf';

export const mushaf: typeof english = {
  mushaf: {
    controls: 'নিয়ন্ত্রণ',
    next: 'পরের পৃষ্ঠা',
    previous: 'আগের পৃষ্ঠা',
    pageOf: (page, count) => `পৃষ্ঠা ${page} / ${count}`,
    goTo: 'পৃষ্ঠায় যান',
    pageNumber: (count) => `পৃষ্ঠা নম্বর, 1 থেকে ${count}`,
    go: 'যান',
    noSuchPage: (count) => `1 থেকে ${count}-এর মধ্যে একটি সংখ্যা লিখুন।`,
    view: 'পড়ার ধরন',
    views: { pages: 'পৃষ্ঠা', ayat: 'আয়াত' },
    print: 'লিপি',
    prints: {
      madinah: { title: 'মদিনা', detail: '604 পৃষ্ঠা' },
      indopak: { title: 'ইন্দো-পাক', detail: '15 লাইন, 610 পৃষ্ঠা' },
    },
    flows: 'এই আকারে পৃষ্ঠার আয়াত একই থাকে, তবে লাইন ছাপার মতো থাকে না।',
    fatihahNumbers: 'এই মুসহাফে বিসমিল্লাহর নম্বর নেই, তাই এখানে এর নম্বর সূত্রের নম্বর থেকে আলাদা।',
    credits: {
      lines: {
        title: 'DigitalKhatt',
        detail: 'দুই মুসহাফের ছাপার লাইন ও ইন্দো-পাক পাঠ। এমআইটি লাইসেন্স।',
      },
      font: {
        title: 'Scheherazade New',
        detail: 'ইন্দো-পাক পাঠের ফন্ট, SIL-এর তৈরি। ওপেন ফন্ট লাইসেন্স।',
      },
    },
  },
};
