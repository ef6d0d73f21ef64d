import type { divineNames as english } from '../en/divineNames';

export const divineNames: typeof english = {
  divineNames: {
    title: 'Asmaul Husna',
    detail: '99 nama Allah beserta artinya',
    meanings: async () => (await import('./nameMeanings')).nameMeanings,
    spellings: async () => (await import('./nameSpellings')).nameSpellings,
    number: (number) => `${number}`,
    position: (number, count) => `${number} dari ${count}`,
    play: 'Putar',
    playAll: 'Putar semua',
    pause: 'Jeda',
    previous: 'Nama sebelumnya',
    next: 'Nama berikutnya',
    failed: 'Rekaman tidak bisa diputar. Ketuk Putar untuk mencoba lagi.',
    note: 'Menurut urutan riwayat at-Tirmizi. Beberapa nama berbeda antardaftar, dan arti singkat hanya memuat sebagian maknanya.',
  },
};
