import type { timetable as english } from '../en/timetable';

export const timetable: ReturnType<typeof english> = {
  timetable: {
    title: 'Ramazan İmsakiyesi',
    share: 'İmsakiyeyi paylaş',
    fast: 'Gün',
    today: 'Bugün',
    todayIs: (day) => `Bugün, ${day}`,
    timeOf: (name, time) => `${name} ${time}`,
    rowLabel: (number, day, sehri, iftar) =>
      `${number}. oruç, ${day}. İmsak ${sehri}. İftar ${iftar}.`,
    rowLabelWithImsak: (number, day, imsak, fajr, iftar) =>
      `${number}. oruç, ${day}. İmsak ${imsak}. Sabah ${fajr}. İftar ${iftar}.`,
    estimated: '≈ işareti, güneşin burada olağan açıya ulaşmadığı günlerdeki tahmini gösterir.',
    moonSighting: 'Yerel hilal gözlemi farklı olabilir.',
    adjust: 'Ayarla',
    adjustTitle: 'Hilal gözlemi',
    shortRamadan: (year) => `Ramazan ${year}, 29 gün sürüyor`,
    eidOn: (day) => `Bayram: ${day}`,
    copied: 'İmsakiye kopyalandı. İstediğiniz sohbete yapıştırın.',
    shareFailed: 'İmsakiye buradan paylaşılamadı.',
  },

  share: {
    heading: (year, place) => `Ramazan ${year} · ${place}`,
    zone: (zone) => `Saat dilimi: ${zone}`,
    method: (method) => `Yöntem: ${method}`,
    offsets: (list) => `Düzeltmeler: ${list}`,
    offsetNames: {
      fajr: 'Sabah ve imsak',
      dhuhr: 'Öğle',
      asr: 'İkindi',
      maghrib: 'Akşam ve iftar',
      isha: 'Yatsı',
    },
    row: (number, day, sehri, iftar) => `${number}. gün, ${day}: ${sehri} – ${iftar}`,
    rowWithImsak: (number, day, imsak, fajr, iftar) =>
      `${number}. gün, ${day}: ${imsak} (${fajr}) – ${iftar}`,
    columnsWithImsak: 'İmsak (Sabah) – İftar',
    columns: 'İmsak – İftar',
  },

  hijriAdjust: {
    label: 'Hicri tarih düzeltmesi (gün)',
    begins: (day) => `Ramazan’ın ilk günü: ${day}`,
    everyYear: 'Bu, her yılın bütün tarihlerini kaydırır.',
    beginsAsSet: (day) =>
      `Seçtiğiniz Ramazan başlangıcı: ${day}. Bu, her yılın diğer tarihlerini kaydırır.`,
    less: 'Ramazan’ı bir gün geç başlat',
    more: 'Ramazan’ı bir gün erken başlat',
  },
};
