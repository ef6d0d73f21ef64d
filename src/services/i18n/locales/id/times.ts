import type { times as english } from '../en/times';

export const times: ReturnType<typeof english> = {
  names: {
    fajr: 'Subuh',
    sunrise: 'Terbit',
    dhuhr: 'Zuhur',
    asr: 'Asar',
    maghrib: 'Magrib',
    isha: 'Isya',
    sehri: 'Imsak',
    imsak: 'Imsak',
    iftar: 'Berbuka',
  },

  markedEstimate: (time) => `≈${time}`,
  spokenEstimate: (time) => `${time}, perkiraan`,
  offset: (signed) => `${signed} mnt`,
  offsetOf: (name, signed) => `${name} ${signed} mnt`,
  onPhone: (time) => `${time} di ponsel Anda`,
  estimates: {
    twilight:
      '≈ Perkiraan: langit di sini tidak gelap sempurna, jadi dipakai pembagian panjang malam.',
    noShadow:
      '≈ Perkiraan: matahari di sini terlalu rendah untuk membentuk bayangan, jadi Asar diambil dari lintang terdekat yang ada bayangannya.',
    polar:
      '≈ Perkiraan: pada tanggal ini matahari tidak terbit dan terbenam di sini, jadi waktunya diambil dari lintang terdekat yang mengalami keduanya.',
  },

  otherClock: (placeZone, phoneZone) =>
    `Jadwal memakai zona ${placeZone}. Ponsel Anda memakai ${phoneZone}.`,

  today: {
    title: 'Hari Ini',
    changePlace: (name) => `${name}. Ganti lokasi`,
    fastOn: (number, day) => `Puasa ke-${number} · ${day}`,
    timeToEat: 'Sisa waktu sahur',
    sehriOver: 'Sahur usai. Berbuka dalam',
    imsakBefore: (fajr) => `Subuh pukul ${fajr}`,
    sehriEnded: 'Sahur usai',
    ramadanOf: (year) => `Ramadan ${year}`,
    beginsIn: 'Ramadan tiba dalam',
    expected: (date) => `Diperkirakan ${date}`,
    ramadanOver: (year) => `Ramadan ${year} telah usai`,
    eid: 'Selamat Idulfitri',
    eidOn: (date) => `Idulfitri jatuh pada ${date}. Tidak ada puasa pada hari raya.`,
    eidQuestion: (day) => `Sudah diumumkan bahwa ${day} Idulfitri?`,
    eidExplanation: 'Jika tidak, biarkan saja: puasa ke-30 tetap berlaku.',
    eidYes: 'Ya, Ramadan telah usai',
    nextPrayer: 'Salat berikutnya',
    prayerAt: (name, time) => `${name} ${time}`,
    timesOf: (day) => `Jadwal ${day}`,
    timetableDetail: 'Imsak dan berbuka sebulan penuh',
  },

  prayerTimes: {
    title: 'Jadwal Salat',
    previousDay: 'Hari sebelumnya',
    nextDay: 'Hari berikutnya',
    backToToday: 'Ke hari ini',
    hint: 'Ketuk salat untuk menyamakan menitnya dengan masjid Anda, atau untuk getar saja. Ketuk lonceng untuk memilih mati, senyap, atau azan. Keduanya berlaku setiap hari.',
    hintWithTable:
      'Ketuk lonceng untuk memilih mati, senyap, atau azan. Ketuk salat untuk koreksi menit atau getar saja. Keduanya berlaku setiap hari.',
    offsetLabel: (name) => `Koreksi ${name} dalam menit`,
    earlier: (name) => `${name} semenit lebih awal`,
    later: (name) => `${name} semenit lebih lambat`,
    nextOf: (name) => `${name} · Berikutnya`,
    rowLabel: (name, time) => `${name}, ${time}`,
    shortenTitle: 'Ini memperpendek puasa',
    shortenFajr:
      'Subuh yang lebih lambat juga menggeser imsak ke setelah fajar menurut hisab. Lakukan hanya untuk mengikuti jadwal yang Anda percayai.',
    shortenMaghrib:
      'Magrib yang lebih awal juga menggeser waktu berbuka ke sebelum matahari terbenam menurut hisab. Lakukan hanya untuk mengikuti jadwal yang Anda percayai.',
    shortenConfirm: 'Tetap geser',
  },
};
