import type { moments as english } from '../en/moments';

export const moments: ReturnType<typeof english> = {
  moments: {
    iftarNow: 'Saatnya berbuka',
    nextSehri: 'Imsak berikutnya',
    nightOf: (day, month) => `Malam ${day} ${month}`,
    isNext: 'Berikutnya',
    afterMidnight: 'Lewat tengah malam',
    beforeMidnight: 'Sebelum tengah malam',
    belongsTo: (day) => `Untuk ${day}`,

    firstFast: 'Kapan Anda mulai puasa?',
    firstFastOf: (year) => `Puasa pertama Ramadan ${year}`,
    whenIsAdha: 'Kapan Iduladha?',
    firstFastWhy: 'Ikuti pengumuman di tempat Anda. Tanggal dan alarm ikut menyesuaikan.',

    eidExpected:
      'Kalender memperkirakan begitu. Jika hilal tidak terlihat, puasa bertambah sehari.',
    eidNo: 'Tidak, Ramadan belum usai',
    ifFasting: (end, iftar) =>
      `Jika Anda masih berpuasa, imsak pukul ${end} dan berbuka pukul ${iftar}.`,
    ifFastingByDay: (iftar) => `Jika Anda masih berpuasa, berbuka pukul ${iftar}.`,
    saidDate: (year) => `Anda menetapkan tanggal ini hanya untuk ${year}.`,
    saidShort: (year) => `Anda menetapkan Ramadan ${year} selama 29 hari.`,
    saidLong: (year) => `Anda menetapkan Ramadan ${year} selama 30 hari.`,
    undo: 'Urungkan',

    calendarOffer: {
      title: 'Gunakan kalender Ummul Qura?',
      why: 'Kalender ini lebih sering cocok dengan tanggal yang diumumkan di negara ini.',
      dates: (name, first, eid) => `${name}: puasa pertama ${first}, Idulfitri ${eid}`,
      dropsAdjustment: 'Koreksi Hijriah Anda kembali ke 0.',
      accept: 'Gunakan',
      decline: 'Tetap yang sekarang',
    },
    friday: 'Jumat',
    lastTen: 'Sepuluh malam terakhir',
    lastTenFrom: (day) => `Sepuluh malam terakhir dimulai saat berbuka pada ${day}`,
    notPhoneClock: 'Waktu ini tidak mengikuti jam ponsel Anda.',
  },
};
