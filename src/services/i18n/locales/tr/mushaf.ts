import type { mushaf as english } from '../en/mushaf';

export const mushaf: typeof english = {
  mushaf: {
    controls: 'Denetimler',
    next: 'Sonraki sayfa',
    previous: 'Önceki sayfa',
    pageOf: (page, count) => `Sayfa ${page} / ${count}`,
    goTo: 'Sayfaya git',
    pageNumber: (count) => `Sayfa numarası, 1–${count}`,
    go: 'Git',
    noSuchPage: (count) => `1 ile ${count} arasında bir sayı yazın.`,
    view: 'Okuma biçimi',
    views: { pages: 'Sayfalar', ayat: 'Ayetler' },
    print: 'Mushaf',
    prints: {
      madinah: { title: 'Medine', detail: '604 sayfa' },
      indopak: { title: 'Hint-Pakistan', detail: '15 satır, 610 sayfa' },
    },
    flows: 'Bu boyutta sayfanın ayetleri aynı kalır, ancak satırları baskıdaki gibi olmaz.',
    fatihahNumbers:
      'Bu mushafta besmele numaralanmaz; bu yüzden buradaki ayet numaraları başka yerde verilenlerden farklıdır.',
    credits: {
      lines: {
        title: 'DigitalKhatt',
        detail: 'İki mushafın satır düzeni ve Hint-Pakistan metni. MIT lisansı.',
      },
      font: {
        title: 'Scheherazade New',
        detail: 'Hint-Pakistan metninin yazı tipi, SIL. SIL Open Font lisansı.',
      },
    },
  },
};
