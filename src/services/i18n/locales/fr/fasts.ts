import type { fasts as english } from '../en/fasts';
import { on, withStop } from './days';
import { plural } from './plural';

const ofDays = (days: number): string =>
  plural(days, { one: `${days}\u00a0jour`, other: `${days}\u00a0jours` });

export const fasts: ReturnType<typeof english> = {
  fasts: {
    title: 'Mes jeûnes',
    detail: 'Manqués, à rattraper et surérogatoires',
    recordNames: { days: 'jours de jeûne marqués', options: 'habitudes et décomptes de jeûne' },
    days: ofDays,
    owed: (count) => (count === 0 ? 'Aucun jour à rattraper' : `${ofDays(count)} à rattraper`),
    owedParts: {
      missed: (count) => plural(count, { one: `${count} manqué`, other: `${count} manqués` }),
      earlier: (count) => `${count} des années passées`,
      madeUp: (count) => plural(count, { one: `${count} rattrapé`, other: `${count} rattrapés` }),
      settled: (count) => plural(count, { one: `${count} compensé`, other: `${count} compensés` }),
      ahead: (count) => `${count} de plus à venir`,
    },
    keptNote: 'Les jours du Ramadan comptent comme jeûnés, sauf si vous les marquez.',
    plan: 'Prévoir un jeûne',
    earlier: 'Manqués les années passées',
    wakeMe: 'Me réveiller pour le sahur',
    alsoPlanned: 'Aussi pour les jeûnes hors Ramadan',
    inBackup: 'Il indique aussi les jours que vous avez marqués dans Mes jeûnes.',
    earlierInvalid: (limit) => `Saisissez un nombre entier de 0 à ${limit}.`,
    settled: 'Compensés autrement',
    settledLess: 'Remettre un jour à rattraper',
    settledMore: 'Retirer un jour à rattraper',

    markTitle: 'Marquer des jours',
    markings: {
      off: 'Sans jeûne',
      makeUp: 'Rattrapage',
      voluntary: 'Jeûne surérogatoire',
      clear: 'Aucune marque',
    },
    first: 'Premier jour',
    last: 'Dernier jour',
    offEffect: 'Rien ne sonne pour le sahur ni l’iftar ces jours-là.',
    quietBells: 'Suspendre aussi les cloches des prières',
    bellsQuiet: 'Cloches des prières suspendues',
    oneDay: 'Un jour',
    runFrom: (day) => `Plusieurs jours, dès ${on(day)}`,
    until: (day) => `Jusqu’au ${day}`,
    otherDays: 'Autres jours',
    problems: {
      backwards: 'Le dernier jour précède le premier.',
      tooLong: (limit) => `Marquez au plus ${ofDays(limit)} à la fois.`,
      outOfRange: 'Choisissez des jours entre 2000 et 2099.',
      full: (limit) =>
        `Vous pouvez marquer ${ofDays(limit)} au plus. Effacez d’abord d’anciennes marques.`,
      ramadan: (day) =>
        `Le ${day} tombe pendant le Ramadan\u00a0: aucun autre jeûne ne peut y être prévu.`,
      eid: (day) =>
        `Le ${day} est l’Aïd selon votre calendrier\u00a0: aucun jeûne ne peut y être prévu.`,
    },

    marked: 'Jours marqués',
    showMore: 'Afficher plus',
    displaced: 'Non prévu\u00a0: c’est désormais le Ramadan ou l’Aïd',
    standings: { kept: 'Jeûné', missed: 'Manqué', planned: 'Prévu', off: 'Sans jeûne' },

    habitsTitle: 'Jeûnes réguliers',
    habits: {
      mondayThursday: 'Lundis et jeudis',
      whiteDays: 'Les jours blancs',
      shawwal: 'Six jours de chawwal',
      arafah: 'Arafat',
      ashura: 'Achoura',
    },
    habitDays: {
      mondayThursday: 'Chaque semaine',
      whiteDays: 'Du 13 au 15 de chaque mois hégirien',
      shawwal: 'Dès le 2 chawwal. Un jour sauté s’ajoute à la fin.',
      arafah: '9 dhou al-hijja',
      ashura: '10 mouharram et la veille',
    },
    habitsNote:
      'Les deux Aïds et les 11, 12 et 13 dhou al-hijja en sont exclus. Les communautés divergent sur certains de ces jours.',

    isFast: { today: 'Jeûne aujourd’hui', tomorrow: 'Jeûne demain' },
    isOff: { today: 'Pas de jeûne aujourd’hui', tomorrow: 'Pas de jeûne demain' },
    askOff: 'Vous ne jeûnez pas\u00a0?',
    skip: 'Passer',
    resume: 'Jeûner demain',
    endPause: 'Finir la pause',
    confirm: {
      title: (day) => `Avez-vous fait le jeûne de rattrapage du ${day}\u00a0?`,
      message: 'Il comptera une fois confirmé.',
      yes: 'Oui, le compter',
      no: 'Non',
    },
    movedOut: {
      title: 'Désormais hors du Ramadan',
      message: (days) =>
        `Jours marqués sans jeûne\u00a0: ${withStop(days)} Les dates du Ramadan ont changé depuis. Faut-il toujours les compter parmi les jours manqués\u00a0?`,
      yes: 'Compter',
      no: 'Ne pas compter',
    },
    movedIn: {
      title: 'Désormais dans le Ramadan',
      message: (days) =>
        `Vous aviez indiqué «\u00a0Sans jeûne\u00a0» pour ${withStop(days)} Les dates du Ramadan ont changé depuis. Tant que vous ne revenez pas sur ce choix, rien ne sonne pour le sahur.`,
      yes: 'Je jeûne',
    },
    owedInShaban: (day) => `Le Ramadan est prévu le ${withStop(day)}`,
  },

  now: {
    label: 'En cours',
    until: (prayer, next) => `${prayer}, jusqu’à ${next}`,
    nextIn: (prayer) => `${prayer} dans`,
    ramadanIn: (days, hours, minutes) =>
      `Le Ramadan commence dans ${ofDays(days)}, ${hours}\u00a0h ${minutes}\u00a0min`,
    firstFastIn: 'Le premier jeûne commence dans',
    pressing: { place: 'Vérifier le lieu', eid: 'L’Aïd\u00a0?', firstFast: 'Premier jeûne\u00a0?' },
    oddNight: 'Une nuit impaire des dix dernières',
    adhaGreeting: 'Aïd Moubarak',
    dua: 'Invocation',
    clocks: {
      forward: { today: 'L’heure a avancé aujourd’hui', tonight: 'On avance l’heure cette nuit' },
      back: { today: 'L’heure a reculé aujourd’hui', tonight: 'On recule l’heure cette nuit' },
    },
  },
};
