import type { hadith as english } from '../en/hadith';
import { plural } from './plural';

export const hadith: typeof english = {
  hadith: {
    title: 'Hadiths',
    detail: 'Les paroles du Prophète, et une par jour',
    ofTheDay: 'Hadith du jour',
    collectionsTitle: 'Recueils',
    collections: {
      nawawi: 'Les 40 hadiths d’an-Nawawi',
      fasting: 'Jeûne et Ramadan',
      bukhari: 'Rapportés par al-Boukhari',
      muslim: 'Rapportés par Mouslim',
      others: 'Autres recueils',
    },
    selection:
      'Il s’agit de la sélection de HadeethEnc.com, et non de l’intégralité d’al-Boukhari ou de Mouslim.',
    count: (count) => plural(count, { one: `${count} hadith`, other: `${count} hadiths` }),
    place: (place) => `${place}`,
    search: 'Chercher en arabe ou en anglais',
    clearSearch: 'Effacer la recherche',
    nothingFound: 'Aucun résultat. Essayez moins de mots, ou une autre orthographe.',
    grade: 'Degré',
    reference: 'Référence',
    explanation: 'Explication',
    number: (id) => `HadeethEnc n°\u00a0${id}`,
    version: (version) => `Tiré de HadeethEnc.com, version ${version}`,
    share: 'Partager ce hadith',
    copied: 'Le hadith est copié. Collez-le dans une conversation.',
    shareFailed: 'Impossible de partager le hadith depuis ici.',
  },
};
