import type { listening as english } from '../en/listening';

export const listening: typeof english = {
  listening: {
    rangeFrom: (reference) => `Bunun yerine ${reference} ayetinden tekrarla`,
  },

  downloads: {
    title: 'İndirilenler',
    detail: 'Bağlantı olmadan çalan tilavetler',
    recordName: 'indirme listesi',
    offer: 'Çevrimdışı dinlemek için indir',
    all: 'Tüm indirilenler',
    wholeQuran: 'Kur’an’ın tamamı',
    megabytes: (count) => `${count} MB`,
    about: (size) => `Yaklaşık ${size}`,
    inAll: (size) => `Bu cihazda ${size}`,
    start: (size) => `İndir: yaklaşık ${size}`,
    download: 'İndir',
    note: 'İndirme, uygulama açıkken mobil veriyle de sürer. Kesilirse kendiliğinden devam eder.',
    alreadyStored: 'Bunların hepsi zaten cihazınızda.',
    noRoom: (needed, free) =>
      `Yaklaşık ${needed} gerekiyor, boş yer ise ${free}. Biraz yer açın ya da daha azını seçin.`,
    progress: (have, total) => `Ayet: ${have} / ${total}`,
    states: {
      underWay: 'İndiriliyor',
      waiting: 'Yeniden denenecek',
      paused: 'Duraklatıldı',
      stopped: 'Durdu',
      complete: 'İndirildi',
    },
    pause: (name) => `İndirmeyi duraklat: ${name}`,
    resume: (name) => `İndirmeye devam et: ${name}`,
    deleteOne: (name) => `Kayıtları sil: ${name}`,
    delete: 'Sil',
    frees: (size) => `${size} yer açılır. Başka bir indirmenin gerektirdiği kayıtlar kalır.`,
    deleteFailed: 'Bazı kayıtlar silinemedi. Yeniden deneyin.',
    emptyTitle: 'İndirilmiş bir şey yok',
    empty:
      'Bağlantısız dinlemek için bir sure açın, Dinle’nin yanındaki düğmeye dokunun ve indirmeyi seçin.',
    consentTitle: 'İndirirken internet kullanılır',
    consent: (host) =>
      `Tilavetler ${host} üzerinden gelir; bu sunucu IP adresinizi, okuyanı ve indirdiğiniz ya da çevrimiçi dinlediğiniz her ayeti görür. Kitaplık’ta başka hiçbir şey internet kullanmaz.`,
    problems: {
      offline: 'Tilavet hizmetine ulaşılamıyor. Bağlantı gelince indirme sürer.',
      slow: 'Bağlantı şu an çok yavaş. Düzelince indirme sürer.',
      missing: 'Hizmette bu ayetlerden bazılarının bu okuyandan kaydı yok. Kalanlar dinlenebilir.',
      refused: 'Tilavet hizmeti isteği reddetti.',
      damaged:
        'Gelen dosya tam bir kayıt değildi, bu yüzden saklanmadı. Bu ağın giriş sayfası varsa önce giriş yapın.',
      blocked:
        'Bu hizmet, kayıtlarının tarayıcıya kaydedilmesine izin vermiyor. Çevrimiçi dinleyebilirsiniz.',
      full: 'Daha fazlası için yer yok. İndirilenler duruyor. Biraz yer açıp devam edin.',
    },
  },
};
