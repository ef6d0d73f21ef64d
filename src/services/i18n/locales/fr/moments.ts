import type { moments as english } from '../en/moments';
import { dayOfMonth } from './days';

export const moments: ReturnType<typeof english> = {
  moments: {
    iftarNow: 'C’est l’heure de l’iftar',
    nextSehri: 'Fin du prochain sahur',
    nightOf: (day, month) => `Nuit du ${dayOfMonth(day, month)}`,
    isNext: 'À venir',
    afterMidnight: 'Après minuit',
    beforeMidnight: 'Avant minuit',
    belongsTo: (day) => `Pour le ${day}`,

    firstFast: 'Quel est votre premier jour de jeûne\u00a0?',
    firstFastOf: (year) => `Premier jour du Ramadan ${year}`,
    whenIsAdha: 'Quand a lieu l’Aïd al-Adha\u00a0?',
    firstFastWhy: 'Suivez l’annonce faite là où vous vivez. Les dates et les alarmes s’y adaptent.',

    eidExpected:
      'Le calendrier le prévoit. Si le croissant n’a pas été vu, il reste un jour de jeûne.',
    eidNo: 'Non, le Ramadan continue',
    ifFasting: (end, iftar) =>
      `Si vous jeûnez encore, le sahur se termine à ${end} et l’iftar est à ${iftar}.`,
    ifFastingByDay: (iftar) => `Si vous jeûnez encore, l’iftar est à ${iftar}.`,
    saidDate: (year) => `Vous avez fixé cette date, pour ${year} seulement.`,
    saidShort: (year) => `Vous avez fixé le Ramadan ${year} à 29\u00a0jours.`,
    saidLong: (year) => `Vous avez fixé le Ramadan ${year} à 30\u00a0jours.`,
    undo: 'Annuler',

    calendarOffer: {
      title: 'Utiliser le calendrier Oumm al-Qoura\u00a0?',
      why: 'Il concorde plus souvent avec les dates annoncées dans ce pays.',
      dates: (name, first, eid) => `${name}\u00a0: premier jeûne le ${first}, Aïd le ${eid}`,
      dropsAdjustment: 'Votre correction hégirienne revient à 0.',
      accept: 'L’utiliser',
      decline: 'Garder le mien',
    },
    friday: 'Joumou’a',
    lastTen: 'Dix dernières nuits',
    lastTenFrom: (day) => `Les dix dernières nuits commencent à l’iftar du ${day}`,
    notPhoneClock: 'Ces horaires ne sont pas à l’heure de votre téléphone.',
  },
};
