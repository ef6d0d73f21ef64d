import type { devotions as english } from '../en/devotions';
import { adhkar } from './adhkar';
import { divineNames } from './divineNames';
import { duas } from './duas';
import { duaSources } from './duaSources';
import { hadith } from './hadith';
import { tasbeeh } from './tasbeeh';

export const devotions: typeof english = {
  ...duas,
  ...duaSources,
  ...adhkar,
  ...hadith,
  ...divineNames,
  ...tasbeeh,

  scriptureIn: 'en',
  shownInEnglish:
    'Terjemahan Indonesianya belum ada di aplikasi ini, jadi yang ditampilkan terjemahan Inggris.',

  absent: {
    hadith: 'Versi ini tidak memuat hadis',
    duas: 'Sebagian doa ini tidak ada di versi ini',
    recordings: 'Versi ini tidak memuat rekaman',
    howToGet:
      'Pasang rilis resmi aplikasi. Jika Anda membangunnya sendiri, jalankan “npm run content” saat ada koneksi, lalu bangun ulang.',
  },

  devotionCredits: {
    hadith: (version, urduVersion) => ({
      title: 'HadeethEnc.com',
      detail: `Hadis beserta terjemahan, derajat, dan penjelasannya, tanpa perubahan. Versi ${version}, dan ${urduVersion} untuk bahasa Urdu.`,
    }),
    duas: { title: 'Dua & Dhikr, oleh Fitrahive', detail: 'Doa dan zikir. Lisensi MIT.' },
    riyad: {
      title: 'hadith-json dari AhmedBaset',
      detail: 'Teks Arab doa Lailatulqadar, dari Riyadus Salihin',
    },
    recordings: {
      title: 'Rekaman Asmaul Husna',
      detail:
        'Mohammed Sadiq, Mirza Abid Ali Baig, dan Graphic Junction, dari Wikimedia Commons. CC BY-SA 4.0. Volumenya disetarakan.',
    },
    modelWritten: {
      title: 'Bagian yang ditulis model AI',
      detail:
        'Model AI menulis arti dan transliterasi Asmaul Husna, zikir bawaan, dan doa yang ditandai, serta semua judul doa. Model itu juga memilih doa, hadis tentang puasa, dan hadis harian.',
    },
  },
};
