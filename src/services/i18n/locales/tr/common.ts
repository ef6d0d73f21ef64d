import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Ramadan Prayer Time',
  back: 'Geri',
  cancel: 'Vazgeç',
  done: 'Bitti',
  ok: 'Tamam',
  stop: 'Durdur',
  tryAgain: 'Tekrar dene',
  next: 'İleri',
  removed: (name) => `Kaldırıldı: ${name}`,
  save: 'Kaydet',
  undo: 'Geri al',
  deletesTable: (name) => `Cami takvimi (${name}) de onunla birlikte silinir.`,
  leave: {
    title: 'Kaydetmeden çıkılsın mı?',
    body: 'Buraya girdikleriniz kaybolacak.',
    confirm: 'Çık',
  },
  tooLong: (limit) => `Çok uzun: en çok ${limit} karakter kullanın.`,
  urlInvalid: 'https:// ile başlayan; boşluk, ? ya da # içermeyen bir adres girin.',
  list: (items) => items.join(', '),
  facts: (facts) => facts.join(' · '),
  storage: {
    recordNames: {
      settings: 'ayarlar',
      places: 'konumlar ve düzeltmeler',
      whereabouts: 'yolculuk notları',
    },
    damaged: (list) =>
      `Şu kayıtlarınızın bir kısmı okunamadı, lütfen kontrol edin: ${list}. Gerisi sağlam, bozuk kısmın da bir kopyası saklanıyor.`,
    newer: (list) =>
      `Şunlar uygulamanın daha yeni bir sürümüyle kaydedilmiş ve olduğu gibi bırakıldı: ${list}. Kullanmak için uygulamayı güncelleyin. O zamana kadar bunlardaki değişiklikler saklanmaz.`,
    saveFailed:
      'Son değişikliğiniz kaydedilmedi ve uygulama kapanınca kaybolacak. Depolamada yer açın.',
    unreadableTitle: 'Kayıtlı verileriniz açılamadı',
    unreadableBody:
      'Hiçbir şey değişmedi ya da silinmedi. Depolamada yer açın veya cihazı yeniden başlatın, sonra tekrar deneyin.',
  },

  crash: {
    title: 'Bir sorun oluştu',
    body: 'Bu ekran gösterilemedi. Konumlarınız, ayarlarınız ve alarmlarınız değişmedi.',
  },
};
