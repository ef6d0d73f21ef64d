import type { timetable as english } from '../en/timetable';
import { withStop } from './days';

export const timetable: ReturnType<typeof english> = {
  timetable: {
    title: 'Horaires du Ramadan',
    share: 'Partager les horaires',
    fast: 'Jour',
    today: 'Aujourd’hui',
    todayIs: (day) => `Aujourd’hui, ${day}`,
    timeOf: (name, time) => `${name} ${time}`,
    rowLabel: (number, day, sehri, iftar) =>
      `Jour ${number}, ${withStop(day)} Fin du sahur à ${sehri}. Iftar à ${iftar}.`,
    rowLabelWithImsak: (number, day, imsak, fajr, iftar) =>
      `Jour ${number}, ${withStop(day)} Fin du sahur à l’imsak, ${imsak}. Fajr à ${fajr}. Iftar à ${iftar}.`,
    estimated:
      '≈ signale une estimation, pour un jour où le soleil n’atteint pas ici l’angle habituel.',
    moonSighting: 'L’observation locale de la lune peut différer.',
    adjust: 'Ajuster',
    adjustTitle: 'Observation de la lune',
    shortRamadan: (year) => `Le Ramadan ${year} compte 29\u00a0jours`,
    eidOn: (day) => `L’Aïd est le ${day}`,
    copied: 'Les horaires sont copiés. Collez-les dans une conversation.',
    shareFailed: 'Impossible de partager les horaires depuis ici.',
  },

  share: {
    heading: (year, place) => `Ramadan ${year} · ${place}`,
    zone: (zone) => `Fuseau horaire\u00a0: ${zone}`,
    method: (method) => `Méthode\u00a0: ${method}`,
    offsets: (list) => `Ajustements\u00a0: ${list}`,
    offsetNames: {
      fajr: 'Fajr et sahur',
      dhuhr: 'Dhohr',
      asr: 'Asr',
      maghrib: 'Maghrib et iftar',
      isha: 'Icha',
    },
    row: (number, day, sehri, iftar) => `${number}. ${day}\u00a0: ${sehri} – ${iftar}`,
    rowWithImsak: (number, day, imsak, fajr, iftar) =>
      `${number}. ${day}\u00a0: ${imsak} (${fajr}) – ${iftar}`,
    columnsWithImsak: 'Fin du sahur à l’imsak (Fajr) – Iftar',
    columns: 'Fin du sahur – Iftar',
  },

  hijriAdjust: {
    label: 'Correction hégirienne, en jours',
    begins: (day) => `Le Ramadan commence le ${day}`,
    everyYear: 'Cela décale toutes les dates, chaque année.',
    beginsAsSet: (day) =>
      `Le Ramadan commence le ${day}, comme vous l’avez fixé. Cela décale les autres dates, chaque année.`,
    less: 'Commencer le Ramadan un jour plus tard',
    more: 'Commencer le Ramadan un jour plus tôt',
  },
};
