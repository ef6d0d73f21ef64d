import type { editAlarm as english } from '../en/editAlarm';

export const editAlarm: ReturnType<typeof english> = {
  editAlarm: {
    newTitle: 'Alarm baru',
    title: 'Ubah alarm',
    startFrom: 'Pakai contoh',
    starters: {
      cooking: 'Mulai memasak',
      lastCall: 'Peringatan terakhir',
      iftarCooking: 'Masak untuk berbuka',
      iftarSoon: 'Berbuka 15 menit lagi',
    },
    label: 'Label',
    labelMissing: 'Beri label agar Anda mengenali alarm ini saat berbunyi.',
    follows: 'Mengikuti',
    anchors: { sehriEnd: 'Imsak', clock: 'Jam tertentu' },
    time: 'Pukul',
    side: 'Sebelum atau sesudah',
    sides: { before: 'Sebelum', after: 'Sesudah' },
    minutes: 'Menit',
    minutesHint: (most) => `Dari 0 sampai ${most}.`,
    minutesInvalid: (most) => `Masukkan menit dalam bilangan bulat, dari 0 sampai ${most}.`,
    days: 'Hari',
    daysMissing: 'Pilih setidaknya satu hari.',
    sound: 'Suara',
    sounds: {
      sehri: 'Nada bangun',
      fajr: 'Azan Subuh',
      full: 'Azan lengkap',
      short: 'Azan singkat',
      chime: 'Denting',
      vibrate: 'Getar saja',
      silent: 'Senyap',
    },
    wakingNote:
      'Berbunyi seperti alarm sahur, dengan Hentikan dan Tunda. Antara imsak dan Magrib, bunyinya diganti denting.',
    wouldRing: (day, time) => `Bunyi berikutnya: ${day} ${time}`,
    cannot: {
      forbidden: 'Tidak bisa berbunyi sebelum notifikasi diizinkan.',
      muted: 'Suaranya dibisukan di setelan sistem.',
    },
    full: (most) =>
      `Anda sudah punya ${most} alarm, jumlah maksimal. Hapus satu untuk menambah lagi.`,
    delete: 'Hapus alarm',
    deleteTitle: (label) => `Hapus “${label}”?`,
    deleteBody: 'Alarm ini tidak akan berbunyi lagi.',
    deleteConfirm: 'Hapus',
  },
};
