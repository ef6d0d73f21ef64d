import type { divineNames as english } from '../en/divineNames';

export const divineNames: typeof english = {
  divineNames: {
    title: '99 নাম',
    detail: 'অর্থসহ আল্লাহর নামসমূহ',
    meanings: async () => (await import('./nameMeanings')).nameMeanings,
    spellings: async () => (await import('./nameSpellings')).nameSpellings,
    number: (number) => `${number}`,
    position: (number, count) => `${count}টির মধ্যে ${number}`,
    play: 'শুনুন',
    playAll: 'সব শুনুন',
    pause: 'বিরতি',
    previous: 'আগের নাম',
    next: 'পরের নাম',
    failed: 'রেকর্ডিং চালানো যায়নি। আবার চেষ্টা করতে “শুনুন” চাপুন।',
    note: 'তিরমিজির বর্ণনার ক্রম অনুযায়ী। কয়েকটি নাম নিয়ে তালিকাভেদে পার্থক্য আছে, আর সংক্ষিপ্ত অর্থে প্রতিটি নামের আংশিক ভাবই প্রকাশ পায়।',
  },
};
