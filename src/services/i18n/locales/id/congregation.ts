import type { congregation as english } from '../en/congregation';

export const congregation: ReturnType<typeof english> = {
  congregation: {
    title: 'Waktu berjemaah',
    detail: 'Lima waktu, Jumat, tarawih, dan Id',
    names: { jumuah: 'Jumat', tarawih: 'Tarawih', eid: 'Salat Id' },
    line: (times) => `Iqamah ${times}`,
    inDoubt: 'belum pasti',
    intro:
      'Ketik jam, misalnya 5:45, atau menit setelah masuk waktu, misalnya 15. Ini tidak menggeser imsak, berbuka, atau azan.',
    daily: 'Setiap hari',
    weekly: 'Jumat dan Ramadan',
    after: (minutes) => `${minutes} menit setelah masuk waktu`,
    afterSunrise: (minutes) => `${minutes} menit setelah matahari terbit`,
    inTable: 'Waktu ini ada di tabel.',
    invalid: (most) => `Tulis jam seperti 5:45, atau menit seperti 15, hingga +${most}.`,
    early: (name, time, day) => `“${name}” pukul ${time} jatuh sebelum waktunya masuk pada ${day}.`,
    late: (name, time, day) => `“${name}” pukul ${time} jatuh setelah waktunya habis pada ${day}.`,
    ask: 'Isi waktu yang baru',
    checkClocks: 'Periksa waktu berjemaah Anda',
    checkFields: (names) => `Perbaiki waktu ini: ${names}.`,
    tableAsks: (names) => `Tabel punya waktunya sendiri untuk: ${names}. Mana yang dipakai?`,
    useTyped: 'Waktu saya, mulai hari ini',
    useTable: 'Waktu tabel, dan waktu saya di hari lain',
    dayHint: 'Jika kosong, mengikuti waktu berjemaah yang Anda ketik, bila ada.',
    atMosque: 'Di masjid',
    atMosqueDetail: 'Mengikuti waktu berjemaah. Pada hari tanpa waktu itu, alarm ini tidak ada.',
    noAlarm: 'Waktu berjemaahnya tidak diketahui, jadi alarm tidak akan berbunyi.',
    noAlarmOn: (day) => `Waktu berjemaah ini tidak ada pada ${day}, jadi alarm tidak berbunyi.`,
  },

  mosqueLink: {
    share: 'Bagikan masjid saya',
    shareDetail: 'Satu tautan, atau kode QR-nya, untuk semua keluarga',
    send: 'Bagikan tautan',
    code: 'Kode QR tautan',
    holds: (town) =>
      `Isinya nama masjid, kota (${town}), zona waktu, metode, dan jadwalnya. Posisi dan pengaturan Anda tidak ikut.`,
    noOffsets: 'Koreksi waktu Anda sendiri tidak ikut dalam tautan.',
    noCode: 'Tautan ini terlalu panjang untuk kode QR.',
    nothing: 'Tambahkan dulu tabel masjid Anda atau waktu berjemaahnya.',
    message: (name, app) =>
      `Jadwal salat ${name}. Buka tautan ini, atau tempel pesan ini di ${app}:`,
    copied: 'Tautan disalin. Tempelkan ke sebuah pesan.',
    shareFailed: 'Gagal dibagikan. Coba lagi.',

    open: 'Buka tautan masjid',
    paste: 'Tautan, atau pesan yang memuatnya',
    orLink: 'Atau tempel tautan masjid Anda.',
    preview: 'Lihat jadwalnya',
    title: 'Jadwal masjid Anda',
    problems: {
      none: 'Tidak ada tautan masjid dalam teks ini. Salin seluruh pesannya.',
      cut: 'Tautan ini terpotong. Salin seluruhnya, atau minta lagi.',
      altered: 'Tautan ini telah diubah atau rusak. Minta lagi.',
      newer: 'Tautan ini dari versi aplikasi yang lebih baru. Perbarui aplikasi, lalu buka lagi.',
    },
    tooLarge: (days, kilobytes) =>
      `Tautan ini terlalu besar: isinya lebih dari ${days} hari atau ${kilobytes} KB.`,
    addsPlace: (town) => `${town} menjadi lokasi Anda.`,
    forPlace: (place) => `Untuk lokasi Anda: ${place}.`,
    replaces: (name) => `Ini menggantikan jadwal ${name}, yang akan dihapus.`,
    changes: (days) => `Hari yang berubah: ${days}. Daftarnya ada di bawah.`,
    noChanges: 'Tidak ada hari di tabel Anda yang berubah.',
    laterSehri: (minutes, day) =>
      `Pada ${day}, imsak akan ${minutes} mnt lebih lambat daripada sekarang.`,
    earlierIftar: (minutes, day) =>
      `Pada ${day}, waktu berbuka akan ${minutes} mnt lebih awal daripada sekarang.`,
    ownStay: 'Alarm dan koreksi waktu Anda tetap.',
    wasBefore: (now, before) => `${now} (sekarang: ${before})`,
    none: 'tidak ada',
    use: 'Pakai jadwal ini',
  },

  monthSheet: {
    title: 'Jadwal bulanan',
    detail: 'Bulan apa saja, untuk dibaca, dicetak, atau dibagikan',
    calendar: 'Kalender',
    kinds: { gregorian: 'Masehi', hijri: 'Hijriah' },
    csv: 'File CSV',
    jamaah: 'Iqamah',
    partlyCalculated: (method, names) =>
      `Bila tidak ada di tabel, waktu ini dihitung dengan ${method}: ${names}.`,
    scan: (app) => `Pindai untuk memakai jadwal ini di ${app}.`,
  },
};
