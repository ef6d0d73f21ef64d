import type { quran as english } from '../en/quran';

export const quran: typeof english = {
  library: {
    title: 'Pustaka',
    loading: 'Memuat',
    loadFailedTitle: 'Tidak bisa dimuat',
    loadFailed:
      'Di browser, aplikasi perlu koneksi sampai semua isinya tersimpan pada kunjungan pertama.',
  },

  bookmarks: {
    title: 'Penanda',
    detail: 'Yang sudah Anda tandai',
    recordName: 'penanda',
    add: (name) => `Tandai ${name}`,
    remove: (name) => `Hapus penanda ${name}`,
    kinds: { ayah: 'Ayat', hadith: 'Hadis', dua: 'Doa', name: 'Asma Allah' },
    absent: 'Tidak ada di versi aplikasi ini',
    emptyTitle: 'Belum ada penanda',
    empty: 'Ketuk ikon penanda pada isi Pustaka, atau tekan lama sebuah ayat, agar muncul di sini.',
    openQuran: 'Buka Al-Qur’an',
    fullTitle: 'Penanda sudah penuh',
    full: (limit) =>
      `Anda bisa menyimpan ${limit} penanda. Hapus satu di Pustaka untuk menambahkan ini.`,
  },

  quran: {
    title: 'Al-Qur’an',
    detail: 'Baca, dengarkan, dan hafalkan',
    recordNames: { reading: 'posisi bacaan', reader: 'pengaturan Al-Qur’an' },
    reference: (name, surah, ayah) => `${name} ${surah}:${ayah}`,
    ayah: (ayah) => `Ayat ${ayah}`,
    juz: (juz) => `Juz ${juz}`,
    page: (page) => `Halaman ${page}`,
    ayat: (count) => `${count} ayat`,
    meccan: 'Makkiyah',
    medinan: 'Madaniyah',

    continueReading: 'Lanjut membaca',
    startReading: 'Mulai membaca',
    earlier: 'Bacaan sebelumnya',

    lists: { label: 'Daftar menurut', surahs: 'Surah', juz: 'Juz' },
    search: 'Cari di Al-Qur’an',
    searchExample: 'Yasin, 2:255, atau kata apa saja',
    clearSearch: 'Hapus pencarian',
    found: (count) => `${count} ayat memuat kata ini`,
    similar: 'Kata yang mirip',
    beyond: {
      ayah: (last, name) => `${name} berakhir pada ayat ${last}.`,
      surah: (last) => `Surah terakhir bernomor ${last}.`,
      juz: (last) => `Juz terakhir adalah juz ${last}.`,
      page: (last) => `Halaman terakhir mushaf ini adalah ${last}.`,
    },
    nothingFound: 'Tidak ada hasil. Kurangi kata, atau coba nama surah atau nomor seperti 2:255.',

    positionKept: 'Posisi bacaan Anda tetap tersimpan.',
    readFromHere: 'Lanjutkan dari sini',
    prostration: 'Ayat sajdah',
    prostrationNote: 'Mazhab berbeda pendapat tentang beberapa di antaranya.',
    nextSurah: (name) => `Berikutnya: ${name}`,
    previousSurah: (name) => `Sebelumnya: ${name}`,
    startAgain: 'Mulai dari awal',
    run: (first, last) => `Ayat ${first} sampai ${last}, diterjemahkan bersama`,
    inRun: (first) => `Diterjemahkan bersama ayat ${first} di atas.`,
    shareAyah: (reference) => `Bagikan ${reference}`,
    sharedReference: (name, surah, ayah) => `QS ${name} ${surah}:${ayah}`,
    translatedBy: (translator) => `Terjemahan: ${translator}`,
    runTranslatedBy: (first, last, translator) =>
      `Terjemahan ayat ${first} sampai ${last}: ${translator}`,
    copied: 'Ayat disalin. Tempel di obrolan mana saja.',
    shareFailed: 'Ayat tidak bisa dibagikan dari sini.',

    memorise: 'Sembunyikan ayat untuk menghafal',
    stopMemorising: 'Tampilkan semua ayat',
    tapToShow: 'Lafalkan, lalu ketuk untuk cek',
    show: (reference) => `Tampilkan ${reference}`,
    hide: (reference) => `Sembunyikan ${reference}`,

    display: 'Teks dan terjemahan',
    textSize: 'Ukuran teks',
    smaller: 'Perkecil teks',
    larger: 'Perbesar teks',
    transliteration: 'Teks Latin',
    translation: 'Terjemahan',
    translations: {
      en: { title: 'English', detail: 'Saheeh International' },
      ur: { title: 'اردو', detail: 'Abul A’la Maududi' },
      id: { title: 'Bahasa Indonesia', detail: 'Kementerian Agama RI' },
      tr: { title: 'Türkçe', detail: 'Diyanet İşleri' },
      bn: { title: 'বাংলা', detail: 'Muhiuddin Khan' },
      fr: { title: 'Français', detail: 'Muhammad Hamidullah' },
    },
    footnotes: 'Catatan kaki',
    footnotesOf: (ayah) => `Catatan kaki ayat ${ayah}`,
    noTranslation: 'Arab saja',

    credits: {
      text: {
        title: 'Tanzil',
        detail: 'Teks Usmani tanpa perubahan, melalui QUL dari Tarteel, dan transliterasinya',
      },
      published: (publisher, version) => `Dari ${publisher}, versi ${version}, tanpa perubahan`,
      copied: (publisher) => `Dari ${publisher}, sebagaimana disalin Quran JSON`,
      surahNames: {
        title: 'Nama surah dan artinya',
        detail: 'Ditulis model AI untuk setiap bahasa',
      },
      collection: {
        title: 'Quran JSON',
        detail:
          'Transliterasi dan sebagian terjemahan, dihimpun oleh Risan Bagja Pradana. CC BY-SA 4.0. Terjemahan dari Tanzil hanya untuk penggunaan nonkomersial.',
      },
      outline: { title: 'Quran Meta', detail: 'Juz, halaman, dan ayat sajdah. Lisensi MIT.' },
      fonts: { title: 'Amiri Quran dan Noto Naskh Arabic', detail: 'Lisensi SIL Open Font' },
      recitation: { title: 'Islamic Network', detail: 'Menyediakan streaming murotal' },
    },
  },

  recitation: {
    title: 'Murotal',
    listen: 'Dengarkan',
    listenFrom: (reference) => `Dengarkan dari ${reference}`,
    pause: 'Jeda',
    resume: 'Putar',
    options: 'Qari dan pengulangan',
    reciter: 'Qari',
    reciters: {
      alafasy: 'Misyari Al-Afasi',
      husary: 'Mahmud Khalil Al-Husari',
      mahermuaiqly: 'Mahir Al-Muaiqly',
      hudhaify: 'Ali Al-Hudzaifi',
    },
    repeat: 'Ulangi',
    repeatModes: { off: 'Mati', ayah: 'Tiap ayat', range: 'Rentang' },
    times: 'Kali',
    fewer: 'Kurangi ulangan',
    more: 'Tambah ulangan',
    endless: 'Sampai dihentikan',
    round: (round, times) => `${round} dari ${times}`,
    from: 'Dari ayat',
    to: 'Sampai ayat',
    earlierStart: 'Mulai dari ayat sebelumnya',
    laterStart: 'Mulai dari ayat berikutnya',
    earlierEnd: 'Akhiri di ayat sebelumnya',
    laterEnd: 'Akhiri di ayat berikutnya',
    consentTitle: 'Murotal memakai internet',
    consent: (host) =>
      `Murotal diputar dari ${host}, yang bisa melihat alamat IP Anda, qari, dan tiap ayat yang Anda putar. Satu jam memakai sekitar 30 MB. Isi Pustaka lainnya tidak memakai internet.`,
    problems: {
      offline:
        'Ayat ini belum diunduh untuk qari ini, jadi perlu koneksi. Layanan murotal tidak bisa dihubungi.',
      slow: 'Murotal terlalu lama dimuat. Coba lagi dengan koneksi yang lebih baik.',
      missing: 'Layanan tidak punya rekaman ayat ini dari qari ini. Pilih qari lain.',
      refused: 'Layanan murotal menolak permintaan. Coba lagi nanti.',
      unplayable: 'Rekaman tidak bisa diputar. Coba lagi, atau pilih qari lain.',
    },
    url: 'Alamat layanan murotal',
    urlHint:
      'Server apa pun yang susunannya seperti Islamic Network. Server itu menerima nama qari dan tiap ayat yang Anda putar.',
  },
};
