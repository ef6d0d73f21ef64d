import type { alarms as english } from '../en/alarms';
import { editAlarm } from './editAlarm';

export const alarms: ReturnType<typeof english> = {
  ...editAlarm,

  snooze: 'Tunda',

  alarmLine: {
    off: 'Alarm sahur mati',
    next: (day, time) => `Alarm sahur ${day} ${time}`,
    again: (time) => `Alarm berbunyi lagi pukul ${time}`,
    failed: 'Sebagian alarm gagal dipasang',
    blocked: {
      unasked: 'Alarm tidak akan berbunyi: izinkan notifikasi',
      denied: 'Alarm tidak akan berbunyi: notifikasi mati',
      soundOff: 'Alarm tidak akan bersuara: suara mati',
      channel: 'Ada alarm yang dibisukan di setelan sistem',
      inexact: 'Alarm bisa terlambat: izinkan alarm tepat waktu',
      battery: 'Penghemat baterai bisa menghentikan alarm',
    },
  },

  alarms: {
    title: 'Alarm',
    recordNames: {
      bells: 'lonceng salat',
      alarms: 'alarm',
      alarmOptions: 'opsi alarm',
      rings: 'riwayat alarm',
    },
    sehri: 'Alarm sahur',
    next: {
      off: (day, time) => `Mati. Jika aktif, berbunyi ${day} ${time}.`,
      set: (day, time) => `Berbunyi ${day} ${time}`,
      waiting: (day, time) => `Untuk ${day} ${time}, dipasang menjelang waktunya`,
    },
    cannot: {
      forbidden: 'Aktif, tetapi tidak bisa berbunyi sebelum notifikasi diizinkan.',
      muted: 'Aktif, tetapi dibisukan di setelan sistem.',
      unset: 'Aktif, tetapi belum diterima sistem.',
    },
    needsPlace: 'Alarm baru bisa berbunyi setelah Anda memilih lokasi.',
    sehriRings: (day, time, end) => `Berbunyi ${day} ${time} · imsak ${end}`,
    lead: 'Menit sebelum imsak',
    leadLess: 'Bunyikan lima menit lebih lambat',
    leadMore: 'Bunyikan lima menit lebih awal',
    onlyInRamadan: 'Hanya pada hari puasa saya',
    onlyInRamadanOn:
      'Alarm sahur dan pengingat buka berlaku untuk Ramadan dan puasa yang Anda rencanakan.',
    onlyInRamadanOff:
      'Selama opsi ini mati, alarm sahur dan pengingat buka berlaku sepanjang tahun.',
    onlySehriInRamadan:
      'Alarm sahur hanya untuk hari puasa Anda. Pengingat buka berlaku sepanjang tahun.',
    inCase: 'Untuk berjaga-jaga jika Anda berpuasa',
    ringsAgain: 'Ulangi sampai saya bangun',
    ringsAgainDetail: 'Hingga empat kali lagi, tiap enam menit, sampai Anda mengetuk Hentikan.',
    imUp: 'Sudah bangun',
    open: 'Lihat',
    iftar: 'Pengingat buka',
    yours: 'Alarm Anda',
    add: 'Tambah alarm',
    addDetail: 'Untuk mulai memasak, peringatan terakhir, atau salat apa pun',
    switchLabel: (label) => `${label}, aktif atau mati`,
    reminders: 'Pengingat',
    hadith: 'Hadis harian',
    reminderTime: 'Pukul',
    everyAzan: 'Azan untuk lima waktu',
    someBells: 'Sebagian lonceng aktif, sesuai pilihan Anda di Jadwal Salat.',
    bellsHint: 'Untuk memilih per salat, gunakan lonceng di Jadwal Salat.',
    bells: { off: 'Mati', notify: 'Senyap', vibrate: 'Getar', azan: 'Azan' },
    bellLabel: (name, mode) => `Pengingat ${name}: ${mode}`,
    check: 'Pastikan',
    nothingSet: 'Belum ada yang terpasang',
    noneCanRing: 'Tidak ada yang bisa berbunyi sebelum notifikasi diizinkan',
    setUntil: (day) => `Terpasang sampai ${day}`,
    sehriSetUntil: (day) => `Alarm sahur terpasang sampai ${day}`,
    pendingTitle: 'Alarm mendatang',
    pendingNext: (day, time) => `Berikutnya: ${day} ${time}`,
    pendingIntro: 'Inilah alarm yang menurut sistem sudah terpasang.',
    pendingEmpty: 'Belum ada yang terpasang. Aktifkan alarm atau lonceng salat.',
    pendingRepeat: (what) => `${what}, diulang kecuali Anda hentikan`,
    pendingRepeats: (times) => `Kecuali Anda hentikan, diulang pukul ${times}`,
    test: 'Uji bunyi dalam 10 detik',
    testSet: 'Alarm uji berbunyi 10 detik lagi, sama seperti alarm sahur nanti.',
    testProblems: {
      forbidden: 'Alarm uji tidak bisa berbunyi sebelum notifikasi diizinkan.',
      failed: 'Sistem menolak alarm uji.',
    },
    failed: 'Tidak semua alarm diterima sistem. Yang diterima ada di Alarm mendatang.',
    systemNotes: {
      android:
        'Alarm sahur memakai volume alarm. Bunyinya hingga 5 menit, tetapi bisa terhenti jika panel notifikasi dibuka atau ada notifikasi aplikasi lain. Jika tidak ditanggapi, alarm berbunyi lagi. Pengingat lain mengikuti volume notifikasi.\nSetelah ponsel dimulai ulang, tidak ada yang berbunyi sampai Anda membuka kuncinya sekali.',
      ios: 'iPhone dalam mode hening tidak berbunyi: matikan mode hening sebelum tidur. Tiap bunyi berlangsung setengah menit.\nBuka aplikasi saat diingatkan, dan setelah berpindah zona waktu.',
      browser:
        'Di browser, alarm hanya berbunyi selama tab ini terbuka dan perangkat tidak dalam mode tidur. Ketuk halaman sekali setelah dimuat; jika tidak, browser bisa membisukannya.',
    },
    powerManager:
      'Ponsel ini punya pengelola baterai sendiri yang bisa menghentikan alarm. Di sana, izinkan aplikasi ini mulai otomatis.',
    openSettings: 'Buka setelan',
    settingsFailed: 'Setelan tidak terbuka. Cari aplikasi ini di Setelan ponsel.',
    allow: 'Izinkan notifikasi',
    browserRemedy: 'Izinkan di setelan situs ini, di samping bilah alamat.',
    obstacles: {
      unasked:
        'Alarm memerlukan izin notifikasi dari Anda. Sebelum diizinkan, tidak ada yang bisa berbunyi.',
      denied: 'Notifikasi aplikasi ini mati, jadi tidak ada alarm yang bisa berbunyi.',
      soundOff: 'Suara notifikasi aplikasi ini mati, jadi alarm tidak akan bersuara.',
      inexact:
        '“Alarm & pengingat” tidak diizinkan untuk aplikasi ini, jadi alarm bisa terlambat hingga satu jam.',
      battery:
        'Pengoptimalan baterai aktif untuk aplikasi ini, dan sebagian ponsel menghentikan alarmnya. Pilih “Jangan optimalkan” atau “Tidak dibatasi”.',
    },
    channelBlocked: (channel) => `Notifikasi “${channel}” mati atau senyap di setelan sistem.`,
  },

  alarmQuestions: {
    before: {
      title: 'Mau dibangunkan sahur?',
      message: (minutes) =>
        `Alarm bisa berbunyi ${minutes} menit sebelum imsak, setiap hari puasa Ramadan.`,
      yes: 'Aktifkan',
      no: 'Tidak usah',
    },
    after: {
      title: 'Hentikan sampai Ramadan depan?',
      message: 'Alarm sahur dan buka puasa Anda berlaku setiap hari sepanjang tahun.',
      yes: 'Hentikan',
      no: 'Tetap bunyikan',
    },
    afterWithPlans: { title: 'Bunyikan hanya pada hari puasa Anda?', yes: 'Hari puasa saja' },
  },

  quiet: {
    title: 'Senyap sampai…',
    detail: 'Jeda lonceng dan alarm buatan Anda',
    explanation:
      'Lonceng dan alarm buatan Anda dijeda, lalu aktif lagi sendiri. Alarm sahur dan pengingat buka tidak ikut dijeda.',
    noWakeUp: 'Alarm sahur mati, jadi tidak ada yang membangunkan Anda untuk sahur selama jeda.',
    hours: (hours) => `Selama ${hours} jam`,
    days: 'Atau beberapa hari',
    fewerDays: 'Aktifkan sehari lebih awal',
    moreDays: 'Aktifkan sehari lebih lambat',
    resumesOn: (day) => `Berbunyi lagi pada ${day}`,
    until: (day, time) => `Senyap sampai ${day} ${time}`,
    untilDay: (day) => `Senyap hingga awal ${day}`,
    paused: 'Lonceng dan alarm buatan Anda',
    resume: 'Bunyikan',
  },

  fajrAzan: {
    detail: 'Azan khusus, sekitar empat menit',
    credit: {
      title: 'Azan Subuh, Islamic Center Malmö',
      detail: 'Dari Wikimedia Commons, disunting: bagian akhirnya dipotong. CC BY 3.0.',
    },
  },

  eventReminders: {
    title: 'Pengingat hari besar',
    count: (amount) => (amount === 0 ? 'Semua mati' : `${amount} aktif`),
    intro:
      'Semuanya berbunyi pukul 10 pagi. Untuk malam istimewa dan awal Ramadan, harinya dihitung mundur dari petang dimulainya.',
    remindMe: 'Ingatkan saya',
    daysBefore: 'Berapa hari sebelumnya',
    later: 'Ingatkan sehari lebih lambat',
    earlier: 'Ingatkan sehari lebih awal',
  },

  channels: {
    sehri: 'Alarm sahur',
    fajr: 'Azan Subuh',
    full: 'Azan lengkap',
    short: 'Azan singkat',
    chime: 'Denting',
    vibrate: 'Getar saja',
    silent: 'Waktu salat tanpa suara',
  },

  notice: {
    sehri: (time) => `Imsak pukul ${time}`,
    sehriIf: (time) => `Jika Anda berpuasa hari ini, imsak pukul ${time}`,
    iftarIf: (time) => `Jika Anda berpuasa hari ini, berbuka pukul ${time}`,
    notYetIftar: (time) => `Waktu berbuka baru tiba pukul ${time}`,
    ifRamadan: 'Jika masih Ramadan',
    event: (name, time) => `${name} pukul ${time}`,
    reminder: (day) => `Buka aplikasi agar alarm tetap berbunyi setelah ${day}`,
    lapsed: 'Alarm mungkin sudah berhenti. Buka aplikasi untuk memasangnya lagi',
    hadith: 'Hadis hari ini',
    nightBegins: (day) => `Diperkirakan mulai saat Magrib pada ${day}`,
    expected: (day) => `Diperkirakan pada ${day}`,
    noSnooze: 'Waktu terlalu sempit untuk menunda. Alarm tidak akan berbunyi lagi.',
    otherClock: (place, time) => `${place} (${time} di ponsel Anda)`,
    test: (time) => `Alarm uji pukul ${time}`,
    testBody: 'Beginilah bunyi alarm sahur.',
  },
};
