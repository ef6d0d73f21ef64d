import type { timetable as english } from '../en/timetable';

export const timetable: ReturnType<typeof english> = {
  timetable: {
    title: 'Jadwal Imsakiyah',
    share: 'Bagikan jadwal',
    fast: 'Puasa',
    today: 'Hari ini',
    todayIs: (day) => `Hari ini, ${day}`,
    timeOf: (name, time) => `${name} ${time}`,
    rowLabel: (number, day, sehri, iftar) =>
      `Puasa ke-${number}, ${day}. Imsak ${sehri}. Berbuka ${iftar}.`,
    rowLabelWithImsak: (number, day, imsak, fajr, iftar) =>
      `Puasa ke-${number}, ${day}. Imsak ${imsak}. Subuh ${fajr}. Berbuka ${iftar}.`,
    estimated:
      '≈ menandai perkiraan, untuk hari ketika matahari di sini tidak mencapai sudut yang biasa.',
    moonSighting: 'Rukyat setempat bisa berbeda.',
    adjust: 'Sesuaikan',
    adjustTitle: 'Rukyat hilal',
    shortRamadan: (year) => `Ramadan ${year} berjumlah 29 hari`,
    eidOn: (day) => `Idulfitri jatuh pada ${day}`,
    copied: 'Jadwal disalin. Tempel di obrolan mana saja.',
    shareFailed: 'Jadwal tidak bisa dibagikan dari sini.',
  },

  share: {
    heading: (year, place) => `Ramadan ${year} · ${place}`,
    zone: (zone) => `Zona waktu: ${zone}`,
    method: (method) => `Metode: ${method}`,
    offsets: (list) => `Koreksi: ${list}`,
    offsetNames: {
      fajr: 'Subuh dan imsak',
      dhuhr: 'Zuhur',
      asr: 'Asar',
      maghrib: 'Magrib dan berbuka',
      isha: 'Isya',
    },
    row: (number, day, sehri, iftar) => `${number}. ${day}: ${sehri} – ${iftar}`,
    rowWithImsak: (number, day, imsak, fajr, iftar) =>
      `${number}. ${day}: ${imsak} (${fajr}) – ${iftar}`,
    columnsWithImsak: 'Imsak (Subuh) – Berbuka',
    columns: 'Imsak – Berbuka',
  },

  hijriAdjust: {
    label: 'Koreksi hari Hijriah',
    begins: (day) => `Ramadan mulai ${day}`,
    everyYear: 'Ini menggeser semua tanggal, setiap tahun.',
    beginsAsSet: (day) =>
      `Ramadan mulai ${day}, sesuai pilihan Anda. Ini menggeser tanggal lainnya, setiap tahun.`,
    less: 'Mulai Ramadan sehari lebih lambat',
    more: 'Mulai Ramadan sehari lebih awal',
  },
};
