import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Ramadan Prayer Time',
  back: 'Kembali',
  cancel: 'Batal',
  done: 'Selesai',
  ok: 'Oke',
  stop: 'Hentikan',
  tryAgain: 'Coba lagi',
  next: 'Lanjut',
  removed: (name) => `Dihapus: ${name}`,
  save: 'Simpan',
  undo: 'Urungkan',
  deletesTable: (name) => `Jadwal masjidnya, ${name}, ikut dihapus.`,
  leave: {
    title: 'Keluar tanpa menyimpan?',
    body: 'Yang Anda masukkan di sini akan hilang.',
    confirm: 'Keluar',
  },
  tooLong: (limit) => `Terlalu panjang: maksimal ${limit} karakter.`,
  urlInvalid: 'Masukkan alamat yang diawali https://, tanpa spasi, ? atau #.',
  list: (items) => items.join(', '),
  facts: (facts) => facts.join(' · '),
  storage: {
    recordNames: {
      settings: 'pengaturan',
      places: 'lokasi dan koreksi waktu',
      whereabouts: 'catatan perjalanan',
    },
    damaged: (list) =>
      `Sebagian ${list} yang tersimpan tidak terbaca, jadi mohon periksa. Sisanya utuh, dan salinan bagian yang rusak tetap disimpan.`,
    newer: (list) =>
      `Data ${list} Anda disimpan oleh versi aplikasi yang lebih baru, dan dibiarkan apa adanya. Perbarui aplikasi untuk memakainya. Sebelum itu, perubahan padanya tidak disimpan.`,
    saveFailed:
      'Perubahan terakhir belum tersimpan, dan akan hilang saat aplikasi ditutup. Kosongkan sebagian ruang penyimpanan.',
    unreadableTitle: 'Data tersimpan tidak bisa dibuka',
    unreadableBody:
      'Tidak ada yang diubah atau dihapus. Kosongkan sebagian ruang penyimpanan atau mulai ulang perangkat, lalu coba lagi.',
  },

  crash: {
    title: 'Terjadi kesalahan',
    body: 'Layar ini tidak bisa ditampilkan. Lokasi, pengaturan, dan alarm Anda tidak berubah.',
  },
};
