import type { common as english } from '../en/common';
import { plural } from './plural';

export const common: typeof english = {
  appName: 'Ramadan Prayer Time',
  back: 'Retour',
  cancel: 'Annuler',
  done: 'Terminé',
  ok: 'OK',
  stop: 'Arrêter',
  tryAgain: 'Réessayer',
  next: 'Suivant',
  removed: (name) => `Supprimé\u00a0: ${name}`,
  // Not "Annuler", which is also Cancel, and can stand beside it.
  save: 'Enregistrer',
  undo: 'Revenir en arrière',
  deletesTable: (name) => `Ses horaires de mosquée, ${name}, seront supprimés aussi.`,
  leave: {
    title: 'Quitter sans enregistrer\u00a0?',
    body: 'Ce que vous avez saisi ici sera perdu.',
    confirm: 'Quitter',
  },
  tooLong: (limit) =>
    plural(limit, {
      one: `Trop long\u00a0: ${limit} caractère au plus.`,
      other: `Trop long\u00a0: ${limit} caractères au plus.`,
    }),
  urlInvalid:
    'Saisissez une adresse qui commence par https://, sans espace, «\u00a0?\u00a0» ni «\u00a0#\u00a0».',
  list: (items) => items.join(', '),
  facts: (facts) => facts.join(' · '),
  storage: {
    recordNames: {
      settings: 'réglages',
      places: 'lieux et ajustements',
      whereabouts: 'notes de déplacement',
    },
    damaged: (list) =>
      `Une partie de vos données (${list}) n’a pas pu être lue\u00a0: vérifiez-les. Le reste est intact, et une copie de la partie endommagée est conservée.`,
    newer: (list) =>
      `Certaines données (${list}) viennent d’une version plus récente de l’appli et restent telles quelles. Mettez l’appli à jour pour les utiliser. D’ici là, leurs modifications ne sont pas conservées.`,
    saveFailed:
      'Votre dernière modification n’est pas enregistrée et sera perdue à la fermeture de l’appli. Libérez de l’espace.',
    unreadableTitle: 'Impossible d’ouvrir vos données',
    unreadableBody:
      'Rien n’a été modifié ni supprimé. Libérez de l’espace ou redémarrez l’appareil, puis réessayez.',
  },

  crash: {
    title: 'Une erreur s’est produite',
    body: 'Cet écran n’a pas pu s’afficher. Vos lieux, réglages et alarmes sont intacts.',
  },
};
