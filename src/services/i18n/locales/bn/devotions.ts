import type { devotions as english } from '../en/devotions';
import { adhkar } from './adhkar';
import { divineNames } from './divineNames';
import { duas } from './duas';
import { duaSources } from './duaSources';
import { hadith } from './hadith';
import { tasbeeh } from './tasbeeh';

export const devotions: typeof english = {
  ...duas,
  ...duaSources,
  ...adhkar,
  ...hadith,
  ...divineNames,
  ...tasbeeh,

  scriptureIn: 'en',
  shownInEnglish: 'অ্যাপে এর বাংলা অনুবাদ নেই, তাই ইংরেজি অনুবাদ দেখানো হচ্ছে।',

  absent: {
    hadith: 'এই বিল্ডে কোনো হাদিস নেই',
    duas: 'এই বিল্ডে এর কিছু দোয়া নেই',
    recordings: 'এই বিল্ডে কোনো রেকর্ডিং নেই',
    howToGet:
      'অ্যাপের প্রকাশিত সংস্করণ ইনস্টল করুন। নিজে বিল্ড করে থাকলে ইন্টারনেট চালু রেখে “npm run content” চালান, তারপর আবার বিল্ড করুন।',
  },

  devotionCredits: {
    hadith: (version, urduVersion) => ({
      title: 'HadeethEnc.com',
      detail: `হাদিস এবং তার অনুবাদ, মান ও ব্যাখ্যা, অপরিবর্তিত। সংস্করণ ${version}, উর্দুতে ${urduVersion}।`,
    }),
    duas: { title: 'Fitrahive-এর দোয়া ও জিকির', detail: 'দোয়া ও জিকিরগুলো। এমআইটি লাইসেন্স।' },
    riyad: {
      title: 'AhmedBaset-এর hadith-json',
      detail: 'শবে কদরের দোয়ার আরবি পাঠ, রিয়াদুস সালেহিন থেকে',
    },
    recordings: {
      title: '99 নামের রেকর্ডিং',
      detail:
        'মোহাম্মদ সাদিক, মির্জা আবিদ আলী বেগ ও গ্রাফিক জংশন, উইকিমিডিয়া কমন্স থেকে। \u2068CC BY-SA 4.0\u2069। আওয়াজের মাত্রা সমান করা হয়েছে।',
    },
    modelWritten: {
      title: 'এআই মডেলের লেখা অংশ',
      detail:
        'আল্লাহর নামগুলো, তাসবিহের জিকিরগুলো ও চিহ্নিত দোয়াগুলোর অর্থ ও উচ্চারণ এবং সব দোয়ার শিরোনাম একটি এআই মডেল লিখেছে। দোয়া, রোজার হাদিস ও প্রতিদিনের হাদিসও সেটিই বাছাই করেছে।',
    },
  },
};
