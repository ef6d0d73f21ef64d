import type { mosque as english } from '../en/mosque';
import { methods } from './methods';

const { degrees } = methods.method;

export const mosque: ReturnType<typeof english> = {
  mosque: {
    title: 'Jadwal masjid',
    recordName: 'jadwal masjid',
    follow: 'Ikuti jadwal masjid saya',
    followDetail: 'Cocokkan dari satu hari, atau tambahkan seluruh tabel',
    inUse: 'Jadwal ini dipakai. Kekurangannya dilengkapi dengan metode di bawah.',
    intro:
      'Banyak masjid mencetak waktu yang berbeda dari semua metode. Ambil dari lembar jadwal masjid Anda.',
    match: 'Cocokkan dari satu hari',
    matchDetail: 'Ketik imsak dan waktu berbuka dari satu baris. Aplikasi mencari yang cocok.',
    import: 'Tambah seluruh tabel',
    importDetail: 'Tempel, atau pilih file CSV atau teks. Tepat hingga menitnya.',
    addDays: 'Tambah hari lain',
    name: 'Nama masjid atau tabel',
    nameMissing: 'Beri nama tabel ini, misalnya nama masjid Anda.',
    span: (days, first, last) =>
      days === 1 ? `${days} hari: ${first}` : `${days} hari: ${first} sampai ${last}`,
    lent: 'Tabel ini milik lokasi di dekat sini, dan dipakai di sini juga.',
    correctHint: 'Ketuk hari untuk membetulkan waktunya.',
    correctBlank: 'Waktu yang dikosongkan memakai hasil hisab.',
    remove: 'Hapus tabel',
    removeBody: (name, method) =>
      `Jadwal ${name} akan dihapus. Waktu dan alarm kembali mengikuti ${method}.`,

    runsOut: (name, day, method) =>
      `Jadwal ${name} hanya sampai ${day}. Setelah itu, waktu dan alarm mengikuti ${method}.`,
    dayCalculated: (name, method) =>
      `Jadwal ${name} tidak memuat tanggal ini. Waktunya dihitung dengan metode ${method}.`,
    timesCalculated: (name, list, method) =>
      `Tidak ada di jadwal ${name}, jadi dihitung dengan metode ${method}: ${list}.`,
    fastsCalculated: (_count, numbers, name, method) =>
      `Sebagian waktu untuk puasa ke-${numbers} tidak ada di jadwal ${name}, jadi dihitung dengan metode ${method}.`,
    offsetsReturn: 'Koreksi waktu yang digantikannya berlaku lagi.',
    checkMatch:
      'Waktu masjid Anda mungkin mulai berbeda dari ini. Ketik baris hari ini dari jadwalnya agar tetap sama.',
    stillRight: 'Masih sama',
  },

  tableImport: {
    paste: 'Tabel',
    chooseFile: 'Pilih file',
    fileFailed: 'File itu tidak bisa dibuka. Salin teksnya, lalu tempel di sini.',
    check: 'Periksa tabel',
    review: 'Cocokkan dengan lembar jadwal',
    legend: 'Di bawah tiap waktu tertera hasil hisabnya.',
    compared: (name, time, other) => `${name} ${time}, hasil hisab ${other}`,
    edit: 'Kembali ke teks',
    use: 'Pakai tabel ini',
    isOver: 'Semua tanggal ini sudah lewat. Periksa tahunnya, atau tambahkan tabel tahun ini.',
    missingDays: (days, first) =>
      days === 1
        ? `Ada ${days} hari yang terlewat di antara barisnya, dan akan memakai hasil hisab: ${first}.`
        : `Ada ${days} hari yang terlewat di antara barisnya, dan akan memakai hasil hisab. Yang pertama ${first}.`,
    dropsOffsets:
      'Koreksi untuk waktu-waktu ini di lokasi ini kembali ke 0, agar sama dengan yang tercetak.',
    merges: 'Baris-baris ini ditambahkan ke tabel tersimpan, menggantikan yang tanggalnya sama.',
    pasteHint: 'Satu baris per hari, beserta tanggalnya. Salin juga judul kolomnya.',
    columns: 'Kolom di jadwal Anda, dan dibaca sebagai apa. Ketuk untuk mengubahnya.',
    noHeading: 'Tanpa judul',
    iftar: 'Magrib dan berbuka',
    congregation: (prayer) => `${prayer} berjemaah`,
    otherSchool: 'Mazhab lain',
    leftOut: 'Diabaikan',
    noSehri: 'Jadwal ini tidak memuat imsak maupun awal Subuh. Keduanya akan dihisab.',
    noIftar: 'Jadwal ini tidak memuat waktu berbuka. Waktunya akan dihisab.',
    nothingLeft: 'Semua waktu diabaikan. Ketuk sebuah kolom untuk memakainya.',
    daysWithout: (name, days, first) =>
      days === 1
        ? `“${name}” tidak ada pada ${first}, dan akan dihisab.`
        : `“${name}” tidak ada pada ${days} hari, dan akan dihisab. Yang pertama: ${first}.`,
    timesLeftOut: (name, days, first) =>
      days === 1
        ? `“${name}” diabaikan pada ${first} karena tidak terbaca atau janggal.`
        : `“${name}” diabaikan pada ${days} hari karena tidak terbaca atau janggal. Yang pertama: ${first}.`,
    linesLeftOut: (lines, first) => `${lines} baris berisi waktu tidak dipakai. ${first}`,
  },

  tableProblem: {
    title: 'Tidak ada yang disimpan',
    question: 'Satu pertanyaan',
    line: (line, text) => `Baris ${line}: ${text}`,
    tooLarge: (kilobytes) => `Ukurannya lebih dari ${kilobytes} KB. Tambahkan maksimal setahun.`,
    noRoom: (limit) =>
      `Bersama hari tersimpan yang belum lewat, tabel akan berisi lebih dari ${limit} hari. Tambahkan lebih sedikit sekarang, dan sisanya nanti.`,
    tooManyDays: (days) =>
      `Satu tabel memuat maksimal ${days} hari. Tambahkan satu tahun saja setiap kali.`,
    notText:
      'Ini bukan teks biasa. Simpan tabel sebagai “CSV UTF-8”, atau salin barisnya dan tempel di sini.',
    noTimes: 'Baris waktu salat tidak ditemukan. Contoh baris: 8 Feb, 4:40, 18:18',
    noDates: 'Tanggal tidak ditemukan. Beri tiap baris tanggal dan bulan, misalnya 8 Feb.',
    badDate: 'Baris ini tidak punya tanggal yang terbaca. Tulis seperti 8 Feb 2027.',
    weekday: (day) =>
      `Nama hari di baris ini tidak cocok dengan tanggalnya, ${day}. Apakah ini jadwal tahun lain?`,
    twice: (day) => `${day} tertulis dua kali. Hapus satu baris, atau betulkan tanggalnya.`,
    badTime: (name, day) => `“${name}” pada ${day} tidak terbaca. Tulis seperti 5:10 atau 17:40.`,
    order: (name, time, day) =>
      `“${name}” pukul ${time} pada ${day} salah urutan: mendahului waktu yang seharusnya lebih awal.`,
    ragged: 'Jumlah waktu di baris ini berbeda dari baris di atasnya. Samakan kolom tiap baris.',
    hourOut: (day) =>
      `Waktu pada ${day} berselisih satu jam dari posisi matahari di sini. Periksa waktu musim panas di tabel, dan zona waktu lokasi ini.`,
    beforeSunset: (time, day, sunset) =>
      `Berbuka pukul ${time} pada ${day} mendahului terbenamnya matahari di sini, pukul ${sunset}. Periksa waktu, tanggal, dan lokasinya.`,
    far: (name, time, day) =>
      `“${name}” pukul ${time} pada ${day} tidak sesuai dengan posisi matahari di sini. Periksa waktu, kolom, dan lokasinya.`,
    jump: (name, time, day) =>
      `“${name}” pukul ${time} pada ${day} berbeda jauh dari hari-hari di sekitarnya. Cocokkan dengan lembar jadwal.`,
    asPrinted: 'Memang tercetak begitu',
    whichDate: 'Tanggalnya bisa dibaca lebih dari satu cara. Baris ini untuk tanggal berapa?',
    newHeadings: 'Judul kolom berubah di baris ini. Tambahkan dulu baris di atasnya, lalu sisanya.',
    tooWide: 'Baris ini memuat lebih dari satu hari. Tulis tiap hari di barisnya sendiri.',
    shortFast: (minutes, day) =>
      `Pada ${day}, imsak jatuh ${minutes} mnt setelah fajar paling akhir dari semua metode yang ada, sehingga puasanya lebih pendek. Pastikan ini bukan waktu berjemaah.`,
    firstDate: 'Jadwal ini hanya menomori harinya, tanpa tanggal. Baris ini untuk tanggal berapa?',
    whichColumn: 'Kolom ini bisa dibaca lebih dari satu cara. Kolom apa ini?',
    otherRole: 'Lainnya',
    rightTime: 'Waktu yang benar',
    rightRow: (line) => `Baris ${line} yang benar`,
    correct: 'Pakai koreksi saya',
    unchanged: 'Ubah dulu, atau abaikan.',
    datesAreRight: 'Tanggalnya sudah benar',
    leaveTimeOut: 'Abaikan waktu ini',
    leaveRowOut: 'Abaikan baris ini',
    leaveAllOut: (count) => `Abaikan semua yang meragukan (${count})`,
    changeColumn: 'Ubah atau abaikan kolomnya',
  },

  tableMatch: {
    intro:
      'Ketik waktu dari satu baris lembar jadwal. Paling tepat dengan tiga baris yang berselang beberapa pekan.',
    earlierDay: 'Hari sebelumnya',
    laterDay: 'Hari berikutnya',
    moreTimes: 'Tambah salat lainnya',
    addRow: 'Tambah satu hari lagi',
    removeRow: 'Hapus tanggal ini',
    timeMissing: 'Ketik waktu ini.',
    timeInvalid: 'Tulis seperti 5:10.',
    find: 'Cari yang cocok',
    noFit: (name) =>
      `Tidak ada metode atau sudut yang menghasilkan waktu ini: “${name}” tidak cocok. Periksa ketikan Anda, atau tambahkan seluruh tabel.`,
    fajrAngle: (angle) => `Sudut Subuh ${degrees(angle)}`,
    ishaAngle: (angle) => `Sudut Isya ${degrees(angle)}`,
    ishaInterval: (minutes) => `Isya ${minutes} mnt setelah Magrib`,
    imsak: (minutes) => `Imsak ${minutes} mnt sebelum Subuh`,
    schools: { standard: 'Asar standar, di semua lokasi', hanafi: 'Asar Hanafi, di semua lokasi' },
    within: (minutes) =>
      minutes === 0
        ? 'Hasilnya sama dengan waktu yang Anda ketik. Periksa hari-hari lainnya sebelum menyimpan.'
        : `Selisihnya paling banyak ${minutes} mnt dari waktu yang Anda ketik. Periksa hari-hari lainnya sebelum menyimpan.`,
    legend: 'Di bawah tiap waktu tertera yang Anda pakai sekarang.',
    compared: (name, time, other) => `${name} ${time}, yang dipakai sekarang ${other}`,
    use: 'Pakai jadwal ini',
    date: 'Tanggal baris',
    parts: (minutes, day) =>
      `Metode lain juga cocok. Mulai ${day} selisihnya lebih dari ${minutes} mnt, jadi dipilih yang puasanya paling panjang. Satu baris dari masa itu akan memastikannya, dan halaman Hari Ini akan memintanya.`,
  },

  shareMonth: {
    title: 'Gambar atau kalender',
    picture: 'Bagikan gambar',
    calendar: 'File kalender',
    timeWithNote: (time, note) => `${time} (${note})`,
    calendarHint: (minutes) =>
      `File kalender memuat pengingat ${minutes} mnt sebelum imsak, dan satu lagi saat berbuka. Impor ulang jika ada perubahan.`,
    saved: 'File ada di folder unduhan Anda.',
    source: (name) => `Jadwal: ${name}`,
    date: 'Tanggal',
    sehriEvent: (number) => `Imsak (puasa ke-${number})`,
    iftarEvent: (number) => `Berbuka (puasa ke-${number})`,
  },
};
