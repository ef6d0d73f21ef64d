import type { listening as english } from '../en/listening';

export const listening: typeof english = {
  listening: {
    rangeFrom: (reference) => `Répéter plutôt depuis ${reference}`,
  },

  downloads: {
    // "Téléchargements" is wider than a small phone at large text.
    title: 'Hors ligne',
    detail: 'Des récitations à écouter sans connexion',
    recordName: 'liste des téléchargements',
    offer: 'Télécharger pour écouter hors ligne',
    all: 'Tous les téléchargements',
    wholeQuran: 'Tout le Coran',
    megabytes: (count) => `${String(count).replace('.', ',')}\u00a0Mo`,
    about: (size) => `Environ ${size}`,
    inAll: (size) => `${size} sur cet appareil`,
    start: (size) => `Télécharger environ ${size}`,
    download: 'Télécharger',
    note: 'Le téléchargement se fait tant que l’appli est ouverte, y compris en données mobiles. S’il est coupé, il reprend seul.',
    alreadyStored: 'Tout cela est déjà sur votre appareil.',
    noRoom: (needed, free) =>
      `Il faut environ ${needed}, et il reste ${free}. Libérez de l’espace, ou réduisez votre choix.`,
    progress: (have, total) => `Versets\u00a0: ${have} sur ${total}`,
    states: {
      underWay: 'En cours',
      waiting: 'Nouvel essai prévu',
      paused: 'En pause',
      stopped: 'Arrêté',
      complete: 'Téléchargé',
    },
    pause: (name) => `Suspendre le téléchargement\u00a0: ${name}`,
    resume: (name) => `Reprendre le téléchargement\u00a0: ${name}`,
    deleteOne: (name) => `Supprimer les enregistrements\u00a0: ${name}`,
    delete: 'Supprimer',
    frees: (size) => `Cela libère ${size}. Ce qui sert à un autre téléchargement est conservé.`,
    deleteFailed: 'Des enregistrements n’ont pas pu être supprimés. Réessayez.',
    emptyTitle: 'Aucun téléchargement',
    empty:
      'Pour écouter sans connexion, ouvrez une sourate, touchez le bouton à côté d’Écouter et choisissez Télécharger.',
    consentTitle: 'Le téléchargement utilise Internet',
    consent: (host) =>
      `Les récitations sont fournies par ${host}, qui voit votre adresse IP, le récitateur et chaque verset téléchargé ou écouté en ligne. Rien d’autre dans la Bibliothèque n’utilise Internet.`,
    problems: {
      offline:
        'Le service de récitation est injoignable. Le téléchargement reprendra au retour de la connexion.',
      slow: 'La connexion est trop lente pour le moment. Le téléchargement reprendra quand elle sera meilleure.',
      missing:
        'Le service n’a pas certains de ces versets par ce récitateur. Les autres peuvent être écoutés.',
      refused: 'Le service de récitation a refusé la demande.',
      damaged:
        'L’enregistrement reçu était incomplet et n’a pas été conservé. Si ce réseau a une page de connexion, identifiez-vous d’abord.',
      blocked:
        'Ce service ne permet pas à un navigateur de garder ses enregistrements. Vous pouvez toujours écouter en ligne.',
      full: 'Il n’y a plus de place. Ce qui a été téléchargé est conservé. Libérez de l’espace, puis reprenez.',
    },
  },
};
