import type { settings as english } from '../en/settings';
import { backup } from './backup';

export const settings: typeof english = {
  ...backup,
  language: {
    title: 'Bahasa',
    failed: 'Bahasa itu tidak bisa dimuat. Periksa koneksi, lalu muat ulang aplikasi.',
    note: 'Terjemahan aplikasi ini ditulis model AI dan belum diperiksa penutur asli. Arti hadis ditampilkan dalam bahasa Inggris.',
    digits: 'Angka',
    mealWord: 'Makan sebelum fajar',
  },

  settings: {
    title: 'Pengaturan',
    advanced: 'Lanjutan',
    asrSchool: 'Mazhab Asar',
    asrSchools: {
      standard: { title: 'Standar', detail: 'Lebih awal: Syafii, Maliki, Hambali' },
      hanafi: { title: 'Hanafi', detail: 'Lebih lambat, lazim di Asia Selatan' },
    },
    highLatRule: 'Aturan lintang tinggi',
    highLatNote: 'Hanya dipakai pada hari ketika langit tidak cukup gelap untuk Subuh atau Isya.',
    highLatRules: {
      angle: { title: 'Menurut sudut', detail: '1/60 malam untuk tiap derajat' },
      middle: { title: 'Pertengahan malam', detail: 'Subuh paling awal dan Isya paling lambat' },
      seventh: { title: 'Sepertujuh malam', detail: 'Subuh paling lambat dan Isya paling awal' },
    },
    calendar: 'Kalender Hijriah',
    calendars: {
      tabular: { title: 'Hisab urfi', detail: 'Kalender aritmetika' },
      ummAlQura: {
        title: 'Ummul Qura',
        detail: 'Arab Saudi dan banyak negara Teluk',
      },
    },
    clock24: 'Format 24 jam',
    azanSound: 'Suara azan',
    azanSounds: { full: 'Azan lengkap', short: 'Azan singkat', chime: 'Denting' },
    fullAzanOnIos: 'iPhone memutar paling lama 30 detik, jadi pengingat memakai azan singkat.',
    noRecording: 'Versi ini tidak memuat rekaman azan, jadi diganti denting.',
    preview: (name) => `Putar ${name}`,
    stopPreview: (name) => `Hentikan ${name}`,
    previewFailed: 'Suara tidak bisa diputar.',
    search: 'Pencarian lokasi',
    searchUrl: 'Alamat layanan pencarian',
    searchUrlHint:
      'Server Nominatim mana pun. Server itu menerima apa yang Anda cari, dan posisi GPS yang dibulatkan sekitar 1 km.',
    searchUrlReset: 'Pakai alamat bawaan',
    credits: 'Sumber dan lisensi',
    creditList: {
      azan: {
        title: '“The Adhan - Muslim Call to Prayer”',
        detail: 'Oleh Aaqib Azeez, Wikimedia Commons. Azan singkat dipotong dari rekaman ini.',
      },
      azanLicence: { title: 'CC BY-SA 4.0', detail: 'Lisensi rekaman dan potongannya' },
      places: {
        title: '© Kontributor OpenStreetMap',
        detail: 'Pencarian lokasi oleh Nominatim, dan batas zona. Lisensi Open Database.',
      },
      towns: {
        title: 'GeoNames, SimpleMaps, country-coder',
        detail: 'Kota, dipangkas dan ditambah namanya: CC BY 4.0. Perbatasan: lisensi ISC.',
      },
      cldr: { title: 'Unicode CLDR', detail: 'Negara, pekan, dan bentuk jamak. Lisensi Unicode.' },
      magnetism: { title: 'World Magnetic Model', detail: 'Utara sejati, melalui magvar' },
      sun: { title: 'Astronomy Engine', detail: 'Posisi matahari. Lisensi MIT.' },
      zones: { title: 'Basis data zona waktu IANA', detail: 'Aturan jam, melalui Moment Timezone' },
      icons: { title: 'Ionicons', detail: 'Ikon. Lisensi MIT.' },
    },
    version: (app, zones) => `Versi ${app} · aturan zona ${zones}`,
  },
};
