import type { congregation as english } from '../en/congregation';
import { on, withStop } from './days';

export const congregation: ReturnType<typeof english> = {
  congregation: {
    title: 'Heures d’iqama',
    detail: 'Les cinq prières, Joumou’a, tarawih et Aïd',
    names: { jumuah: 'Joumou’a', tarawih: 'Tarawih', eid: 'Prière de l’Aïd' },
    line: (times) => `Iqama ${times}`,
    inDoubt: 'à vérifier',
    intro:
      'Saisissez une heure, comme 5:45, ou les minutes après le début, comme 15. Cela ne décale jamais le sahur, l’iftar ni l’adhan.',
    daily: 'Chaque jour',
    weekly: 'Vendredis et Ramadan',
    after: (minutes) => `${minutes}\u00a0min après le début`,
    afterSunrise: (minutes) => `${minutes}\u00a0min après le lever du soleil`,
    inTable: 'Le tableau donne cette heure.',
    invalid: (most) => `Écrivez une heure, comme 5:45, ou des minutes, comme 15, jusqu’à +${most}.`,
    early: (name, time, day) =>
      `«\u00a0${name}\u00a0» à ${time} précède le début de sa prière le ${withStop(day)}`,
    late: (name, time, day) =>
      `«\u00a0${name}\u00a0» à ${time} dépasse le temps de sa prière le ${withStop(day)}`,
    ask: 'Donner la nouvelle heure',
    checkClocks: 'Vérifiez vos heures d’iqama',
    checkFields: (names) => `Corrigez ces heures\u00a0: ${names}.`,
    tableAsks: (names) =>
      `Le tableau a ses propres heures pour\u00a0: ${names}. Lesquelles utiliser\u00a0?`,
    useTyped: 'Les miennes, dès aujourd’hui',
    useTable: 'Celles du tableau, et les miennes les autres jours',
    dayHint: 'Laissée vide, elle suit les heures d’iqama que vous avez saisies, s’il y en a.',
    atMosque: 'À la mosquée',
    atMosqueDetail:
      'Elle suit la prière en groupe. Les jours où il n’y en a pas, elle ne sonne pas.',
    noAlarm: 'Aucune heure d’iqama n’est connue pour cette prière\u00a0: l’alarme ne sonnera pas.',
    noAlarmOn: (day) => `Cette prière en groupe n’a pas lieu ${on(day)}\u00a0: pas d’alarme.`,
  },

  mosqueLink: {
    share: 'Partager ma mosquée',
    shareDetail: 'Un seul lien, ou son QR code, pour toutes les familles',
    send: 'Partager le lien',
    code: 'QR code du lien',
    holds: (town) =>
      `Il contient le nom de la mosquée, sa ville (${town}), son fuseau, sa méthode et ses horaires. Il ne contient ni votre position ni vos réglages.`,
    noOffsets: 'Vos propres ajustements ne sont pas dans le lien.',
    noCode: 'Ce lien est trop long pour un QR code.',
    nothing: 'Ajoutez d’abord le tableau de votre mosquée ou ses heures d’iqama.',
    message: (name, app) =>
      `Horaires de prière\u00a0: ${name}. Ouvrez ce lien, ou collez ce message dans ${app}\u00a0:`,
    copied: 'Le lien est copié. Collez-le dans un message.',
    shareFailed: 'Le partage a échoué. Réessayez.',

    open: 'Ouvrir le lien d’une mosquée',
    paste: 'Le lien, ou le message qui le contient',
    orLink: 'Ou collez le lien de votre mosquée.',
    preview: 'Voir ses horaires',
    title: 'Horaires de votre mosquée',
    problems: {
      none: 'Ce texte ne contient aucun lien de mosquée. Copiez le message entier.',
      cut: 'Ce lien est incomplet. Copiez-le en entier, ou redemandez-le.',
      altered: 'Ce lien a été modifié ou endommagé. Redemandez-le.',
      newer:
        'Ce lien vient d’une version plus récente de l’appli. Mettez l’appli à jour, puis rouvrez-le.',
    },
    tooLarge: (days, kilobytes) =>
      `Ce lien est trop volumineux\u00a0: son contenu dépasse ${days}\u00a0jours ou ${kilobytes}\u00a0Ko.`,
    addsPlace: (town) => `${town} devient votre lieu.`,
    forPlace: (place) => `Pour votre lieu\u00a0: ${place}.`,
    replaces: (name) => `Il remplace les horaires «\u00a0${name}\u00a0», qui seront supprimés.`,
    changes: (days) => `Jours modifiés\u00a0: ${days}. La liste est ci-dessous.`,
    noChanges: 'Aucun jour de votre tableau ne change.',
    laterSehri: (minutes, day) =>
      `Le ${day}, le sahur finirait ${minutes}\u00a0min plus tard qu’actuellement.`,
    earlierIftar: (minutes, day) =>
      `Le ${day}, l’iftar aurait lieu ${minutes}\u00a0min plus tôt qu’actuellement.`,
    ownStay: 'Vos alarmes et vos ajustements sont conservés.',
    wasBefore: (now, before) => `${now} (actuellement\u00a0: ${before})`,
    none: 'aucune',
    use: 'Utiliser ces horaires',
  },

  monthSheet: {
    title: 'Horaires du mois',
    detail: 'N’importe quel mois, à lire, imprimer ou partager',
    calendar: 'Calendrier',
    kinds: { gregorian: 'Grégorien', hijri: 'Hégirien' },
    csv: 'Fichier CSV',
    jamaah: 'Iqama',
    partlyCalculated: (method, names) =>
      `Quand ils manquent au tableau, ces horaires sont calculés selon la méthode ${method}\u00a0: ${names}.`,
    scan: (app) => `Scannez pour avoir ces horaires dans ${app}.`,
  },
};
