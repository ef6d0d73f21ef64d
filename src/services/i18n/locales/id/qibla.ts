import type { qibla as english } from '../en/qibla';

const grouped = (whole: number) => String(whole).replace(/\B(?=(\d{3})+$)/g, '.');

export const qibla: typeof english = {
  qibla: {
    title: 'Kiblat',
    detail: 'Arah salat',
    from: (place) => `Dari ${place}`,
    bearing: 'Dari utara sejati',
    degrees: (degrees) => `${degrees}°`,
    distance: 'Ke Ka’bah',
    km: (km) => `${grouped(km)} km`,
    underOneKm: 'Di bawah 1 km',
    points: ['U', 'T', 'S', 'B'],
    dial: (degrees) => `Kompas. Kiblat berada ${degrees}° searah jarum jam dari utara sejati.`,

    turnLeft: (degrees) => `Putar ${degrees}° ke kiri`,
    turnRight: (degrees) => `Putar ${degrees}° ke kanan`,
    facing: 'Menghadap kiblat',
    starting: 'Mencari utara…',
    northUp: 'Utara ada di atas',
    noNeedle: {
      absent:
        'Perangkat ini tidak punya kompas, jadi piringannya tidak berputar. Gunakan matahari atau peta.',
      silent:
        'Kompas belum memberi arah, jadi piringannya tidak berputar. Gerakkan ponsel sedikit, dan pastikan layanan lokasi aktif.',
      invalid:
        'Kompas kehilangan arah utara, jadi piringannya tidak berputar. Jauhi logam dan magnet, lalu ayunkan ponsel membentuk angka delapan.',
      weakField:
        'Kompas tidak berfungsi sedekat ini dengan kutub magnet, jadi piringannya tidak berputar. Gunakan matahari atau peta.',
    },
    allowCompass: 'Izinkan kompas',
    rough: (degrees) =>
      `Kompas bisa meleset lebih dari ${degrees}°. Jauhi logam dan magnet, lalu ayunkan ponsel membentuk angka delapan.`,
    calibrate:
      'Pegang ponsel mendatar, jauh dari logam dan magnet. Untuk kalibrasi, ayunkan membentuk angka delapan.',

    sunNow: {
      left: (degrees) => `Hadap matahari, lalu putar ${degrees}° ke kiri`,
      right: (degrees) => `Hadap matahari, lalu putar ${degrees}° ke kanan`,
      ahead: 'Kiblat tepat searah matahari',
    },
    sunLater: {
      left: (degrees, day, time) =>
        `Pukul ${time} ${day}, hadap matahari, lalu putar ${degrees}° ke kiri`,
      right: (degrees, day, time) =>
        `Pukul ${time} ${day}, hadap matahari, lalu putar ${degrees}° ke kanan`,
      ahead: (day, time) => `Pukul ${time} ${day}, kiblat tepat searah matahari`,
    },
    sunWhy: 'Di dalam ruangan, kompas sering keliru. Jangan menatap matahari secara langsung.',
    noSun: 'Matahari tidak terbit di sini hari ini',
    noSunWhy: 'Cocokkan saja kompas dengan peta.',

    elsewhereTitle: 'Sepertinya Anda di tempat lain',
    elsewhereByClock: (place) =>
      `Ini arah kiblat dari ${place}, tetapi ponsel Anda memakai zona waktu lain.`,
    elsewhereByPosition: (place, km) =>
      `Ini arah kiblat dari ${place}, tetapi ponsel Anda berada ${grouped(km)} km dari sana.`,
    changePlace: 'Ganti lokasi',

    atKaaba: 'Anda di dekat Ka’bah',
    atKaabaWhy:
      'Sedekat ini, arah berubah dari satu jalan ke jalan lain, dan jarum bisa salah menunjuk. Menghadaplah ke Masjidilharam, atau ikuti masjid terdekat.',
    nearKaaba:
      'Anda di dekat Ka’bah, sehingga arah berbeda di tiap bagian kota. Cocokkan dengan masjid terdekat.',

    noPlaceTitle: 'Pilih kota Anda',
    noPlaceBody: 'Arah Ka’bah bergantung pada lokasi Anda.',
    noPlaceAction: 'Pilih kota',
  },
};
