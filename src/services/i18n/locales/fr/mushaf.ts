import type { mushaf as english } from '../en/mushaf';

export const mushaf: typeof english = {
  mushaf: {
    controls: 'Commandes',
    next: 'Page suivante',
    previous: 'Page précédente',
    pageOf: (page, count) => `Page ${page} sur ${count}`,
    goTo: 'Aller à une page',
    pageNumber: (count) => `Numéro de page, de 1 à ${count}`,
    go: 'Aller',
    noSuchPage: (count) => `Saisissez un nombre de 1 à ${count}.`,
    view: 'Lire par',
    views: { pages: 'Pages', ayat: 'Versets' },
    print: 'Écriture',
    prints: {
      madinah: { title: 'Médine', detail: '604 pages' },
      indopak: { title: 'Indo-pakistanaise', detail: '15 lignes, 610 pages' },
    },
    flows: 'À cette taille, une page garde ses versets, mais pas ses lignes imprimées.',
    fatihahNumbers:
      'Cette édition ne numérote pas la basmala\u00a0: ici, ses numéros diffèrent donc des références.',
    credits: {
      lines: {
        title: 'DigitalKhatt',
        detail:
          'Les lignes imprimées des deux éditions, et le texte indo-pakistanais. Licence MIT.',
      },
      font: {
        title: 'Scheherazade New',
        detail: 'La police indo-pakistanaise, par SIL. Licence SIL Open Font.',
      },
    },
  },
};
