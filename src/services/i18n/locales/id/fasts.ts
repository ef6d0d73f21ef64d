import type { fasts as english } from '../en/fasts';

export const fasts: ReturnType<typeof english> = {
  fasts: {
    title: 'Puasa saya',
    detail: 'Puasa yang terlewat, qada, dan sunah',
    recordNames: { days: 'hari puasa yang ditandai', options: 'kebiasaan dan hitungan puasa' },
    days: (days) => `${days} hari`,
    owed: (count) => (count === 0 ? 'Tidak ada utang puasa' : `Utang puasa ${count} hari`),
    owedParts: {
      missed: (count) => `${count} terlewat`,
      earlier: (count) => `${count} dari tahun-tahun lalu`,
      madeUp: (count) => `${count} sudah diqada`,
      settled: (count) => `${count} ditunaikan dengan cara lain`,
      ahead: (count) => `${count} lagi sudah direncanakan`,
    },
    keptNote: 'Hari Ramadan dihitung berpuasa, kecuali yang Anda tandai.',
    plan: 'Rencanakan puasa',
    earlier: 'Terlewat pada tahun-tahun lalu',
    wakeMe: 'Bangunkan saya untuk sahur',
    alsoPlanned: 'Juga untuk puasa di luar Ramadan',
    inBackup: 'File ini juga memuat hari yang Anda tandai di Puasa saya.',
    earlierInvalid: (limit) => `Masukkan bilangan bulat dari 0 sampai ${limit}.`,
    settled: 'Ditunaikan dengan cara lain',
    settledLess: 'Kembalikan satu hari',
    settledMore: 'Kurangi utang satu hari',

    markTitle: 'Tandai hari',
    markings: {
      off: 'Tidak puasa',
      makeUp: 'Puasa qada',
      voluntary: 'Puasa sunah',
      clear: 'Tanpa tanda',
    },
    first: 'Hari pertama',
    last: 'Hari terakhir',
    offEffect: 'Tidak ada yang berbunyi untuk sahur atau berbuka pada hari-hari ini.',
    quietBells: 'Senyapkan juga lonceng salat',
    bellsQuiet: 'Lonceng salat disenyapkan',
    oneDay: 'Satu hari',
    runFrom: (day) => `Beberapa hari, mulai ${day}`,
    until: (day) => `Sampai ${day}`,
    otherDays: 'Hari lain',
    problems: {
      backwards: 'Hari terakhir jatuh sebelum hari pertama.',
      tooLong: (limit) => `Tandai paling banyak ${limit} hari sekaligus.`,
      outOfRange: 'Pilih hari dari tahun 2000 sampai 2099.',
      full: (limit) => `Paling banyak ${limit} hari dapat ditandai. Hapus dulu tanda yang lama.`,
      ramadan: (day) => `${day} termasuk Ramadan, jadi puasa lain tidak dapat direncanakan.`,
      eid: (day) =>
        `${day} adalah hari raya menurut kalender Anda, jadi puasa tidak dapat direncanakan.`,
    },

    marked: 'Hari yang ditandai',
    showMore: 'Tampilkan lebih banyak',
    displaced: 'Rencana batal: kini jatuh pada Ramadan atau hari raya',
    standings: {
      kept: 'Berpuasa',
      missed: 'Terlewat',
      planned: 'Direncanakan',
      off: 'Tidak puasa',
    },

    habitsTitle: 'Puasa rutin',
    habits: {
      mondayThursday: 'Senin dan Kamis',
      whiteDays: 'Ayyamul bidh',
      shawwal: 'Enam hari Syawal',
      arafah: 'Puasa Arafah',
      ashura: 'Puasa Asyura',
    },
    habitDays: {
      mondayThursday: 'Setiap pekan',
      whiteDays: 'Tanggal 13 sampai 15 tiap bulan Hijriah',
      shawwal: 'Mulai 2 Syawal. Hari yang dilewati ditambahkan di akhir.',
      arafah: '9 Zulhijah',
      ashura: '10 Muharam dan sehari sebelumnya',
    },
    habitsNote:
      'Kedua hari raya serta 11 sampai 13 Zulhijah dilewati. Ada perbedaan pendapat tentang sebagian hari tersebut.',

    isFast: { today: 'Hari ini puasa', tomorrow: 'Besok puasa' },
    isOff: { today: 'Hari ini tidak puasa', tomorrow: 'Besok tidak puasa' },
    askOff: 'Tidak puasa?',
    skip: 'Lewati',
    resume: 'Puasa besok',
    endPause: 'Akhiri jeda',
    confirm: {
      title: (day) => `Apakah Anda berpuasa qada pada ${day}?`,
      message: 'Puasa ini dihitung setelah Anda memastikannya.',
      yes: 'Ya, hitung',
      no: 'Tidak',
    },
    movedOut: {
      title: 'Tidak lagi termasuk Ramadan',
      message: (days) =>
        `Tanggal Ramadan berubah setelah Anda menandai ${days} sebagai tidak puasa. Tetap dihitung terlewat?`,
      yes: 'Hitung',
      no: 'Jangan hitung',
    },
    movedIn: {
      title: 'Kini termasuk Ramadan',
      message: (days) =>
        `Tanggal Ramadan berubah setelah Anda menandai ${days} sebagai tidak puasa. Selama tanda itu ada, tidak ada yang berbunyi untuk sahur.`,
      yes: 'Saya puasa',
    },
    owedInShaban: (day) => `Ramadan diperkirakan mulai ${day}.`,
  },

  now: {
    label: 'Sekarang',
    until: (prayer, next) => `${prayer}, sampai ${next}`,
    nextIn: (prayer) => `${prayer} dalam`,
    ramadanIn: (days, hours, minutes) => `Ramadan ${days} hari ${hours} jam ${minutes} mnt lagi`,
    firstFastIn: 'Puasa pertama dimulai dalam',
    pressing: { place: 'Periksa lokasi', eid: 'Idulfitri?', firstFast: 'Awal puasa?' },
    oddNight: 'Malam ganjil Ramadan',
    adhaGreeting: 'Selamat Iduladha',
    dua: 'Doa',
    clocks: {
      forward: { today: 'Jam telah dimajukan hari ini', tonight: 'Jam dimajukan malam ini' },
      back: { today: 'Jam telah dimundurkan hari ini', tonight: 'Jam dimundurkan malam ini' },
    },
  },
};
