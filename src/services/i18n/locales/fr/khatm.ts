import type { khatm as english } from '../en/khatm';
import { plural } from './plural';

const pageCount = (pages: number) =>
  plural(pages, { one: `${pages}\u00a0page`, other: `${pages}\u00a0pages` });

export const khatm: typeof english = {
  khatm: {
    title: 'Khatma',
    recordNames: { khatm: 'khatma', finished: 'khatmas terminées' },
    start: 'Commencer une khatma',
    startDetail: 'Tout le Coran, d’ici la date de votre choix',
    lastFinished: (day) => `Vous avez terminé la dernière le ${day}`,
    intro:
      'Lisez le Coran jusqu’au bout, d’ici la fin du Ramadan ou une autre date. Une khatma garde sa propre position\u00a0: vous pouvez lire ailleurs sans la perdre.',
    full: (most) =>
      `La liste contient ${most} khatmas terminées. Supprimez-en une pour en commencer une autre.`,

    continue: 'Reprendre la khatma',
    page: (page) => `Aujourd’hui\u00a0: page ${page}`,
    pages: (first, last) => `Aujourd’hui\u00a0: pages ${first} à ${last}`,
    left: (pages) => `Encore ${pageCount(pages)}`,
    leftUntil: (pages, reference) => `Encore ${pageCount(pages)}, jusqu’à ${reference}`,
    leftInReader: (pages) => `Khatma\u00a0: encore ${pageCount(pages)} aujourd’hui`,
    read: 'Vous avez lu les pages du jour.',
    late: 'La date est passée. Choisissez-en une autre.',

    setByHand: 'Indiquer où vous en êtes',
    setByHandDetail: 'Après une lecture sur papier',
    finishBy: 'Échéance',
    reminder: 'Rappel quotidien de la khatma',
    notice: 'Les pages du jour de votre khatma',
    prints: {
      madinah: 'Les pages sont celles de l’édition de Médine.',
      indopak: 'Les pages sont celles de l’édition indo-pakistanaise à 15 lignes.',
    },
    spread: 'Un jour manqué est réparti sur les jours restants.',

    finish: 'J’ai terminé',
    complete: 'Votre khatma est terminée. Qu’Allah l’agrée.',
    delete: 'Supprimer cette khatma',
    deleted: 'La khatma est supprimée.',
    finished: 'Terminées',
    begun: (day) => `Commencée le ${day}`,
    deleteFinished: (day) => `Supprimer la khatma terminée le ${day}`,
    earlier: 'Afficher les précédentes',

    positionKept: 'La position de votre khatma est conservée.',
    backToIt: 'Y revenir',

    startFrom: 'Point de départ',
    readNext: 'À lire ensuite',
    beginning: 'Le début',
    unit: 'Indiquer la position par',
    units: { page: 'Page', juz: 'Juz', ayah: 'Verset' },
    surah: 'Numéro de la sourate',
    range: (most) => `Saisissez un nombre entier de 1 à ${most}.`,
    goals: { ramadan: 'Fin du Ramadan', date: 'Une date' },
    past: 'Choisissez aujourd’hui ou une date ultérieure.',
    pace: (pages) => `Environ ${pageCount(pages)} par jour, dès aujourd’hui`,
  },
};
