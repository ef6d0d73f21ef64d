import type { editAlarm as english } from '../en/editAlarm';

export const editAlarm: ReturnType<typeof english> = {
  editAlarm: {
    newTitle: 'Nouvelle alarme',
    title: 'Modifier l’alarme',
    startFrom: 'Modèles',
    starters: {
      cooking: 'Commencer à cuisiner',
      lastCall: 'Dernier rappel',
      iftarCooking: 'Préparer l’iftar',
      iftarSoon: 'Iftar dans 15 minutes',
    },
    label: 'Nom',
    labelMissing: 'Donnez un nom à l’alarme, pour la reconnaître quand elle sonne.',
    follows: 'Repère',
    anchors: { sehriEnd: 'Fin du sahur', clock: 'Heure fixe' },
    time: 'Heure',
    side: 'Avant ou après',
    sides: { before: 'Avant', after: 'Après' },
    minutes: 'Minutes',
    minutesHint: (most) => `De 0 à ${most}.`,
    minutesInvalid: (most) => `Saisissez un nombre entier de minutes, de 0 à ${most}.`,
    days: 'Jours',
    daysMissing: 'Choisissez au moins un jour.',
    sound: 'Son',
    sounds: {
      sehri: 'Sonnerie de réveil',
      fajr: 'Adhan du Fajr',
      full: 'Adhan complet',
      short: 'Adhan court',
      chime: 'Carillon',
      vibrate: 'Vibreur seul',
      silent: 'Sans son',
    },
    wakingNote:
      'Elle sonne comme l’alarme du sahur, avec Arrêter et Répéter. Entre la fin du sahur et le Maghrib, le carillon la remplace.',
    wouldRing: (day, time) => `Prochaine sonnerie\u00a0: ${day} à ${time}`,
    cannot: {
      forbidden: 'Elle ne sonnera pas tant que les notifications ne sont pas autorisées.',
      muted: 'Sa sonnerie est coupée dans les réglages système.',
    },
    full: (most) =>
      `Vous avez ${most} alarmes, le maximum. Supprimez-en une pour en ajouter une autre.`,
    delete: 'Supprimer l’alarme',
    deleteTitle: (label) => `Supprimer «\u00a0${label}\u00a0»\u00a0?`,
    deleteBody: 'Elle ne sonnera plus.',
    deleteConfirm: 'Supprimer',
  },
};
