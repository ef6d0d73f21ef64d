import type { divineNames as english } from '../en/divineNames';

export const divineNames: typeof english = {
  divineNames: {
    title: '99 Noms',
    detail: 'Les noms d’Allah et leur sens',
    meanings: async () => (await import('./nameMeanings')).nameMeanings,
    spellings: async () => (await import('./nameSpellings')).nameSpellings,
    number: (number) => `${number}`,
    position: (number, count) => `${number} sur ${count}`,
    play: 'Écouter',
    playAll: 'Tout écouter',
    pause: 'Pause',
    previous: 'Nom précédent',
    next: 'Nom suivant',
    failed: 'Impossible de lire l’enregistrement. Touchez Écouter pour réessayer.',
    note: 'Dans l’ordre rapporté par at-Tirmidhi. Les listes diffèrent sur quelques noms, et une traduction brève n’en rend qu’une partie du sens.',
  },
};
