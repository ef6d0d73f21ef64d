import type { hadith as english } from '../en/hadith';

export const hadith: typeof english = {
  hadith: {
    title: 'হাদিস',
    detail: 'নবীজি (সা.)-এর বাণী, আর প্রতিদিন একটি হাদিস',
    ofTheDay: 'আজকের হাদিস',
    collectionsTitle: 'সংকলন',
    collections: {
      nawawi: 'ইমাম নববির চল্লিশ হাদিস',
      fasting: 'রোজা ও রমজান',
      bukhari: 'বুখারির বর্ণনা',
      muslim: 'মুসলিমের বর্ণনা',
      others: 'অন্যান্য সংকলক',
    },
    selection: 'এগুলো HadeethEnc.com-এর বাছাই করা হাদিস, সম্পূর্ণ বুখারি বা মুসলিম নয়।',
    count: (count) => `${count}টি হাদিস`,
    place: (place) => `${place}`,
    search: 'আরবি বা ইংরেজিতে খুঁজুন',
    clearSearch: 'খোঁজার ঘর খালি করুন',
    nothingFound: 'কিছু পাওয়া যায়নি। কম শব্দে বা অন্য বানানে খুঁজুন।',
    grade: 'মান',
    reference: 'সূত্র',
    explanation: 'ব্যাখ্যা',
    number: (id) => `HadeethEnc নং ${id}`,
    version: (version) => `HadeethEnc.com থেকে, সংস্করণ ${version}`,
    share: 'হাদিসটি শেয়ার করুন',
    copied: 'হাদিসটি কপি হয়েছে। যেকোনো চ্যাটে পেস্ট করুন।',
    shareFailed: 'এখান থেকে হাদিসটি শেয়ার করা যায়নি।',
  },
};
