import type { quran as english } from '../en/quran';

export const quran: typeof english = {
  library: {
    title: 'Kitaplık',
    loading: 'Yükleniyor',
    loadFailedTitle: 'Yüklenemedi',
    loadFailed: 'Tarayıcıda, ilk ziyarette her şey kaydedilene kadar bağlantı gerekir.',
  },

  bookmarks: {
    title: 'Yer imleri',
    detail: 'İşaretledikleriniz',
    recordName: 'yer imleri',
    add: (name) => `Yer imi ekle: ${name}`,
    remove: (name) => `Yer imini kaldır: ${name}`,
    kinds: { ayah: 'Ayet', hadith: 'Hadis', dua: 'Dua', name: 'Allah’ın ismi' },
    absent: 'Uygulamanın bu sürümünde yok',
    emptyTitle: 'Henüz yer imi yok',
    empty: 'Burada görmek için Kitaplık’ta yer imi simgesine dokunun ya da bir ayete basılı tutun.',
    openQuran: 'Kur’an’ı aç',
    fullTitle: 'Yer imleri doldu',
    full: (limit) =>
      `En çok ${limit} yer imi saklanır. Bunu eklemek için Kitaplık’tan birini kaldırın.`,
  },

  quran: {
    title: 'Kur’an',
    detail: 'Okuyun, dinleyin, ezberleyin',
    recordNames: { reading: 'kaldığınız yerler', reader: 'Kur’an ayarları' },
    reference: (name, surah, ayah) => `${name} ${surah}:${ayah}`,
    ayah: (ayah) => `${ayah}. ayet`,
    juz: (juz) => `${juz}. cüz`,
    page: (page) => `Sayfa ${page}`,
    ayat: (count) => `${count} ayet`,
    meccan: 'Mekkî',
    medinan: 'Medenî',

    continueReading: 'Okumaya devam et',
    startReading: 'Okumaya başla',
    earlier: 'Önceden kaldığınız yerler',

    lists: { label: 'Listeleme', surahs: 'Sureler', juz: 'Cüzler' },
    search: 'Kur’an’da ara',
    searchExample: 'Yasin, 2:255 ya da bir kelime',
    clearSearch: 'Aramayı temizle',
    found: (count) => `Bu kelimeler ${count} ayette geçiyor`,
    similar: 'Benzer kelimeler',
    beyond: {
      ayah: (last, name) => `${name} suresi ${last}. ayette biter.`,
      surah: (last) => `Son sure ${last}. suredir.`,
      juz: (last) => `Son cüz ${last}. cüzdür.`,
      page: (last) => `Bu mushafın son sayfası ${last}. sayfadır.`,
    },
    nothingFound:
      'Sonuç bulunamadı. Daha az kelime, bir sure adı ya da 2:255 gibi bir numara deneyin.',

    positionKept: 'Kaldığınız yer korunuyor.',
    readFromHere: 'Buradan devam et',
    prostration: 'Secde ayeti',
    prostrationNote: 'Bunların birkaçında mezhepler farklı görüştedir.',
    nextSurah: (name) => `Sonraki: ${name}`,
    previousSurah: (name) => `Önceki: ${name}`,
    startAgain: 'Baştan başla',
    run: (first, last) => `${first}–${last}. ayetlerin ortak meali`,
    inRun: (first) => `Meali yukarıda, ${first}. ayetle birlikte.`,
    shareAyah: (reference) => `Paylaş: ${reference}`,
    sharedReference: (name, surah, ayah) => `Kur’an, ${name} ${surah}:${ayah}`,
    translatedBy: (translator) => `Meal: ${translator}`,
    runTranslatedBy: (first, last, translator) =>
      `${first}–${last}. ayetlerin meali: ${translator}`,
    copied: 'Ayet kopyalandı. İstediğiniz sohbete yapıştırın.',
    shareFailed: 'Ayet buradan paylaşılamadı.',

    memorise: 'Ezber için ayetleri gizle',
    stopMemorising: 'Tüm ayetleri göster',
    tapToShow: 'Okuyun, sonra dokunup bakın',
    show: (reference) => `Göster: ${reference}`,
    hide: (reference) => `Gizle: ${reference}`,

    display: 'Metin ve meal',
    textSize: 'Yazı boyutu',
    smaller: 'Yazıyı küçült',
    larger: 'Yazıyı büyüt',
    transliteration: 'Okunuş',
    translation: 'Meal',
    translations: {
      en: { title: 'English', detail: 'Saheeh International' },
      ur: { title: 'اردو', detail: 'Ebü’l-A’lâ Mevdûdî' },
      id: { title: 'Bahasa Indonesia', detail: 'Endonezya Din İşleri Bakanlığı' },
      tr: { title: 'Türkçe', detail: 'Diyanet İşleri' },
      bn: { title: 'বাংলা', detail: 'Muhiuddin Khan' },
      fr: { title: 'Français', detail: 'Muhammed Hamidullah' },
    },
    footnotes: 'Dipnotlar',
    footnotesOf: (ayah) => `Dipnotlar: ${ayah}. ayet`,
    noTranslation: 'Yalnızca Arapça',

    credits: {
      text: {
        title: 'Tanzil',
        detail: 'Tarteel’in QUL’u aracılığıyla, değiştirilmemiş Resm-i Osmanî metni ve okunuşu',
      },
      published: (publisher, version) => `Kaynak: ${publisher}, sürüm ${version}, değiştirilmeden`,
      copied: (publisher) => `Kaynak: ${publisher}, Quran JSON’un aktardığı hâliyle`,
      surahNames: {
        title: 'Sure adları ve anlamları',
        detail: 'Her dil için bir yapay zekâ modeli yazdı',
      },
      collection: {
        title: 'Quran JSON',
        detail:
          'Risan Bagja Pradana’nın derlediği okunuş ve bazı mealler. CC BY-SA 4.0. Tanzil mealleri ticari olmayan kullanım içindir.',
      },
      outline: { title: 'Quran Meta', detail: 'Cüzler, sayfalar ve secdeler. MIT lisansı.' },
      fonts: { title: 'Amiri Quran ve Noto Naskh Arabic', detail: 'SIL Open Font lisansı' },
      recitation: { title: 'Islamic Network', detail: 'Tilavetleri yayınlar' },
    },
  },

  recitation: {
    title: 'Tilavet',
    listen: 'Dinle',
    listenFrom: (reference) => `${reference} ayetinden itibaren dinle`,
    pause: 'Duraklat',
    resume: 'Oynat',
    options: 'Okuyan ve tekrar',
    reciter: 'Okuyan',
    reciters: {
      alafasy: 'Mişari el-Afasi',
      husary: 'Mahmud Halil el-Husari',
      mahermuaiqly: 'Mahir el-Muaykli',
      hudhaify: 'Ali el-Huzeyfi',
    },
    repeat: 'Tekrar',
    repeatModes: { off: 'Kapalı', ayah: 'Her ayet', range: 'Ayet aralığı' },
    times: 'Kaç kez',
    fewer: 'Daha az tekrar',
    more: 'Daha çok tekrar',
    endless: 'Durdurana kadar',
    round: (round, times) => `${round} / ${times}`,
    from: 'İlk ayet',
    to: 'Son ayet',
    earlierStart: 'Bir ayet önce başla',
    laterStart: 'Bir ayet sonra başla',
    earlierEnd: 'Bir ayet önce bitir',
    laterEnd: 'Bir ayet sonra bitir',
    consentTitle: 'Dinlerken internet kullanılır',
    consent: (host) =>
      `Tilavetler ${host} üzerinden çalınır; bu sunucu IP adresinizi, okuyanı ve dinlediğiniz her ayeti görür. Bir saat yaklaşık 30 MB harcar. Kitaplık’ta başka hiçbir şey internet kullanmaz.`,
    problems: {
      offline:
        'Bu ayetin bu okuyandan kaydı indirilmediği için bağlantı gerekir. Tilavet hizmetine ulaşılamadı.',
      slow: 'Tilavet çok yavaş yükleniyor. Daha iyi bir bağlantıyla yeniden deneyin.',
      missing: 'Hizmette bu ayetin bu okuyandan kaydı yok. Başka bir okuyan seçin.',
      refused: 'Tilavet hizmeti isteği reddetti. Daha sonra yeniden deneyin.',
      unplayable: 'Kayıt çalınamadı. Yeniden deneyin ya da başka bir okuyan seçin.',
    },
    url: 'Tilavet hizmeti adresi',
    urlHint:
      'Islamic Network ile aynı düzendeki herhangi bir sunucu. Okuyan ve dinlediğiniz her ayet ona iletilir.',
  },
};
