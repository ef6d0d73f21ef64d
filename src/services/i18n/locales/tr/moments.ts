import type { moments as english } from '../en/moments';

export const moments: ReturnType<typeof english> = {
  moments: {
    iftarNow: 'İftar vakti geldi',
    nextSehri: 'Sonraki imsak',
    nightOf: (day, month) => `${day} ${month} gecesi`,
    isNext: 'Sıradaki',
    afterMidnight: 'Gece yarısından sonra',
    beforeMidnight: 'Gece yarısından önce',
    belongsTo: (day) => `${day} için`,

    firstFast: 'İlk orucunuz ne zaman?',
    firstFastOf: (year) => `Ramazan ${year} için ilk oruç`,
    whenIsAdha: 'Kurban Bayramı ne zaman?',
    firstFastWhy: 'Yaşadığınız yerdeki ilana uyun. Tarihler ve alarmlar buna göre değişir.',

    eidExpected: 'Takvime göre bekleniyor. Hilal görülmediyse bir gün daha oruç tutulur.',
    eidNo: 'Hayır, Ramazan sürüyor',
    ifFasting: (end, iftar) => `Hâlâ oruç tutuyorsanız imsak ${end}, iftar ${iftar}.`,
    ifFastingByDay: (iftar) => `Hâlâ oruç tutuyorsanız iftar ${iftar}.`,
    saidDate: (year) => `Bu tarihi yalnızca ${year} için seçtiniz.`,
    saidShort: (year) => `Ramazan ${year} için 29 gün seçtiniz.`,
    saidLong: (year) => `Ramazan ${year} için 30 gün seçtiniz.`,
    undo: 'Geri al',

    calendarOffer: {
      title: 'Ümmülkurâ takvimi kullanılsın mı?',
      why: 'Bu ülkede ilan edilen tarihlerle daha sık örtüşür.',
      dates: (name, first, eid) => `${name}: ilk oruç ${first}, bayram ${eid}`,
      dropsAdjustment: 'Hicri tarih düzeltmeniz sıfırlanır.',
      accept: 'Kullan',
      decline: 'Benimki kalsın',
    },
    friday: 'Cuma',
    lastTen: 'Son on gece',
    lastTenFrom: (day) => `Son on gece, ${day} günü iftarla başlar`,
    notPhoneClock: 'Bu vakitler telefonunuzun saatine göre değil.',
  },
};
