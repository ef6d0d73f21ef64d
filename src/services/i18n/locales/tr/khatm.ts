import type { khatm as english } from '../en/khatm';

export const khatm: typeof english = {
  khatm: {
    title: 'Hatim',
    recordNames: { khatm: 'hatim', finished: 'tamamlanan hatimler' },
    start: 'Hatme başla',
    startDetail: 'Seçtiğiniz tarihe kadar Kur’an’ın tamamı',
    lastFinished: (day) => `Son hatminiz ${day} günü tamamlandı`,
    intro:
      'Kur’an’ı Ramazan’ın sonuna ya da dilediğiniz tarihe kadar bitirin. Hatimde kaldığınız yer ayrı tutulur; başka bir yeri okuyunca kaybolmaz.',
    full: (most) =>
      `Liste en çok ${most} tamamlanmış hatim alır. Yenisine başlamak için birini silin.`,

    continue: 'Hatme devam et',
    page: (page) => `Bugün: ${page}. sayfa`,
    pages: (first, last) => `Bugün: ${first}–${last}. sayfalar`,
    left: (pages) => `${pages} sayfa kaldı`,
    leftUntil: (pages, reference) => `${reference} ayetine kadar ${pages} sayfa kaldı`,
    leftInReader: (pages) => `Hatim: bugün ${pages} sayfa kaldı`,
    read: 'Bugünkü sayfaları okudunuz.',
    late: 'Tarih geçti. Yeni bir tarih seçin.',

    setByHand: 'Kaldığınız yeri belirleyin',
    setByHandDetail: 'Basılı mushaftan okuduktan sonra',
    finishBy: 'Bitiş tarihi',
    reminder: 'Günlük hatim hatırlatıcısı',
    notice: 'Hatminizin bugünkü sayfaları',
    prints: {
      madinah: 'Sayfalar Medine baskısına göredir.',
      indopak: 'Sayfalar 15 satırlı Hint-Pakistan baskısına göredir.',
    },
    spread: 'Okunmayan gün, kalan günlere dağıtılır.',

    finish: 'Hatmi tamamladım',
    complete: 'Hatminiz tamamlandı. Allah kabul etsin.',
    delete: 'Bu hatmi sil',
    deleted: 'Hatim silindi.',
    finished: 'Tamamlananlar',
    begun: (day) => `Başlangıç: ${day}`,
    deleteFinished: (day) => `${day} günü tamamlanan hatmi sil`,
    earlier: 'Öncekileri göster',

    positionKept: 'Hatimde kaldığınız yer korunuyor.',
    backToIt: 'Oraya dön',

    startFrom: 'Başlangıç yeri',
    readNext: 'Sırada okunacak yer',
    beginning: 'En baştan',
    unit: 'Yeri belirleme şekli',
    units: { page: 'Sayfa', juz: 'Cüz', ayah: 'Ayet' },
    surah: 'Sure numarası',
    range: (most) => `1 ile ${most} arasında bir tam sayı girin.`,
    goals: { ramadan: 'Ramazan sonu', date: 'Bir tarih' },
    past: 'Bugünü ya da daha sonraki bir tarihi seçin.',
    pace: (pages) => `Bugünden itibaren günde yaklaşık ${pages} sayfa`,
  },
};
