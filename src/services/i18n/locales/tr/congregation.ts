import type { congregation as english } from '../en/congregation';

export const congregation: ReturnType<typeof english> = {
  congregation: {
    title: 'Cemaat saatleri',
    detail: 'Beş vakit, cuma, teravih ve bayram',
    names: { jumuah: 'Cuma', tarawih: 'Teravih', eid: 'Bayram namazı' },
    line: (times) => `Cemaat ${times}`,
    inDoubt: 'belirsiz',
    intro:
      '5:45 gibi bir saat ya da 15 gibi, vaktin girişinden sonraki dakikayı yazın. Bunlar imsaki, iftarı ve ezanı değiştirmez.',
    daily: 'Her gün',
    weekly: 'Cuma ve Ramazan',
    after: (minutes) => `Vakit girdikten ${minutes} dk sonra`,
    afterSunrise: (minutes) => `Güneş doğduktan ${minutes} dk sonra`,
    inTable: 'Bu saat tabloda var.',
    invalid: (most) => `5:45 gibi bir saat ya da 15 gibi dakika yazın (en çok +${most}).`,
    early: (name, time, day) => `“${name}” (${time}), ${day} günü vakit girmeden önceye düşüyor.`,
    late: (name, time, day) => `“${name}” (${time}), ${day} günü vakit çıktıktan sonraya düşüyor.`,
    ask: 'Yeni saati gir',
    checkClocks: 'Cemaat saatlerinizi kontrol edin',
    checkFields: (names) => `Şu saatleri düzeltin: ${names}.`,
    tableAsks: (names) => `Tabloda şunların kendi saatleri var: ${names}. Hangisi kullanılsın?`,
    useTyped: 'Bugünden itibaren benimkiler',
    useTable: 'Tablodakiler, diğer günlerde benimkiler',
    dayHint: 'Boş bırakılırsa, varsa yazdığınız cemaat saatleri geçerli olur.',
    atMosque: 'Camide',
    atMosqueDetail: 'Cemaat saatine göre çalar. Cemaat saati olmayan günde bu alarm yoktur.',
    noAlarm: 'Cemaat saati bilinmediği için çalmayacak.',
    noAlarmOn: (day) => `${day} günü bu cemaatin saati yok, alarm da yok.`,
  },

  mosqueLink: {
    share: 'Camimi paylaş',
    shareDetail: 'Bütün aileler için tek bir bağlantı ya da karekod',
    send: 'Bağlantıyı paylaş',
    code: 'Bağlantının karekodu',
    holds: (town) =>
      `Caminin adını, şehrini (${town}), saat dilimini, yöntemini ve vakitlerini içerir. Konumunuzu ve ayarlarınızı içermez.`,
    noOffsets: 'Kendi dakika düzeltmeleriniz bağlantıda yer almaz.',
    noCode: 'Bu bağlantı karekoda sığmayacak kadar uzun.',
    nothing: 'Önce caminizin tablosunu ya da cemaat saatlerini ekleyin.',
    message: (name, app) =>
      `${name} namaz vakitleri. Bu bağlantıyı açın ya da bu mesajı ${app} uygulamasına yapıştırın:`,
    copied: 'Bağlantı kopyalandı. Bir mesaja yapıştırın.',
    shareFailed: 'Paylaşılamadı. Yeniden deneyin.',

    open: 'Cami bağlantısı aç',
    paste: 'Bağlantı ya da onu içeren mesaj',
    orLink: 'Ya da caminizin bağlantısını yapıştırın.',
    preview: 'Vakitlerini göster',
    title: 'Caminizin vakitleri',
    problems: {
      none: 'Bu metinde cami bağlantısı yok. Mesajın tamamını kopyalayın.',
      cut: 'Bu bağlantı yarım kalmış. Tamamını kopyalayın ya da yeniden isteyin.',
      altered: 'Bu bağlantı değiştirilmiş ya da bozulmuş. Yeniden isteyin.',
      newer:
        'Bu bağlantı uygulamanın daha yeni bir sürümünden. Uygulamayı güncelleyip yeniden açın.',
    },
    tooLarge: (days, kilobytes) =>
      `Bu bağlantı çok büyük: ${days} gün ya da ${kilobytes} KB sınırını aşıyor.`,
    addsPlace: (town) => `Konumunuz ${town} olacak.`,
    forPlace: (place) => `Şu konumunuz için: ${place}.`,
    replaces: (name) => `${name} vakitlerinin yerini alır; onlar silinir.`,
    changes: (days) => `Değişen gün sayısı: ${days}. Aşağıda listelenmiştir.`,
    noChanges: 'Tablonuzda hiçbir gün değişmiyor.',
    laterSehri: (minutes, day) => `${day} günü imsak şimdikinden ${minutes} dk geç olacak.`,
    earlierIftar: (minutes, day) => `${day} günü iftar şimdikinden ${minutes} dk erken olacak.`,
    ownStay: 'Alarmlarınız ve dakika düzeltmeleriniz kalır.',
    wasBefore: (now, before) => `${now} (şimdi: ${before})`,
    none: 'yok',
    use: 'Bu vakitleri kullan',
  },

  monthSheet: {
    title: 'Aylık çizelge',
    detail: 'Okumak, yazdırmak ya da paylaşmak için herhangi bir ay',
    calendar: 'Takvim',
    kinds: { gregorian: 'Miladi', hijri: 'Hicri' },
    csv: 'CSV dosyası',
    jamaah: 'Cemaat',
    partlyCalculated: (method, names) =>
      `Tabloda olmayan günlerde şunlar ${method} ile hesaplanır: ${names}.`,
    scan: (app) => `Bu vakitleri ${app} uygulamasına almak için okutun.`,
  },
};
