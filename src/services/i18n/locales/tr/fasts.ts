import type { fasts as english } from '../en/fasts';

export const fasts: ReturnType<typeof english> = {
  fasts: {
    title: 'Oruçlarım',
    detail: 'Tutulamayan, kaza ve nafile oruçlar',
    recordNames: { days: 'işaretli oruç günleri', options: 'oruç alışkanlıkları ve sayıları' },
    days: (days) => `${days} gün`,
    owed: (count) => (count === 0 ? 'Kaza orucu yok' : `${count} kaza orucu kaldı`),
    owedParts: {
      missed: (count) => `${count} tutulamadı`,
      earlier: (count) => `${count} önceki yıllardan`,
      madeUp: (count) => `${count} kaza edildi`,
      settled: (count) => `${count} başka yolla ödendi`,
      ahead: (count) => `${count} gün daha planlandı`,
    },
    keptNote: 'İşaretlemediğiniz Ramazan günleri tutulmuş sayılır.',
    plan: 'Oruç planla',
    earlier: 'Önceki yıllardan kalan',
    wakeMe: 'Beni sahura uyandır',
    alsoPlanned: 'Ramazan dışındaki oruçlarda da',
    inBackup: 'Oruçlarım’da işaretlediğiniz günleri de gösterir.',
    earlierInvalid: (limit) => `0 ile ${limit} arasında bir tam sayı girin.`,
    settled: 'Başka yolla ödenen',
    settledLess: 'Bir orucu geri ekle',
    settledMore: 'Bir orucu düş',

    markTitle: 'Gün işaretle',
    markings: {
      off: 'Oruç yok',
      makeUp: 'Kaza orucu',
      voluntary: 'Nafile oruç',
      clear: 'İşaret yok',
    },
    first: 'İlk gün',
    last: 'Son gün',
    offEffect: 'Bu günlerde sahur veya iftar için hiçbir şey çalmaz.',
    quietBells: 'Vakit zillerini de sustur',
    bellsQuiet: 'Vakit zilleri sessiz',
    oneDay: 'Bir gün',
    runFrom: (day) => `${day} gününden başlayarak`,
    until: (day) => `Son gün ${day}`,
    otherDays: 'Başka günler',
    problems: {
      backwards: 'Son gün ilk günden önce.',
      tooLong: (limit) => `Bir seferde en çok ${limit} gün işaretleyin.`,
      outOfRange: '2000 ile 2099 arasındaki günleri seçin.',
      full: (limit) => `En çok ${limit} gün işaretlenebilir. Önce bazı eski işaretleri kaldırın.`,
      ramadan: (day) => `${day} Ramazan içinde olduğundan o güne başka oruç planlanamaz.`,
      eid: (day) => `${day} takviminize göre bayram olduğundan o güne oruç planlanamaz.`,
    },

    marked: 'İşaretli günler',
    showMore: 'Daha fazla göster',
    displaced: 'Plandan çıktı: artık Ramazan’a ya da bayrama denk geliyor',
    standings: { kept: 'Tutuldu', missed: 'Tutulamadı', planned: 'Planlandı', off: 'Oruç yok' },

    habitsTitle: 'Düzenli oruçlar',
    habits: {
      mondayThursday: 'Pazartesi ve perşembe',
      whiteDays: 'Eyyâm-ı bîz',
      shawwal: 'Şevval’de altı gün',
      arafah: 'Arefe',
      ashura: 'Aşure',
    },
    habitDays: {
      mondayThursday: 'Her hafta',
      whiteDays: 'Her hicri ayın 13, 14 ve 15’i',
      shawwal: '2 Şevval’den itibaren. Atlanan gün sona eklenir.',
      arafah: '9 Zilhicce',
      ashura: '10 Muharrem ve önceki gün',
    },
    habitsNote:
      'İki bayram ile 11–13 Zilhicce atlanır. Bu günlerin bazıları hakkında farklı görüşler vardır.',

    isFast: { today: 'Bugün oruç var', tomorrow: 'Yarın oruç var' },
    isOff: { today: 'Bugün oruç yok', tomorrow: 'Yarın oruç yok' },
    askOff: 'Oruç yok mu?',
    skip: 'Atla',
    resume: 'Yarın tut',
    endPause: 'Arayı bitir',
    confirm: {
      title: (day) => `${day} günkü kaza orucunu tuttunuz mu?`,
      message: 'Siz onaylayınca sayılır.',
      yes: 'Evet, say',
      no: 'Hayır',
    },
    movedOut: {
      title: 'Artık Ramazan içinde değil',
      message: (days) =>
        `Siz ${days} için “oruç yok” dedikten sonra Ramazan’ın tarihleri değişti. Yine de tutulamamış sayılsın mı?`,
      yes: 'Sayılsın',
      no: 'Sayılmasın',
    },
    movedIn: {
      title: 'Artık Ramazan içinde',
      message: (days) =>
        `Siz ${days} için “oruç yok” dedikten sonra Ramazan’ın tarihleri değişti. Bunu geri almadıkça sahur için hiçbir şey çalmaz.`,
      yes: 'Oruç tutuyorum',
    },
    owedInShaban: (day) => `Ramazan’ın ${day} günü başlaması bekleniyor.`,
  },

  now: {
    label: 'Şu an',
    until: (prayer, next) => `${prayer}, ${next} vaktine kadar`,
    nextIn: (prayer) => `${prayer} vaktine kalan`,
    ramadanIn: (days, hours, minutes) => `Ramazan’a ${days} gün ${hours} sa ${minutes} dk kaldı`,
    firstFastIn: 'İlk orucun başlamasına',
    pressing: { place: 'Konum doğru mu?', eid: 'Bayram mı?', firstFast: 'İlk oruç?' },
    oddNight: 'Son on gecede tek gece',
    adhaGreeting: 'Hayırlı Bayramlar',
    dua: 'Dua oku',
    clocks: {
      forward: { today: 'Saatler bugün ileri alındı', tonight: 'Saatler bu gece ileri alınıyor' },
      back: { today: 'Saatler bugün geri alındı', tonight: 'Saatler bu gece geri alınıyor' },
    },
  },
};
