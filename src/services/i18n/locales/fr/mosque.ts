import type { mosque as english } from '../en/mosque';
import { withStop } from './days';
import { methods } from './methods';
import { plural } from './plural';

const { degrees } = methods.method;

export const mosque: ReturnType<typeof english> = {
  mosque: {
    title: 'Horaires de la mosquée',
    recordName: 'horaires de mosquée',
    follow: 'Suivre les horaires de ma mosquée',
    followDetail: 'S’aligner sur un jour de sa feuille, ou ajouter tout le tableau',
    inUse: 'Ses horaires sont utilisés. La méthode ci-dessous complète ce qui manque.',
    intro:
      'Beaucoup de mosquées publient des horaires qu’aucune méthode ne donne. Reprenez ceux de la vôtre sur sa feuille.',
    match: 'S’aligner sur un jour',
    matchDetail: 'Saisissez le sahur et l’iftar d’une ligne. L’appli trouve ce qui correspond.',
    import: 'Ajouter tout le tableau',
    importDetail: 'Collez-le, ou choisissez un fichier CSV ou texte. Exact à la minute.',
    addDays: 'Ajouter des jours',
    name: 'Nom de la mosquée ou du tableau',
    nameMissing: 'Donnez un nom au tableau, par exemple celui de votre mosquée.',
    span: (days, first, last) =>
      plural(days, {
        one: `${days}\u00a0jour\u00a0: ${first}`,
        other: `${days}\u00a0jours\u00a0: du ${first} au ${last}`,
      }),
    lent: 'Ce tableau appartient à un lieu proche, et sert aussi ici.',
    correctHint: 'Touchez un jour pour corriger une heure.',
    correctBlank: 'Une heure laissée vide est calculée.',
    remove: 'Supprimer le tableau',
    removeBody: (name, method) =>
      `Le tableau «\u00a0${name}\u00a0» sera supprimé. Les horaires et les alarmes reviendront à la méthode ${method}.`,

    runsOut: (name, day, method) =>
      `Le tableau «\u00a0${name}\u00a0» s’arrête après le ${withStop(day)} Les horaires et les alarmes suivront alors la méthode ${method}.`,
    dayCalculated: (name, method) =>
      `Ce jour n’est pas dans le tableau «\u00a0${name}\u00a0». Ces horaires sont calculés selon la méthode ${method}.`,
    timesCalculated: (name, list, method) =>
      `Horaires absents du tableau «\u00a0${name}\u00a0», donc calculés selon la méthode ${method}\u00a0: ${list}.`,
    fastsCalculated: (count, numbers, name, method) =>
      plural(count, {
        one: `Il manque au tableau «\u00a0${name}\u00a0» des horaires du jour ${numbers}. Ils sont calculés selon la méthode ${method}.`,
        other: `Il manque au tableau «\u00a0${name}\u00a0» des horaires des jours ${numbers}. Ils sont calculés selon la méthode ${method}.`,
      }),
    offsetsReturn: 'Les ajustements qu’il remplaçait sont rétablis.',
    checkMatch:
      'Les horaires de votre mosquée peuvent maintenant s’écarter de ceux-ci. Saisissez la ligne du jour de sa feuille pour les garder alignés.',
    stillRight: 'Ils concordent toujours',
  },

  tableImport: {
    paste: 'Le tableau',
    chooseFile: 'Choisir un fichier',
    fileFailed: 'Impossible d’ouvrir ce fichier. Copiez son texte et collez-le ici.',
    check: 'Vérifier le tableau',
    review: 'Comparez avec votre feuille',
    legend: 'Sous chaque heure figure l’heure calculée.',
    compared: (name, time, other) => `${name} ${time}, heure calculée ${other}`,
    edit: 'Revenir au texte',
    use: 'Utiliser ce tableau',
    isOver: 'Tous ces jours sont passés. Vérifiez l’année, ou ajoutez le tableau de cette année.',
    missingDays: (days, first) =>
      plural(days, {
        one: `Il manque ${days}\u00a0jour entre ses lignes, qui sera calculé\u00a0: le ${withStop(first)}`,
        other: `Il manque ${days}\u00a0jours entre ses lignes, qui seront calculés. Le premier est le ${withStop(first)}`,
      }),
    dropsOffsets:
      'Les ajustements de ce lieu pour ces horaires reviennent à 0, pour suivre la feuille.',
    merges: 'Ces jours s’ajoutent au tableau enregistré et remplacent ceux de même date.',
    pasteHint: 'Une ligne par jour, avec sa date. Copiez aussi les en-têtes.',
    columns:
      'Les colonnes de votre feuille, et le rôle donné à chacune. Touchez-en une pour le changer.',
    noHeading: 'Sans en-tête',
    iftar: 'Maghrib et iftar',
    congregation: (prayer) => `Iqama ${prayer}`,
    otherSchool: 'Autre école',
    leftOut: 'Ignorée',
    noSehri: 'Cette feuille ne donne ni la fin du sahur ni le début du Fajr. Ils seront calculés.',
    noIftar: 'Cette feuille ne donne pas l’iftar. Il sera calculé.',
    nothingLeft: 'Toutes les heures sont ignorées. Touchez une colonne pour l’utiliser.',
    daysWithout: (name, days, first) =>
      plural(days, {
        one: `L’heure «\u00a0${name}\u00a0» manque le ${first} et sera calculée.`,
        other: `L’heure «\u00a0${name}\u00a0» manque pour ${days}\u00a0jours et sera calculée. Le premier est le ${withStop(first)}`,
      }),
    timesLeftOut: (name, days, first) =>
      plural(days, {
        one: `L’heure «\u00a0${name}\u00a0» est ignorée le ${first}, car illisible ou incohérente.`,
        other: `L’heure «\u00a0${name}\u00a0» est ignorée pour ${days}\u00a0jours, car illisible ou incohérente. Le premier est le ${withStop(first)}`,
      }),
    linesLeftOut: (lines, first) =>
      plural(lines, {
        one: `Une ligne contenant une heure n’est pas utilisée. ${first}`,
        other: `${lines} lignes contenant des heures ne sont pas utilisées. ${first}`,
      }),
  },

  tableProblem: {
    title: 'Rien n’a été enregistré',
    question: 'Une question',
    line: (line, text) => `Ligne ${line}\u00a0: ${text}`,
    tooLarge: (kilobytes) => `Cela dépasse ${kilobytes}\u00a0Ko. Ajoutez une année au plus.`,
    noRoom: (limit) =>
      `Avec les jours enregistrés encore à venir, le tableau dépasserait ${limit}\u00a0jours. Ajoutez-en moins maintenant, et le reste plus tard.`,
    tooManyDays: (days) =>
      `Un tableau peut contenir ${days}\u00a0jours au plus. Ajoutez une année à la fois.`,
    notText:
      'Ce n’est pas du texte brut. Enregistrez le tableau en «\u00a0CSV UTF-8\u00a0», ou copiez ses lignes et collez-les ici.',
    noTimes:
      'Aucune ligne d’horaires de prière n’a été trouvée. Exemple de ligne\u00a0: 8 février, 6:22, 18:03',
    noDates:
      'Aucune date n’a été trouvée. Donnez à chaque ligne son jour et son mois, par exemple 8 février.',
    badDate: 'Cette ligne n’a pas de date lisible. Écrivez par exemple 8 février 2027.',
    weekday: (day) =>
      `Le jour de la semaine de cette ligne ne correspond pas à sa date, le ${withStop(day)} La feuille est-elle d’une autre année\u00a0?`,
    twice: (day) => `Le ${day} figure deux fois. Supprimez une ligne, ou corrigez sa date.`,
    badTime: (name, day) =>
      `L’heure «\u00a0${name}\u00a0» du ${day} est illisible. Écrivez par exemple 5:10 ou 17:40.`,
    order: (name, time, day) =>
      `«\u00a0${name}\u00a0» à ${time} le ${day} n’est pas dans l’ordre\u00a0: cette heure en précède une qui devrait venir avant.`,
    ragged:
      'Cette ligne a plus ou moins d’heures que la précédente. Donnez les mêmes colonnes à chaque ligne.',
    hourOut: (day) =>
      `Les horaires du ${day} sont décalés d’une heure par rapport au soleil d’ici. Vérifiez l’heure d’été dans le tableau, et le fuseau horaire de ce lieu.`,
    beforeSunset: (time, day, sunset) =>
      `L’iftar à ${time} le ${day} précède le coucher du soleil, qui a lieu ici à ${sunset}. Vérifiez l’heure, la date et le lieu.`,
    far: (name, time, day) =>
      `«\u00a0${name}\u00a0» à ${time} le ${day} ne correspond pas au soleil d’ici. Vérifiez l’heure, sa colonne et le lieu.`,
    jump: (name, time, day) =>
      `«\u00a0${name}\u00a0» à ${time} le ${day} s’écarte des jours voisins. Comparez avec la feuille.`,
    asPrinted: 'C’est bien ce qui est écrit',
    whichDate:
      'Les dates peuvent se lire de plusieurs façons. À quel jour correspond cette ligne\u00a0?',
    newHeadings:
      'Les en-têtes changent à cette ligne. Ajoutez d’abord les lignes au-dessus, puis le reste.',
    tooWide: 'Cette ligne contient plusieurs jours. Mettez chaque jour sur sa propre ligne.',
    shortFast: (minutes, day) =>
      `Le ${day}, le sahur finit ${minutes}\u00a0min après l’aube la plus tardive des méthodes proposées\u00a0: le jeûne est plus court qu’elles ne le permettent. Vérifiez qu’il ne s’agit pas de l’heure de l’iqama.`,
    firstDate:
      'La feuille numérote ses jours sans donner de dates. À quel jour correspond cette ligne\u00a0?',
    whichColumn: 'Cette colonne peut se lire de plusieurs façons. Que contient-elle\u00a0?',
    otherRole: 'Autre chose',
    rightTime: 'L’heure correcte',
    rightRow: (line) => `Ligne ${line}, corrigée`,
    correct: 'Utiliser ma correction',
    unchanged: 'Modifiez-la d’abord, ou ignorez-la.',
    datesAreRight: 'Les dates sont justes',
    leaveTimeOut: 'Ignorer cette heure',
    leaveRowOut: 'Ignorer cette ligne',
    leaveAllOut: (count) => `Ignorer les ${count} cas douteux`,
    changeColumn: 'Changer ou ignorer sa colonne',
  },

  tableMatch: {
    intro:
      'Saisissez les heures d’une ligne de la feuille. L’idéal\u00a0: trois lignes, à des semaines d’écart.',
    earlierDay: 'Jour précédent',
    laterDay: 'Jour suivant',
    moreTimes: 'Ajouter les autres prières',
    addRow: 'Ajouter un autre jour',
    removeRow: 'Retirer ce jour',
    timeMissing: 'Saisissez cette heure.',
    timeInvalid: 'Écrivez par exemple 5:10.',
    find: 'Trouver ce qui correspond',
    noFit: (name) =>
      `Aucune méthode ni aucun angle ne donne ces horaires\u00a0: «\u00a0${name}\u00a0» ne correspond pas. Vérifiez votre saisie, ou ajoutez tout le tableau.`,
    fajrAngle: (angle) => `Fajr à ${degrees(angle)}`,
    ishaAngle: (angle) => `Icha à ${degrees(angle)}`,
    ishaInterval: (minutes) => `Icha ${minutes}\u00a0min après le Maghrib`,
    imsak: (minutes) => `Fin du sahur ${minutes}\u00a0min avant le Fajr`,
    schools: {
      standard: 'Asr standard, pour tous les lieux',
      hanafi: 'Asr hanafite, pour tous les lieux',
    },
    within: (minutes) =>
      minutes === 0
        ? 'Cela donne les horaires que vous avez saisis. Vérifiez les autres jours avant d’enregistrer.'
        : `Cela donne les horaires saisis à ${minutes}\u00a0min près. Vérifiez les autres jours avant d’enregistrer.`,
    legend: 'Sous chaque heure figure votre heure actuelle.',
    compared: (name, time, other) => `${name} ${time}, actuellement ${other}`,
    use: 'Utiliser ces horaires',
    date: 'Date de la ligne',
    parts: (minutes, day) =>
      `D’autres méthodes correspondent aussi. À partir du ${day}, elles s’écartent de celle-ci de plus de ${minutes}\u00a0min\u00a0: celle qui donne le jeûne le plus long est donc retenue. Une ligne de cette période les départagera, et l’onglet Aujourd’hui vous la demandera.`,
  },

  shareMonth: {
    title: 'Image ou agenda',
    picture: 'Partager l’image',
    calendar: 'Fichier d’agenda',
    timeWithNote: (time, note) => `${time} (${note})`,
    calendarHint: (minutes) =>
      `Le fichier d’agenda contient une alerte ${minutes}\u00a0min avant la fin du sahur, et une à l’iftar. Importez-le de nouveau après un changement.`,
    saved: 'Le fichier est dans vos téléchargements.',
    source: (name) => `Horaires\u00a0: ${name}`,
    date: 'Date',
    sehriEvent: (number) => `Fin du sahur (jour ${number})`,
    iftarEvent: (number) => `Iftar (jour ${number})`,
  },
};
