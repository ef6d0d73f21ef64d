import type { fullerDay as english } from '../en/fullerDay';

export const fullerDay: typeof english = {
  fullerDay: {
    title: 'চাশত ও রাত',
    names: { duha: 'চাশত', midnight: 'মধ্যরাত', lastThird: 'রাতের শেষ তৃতীয়াংশ' },
    duha: (minutes) => `সূর্যোদয়ের ${minutes} মিনিট পরে। কেউ কেউ আরও অপেক্ষা করেন।`,
    midnight: { maghrib: 'মাগরিব ও ফজরের ঠিক মাঝামাঝি।', sunset: 'সূর্যাস্ত ও ফজরের ঠিক মাঝামাঝি।' },
    lastThird: {
      maghrib: 'মাগরিব থেকে ফজর পর্যন্ত সময়ের দুই-তৃতীয়াংশ পার হলে।',
      sunset: 'সূর্যাস্ত থেকে ফজর পর্যন্ত সময়ের দুই-তৃতীয়াংশ পার হলে।',
    },
    setAlarm: (name) => `অ্যালার্ম দিন: ${name}`,
  },
};
