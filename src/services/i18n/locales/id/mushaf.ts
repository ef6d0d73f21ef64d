import type { mushaf as english } from '../en/mushaf';

export const mushaf: typeof english = {
  mushaf: {
    controls: 'Kontrol',
    next: 'Halaman berikutnya',
    previous: 'Halaman sebelumnya',
    pageOf: (page, count) => `Halaman ${page} dari ${count}`,
    goTo: 'Buka halaman',
    pageNumber: (count) => `Nomor halaman, 1 sampai ${count}`,
    go: 'Buka',
    noSuchPage: (count) => `Ketik angka dari 1 sampai ${count}.`,
    view: 'Baca per',
    views: { pages: 'Halaman', ayat: 'Ayat' },
    print: 'Mushaf',
    prints: {
      madinah: { title: 'Madinah', detail: '604 halaman' },
      indopak: { title: 'Indo-Pak', detail: '15 baris, 610 halaman' },
    },
    flows: 'Pada ukuran ini, ayat tiap halaman tetap sama, tetapi barisnya tidak seperti cetakan.',
    fatihahNumbers:
      'Mushaf ini tidak menomori basmalah, sehingga nomornya di sini berbeda dari rujukan.',
    credits: {
      lines: {
        title: 'DigitalKhatt',
        detail: 'Baris cetak kedua mushaf, dan teks Indo-Pak. Lisensi MIT.',
      },
      font: { title: 'Scheherazade New', detail: 'Fon Indo-Pak, oleh SIL. Lisensi SIL Open Font.' },
    },
  },
};
