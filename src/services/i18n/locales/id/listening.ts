import type { listening as english } from '../en/listening';

export const listening: typeof english = {
  listening: {
    rangeFrom: (reference) => `Ulangi dari ${reference} saja`,
  },

  downloads: {
    title: 'Unduhan',
    detail: 'Murotal yang bisa diputar tanpa koneksi',
    recordName: 'daftar unduhan',
    offer: 'Unduh untuk didengar offline',
    all: 'Semua unduhan',
    wholeQuran: 'Seluruh Al-Qur’an',
    megabytes: (count) => `${count} MB`,
    about: (size) => `Sekitar ${size}`,
    inAll: (size) => `${size} di perangkat ini`,
    start: (size) => `Unduh sekitar ${size}`,
    download: 'Unduh',
    note: 'Unduhan berjalan selama aplikasi terbuka, juga dengan data seluler. Jika terputus, unduhan dilanjutkan sendiri.',
    alreadyStored: 'Semuanya sudah ada di perangkat Anda.',
    noRoom: (needed, free) =>
      `Perlu sekitar ${needed}, sedangkan ruang yang ada ${free}. Kosongkan sebagian ruang, atau pilih yang lebih kecil.`,
    progress: (have, total) => `Ayat: ${have} dari ${total}`,
    states: {
      underWay: 'Mengunduh',
      waiting: 'Akan dicoba lagi',
      paused: 'Dijeda',
      stopped: 'Terhenti',
      complete: 'Sudah diunduh',
    },
    pause: (name) => `Jeda unduhan ${name}`,
    resume: (name) => `Lanjutkan unduhan ${name}`,
    deleteOne: (name) => `Hapus rekaman: ${name}`,
    delete: 'Hapus',
    frees: (size) => `Ini mengosongkan ${size}. Yang diperlukan unduhan lain tetap disimpan.`,
    deleteFailed: 'Sebagian rekaman tidak bisa dihapus. Coba lagi.',
    emptyTitle: 'Belum ada unduhan',
    empty:
      'Untuk mendengarkan tanpa koneksi, buka surah, ketuk tombol di samping Dengarkan, lalu pilih Unduh.',
    consentTitle: 'Mengunduh memakai internet',
    consent: (host) =>
      `Murotal berasal dari ${host}, yang bisa melihat alamat IP Anda, qari, dan tiap ayat yang Anda unduh atau putar secara online. Isi Pustaka lainnya tidak memakai internet.`,
    problems: {
      offline: 'Layanan murotal tidak bisa dihubungi. Unduhan dilanjutkan begitu ada koneksi.',
      slow: 'Koneksi sedang terlalu lambat. Unduhan dilanjutkan saat koneksi membaik.',
      missing: 'Layanan tidak punya rekaman sebagian ayat ini dari qari ini. Sisanya bisa diputar.',
      refused: 'Layanan murotal menolak permintaan.',
      damaged:
        'Yang diterima bukan rekaman utuh, jadi tidak disimpan. Jika jaringan ini punya halaman masuk, masuklah dulu.',
      blocked:
        'Layanan ini tidak mengizinkan browser menyimpan rekamannya. Anda tetap bisa mendengarkan secara online.',
      full: 'Tidak ada ruang lagi. Yang sudah diunduh tetap tersimpan. Kosongkan sebagian ruang, lalu lanjutkan.',
    },
  },
};
