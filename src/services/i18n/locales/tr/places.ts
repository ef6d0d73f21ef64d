import type { places as english } from '../en/places';

export const places: ReturnType<typeof english> = {
  noPlace: {
    title: 'Konum seçin',
    body: 'İmsak, iftar ve namaz vakitleri bulunduğunuz yere göre değişir.',
    action: 'Konumumu bul',
  },

  onboarding: {
    promise: 'İmsak, iftar ve namaz vakitlerini bilin, vaktinde uyanın.',
    privacy: 'Vakitler bu telefonda hesaplanır. Üyelik yok, reklam yok, takip yok.',
    gpsNote:
      'Şehrinizin adını bulmak için konumunuz, yaklaşık 1 km’ye yuvarlanarak OpenStreetMap’e gönderilir.',
    useLocation: 'Konumumu kullan',
    chooseCity: 'Şehir seç',
    skip: 'Şimdi değil',
    title: 'Caminize uyarlayın',
    finish: 'Vakitleri göster',
  },

  location: {
    title: 'Konum',
    searchLabel: 'İlçe veya şehir',
    search: 'Ara',
    searching: 'Aranıyor…',
    attribution: 'Yer adları: GeoNames ve © OpenStreetMap katkıcıları',
    searchProblems: {
      empty: 'Bir ilçe ya da şehir adı yazın.',
      noMatch:
        'Bu adda bir yer yok. Yazımı kontrol edin ya da yakındaki daha büyük bir yeri deneyin.',
      offline: 'Arama için bağlantı gerekir — koordinatları elle girin',
      unavailable: 'Arama kullanılamıyor, sonra deneyin',
      badAnswer: 'Arama hizmetinin yanıtı okunamadı. Sonra deneyin ya da koordinat girin.',
    },
    useGps: 'GPS kullan',
    locating: 'Konumunuz bulunuyor…',
    gpsProblems: {
      denied: 'Konum izni kapalı. Bunun yerine şehrinizi arayın.',
      unavailable: 'Konumunuz alınamıyor. Konum hizmetlerini açın ya da şehrinizi arayın.',
      timeout: 'Konumunuzu bulmak çok uzun sürdü. Pencere yanında deneyin ya da şehrinizi arayın.',
    },
    full: (limit) => `${limit} kayıtlı konumla sınıra ulaştınız. Önce birini silin.`,
    enterCoordinates: 'Koordinat gir',
    coordinates: 'Koordinatlar',
    axes: { lat: 'Enlem (−90 ile 90)', lon: 'Boylam (−180 ile 180)' },
    axisHints: {
      lat: 'Güney eksidir. Tam koordinat ya da harita bağlantısı da yapıştırabilirsiniz.',
      lon: 'Batı eksidir.',
    },
    optionalName: 'Ad (isteğe bağlı)',
    saveCoordinates: 'Bu konumu kullan',
    coordinateProblems: {
      lat: {
        empty: 'Bir enlem girin, örneğin 41.01.',
        notANumber: 'Bu bir sayı değil. 41.01 ya da 33.92 S gibi yazın.',
        wrongAxis: 'Enlem N (kuzey) ya da S (güney) olur. E ve W boylam içindir.',
        conflictingSign: 'İşaret ile harf çelişiyor. Güney eksidir.',
        outOfRange: 'Enlem −90 ile 90 arasındadır.',
      },
      lon: {
        empty: 'Bir boylam girin, örneğin 28.98.',
        notANumber: 'Bu bir sayı değil. 28.98 ya da 0.13 W gibi yazın.',
        wrongAxis: 'Boylam E (doğu) ya da W (batı) olur. N ve S enlem içindir.',
        conflictingSign: 'İşaret ile harf çelişiyor. Batı eksidir.',
        outOfRange: 'Boylam −180 ile 180 arasındadır.',
      },
    },
    pointProblems: {
      ambiguous: 'Bu, birden çok şekilde okunabilir. 41.01, 28.98 gibi yazın.',
      linkWithoutPosition:
        'Bu bağlantıda koordinat yok. Haritada açın, yerin üzerine basılı tutun ve sayıları kopyalayın.',
      wrongAxis: 'Konum için bir enlem (N ya da S) ve bir boylam (E ya da W) gerekir.',
      conflictingSign: 'Bir işaret ile harf çelişiyor. Güney ve batı eksidir.',
      outOfRange: 'Önce −90 ile 90 arasındaki enlem, sonra −180 ile 180 arasındaki boylam yazılır.',
    },
    nearestTown: (town, km) => `En yakın yerleşim: ${town}, ${km} km uzakta.`,
    farFromTowns: 'Kastettiğiniz yer bu değilse sırayı ve eksi işaretlerini kontrol edin.',
    near: (coordinates, town) => `${coordinates} (${town} yakını)`,
    nearTown: (town) => `${town} yakını`,
    districtsCredit: {
      title: 'bangladesh-geocode',
      detail: 'Bangladeş’in illeri: Bengalce adları ve birkaç konum. MIT lisansı.',
    },
    whichSide: 'Bu konum sınıra yakın ve iki tarafta vakitler farklı. Hangi tarafta?',
    chooseSideFirst: 'Yukarıdan sınırın bir tarafını seçin.',
    noTown:
      'Uygulamada bu adda bir yer yok. İnternette aramak için Ara’ya basın ya da İngilizce yazılışını, yakındaki büyük bir şehri veya GPS’i deneyin.',
    saved: 'Kayıtlı konumlar',
    inUse: 'Kullanımda',
    followsPhone: 'Telefonunuzu izler',
    unchecked: 'Konum doğrulanmadı',
    edit: (name) => `Düzenle: ${name}`,
    editTitle: 'Konumu düzenle',
    name: 'Ad',
    nameMissing: 'Bir ad girin.',
    zone: 'Saat dilimi',
    clockNow: (zone, time) => `${zone}, şu an saat ${time}`,
    zoneSearchLabel: 'Şehir, ülke veya UTC farkı',
    zoneAutomatic: 'Otomatik',
    zoneAutomaticDetail: 'Konumun yerine göre',
    noZone: 'Eşleşen dilim yok. Ülkenizi, başkentini ya da UTC+3 gibi bir farkı deneyin.',
    delete: 'Bu konumu sil',
    deleteTitle: (name) => `${name} silinsin mi?`,
    deleteBody: 'Daha sonra yeniden ekleyebilirsiniz.',
    deleteActiveBody: 'Bu konum kullanımda. Başka birini seçene kadar vakitler ve alarmlar durur.',
    deleteConfirm: 'Sil',
  },

  travel: {
    arrived: (method, before) =>
      `Yer değiştirdiniz; vakitler artık ${before} yerine yerel yöntem olan ${method} ile hesaplanıyor.`,
    undo: 'Geri al',
    unchecked: (day, time) =>
      `Konumunuz doğrulanamıyor. Son doğrulama: ${day}, ${time}. Yer değiştirdiyseniz bu vakitler yanlıştır.`,
    foundIn: 'Konumunuzun ülkesi ve saati',
    carried: (method, local) =>
      `Bu vakitler, başka yerde kullandığınız yönteme göre: ${method}. Buradaki varsayılan yöntem: ${local}.`,
    checkNow: 'Şimdi doğrula',
    zoneChanged: (zone, place) =>
      `Telefonunuz artık ${zone} saatinde, ancak bu vakitler ${place} için.`,
    useHere: 'Bulunduğum yeri kullan',
    keepPlace: 'Bu konum kalsın',
  },
};
