import type { khatm as english } from '../en/khatm';

export const khatm: typeof english = {
  khatm: {
    title: 'Khatam',
    recordNames: { khatm: 'khatam', finished: 'khatam yang selesai' },
    start: 'Mulai khatam',
    startDetail: 'Seluruh Al-Qur’an, sampai tanggal pilihan Anda',
    lastFinished: (day) => `Terakhir khatam pada ${day}`,
    intro:
      'Baca Al-Qur’an hingga tamat, pada akhir Ramadan atau tanggal mana pun. Khatam punya posisinya sendiri, jadi tidak hilang saat Anda membaca bagian lain.',
    full: (most) => `Daftar ini memuat ${most} khatam yang selesai. Hapus satu untuk memulai lagi.`,

    continue: 'Lanjutkan khatam',
    page: (page) => `Hari ini: halaman ${page}`,
    pages: (first, last) => `Hari ini: halaman ${first} sampai ${last}`,
    left: (pages) => `${pages} halaman lagi`,
    leftUntil: (pages, reference) => `${pages} halaman lagi, sampai ${reference}`,
    leftInReader: (pages) => `Khatam: ${pages} halaman lagi hari ini`,
    read: 'Halaman hari ini sudah Anda baca.',
    late: 'Tanggalnya sudah lewat. Pilih tanggal baru.',

    setByHand: 'Atur posisi Anda',
    setByHandDetail: 'Setelah membaca mushaf cetak',
    finishBy: 'Target selesai',
    reminder: 'Pengingat khatam harian',
    notice: 'Halaman khatam Anda hari ini',
    prints: {
      madinah: 'Halaman mengikuti Mushaf Madinah.',
      indopak: 'Halaman mengikuti mushaf Indo-Pak 15 baris.',
    },
    spread: 'Hari yang terlewat dibagi ke hari yang tersisa.',

    finish: 'Saya sudah khatam',
    complete: 'Anda sudah khatam. Semoga Allah menerimanya.',
    delete: 'Hapus khatam ini',
    deleted: 'Khatam dihapus.',
    finished: 'Sudah selesai',
    begun: (day) => `Dimulai ${day}`,
    deleteFinished: (day) => `Hapus khatam yang selesai pada ${day}`,
    earlier: 'Tampilkan yang lebih lama',

    positionKept: 'Posisi khatam Anda tetap tersimpan.',
    backToIt: 'Kembali ke sana',

    startFrom: 'Mulai dari',
    readNext: 'Bacaan berikutnya',
    beginning: 'Dari awal',
    unit: 'Tentukan posisi menurut',
    units: { page: 'Halaman', juz: 'Juz', ayah: 'Ayat' },
    surah: 'Nomor surah',
    range: (most) => `Masukkan bilangan bulat dari 1 sampai ${most}.`,
    goals: { ramadan: 'Akhir Ramadan', date: 'Tanggal tertentu' },
    past: 'Pilih hari ini atau tanggal sesudahnya.',
    pace: (pages) => `Sekitar ${pages} halaman sehari, mulai hari ini`,
  },
};
