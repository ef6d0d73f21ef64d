import type { places as english } from '../en/places';

export const places: ReturnType<typeof english> = {
  noPlace: {
    title: 'Choisissez un lieu',
    body: 'Les horaires du sahur, de l’iftar et des prières dépendent de l’endroit où vous êtes.',
    action: 'Trouver mon lieu',
  },

  onboarding: {
    promise: 'La fin du sahur, l’heure de l’iftar et des prières, et un réveil à temps.',
    privacy: 'Les horaires sont calculés sur ce téléphone. Ni compte, ni publicité, ni pistage.',
    gpsNote:
      'Pour nommer votre ville, votre position est envoyée à OpenStreetMap, arrondie à environ 1\u00a0km.',
    useLocation: 'Utiliser ma position',
    chooseCity: 'Choisir une ville',
    skip: 'Plus tard',
    title: 'Suivre votre mosquée',
    finish: 'Voir mes horaires',
  },

  location: {
    title: 'Lieu',
    searchLabel: 'Ville ou commune',
    search: 'Chercher',
    searching: 'Recherche…',
    attribution: 'Noms de lieux\u00a0: GeoNames et © les contributeurs d’OpenStreetMap',
    searchProblems: {
      empty: 'Saisissez le nom d’une ville ou d’une commune.',
      noMatch:
        'Aucun lieu ne porte ce nom. Vérifiez l’orthographe, ou essayez une plus grande ville voisine.',
      offline: 'La recherche demande une connexion\u00a0: saisissez les coordonnées',
      unavailable: 'Recherche indisponible, réessayez plus tard',
      badAnswer:
        'La réponse du service de recherche est illisible. Réessayez plus tard, ou saisissez les coordonnées.',
    },
    useGps: 'Utiliser le GPS',
    locating: 'Localisation en cours…',
    gpsProblems: {
      denied: 'L’accès à la position est désactivé. Cherchez plutôt votre ville.',
      unavailable:
        'Votre position n’est pas disponible. Activez la localisation, ou cherchez votre ville.',
      timeout:
        'La localisation a pris trop de temps. Essayez près d’une fenêtre, ou cherchez votre ville.',
    },
    full: (limit) => `Vous avez ${limit} lieux enregistrés, le maximum. Supprimez-en un d’abord.`,
    enterCoordinates: 'Saisir des coordonnées',
    coordinates: 'Coordonnées',
    axes: { lat: 'Latitude (−90 à 90)', lon: 'Longitude (−180 à 180)' },
    axisHints: {
      lat: 'Le sud est négatif. Ou collez une position complète ou un lien de carte.',
      lon: 'L’ouest est négatif.',
    },
    optionalName: 'Nom (facultatif)',
    saveCoordinates: 'Utiliser ce lieu',
    coordinateProblems: {
      lat: {
        empty: 'Saisissez une latitude, par exemple 48,86.',
        notANumber: 'Ce n’est pas un nombre. Écrivez par exemple 48,86 ou 20,88\u00a0S.',
        wrongAxis: 'Une latitude est N ou S. E et W (ouest) vont avec la longitude.',
        conflictingSign: 'Le signe et la lettre se contredisent. Le sud est négatif.',
        outOfRange: 'Une latitude est comprise entre −90 et 90.',
      },
      lon: {
        empty: 'Saisissez une longitude, par exemple 2,35.',
        notANumber: 'Ce n’est pas un nombre. Écrivez par exemple 2,35 ou 7,59\u00a0W.',
        wrongAxis: 'Une longitude est E ou W (ouest). N et S vont avec la latitude.',
        conflictingSign: 'Le signe et la lettre se contredisent. L’ouest est négatif.',
        outOfRange: 'Une longitude est comprise entre −180 et 180.',
      },
    },
    pointProblems: {
      ambiguous: 'Cela peut se lire de plusieurs façons. Écrivez par exemple 48.86, 2.35.',
      linkWithoutPosition:
        'Ce lien ne contient pas de coordonnées. Ouvrez-le dans la carte, appuyez longuement sur le lieu et copiez les nombres.',
      wrongAxis: 'Il faut une latitude, N ou S, et une longitude, E ou W (ouest).',
      conflictingSign: 'Un signe et une lettre se contredisent. Le sud et l’ouest sont négatifs.',
      outOfRange:
        'La latitude vient d’abord, entre −90 et 90, puis la longitude, entre −180 et 180.',
    },
    nearestTown: (town, km) => `Ville la plus proche\u00a0: ${town}, à ${km}\u00a0km.`,
    farFromTowns: 'Si ce n’est pas le lieu voulu, vérifiez l’ordre et les signes moins.',
    near: (coordinates, town) => `${coordinates} (vers ${town})`,
    nearTown: (town) => `Vers ${town}`,
    districtsCredit: {
      title: 'bangladesh-geocode',
      detail:
        'Les districts du Bangladesh\u00a0: leurs noms bengalis et quelques positions. Licence MIT.',
    },
    whichSide:
      'Cette position est proche d’une frontière, et les horaires diffèrent de part et d’autre. De quel côté est-elle\u00a0?',
    chooseSideFirst: 'Choisissez un côté de la frontière ci-dessus.',
    noTown:
      'Aucune ville de l’appli ne porte ce nom. Touchez Chercher pour la trouver en ligne, ou essayez son nom anglais, une plus grande ville voisine ou le GPS.',
    saved: 'Lieux enregistrés',
    inUse: 'Utilisé',
    followsPhone: 'Suit votre téléphone',
    unchecked: 'Position non vérifiée',
    edit: (name) => `Modifier ${name}`,
    editTitle: 'Modifier le lieu',
    name: 'Nom',
    nameMissing: 'Saisissez un nom.',
    zone: 'Fuseau horaire',
    clockNow: (zone, time) => `${zone}, où il est ${time}`,
    zoneSearchLabel: 'Ville, pays ou décalage UTC',
    zoneAutomatic: 'Automatique',
    zoneAutomaticDetail: 'Selon la position du lieu',
    noZone:
      'Aucun fuseau ne correspond. Essayez votre pays, sa capitale ou un décalage comme UTC+1.',
    delete: 'Supprimer ce lieu',
    deleteTitle: (name) => `Supprimer ${name}\u00a0?`,
    deleteBody: 'Vous pourrez l’ajouter de nouveau.',
    deleteActiveBody:
      'Ce lieu est utilisé. Les horaires et les alarmes s’arrêteront jusqu’à ce que vous en choisissiez un autre.',
    deleteConfirm: 'Supprimer',
  },

  travel: {
    arrived: (method, before) =>
      `Vous avez voyagé\u00a0: les horaires suivent maintenant la méthode locale (${method}), et non plus la précédente (${before}).`,
    undo: 'Annuler',
    unchecked: (day, time) =>
      `Votre position n’a pas pu être vérifiée depuis le ${day} à ${time}. Si vous avez voyagé, ces horaires sont faux.`,
    foundIn: 'Pays et heure de votre position',
    carried: (method, local) =>
      `Ces horaires suivent la méthode que vous utilisez ailleurs\u00a0: ${method}. Méthode par défaut ici\u00a0: ${local}.`,
    checkNow: 'Vérifier',
    zoneChanged: (zone, place) =>
      `Votre téléphone est passé au fuseau ${zone}, mais ces horaires valent pour ${place}.`,
    useHere: 'Utiliser ma position',
    keepPlace: 'Garder ce lieu',
  },
};
