import type { divineNames as english } from '../en/divineNames';

export const divineNames: typeof english = {
  divineNames: {
    title: 'اسمائے حسنیٰ',
    detail: 'اللہ کے 99 نام، معنی کے ساتھ',
    meanings: async () => (await import('./nameMeanings')).nameMeanings,
    spellings: async () => (await import('./nameSpellings')).nameSpellings,
    number: (number) => `${number}`,
    position: (number, count) => `${count} میں سے ${number}`,
    play: 'سنیں',
    playAll: 'سب سنیں',
    pause: 'وقفہ',
    previous: 'پچھلا نام',
    next: 'اگلا نام',
    failed: 'ریکارڈنگ نہیں چل سکی۔ دوبارہ ”سنیں“ دبائیں۔',
    note: 'ترتیب امام ترمذی کی روایت کے مطابق ہے۔ چند ناموں میں فہرستیں مختلف ہیں، اور مختصر معنی ہر نام کا صرف ایک پہلو بتاتا ہے۔',
  },
};
