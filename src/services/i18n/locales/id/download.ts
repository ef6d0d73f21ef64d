import type { download as english } from '../en/download';

export const download: typeof english = {
  download: {
    underWay: 'Mengunduh, agar bisa dipakai tanpa internet…',
    needsConnection:
      'Perlu koneksi saat pertama kali dipilih. Sambungkan internet, lalu pilih lagi.',
  },
};
