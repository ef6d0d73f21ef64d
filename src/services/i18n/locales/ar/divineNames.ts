import type { divineNames as english } from '../en/divineNames';

export const divineNames: typeof english = {
  divineNames: {
    title: 'الأسماء الحسنى',
    detail: 'أسماء الله ومعانيها',
    meanings: async () => (await import('./nameMeanings')).nameMeanings,
    spellings: async () => [],
    number: (number) => `${number}`,
    position: (number, count) => `${number} من ${count}`,
    play: 'تشغيل',
    playAll: 'تشغيل الكل',
    pause: 'إيقاف مؤقت',
    previous: 'الاسم السابق',
    next: 'الاسم التالي',
    failed: 'تعذّر تشغيل التسجيل. اضغط «تشغيل» لإعادة المحاولة.',
    note: 'على ترتيب رواية الترمذي. تختلف القوائم في بعض الأسماء، والشرح الموجز لا يحيط بمعنى الاسم.',
  },
};
