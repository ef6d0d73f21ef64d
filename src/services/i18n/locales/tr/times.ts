import type { times as english } from '../en/times';

export const times: ReturnType<typeof english> = {
  names: {
    fajr: 'Sabah',
    sunrise: 'Güneş',
    dhuhr: 'Öğle',
    asr: 'İkindi',
    maghrib: 'Akşam',
    isha: 'Yatsı',
    // “İmsak” is always the time at which eating stops, which can be before Fajr.
    sehri: 'İmsak',
    imsak: 'İmsak',
    iftar: 'İftar',
  },

  markedEstimate: (time) => `≈${time}`,
  spokenEstimate: (time) => `${time}, tahmini`,
  offset: (signed) => `${signed} dk`,
  offsetOf: (name, signed) => `${name} ${signed} dk`,
  onPhone: (time) => `Telefonunuzda ${time}`,
  estimates: {
    twilight: '≈ Tahmini: burada gökyüzü tam kararmadığı için gecenin belli bir oranı esas alınır.',
    noShadow:
      '≈ Tahmini: burada güneş gölge oluşturamayacak kadar alçak olduğu için ikindi, gölgenin oluştuğu en yakın enlemden alınır.',
    polar:
      '≈ Tahmini: bu tarihte burada güneş doğup batmadığı için doğuş ve batış, bunların gerçekleştiği en yakın enlemden alınır.',
  },

  otherClock: (placeZone, phoneZone) =>
    `Vakitler ${placeZone} saatine göre. Telefonunuz ${phoneZone} saatinde.`,

  today: {
    title: 'Bugün',
    changePlace: (name) => `${name}. Konumu değiştir`,
    fastOn: (number, day) => `${number}. oruç · ${day}`,
    timeToEat: 'Sahurun bitmesine',
    sehriOver: 'Sahur bitti. İftara kalan',
    imsakBefore: (fajr) => `Sabah ezanı ${fajr}`,
    sehriEnded: 'Sahur bitti',
    ramadanOf: (year) => `Ramazan ${year}`,
    beginsIn: 'Ramazan’a kalan',
    expected: (date) => `Beklenen tarih: ${date}`,
    ramadanOver: (year) => `Ramazan ${year} tamamlandı`,
    eid: 'Hayırlı Bayramlar',
    eidOn: (date) => `Ramazan Bayramı: ${date}. Bayram günü oruç tutulmaz.`,
    eidQuestion: (day) => `${day} günü bayram ilan edildi mi?`,
    eidExplanation: 'Edilmediyse bir şey yapmanız gerekmez: 30. oruç tutulur.',
    eidYes: 'Evet, Ramazan bitti',
    nextPrayer: 'Sıradaki vakit',
    prayerAt: (name, time) => `${name} ${time}`,
    timesOf: (day) => `${day} vakitleri`,
    timetableDetail: 'Her oruç için imsak ve iftar',
  },

  prayerTimes: {
    title: 'Vakitler',
    previousDay: 'Önceki gün',
    nextDay: 'Sonraki gün',
    backToToday: 'Bugüne dön',
    hint: 'Dakikasını caminize uydurmak ya da yalnızca titreşimi seçmek için bir vakte dokunun. Kapalı, sessiz ya da ezan seçmek için zile dokunun. İkisi de her gün için geçerlidir.',
    hintWithTable:
      'Kapalı, sessiz ya da ezan seçmek için zile dokunun. Dakika düzeltmesi ya da yalnızca titreşim için bir vakte dokunun. İkisi de her gün için geçerlidir.',
    offsetLabel: (name) => `${name} için dakika düzeltmesi`,
    earlier: (name) => `${name} bir dakika daha erken`,
    later: (name) => `${name} bir dakika daha geç`,
    nextOf: (name) => `${name} · Sıradaki`,
    rowLabel: (name, time) => `${name}, ${time}`,
    shortenTitle: 'Bu, orucu kısaltır',
    shortenFajr:
      'Sabah vaktini geciktirmek, imsaki de hesaplanan tan vaktinden sonraya kaydırır. Bunu yalnızca güvendiğiniz bir takvime uymak için yapın.',
    shortenMaghrib:
      'Akşamı erkene almak, iftarı da hesaplanan gün batımından önceye kaydırır. Bunu yalnızca güvendiğiniz bir takvime uymak için yapın.',
    shortenConfirm: 'Yine de değiştir',
  },
};
