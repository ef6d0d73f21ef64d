import type { hadith as english } from '../en/hadith';

export const hadith: typeof english = {
  hadith: {
    title: 'Hadisler',
    detail: 'Peygamberimizin sözleri, her güne bir hadis',
    ofTheDay: 'Günün hadisi',
    collectionsTitle: 'Derlemeler',
    collections: {
      nawawi: 'Nevevî’nin Kırk Hadisi',
      fasting: 'Oruç ve Ramazan',
      bukhari: 'Buhârî rivayetleri',
      muslim: 'Müslim rivayetleri',
      others: 'Diğer kaynaklar',
    },
    selection: 'Bunlar HadeethEnc.com’un seçkileridir; Buhârî ya da Müslim’in tamamı değildir.',
    count: (count) => `${count} hadis`,
    place: (place) => `${place}`,
    search: 'Arapça veya İngilizce ara',
    clearSearch: 'Aramayı temizle',
    nothingFound: 'Sonuç bulunamadı. Daha az kelime ya da başka bir yazım deneyin.',
    grade: 'Derecesi',
    reference: 'Kaynak',
    explanation: 'Açıklama',
    number: (id) => `HadeethEnc no. ${id}`,
    version: (version) => `Kaynak: HadeethEnc.com, sürüm ${version}`,
    share: 'Hadisi paylaş',
    copied: 'Hadis kopyalandı. İstediğiniz sohbete yapıştırın.',
    shareFailed: 'Hadis buradan paylaşılamadı.',
  },
};
