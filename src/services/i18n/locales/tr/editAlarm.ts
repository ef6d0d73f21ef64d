import type { editAlarm as english } from '../en/editAlarm';

export const editAlarm: ReturnType<typeof english> = {
  editAlarm: {
    newTitle: 'Yeni alarm',
    title: 'Alarmı düzenle',
    startFrom: 'Hazır alarmlar',
    starters: {
      cooking: 'Yemeği hazırla',
      lastCall: 'Son uyarı',
      iftarCooking: 'İftarı hazırla',
      iftarSoon: 'İftara 15 dakika',
    },
    label: 'Etiket',
    labelMissing: 'Çaldığında tanıyabilmek için alarma bir etiket verin.',
    follows: 'Neye göre',
    anchors: { sehriEnd: 'İmsak', clock: 'Sabit saat' },
    time: 'Saat',
    side: 'Önce mi, sonra mı',
    sides: { before: 'Önce', after: 'Sonra' },
    minutes: 'Dakika',
    minutesHint: (most) => `0 ile ${most} arası.`,
    minutesInvalid: (most) => `Dakikayı 0 ile ${most} arasında bir tam sayı olarak girin.`,
    days: 'Günler',
    daysMissing: 'En az bir gün seçin.',
    sound: 'Ses',
    sounds: {
      sehri: 'Uyandırma sesi',
      fajr: 'Sabah ezanı',
      full: 'Tam ezan',
      short: 'Kısa ezan',
      chime: 'Kısa melodi',
      vibrate: 'Yalnızca titreşim',
      silent: 'Sessiz',
    },
    wakingNote:
      'Sahur alarmı gibi, Durdur ve Ertele düğmeleriyle çalar. İmsak ile akşam ezanı arasında onun yerine kısa melodi çalar.',
    wouldRing: (day, time) => `Sonraki çalış: ${day} ${time}`,
    cannot: {
      forbidden: 'Bildirimlere izin verilmeden çalamaz.',
      muted: 'Sesi sistem ayarlarında kapalı.',
    },
    full: (most) => `${most} alarmla sınıra ulaştınız. Yenisini eklemek için birini silin.`,
    delete: 'Alarmı sil',
    deleteTitle: (label) => `“${label}” silinsin mi?`,
    deleteBody: 'Artık çalmayacak.',
    deleteConfirm: 'Sil',
  },
};
