import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  backup: {
    title: 'Cadangan',
    recordName: 'catatan pemulihan terakhir',
    saveIntro: 'Satu file memuat lokasi, pengaturan, alarm, jadwal, penanda, dan hitungan Anda.',
    privacy:
      'File ini menunjukkan lokasi tersimpan Anda, yang bisa jadi rumah Anda. Simpan di tempat yang hanya bisa Anda buka.',
    save: 'Simpan cadangan',
    shareFailed: 'Cadangan tidak bisa disimpan. Kosongkan ruang penyimpanan, lalu coba lagi.',
    mayBeCleared:
      'Browser ini bisa menghapus data aplikasi saat ruangnya menipis. Pasang aplikasinya, dan simpan cadangan.',
    restoreIntro:
      'Pilih cadangan dari ponsel atau browser mana pun. Isinya ditampilkan sebelum ada yang berubah.',
    restore: 'Pulihkan cadangan',
    confirmTitle: 'Pulihkan cadangan ini?',
    savedAt: 'Disimpan',
    places: 'Lokasi',
    alsoHolds: 'Juga memuat',
    none: 'Tidak ada',
    more: (count) => `dan ${count} lainnya`,
    counted: (name, count) => `${name} (${count})`,
    keptAside: 'salinan data yang rusak',
    changesAddress: 'File ini mengubah alamat server yang dihubungi aplikasi',
    replaces: 'Semua isi aplikasi saat ini akan diganti. Anda bisa mengurungkannya.',
    confirm: 'Pulihkan',
    restored: 'Cadangan dipulihkan',
    restoredFrom: (date) => `Disimpan pada ${date}.`,
    beforeIsKept: 'Data sebelumnya tetap ada sampai Anda memilih.',
    undoEmpties: 'Aplikasi akan kosong kembali.',
    keep: 'Pertahankan',
    undoTitle: 'Urungkan pemulihan?',
    undoBody: 'Aplikasi kembali seperti sebelumnya. Perubahan Anda sejak itu akan hilang.',
    unchanged: 'Tidak ada yang diubah',
    problems: {
      tooLarge: (megabytes) =>
        `File ini terlalu besar untuk sebuah cadangan. Batasnya ${megabytes} MB.`,
      foreign:
        'File ini bukan cadangan aplikasi ini. Pilih file yang Anda simpan dari halaman ini.',
      cut: 'File ini terpotong. Salin atau unduh lagi.',
      damaged: 'File ini rusak. Coba salinan lainnya.',
      damagedRecord: (name) =>
        `File ini rusak: ${name} di dalamnya tidak terbaca. Coba salinan lainnya.`,
      newer: (release) =>
        `Cadangan ini berasal dari versi aplikasi yang lebih baru (${release}). Perbarui aplikasi, lalu coba lagi.`,
      unreadable: 'File tidak bisa dibuka. Simpan di perangkat ini, lalu pilih lagi.',
      noRoom: 'Ruang di perangkat ini tidak cukup. Kosongkan ruang penyimpanan, lalu coba lagi.',
    },
  },
};
