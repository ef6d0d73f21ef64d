import type { places as english } from '../en/places';

export const places: ReturnType<typeof english> = {
  noPlace: {
    title: 'Pilih lokasi',
    body: 'Waktu imsak, buka puasa, dan salat bergantung pada lokasi Anda.',
    action: 'Cari lokasi saya',
  },

  onboarding: {
    promise: 'Ketahui waktu imsak, berbuka, dan salat, serta bangun tepat waktu.',
    privacy: 'Waktu dihitung di ponsel ini. Tanpa akun, iklan, atau pelacakan.',
    gpsNote:
      'Untuk mengetahui nama kota, posisi Anda dikirim ke OpenStreetMap, dibulatkan sekitar 1 km.',
    useLocation: 'Pakai lokasi saya',
    chooseCity: 'Pilih kota',
    skip: 'Nanti saja',
    title: 'Samakan dengan masjid',
    finish: 'Lihat jadwal',
  },

  location: {
    title: 'Lokasi',
    searchLabel: 'Kota atau daerah',
    search: 'Cari',
    searching: 'Mencari…',
    attribution: 'Nama tempat dari GeoNames dan © kontributor OpenStreetMap',
    searchProblems: {
      empty: 'Ketik nama kota atau daerah.',
      noMatch:
        'Tidak ada tempat dengan nama itu. Periksa ejaan, atau coba kota terdekat yang lebih besar.',
      offline: 'Pencarian perlu koneksi — masukkan koordinat secara manual',
      unavailable: 'Pencarian tidak tersedia, coba nanti',
      badAnswer: 'Jawaban layanan pencarian tidak terbaca. Coba nanti, atau masukkan koordinat.',
    },
    useGps: 'Pakai GPS',
    locating: 'Mencari posisi Anda…',
    gpsProblems: {
      denied: 'Izin lokasi mati. Cari saja kota Anda.',
      unavailable: 'Posisi Anda tidak tersedia. Aktifkan layanan lokasi, atau cari kota Anda.',
      timeout: 'Pencarian posisi terlalu lama. Coba di dekat jendela, atau cari kota Anda.',
    },
    full: (limit) => `Sudah ada ${limit} lokasi tersimpan, jumlah maksimal. Hapus satu dahulu.`,
    enterCoordinates: 'Masukkan koordinat',
    coordinates: 'Koordinat',
    axes: { lat: 'Lintang (−90 sampai 90)', lon: 'Bujur (−180 sampai 180)' },
    axisHints: {
      lat: 'Selatan bernilai negatif. Bisa juga tempel koordinat lengkap atau tautan peta.',
      lon: 'Barat bernilai negatif.',
    },
    optionalName: 'Nama (opsional)',
    saveCoordinates: 'Pakai lokasi ini',
    coordinateProblems: {
      lat: {
        empty: 'Masukkan lintang, misalnya -6.21.',
        notANumber: 'Ini bukan angka. Tulis seperti -6.21 atau 6.21 S.',
        wrongAxis: 'Lintang memakai N (utara) atau S (selatan). E dan W untuk bujur.',
        conflictingSign: 'Tanda dan hurufnya bertentangan. Selatan bernilai negatif.',
        outOfRange: 'Lintang berada antara −90 dan 90.',
      },
      lon: {
        empty: 'Masukkan bujur, misalnya 106.85.',
        notANumber: 'Ini bukan angka. Tulis seperti 106.85 atau 0.13 W.',
        wrongAxis: 'Bujur memakai E (timur) atau W (barat). N dan S untuk lintang.',
        conflictingSign: 'Tanda dan hurufnya bertentangan. Barat bernilai negatif.',
        outOfRange: 'Bujur berada antara −180 dan 180.',
      },
    },
    pointProblems: {
      ambiguous: 'Ini bisa dibaca lebih dari satu cara. Tulis seperti -6.21, 106.85.',
      linkWithoutPosition:
        'Tautan ini tidak memuat koordinat. Buka di peta, tekan lama tempatnya, lalu salin angkanya.',
      wrongAxis: 'Posisi memerlukan satu lintang, N atau S, dan satu bujur, E atau W.',
      conflictingSign: 'Ada tanda dan huruf yang bertentangan. Selatan dan barat bernilai negatif.',
      outOfRange: 'Lintang dahulu, antara −90 dan 90, lalu bujur, antara −180 dan 180.',
    },
    nearestTown: (town, km) => `Kota terdekat: ${town}, berjarak ${km} km.`,
    farFromTowns: 'Jika bukan itu yang dimaksud, periksa urutan dan tanda minusnya.',
    near: (coordinates, town) => `${coordinates} (dekat ${town})`,
    nearTown: (town) => `Dekat ${town}`,
    districtsCredit: {
      title: 'bangladesh-geocode',
      detail: 'Distrik Bangladesh: nama dalam bahasa Bengali dan beberapa posisi. Lisensi MIT.',
    },
    whichSide:
      'Posisi ini dekat perbatasan, dan jadwal di kedua sisinya berbeda. Di sisi mana letaknya?',
    chooseSideFirst: 'Pilih salah satu sisi perbatasan di atas.',
    noTown:
      'Tidak ada kota bernama itu di aplikasi. Tekan Cari untuk mencari secara online, atau coba ejaan Inggrisnya, kota besar terdekat, atau GPS.',
    saved: 'Lokasi tersimpan',
    inUse: 'Dipakai',
    followsPhone: 'Mengikuti ponsel',
    unchecked: 'Posisi belum diperiksa',
    edit: (name) => `Ubah ${name}`,
    editTitle: 'Ubah lokasi',
    name: 'Nama',
    nameMissing: 'Masukkan nama.',
    zone: 'Zona waktu',
    clockNow: (zone, time) => `${zone}, sekarang pukul ${time}`,
    zoneSearchLabel: 'Kota, negara, atau selisih UTC',
    zoneAutomatic: 'Otomatis',
    zoneAutomaticDetail: 'Sesuai letak lokasi',
    noZone: 'Tidak ada zona yang cocok. Coba negara Anda, ibu kotanya, atau selisih seperti UTC+7.',
    delete: 'Hapus lokasi ini',
    deleteTitle: (name) => `Hapus ${name}?`,
    deleteBody: 'Anda bisa menambahkannya lagi nanti.',
    deleteActiveBody:
      'Lokasi ini sedang dipakai. Jadwal dan alarm berhenti sampai Anda memilih lokasi lain.',
    deleteConfirm: 'Hapus',
  },

  travel: {
    arrived: (method, before) =>
      `Anda berpindah tempat, jadi jadwal kini mengikuti metode setempat, ${method}, bukan lagi ${before}.`,
    undo: 'Urungkan',
    unchecked: (day, time) =>
      `Posisi Anda tidak bisa diperiksa sejak ${day}, ${time}. Jika Anda sudah berpindah tempat, jadwal ini keliru.`,
    foundIn: 'Negara dan zona waktu posisi Anda',
    carried: (method, local) =>
      `Jadwal ini mengikuti metode yang Anda pakai di tempat lain, ${method}. Metode bawaan di sini adalah ${local}.`,
    checkNow: 'Periksa sekarang',
    zoneChanged: (zone, place) =>
      `Ponsel Anda kini memakai waktu ${zone}, tetapi jadwal ini untuk ${place}.`,
    useHere: 'Pakai posisi saya',
    keepPlace: 'Tetap di lokasi ini',
  },
};
