import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  backup: {
    title: 'Sauvegarde',
    recordName: 'notes de la dernière restauration',
    saveIntro:
      'Un seul fichier contient vos lieux, réglages, alarmes, horaires, favoris et compteurs.',
    privacy:
      'Il indique où sont vos lieux enregistrés, dont peut-être votre domicile. Gardez-le là où personne d’autre ne peut le lire.',
    save: 'Créer une sauvegarde',
    shareFailed: 'La sauvegarde n’a pas pu être enregistrée. Libérez de l’espace, puis réessayez.',
    mayBeCleared:
      'Ce navigateur peut effacer les données de l’appli s’il manque d’espace. Installez l’appli et gardez une sauvegarde.',
    restoreIntro:
      'Choisissez une sauvegarde de n’importe quel téléphone ou navigateur. Vous verrez son contenu avant tout changement.',
    restore: 'Restaurer une sauvegarde',
    confirmTitle: 'Restaurer cette sauvegarde\u00a0?',
    savedAt: 'Date',
    places: 'Lieux',
    alsoHolds: 'Contient aussi',
    none: 'Aucun',
    more: (count) => `et ${count} de plus`,
    counted: (name, count) => `${name} (${count})`,
    keptAside: 'copies de données endommagées',
    changesAddress: 'Ce fichier change l’adresse où l’appli envoie ses requêtes',
    replaces: 'Elle remplace tout ce que contient l’appli. Vous pourrez revenir en arrière.',
    confirm: 'Restaurer',
    restored: 'Sauvegarde restaurée',
    restoredFrom: (date) => `Elle date du ${date}.`,
    beforeIsKept: 'Les données précédentes sont conservées jusqu’à votre choix.',
    undoEmpties: 'L’appli sera de nouveau vide.',
    keep: 'La garder',
    undoTitle: 'Revenir sur la restauration\u00a0?',
    undoBody: 'L’appli retrouve son état précédent. Ce que vous avez modifié depuis sera perdu.',
    unchanged: 'Rien n’a été modifié',
    problems: {
      tooLarge: (megabytes) =>
        `Ce fichier est trop gros pour être une sauvegarde. La limite est de ${megabytes}\u00a0Mo.`,
      foreign:
        'Ce fichier n’est pas une sauvegarde de cette appli. Choisissez celui que vous avez créé depuis cette page.',
      cut: 'Ce fichier est incomplet. Copiez-le ou téléchargez-le de nouveau.',
      damaged: 'Ce fichier est endommagé. Essayez-en une autre copie.',
      damagedRecord: (name) =>
        `Ce fichier est endommagé\u00a0: une partie (${name}) est illisible. Essayez-en une autre copie.`,
      newer: (release) =>
        `Cette sauvegarde vient d’une version plus récente de l’appli (${release}). Mettez l’appli à jour, puis réessayez.`,
      unreadable:
        'Impossible d’ouvrir le fichier. Enregistrez-le sur cet appareil, puis choisissez-le de nouveau.',
      noRoom: 'La place manque sur cet appareil. Libérez de l’espace, puis réessayez.',
    },
  },
};
