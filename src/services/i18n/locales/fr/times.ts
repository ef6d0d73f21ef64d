import type { times as english } from '../en/times';
import { on, withStop } from './days';

export const times: ReturnType<typeof english> = {
  names: {
    fajr: 'Fajr',
    sunrise: 'Chourouk',
    dhuhr: 'Dhohr',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Icha',
    sehri: 'Fin du sahur',
    imsak: 'Imsak',
    iftar: 'Iftar',
  },

  markedEstimate: (time) => `≈${time}`,
  spokenEstimate: (time) => `${time}, heure estimée`,
  offset: (signed) => `${signed}\u00a0min`,
  offsetOf: (name, signed) => `${name} ${signed}\u00a0min`,
  onPhone: (time) => `${time} sur votre téléphone`,
  estimates: {
    twilight:
      '≈ Estimation\u00a0: la nuit n’est pas complète ici, une fraction de sa durée est donc utilisée.',
    noShadow:
      '≈ Estimation\u00a0: le soleil est ici trop bas pour projeter une ombre. L’Asr est celui de la latitude la plus proche où il en projette une.',
    polar:
      '≈ Estimation\u00a0: ce jour-là, le soleil ne se lève pas ou ne se couche pas ici. Son lever et son coucher sont ceux de la latitude la plus proche où ils ont lieu.',
  },

  otherClock: (placeZone, phoneZone) =>
    `Fuseau des horaires\u00a0: ${placeZone}. Celui de votre téléphone\u00a0: ${phoneZone}.`,

  today: {
    title: 'Aujourd’hui',
    changePlace: (name) => `${name}. Changer de lieu`,
    fastOn: (number, day) => `Jour ${number} · ${day}`,
    timeToEat: 'Fin du sahur dans',
    sehriOver: 'Sahur terminé. Iftar dans',
    imsakBefore: (fajr) => `Le Fajr est à ${fajr}`,
    sehriEnded: 'Sahur terminé',
    ramadanOf: (year) => `Ramadan ${year}`,
    beginsIn: 'Le Ramadan commence dans',
    expected: (date) => `Prévu le ${date}`,
    ramadanOver: (year) => `Le Ramadan ${year} est terminé`,
    eid: 'Aïd Moubarak',
    eidOn: (date) => `L’Aïd al-Fitr est le ${withStop(date)} On ne jeûne pas le jour de l’Aïd.`,
    eidQuestion: (day) => `L’Aïd a-t-il été annoncé pour ${on(day)}\u00a0?`,
    eidExplanation: 'Sinon, il n’y a rien à faire\u00a0: le 30e jour de jeûne est maintenu.',
    eidYes: 'Oui, le Ramadan est terminé',
    nextPrayer: 'Prochaine prière',
    prayerAt: (name, time) => `${name} ${time}`,
    timesOf: (day) => `Horaires du ${day}`,
    timetableDetail: 'Sahur et iftar de chaque jour',
  },

  prayerTimes: {
    title: 'Horaires',
    previousDay: 'Jour précédent',
    nextDay: 'Jour suivant',
    backToToday: 'Revenir à aujourd’hui',
    hint: 'Touchez une prière pour l’ajuster à votre mosquée, en minutes, ou pour le vibreur seul. Touchez une cloche pour choisir l’alerte\u00a0: aucune, muette ou adhan. Ces choix valent pour tous les jours.',
    hintWithTable:
      'Touchez une cloche pour choisir l’alerte\u00a0: aucune, muette ou adhan. Touchez une prière pour un ajustement ou pour le vibreur seul. Ces choix valent pour tous les jours.',
    offsetLabel: (name) => `${name}\u00a0: ajustement en minutes`,
    earlier: (name) => `${name} une minute plus tôt`,
    later: (name) => `${name} une minute plus tard`,
    nextOf: (name) => `${name} · À venir`,
    rowLabel: (name, time) => `${name}, ${time}`,
    shortenTitle: 'Cela raccourcit le jeûne',
    shortenFajr:
      'Retarder le Fajr repousse aussi la fin du sahur après l’aube calculée. Ne le faites que pour suivre des horaires auxquels vous vous fiez.',
    shortenMaghrib:
      'Avancer le Maghrib place aussi l’iftar avant le coucher du soleil calculé. Ne le faites que pour suivre des horaires auxquels vous vous fiez.',
    shortenConfirm: 'Décaler quand même',
  },
};
