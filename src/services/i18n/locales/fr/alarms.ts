import type { alarms as english } from '../en/alarms';
import { on, until } from './days';
import { editAlarm } from './editAlarm';
import { plural } from './plural';

export const alarms: ReturnType<typeof english> = {
  ...editAlarm,
  snooze: 'Répéter',

  alarmLine: {
    off: 'Alarme du sahur désactivée',
    next: (day, time) => `Réveil ${day} à ${time}`,
    again: (time) => `Nouvelle sonnerie à ${time}`,
    failed: 'Des alarmes n’ont pas pu être programmées',
    blocked: {
      unasked: 'Aucune alarme ne sonnera\u00a0: autorisez les notifications',
      denied: 'Aucune alarme ne sonnera\u00a0: notifications désactivées',
      soundOff: 'Les alarmes seront muettes\u00a0: sons désactivés',
      channel: 'Une alarme est coupée dans les réglages système',
      inexact: 'Retard possible\u00a0: autorisez les alarmes exactes',
      battery: 'L’économie de batterie peut bloquer les alarmes',
    },
  },

  alarms: {
    title: 'Alarmes',
    recordNames: {
      bells: 'cloches des prières',
      alarms: 'alarmes',
      alarmOptions: 'options des alarmes',
      rings: 'historique des alarmes',
    },
    sehri: 'Alarme du sahur',
    next: {
      off: (day, time) => `Désactivée. Elle sonnerait ${on(day)} à ${time}.`,
      set: (day, time) => `Sonne ${day} à ${time}`,
      waiting: (day, time) => `Prévue ${on(day)} à ${time}, programmée à l’approche de l’heure`,
    },
    cannot: {
      forbidden:
        'Activée, mais elle ne sonnera pas tant que les notifications ne sont pas autorisées.',
      muted: 'Activée, mais coupée dans les réglages système.',
      unset: 'Activée, mais le système ne l’a pas acceptée.',
    },
    needsPlace: 'Elle pourra sonner quand vous aurez choisi un lieu.',
    sehriRings: (day, time, end) => `Sonne ${day} à ${time} · fin du sahur à ${end}`,
    lead: 'Minutes avant la fin du sahur',
    leadLess: 'Sonner cinq minutes plus tard',
    leadMore: 'Sonner cinq minutes plus tôt',
    onlyInRamadan: 'Mes jours de jeûne seulement',
    onlyInRamadanOn:
      'L’alarme du sahur et l’alerte de l’iftar valent pour le Ramadan et pour les jeûnes que vous prévoyez.',
    onlyInRamadanOff:
      'Sans cette option, l’alarme du sahur et l’alerte de l’iftar valent toute l’année.',
    onlySehriInRamadan:
      'L’alarme du sahur ne vaut que pour vos jours de jeûne. L’alerte de l’iftar vaut toute l’année.',
    inCase: 'Au cas où vous jeûneriez',
    ringsAgain: 'Sonner jusqu’à mon réveil',
    ringsAgainDetail:
      'Jusqu’à quatre fois de plus, toutes les six minutes, tant que vous ne touchez pas Arrêter.',
    imUp: 'Je suis debout',
    open: 'Ouvrir',
    iftar: 'Alerte de l’iftar',
    yours: 'Vos alarmes',
    add: 'Ajouter une alarme',
    addDetail: 'Pour cuisiner, pour un dernier rappel ou pour une prière',
    switchLabel: (label) => `${label}, activer ou désactiver`,
    reminders: 'Rappels',
    hadith: 'Hadith du jour',
    reminderTime: 'Heure',
    everyAzan: 'Adhan aux cinq prières',
    someBells: 'Certaines cloches sont activées, selon vos choix dans Horaires.',
    bellsHint: 'Pour choisir prière par prière, utilisez les cloches dans Horaires.',
    bells: { off: 'Aucune', notify: 'Muette', vibrate: 'Vibreur', azan: 'Adhan' },
    bellLabel: (name, mode) => `Alerte ${name}\u00a0: ${mode}`,
    check: 'Vérifier',
    nothingSet: 'Rien n’est programmé',
    noneCanRing: 'Aucune ne sonnera tant que les notifications ne sont pas autorisées',
    setUntil: (day) => `Programmées ${until(day)}`,
    sehriSetUntil: (day) => `Alarme du sahur programmée ${until(day)}`,
    pendingTitle: 'Alarmes à venir',
    pendingNext: (day, time) => `Prochaine\u00a0: ${day} à ${time}`,
    pendingIntro: 'Voici les alarmes que le système indique comme programmées.',
    pendingEmpty: 'Rien n’est programmé. Activez une alarme ou la cloche d’une prière.',
    pendingRepeat: (what) => `${what}, de nouveau si vous ne l’arrêtez pas`,
    pendingRepeats: (times) => `Si vous ne l’arrêtez pas, de nouveau à ${times}`,
    test: 'Tester dans 10\u00a0secondes',
    testSet: 'Le test sonnera dans 10\u00a0secondes, comme l’alarme du sahur.',
    testProblems: {
      forbidden: 'Le test ne sonnera pas tant que les notifications ne sont pas autorisées.',
      failed: 'Le système a refusé l’alarme de test.',
    },
    failed:
      'Le système n’a pas accepté toutes les alarmes. Celles qu’il a acceptées sont dans Alarmes à venir.',
    systemNotes: {
      android:
        'L’alarme du sahur suit le volume des alarmes. Elle sonne jusqu’à 5\u00a0minutes, mais l’ouverture du volet des notifications ou la notification d’une autre appli peut l’interrompre. Sans réponse, elle sonne de nouveau. Les autres alertes suivent le volume des notifications.\nAprès un redémarrage, rien ne sonne tant que vous n’avez pas déverrouillé le téléphone une fois.',
      ios: 'Un iPhone en mode silencieux ne sonne pas\u00a0: désactivez ce mode avant de dormir. Chaque sonnerie dure trente secondes.\nOuvrez l’appli quand elle vous le rappelle, et après un changement de fuseau horaire.',
      browser:
        'Dans un navigateur, les alarmes ne sonnent que si cet onglet est ouvert et l’appareil hors veille. Touchez la page une fois après son chargement, sinon le navigateur peut la laisser muette.',
    },
    powerManager:
      'Ce téléphone a son propre gestionnaire de batterie, qui peut bloquer les alarmes. Autorisez-y le démarrage automatique de l’appli.',
    openSettings: 'Ouvrir les réglages',
    settingsFailed:
      'Les réglages ne se sont pas ouverts. Cherchez cette appli dans ceux du téléphone.',
    allow: 'Autoriser les notifications',
    browserRemedy: 'Autorisez-les dans les paramètres de ce site, à côté de la barre d’adresse.',
    obstacles: {
      unasked:
        'Les alarmes ont besoin de votre accord pour afficher des notifications. Sans lui, aucune ne sonnera.',
      denied:
        'Les notifications de cette appli sont désactivées\u00a0: aucune alarme ne peut sonner.',
      soundOff:
        'Le son des notifications de cette appli est coupé\u00a0: les alarmes seront muettes.',
      inexact:
        'Cette appli n’a pas l’autorisation «\u00a0Alarmes et rappels\u00a0»\u00a0: les alarmes peuvent avoir jusqu’à une heure de retard.',
      battery:
        'L’optimisation de la batterie s’applique à cette appli, et certains téléphones bloquent alors ses alarmes. Choisissez «\u00a0Ne pas optimiser\u00a0» ou «\u00a0Sans restriction\u00a0».',
    },
    channelBlocked: (channel) =>
      `Les notifications «\u00a0${channel}\u00a0» sont désactivées ou muettes dans les réglages système.`,
  },

  alarmQuestions: {
    before: {
      title: 'Vous réveiller pour le sahur\u00a0?',
      message: (minutes) =>
        plural(minutes, {
          one: `Une alarme peut sonner ${minutes}\u00a0minute avant la fin du sahur, chaque jour du Ramadan.`,
          other: `Une alarme peut sonner ${minutes}\u00a0minutes avant la fin du sahur, chaque jour du Ramadan.`,
        }),
      yes: 'L’activer',
      no: 'Non, merci',
    },
    after: {
      title: 'Arrêter jusqu’au prochain Ramadan\u00a0?',
      message: 'Vos alarmes du sahur et de l’iftar valent pour tous les jours de l’année.',
      yes: 'Les arrêter',
      no: 'Les garder',
    },
    afterWithPlans: {
      title: 'Sonner seulement les jours où vous jeûnez\u00a0?',
      yes: 'Ces jours-là',
    },
  },

  quiet: {
    title: 'Silence jusqu’à…',
    detail: 'Suspendre les cloches et vos propres alarmes',
    explanation:
      'Les cloches et vos propres alarmes sont suspendues, puis reprennent seules. L’alarme du sahur et l’alerte de l’iftar ne sont pas suspendues.',
    noWakeUp:
      'L’alarme du sahur est désactivée\u00a0: rien ne vous réveillera pour le sahur pendant la pause.',
    hours: (hours) =>
      plural(hours, { one: `Pendant ${hours}\u00a0heure`, other: `Pendant ${hours}\u00a0heures` }),
    days: 'Ou en jours',
    fewerDays: 'Reprendre un jour plus tôt',
    moreDays: 'Reprendre un jour plus tard',
    resumesOn: (day) => `Elles reprennent le ${day}`,
    until: (day, time) => `Silence ${until(day)}, ${time}`,
    untilDay: (day) => `Silence ${until(day)}`,
    paused: 'Cloches et alarmes personnelles',
    resume: 'Reprendre',
  },

  fajrAzan: {
    detail: 'À part, environ quatre minutes',
    credit: {
      title: 'Adhan du Fajr, Islamic Center Malmö',
      detail: 'Issu de Wikimedia Commons, et modifié\u00a0: la fin est coupée. CC BY 3.0.',
    },
  },

  eventReminders: {
    title: 'Rappels d’événements',
    count: (amount) =>
      amount === 0
        ? 'Tous désactivés'
        : plural(amount, { one: `${amount} activé`, other: `${amount} activés` }),
    intro:
      'Chacun sonne à 10\u00a0h du matin. Pour une nuit, et pour le début du Ramadan, les jours se comptent à rebours depuis le soir où l’événement commence.',
    remindMe: 'Me le rappeler',
    daysBefore: 'Jours avant',
    later: 'Rappeler un jour plus tard',
    earlier: 'Rappeler un jour plus tôt',
  },

  channels: {
    sehri: 'Alarme du sahur',
    fajr: 'Adhan du Fajr',
    full: 'Adhan complet',
    short: 'Adhan court',
    chime: 'Carillon',
    vibrate: 'Vibreur seul',
    silent: 'Heures de prière sans son',
  },

  notice: {
    sehri: (time) => `Le sahur se termine à ${time}`,
    sehriIf: (time) => `Si vous jeûnez aujourd’hui, le sahur se termine à ${time}`,
    iftarIf: (time) => `Si vous jeûnez aujourd’hui, l’iftar est à ${time}`,
    notYetIftar: (time) => `L’iftar n’est qu’à ${time}`,
    ifRamadan: 'Si c’est encore le Ramadan',
    event: (name, time) => `${name} à ${time}`,
    reminder: (day) => `Ouvrez l’appli pour que les alarmes sonnent encore après le ${day}`,
    lapsed: 'Les alarmes se sont peut-être arrêtées. Ouvrez l’appli pour les reprogrammer',
    hadith: 'Hadith du jour',
    nightBegins: (day) => `Début prévu au Maghrib, le ${day}`,
    expected: (day) => `Date prévue\u00a0: ${day}`,
    noSnooze: 'Il reste trop peu de temps pour répéter l’alarme. Elle ne sonnera plus.',
    otherClock: (place, time) => `${place} (${time} sur votre téléphone)`,
    test: (time) => `Alarme de test à ${time}`,
    testBody: 'Voici comment sonne l’alarme du sahur.',
  },
};
