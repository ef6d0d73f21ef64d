import type { adhkar as english } from '../en/adhkar';

export const adhkar: typeof english = {
  adhkar: {
    titles: {
      morning: 'Adhkar du matin',
      evening: 'Adhkar du soir',
      afterPrayer: 'Après la prière',
    },
    sittings: 'À la suite',
    allDuas: 'Toutes les invocations',
    begin: 'Les dire à la suite',
    said: (said, count) => `Récitées\u00a0: ${said} sur ${count}`,
    allSaid: 'Tout est récité',
    tapText: 'Touchez le texte pour compter',
    tapOn: 'Récitée. Touchez pour continuer.',
    skip: 'Passer',
    undo: 'Annuler le dernier appui',
    restart: 'Recommencer',
    restartTitle: 'Recommencer\u00a0?',
    restartMessage: 'Les compteurs de cette série reviennent à 0.',
    finished: 'Qu’Allah l’accepte de vous',
    toSkipped: 'Revenir à celles passées',
    afreshNextDay: 'La série repart de zéro le lendemain.',
    afreshNextPrayer: 'La série repart de zéro après la prochaine prière.',
    reminders: {
      morning: 'Adhkar du matin, après le Fajr',
      evening: 'Adhkar du soir, après l’Asr',
    },
    recordName: 'positions dans les adhkar',
  },
};
