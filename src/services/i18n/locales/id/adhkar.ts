import type { adhkar as english } from '../en/adhkar';

export const adhkar: typeof english = {
  adhkar: {
    titles: { morning: 'Zikir pagi', evening: 'Zikir petang', afterPrayer: 'Zikir setelah salat' },
    sittings: 'Sekali duduk',
    allDuas: 'Semua doa',
    begin: 'Baca sekali duduk',
    said: (said, count) => `${said} dari ${count} sudah dibaca`,
    allSaid: 'Semua sudah dibaca',
    tapText: 'Ketuk teks untuk menghitung',
    tapOn: 'Selesai. Ketuk untuk lanjut.',
    skip: 'Lewati',
    undo: 'Urungkan ketukan terakhir',
    restart: 'Mulai dari awal',
    restartTitle: 'Mulai dari awal?',
    restartMessage: 'Hitungan zikir ini kembali ke 0.',
    finished: 'Semoga Allah menerimanya',
    toSkipped: 'Baca yang terlewat',
    afreshNextDay: 'Dimulai lagi dari awal pada hari berikutnya.',
    afreshNextPrayer: 'Dimulai lagi dari awal setelah salat berikutnya.',
    reminders: { morning: 'Zikir pagi, setelah Subuh', evening: 'Zikir petang, setelah Asar' },
    recordName: 'posisi zikir',
  },
};
