import type { alarms as english } from '../en/alarms';
import { editAlarm } from './editAlarm';

export const alarms: ReturnType<typeof english> = {
  ...editAlarm,

  snooze: 'Ertele',

  alarmLine: {
    off: 'Sahur alarmı kapalı',
    next: (day, time) => `Sahur alarmı ${day} ${time}`,
    again: (time) => `Alarm yeniden çalacak: ${time}`,
    failed: 'Bazı alarmlar kurulamadı',
    blocked: {
      unasked: 'Alarmlar çalmayacak: bildirimlere izin verin',
      denied: 'Alarmlar çalmayacak: bildirimler kapalı',
      soundOff: 'Alarmlar sessiz kalacak: sesler kapalı',
      channel: 'Bir alarm sistem ayarlarında sessizde',
      inexact: 'Alarmlar gecikebilir: tam vaktinde alarma izin verin',
      battery: 'Pil tasarrufu alarmları durdurabilir',
    },
  },

  alarms: {
    title: 'Alarmlar',
    recordNames: {
      bells: 'vakit zilleri',
      alarms: 'alarmlar',
      alarmOptions: 'alarm seçenekleri',
      rings: 'alarm geçmişi',
    },
    sehri: 'Sahur alarmı',
    next: {
      off: (day, time) => `Kapalı. Açılırsa çalacağı zaman: ${day} ${time}.`,
      set: (day, time) => `Çalacak: ${day} ${time}`,
      waiting: (day, time) => `Zamanı ${day} ${time}; vakit yaklaşınca kurulur`,
    },
    cannot: {
      forbidden: 'Açık, ancak bildirimlere izin verilmeden çalamaz.',
      muted: 'Açık, ancak sistem ayarlarında sessizde.',
      unset: 'Açık, ancak sistem kabul etmedi.',
    },
    needsPlace: 'Çalabilmesi için önce konum seçin.',
    sehriRings: (day, time, end) => `Çalacak: ${day} ${time} · imsak ${end}`,
    lead: 'İmsakten kaç dakika önce',
    leadLess: 'Beş dakika daha geç çal',
    leadMore: 'Beş dakika daha erken çal',
    onlyInRamadan: 'Yalnızca oruç günlerimde',
    onlyInRamadanOn: 'Sahur alarmı ve iftar uyarısı Ramazan ve planladığınız oruçlar içindir.',
    onlyInRamadanOff: 'Bu kapalıyken sahur alarmı ve iftar uyarısı yıl boyu geçerlidir.',
    onlySehriInRamadan:
      'Sahur alarmı yalnızca oruç günleriniz içindir. İftar uyarısı yıl boyu geçerlidir.',
    inCase: 'Oruç tutma ihtimalinize karşı',
    ringsAgain: 'Uyanana kadar tekrar çal',
    ringsAgainDetail: 'Durdur’a dokunana kadar, altı dakika arayla en çok dört kez daha.',
    imUp: 'Uyandım',
    open: 'Aç',
    iftar: 'İftar uyarısı',
    yours: 'Alarmlarınız',
    add: 'Alarm ekle',
    addDetail: 'Yemek hazırlığı, son uyarı ya da herhangi bir namaz için',
    switchLabel: (label) => `${label}, açık veya kapalı`,
    reminders: 'Hatırlatıcılar',
    hadith: 'Günlük hadis',
    reminderTime: 'Saat',
    everyAzan: 'Beş vakitte ezan',
    someBells: 'Vakitler sayfasında seçtiğiniz bazı ziller açık.',
    bellsHint: 'Vakit vakit seçmek için Vakitler sayfasındaki zilleri kullanın.',
    bells: { off: 'Kapalı', notify: 'Sessiz', vibrate: 'Titreşim', azan: 'Ezan' },
    bellLabel: (name, mode) => `${name} uyarısı: ${mode}`,
    check: 'Emin olun',
    nothingSet: 'Kurulu alarm yok',
    noneCanRing: 'Bildirimlere izin verilmeden hiçbiri çalamaz',
    setUntil: (day) => `Kurulu olduğu son gün: ${day}`,
    sehriSetUntil: (day) => `Sahur alarmının kurulu olduğu son gün: ${day}`,
    pendingTitle: 'Yaklaşan alarmlar',
    pendingNext: (day, time) => `Sıradaki: ${day} ${time}`,
    pendingIntro: 'Bunlar, sistemin kurulu olduğunu bildirdiği alarmlardır.',
    pendingEmpty: 'Kurulu alarm yok. Bir alarmı ya da bir vaktin zilini açın.',
    pendingRepeat: (what) => `${what}, durdurmazsanız tekrar`,
    pendingRepeats: (times) => `Durdurmazsanız tekrar: ${times}`,
    test: '10 saniye sonra dene',
    testSet: 'Deneme alarmı 10 saniye sonra, sahur alarmı gibi çalacak.',
    testProblems: {
      forbidden: 'Bildirimlere izin verilmeden deneme alarmı çalamaz.',
      failed: 'Sistem deneme alarmını reddetti.',
    },
    failed: 'Sistem bazı alarmları kabul etmedi. Kabul edilenler Yaklaşan alarmlar bölümünde.',
    systemNotes: {
      android:
        'Sahur alarmı, alarm ses düzeyini kullanır. En çok 5 dakika çalar; ancak bildirim panelini açmak ya da başka bir uygulamanın bildirimi sesi erken kesebilir. Yanıtlanmazsa yeniden çalar. Diğer uyarılar bildirim ses düzeyini kullanır.\nTelefon yeniden başlatılınca, kilidi bir kez açılana kadar hiçbiri çalmaz.',
      ios: 'Sessizdeki iPhone çalmaz: uyumadan önce sessiz modu kapatın. Alarm her seferinde yarım dakika çalar.\nUygulamayı, size hatırlattığında ve saat diliminiz değiştiğinde açın.',
      browser:
        'Tarayıcıda alarmlar yalnızca bu sekme açıkken ve cihaz uykuda değilken çalar. Sayfa yüklenince bir kez dokunun, yoksa tarayıcı sesi engelleyebilir.',
    },
    powerManager:
      'Bu telefonun kendi pil yöneticisi alarmları durdurabilir. Oradan uygulamanın otomatik başlamasına izin verin.',
    openSettings: 'Ayarları aç',
    settingsFailed: 'Ayarlar açılmadı. Bu uygulamayı telefonun kendi Ayarlar bölümünde bulun.',
    allow: 'Bildirimlere izin ver',
    browserRemedy: 'Adres çubuğunun yanındaki site ayarlarından izin verin.',
    obstacles: {
      unasked: 'Alarmlar için bildirim izniniz gerekiyor. İzin verilene kadar hiçbiri çalamaz.',
      denied: 'Bu uygulamanın bildirimleri kapalı, bu yüzden hiçbir alarm çalamaz.',
      soundOff: 'Bu uygulamanın bildirim sesleri kapalı, bu yüzden alarmlar sessiz kalacak.',
      inexact:
        'Bu uygulamanın “Alarmlar ve hatırlatıcılar” izni yok, bu yüzden alarmlar bir saate kadar gecikebilir.',
      battery:
        'Bu uygulama için pil optimizasyonu açık ve bazı telefonlar alarmlarını durdurur. “Optimize etme” ya da “Kısıtlanmamış” seçeneğini seçin.',
    },
    channelBlocked: (channel) =>
      `“${channel}” bildirimleri sistem ayarlarında kapalı ya da sessiz.`,
  },

  alarmQuestions: {
    before: {
      title: 'Sahura uyandıralım mı?',
      message: (minutes) =>
        `Ramazan’da her oruç için, imsakten ${minutes} dakika önce alarm çalabilir.`,
      yes: 'Alarmı aç',
      no: 'Gerek yok',
    },
    after: {
      title: 'Gelecek Ramazan’a kadar durdurulsun mu?',
      message: 'Sahur ve iftar alarmlarınız yılın her günü geçerli.',
      yes: 'Durdur',
      no: 'Çalmayı sürdür',
    },
    afterWithPlans: { title: 'Yalnızca oruç günlerinizde mi çalsın?', yes: 'Yalnızca o günler' },
  },

  quiet: {
    title: 'Bir süre sessiz…',
    detail: 'Zilleri ve kendi alarmlarınızı duraklatın',
    explanation:
      'Ziller ve kendi alarmlarınız duraklatılır, sonra kendiliğinden açılır. Sahur alarmı ve iftar uyarısı duraklatılmaz.',
    noWakeUp: 'Sahur alarmı kapalı. Bu süre boyunca sizi sahura kaldıracak bir alarm çalmaz.',
    hours: (hours) => `${hours} saat boyunca`,
    days: 'Ya da birkaç gün',
    fewerDays: 'Sessizliği bir gün erken bitir',
    moreDays: 'Sessizliği bir gün geç bitir',
    resumesOn: (day) => `Yeniden çalacakları gün: ${day}`,
    until: (day, time) => `Sessizlik bitişi: ${day} ${time}`,
    untilDay: (day) => `Sessizlik bitişi: ${day}`,
    paused: 'Ziller ve kendi alarmlarınız',
    resume: 'Bitir',
  },

  fajrAzan: {
    detail: 'Sabah ezanı ayrıdır, yaklaşık dört dakika',
    credit: {
      title: 'Sabah ezanı, Malmö İslam Merkezi',
      detail: 'Wikimedia Commons’tan alınıp düzenlendi: sonu kesildi. CC BY 3.0.',
    },
  },

  eventReminders: {
    title: 'Dini gün hatırlatıcıları',
    count: (amount) => (amount === 0 ? 'Hepsi kapalı' : `${amount} tanesi açık`),
    intro:
      'Her biri sabah 10’da çalar. Geceler ve Ramazan’ın başlangıcı için günler, başladığı akşamdan geriye sayılır.',
    remindMe: 'Hatırlat',
    daysBefore: 'Kaç gün önce',
    later: 'Bir gün daha geç hatırlat',
    earlier: 'Bir gün daha erken hatırlat',
  },

  channels: {
    sehri: 'Sahur alarmı',
    fajr: 'Sabah ezanı',
    full: 'Tam ezan',
    short: 'Kısa ezan',
    chime: 'Kısa melodi',
    vibrate: 'Yalnızca titreşim',
    silent: 'Sessiz vakit bildirimleri',
  },

  notice: {
    sehri: (time) => `İmsak vakti: ${time}`,
    sehriIf: (time) => `Bugün oruç tutuyorsanız imsak vakti: ${time}`,
    iftarIf: (time) => `Bugün oruç tutuyorsanız iftar vakti: ${time}`,
    notYetIftar: (time) => `Henüz iftar olmadı. İftar vakti: ${time}`,
    ifRamadan: 'Ramazan sürüyorsa',
    event: (name, time) => `${name} vakti: ${time}`,
    reminder: (day) => `Alarmların ${day} gününden sonra da çalması için uygulamayı açın`,
    lapsed: 'Alarmlar durmuş olabilir. Yeniden kurmak için uygulamayı açın',
    hadith: 'Günün hadisi',
    nightBegins: (day) => `${day} günü akşam ezanıyla başlaması bekleniyor`,
    expected: (day) => `Beklenen tarih: ${day}`,
    noSnooze: 'Ertelemeye yetecek süre kalmadı. Alarm yeniden çalmayacak.',
    otherClock: (place, time) => `${place} (telefonunuzda ${time})`,
    test: (time) => `Deneme alarmı: ${time}`,
    testBody: 'Sahur alarmı böyle çalar.',
  },
};
