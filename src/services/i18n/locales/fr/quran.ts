import type { quran as english } from '../en/quran';
import { plural } from './plural';

export const quran: typeof english = {
  library: {
    title: 'Bibliothèque',
    loading: 'Chargement',
    loadFailedTitle: 'Chargement impossible',
    loadFailed:
      'Dans un navigateur, l’appli a besoin d’une connexion tant que sa première visite n’a pas tout enregistré.',
  },

  bookmarks: {
    title: 'Favoris',
    detail: 'Ce que vous avez marqué',
    recordName: 'favoris',
    add: (name) => `Ajouter aux favoris\u00a0: ${name}`,
    remove: (name) => `Retirer des favoris\u00a0: ${name}`,
    kinds: { ayah: 'Verset', hadith: 'Hadith', dua: 'Invocation', name: 'Nom d’Allah' },
    absent: 'Absent de cette version de l’appli',
    emptyTitle: 'Pas encore de favoris',
    empty:
      'Touchez le signet d’un texte de la Bibliothèque, ou appuyez longuement sur un verset, pour le retrouver ici.',
    openQuran: 'Ouvrir le Coran',
    fullTitle: 'Plus de place pour un favori',
    full: (limit) =>
      `Vous pouvez garder ${limit} favoris. Retirez-en un dans la Bibliothèque pour ajouter celui-ci.`,
  },

  quran: {
    title: 'Coran',
    detail: 'Lire, écouter et mémoriser',
    recordNames: { reading: 'positions de lecture', reader: 'réglages du Coran' },
    reference: (name, surah, ayah) => `${name} ${surah}:${ayah}`,
    ayah: (ayah) => `Verset ${ayah}`,
    juz: (juz) => `Juz ${juz}`,
    page: (page) => `Page ${page}`,
    ayat: (count) => plural(count, { one: `${count} verset`, other: `${count} versets` }),
    meccan: 'Mecquoise',
    medinan: 'Médinoise',

    continueReading: 'Reprendre la lecture',
    startReading: 'Commencer la lecture',
    earlier: 'Où vous en étiez avant',

    lists: { label: 'Afficher par', surahs: 'Sourates', juz: 'Juz' },
    search: 'Chercher dans le Coran',
    searchExample: 'Yasin, 2:255 ou un mot',
    clearSearch: 'Effacer la recherche',
    found: (count) =>
      plural(count, {
        one: `${count} verset contient ces mots`,
        other: `${count} versets contiennent ces mots`,
      }),
    similar: 'Mots proches',
    beyond: {
      ayah: (last, name) => `${name} se termine au verset ${last}.`,
      surah: (last) => `La dernière sourate est la n°\u00a0${last}.`,
      juz: (last) => `Le dernier juz est le n°\u00a0${last}.`,
      page: (last) => `Cette édition s’arrête à la page ${last}.`,
    },
    nothingFound:
      'Aucun résultat. Essayez moins de mots, un nom de sourate ou une référence comme 2:255.',

    positionKept: 'Votre position de lecture est conservée.',
    readFromHere: 'Continuer à partir d’ici',
    prostration: 'Prosternation',
    prostrationNote: 'Les écoles divergent sur quelques-unes.',
    nextSurah: (name) => `Suivante\u00a0: ${name}`,
    previousSurah: (name) => `Précédente\u00a0: ${name}`,
    startAgain: 'Recommencer',
    run: (first, last) => `Versets ${first} à ${last}, traduits ensemble`,
    inRun: (first) => `Traduit avec le verset ${first}, plus haut.`,
    shareAyah: (reference) => `Partager ${reference}`,
    sharedReference: (name, surah, ayah) => `Coran, ${name} ${surah}:${ayah}`,
    translatedBy: (translator) => `Traduction\u00a0: ${translator}`,
    runTranslatedBy: (first, last, translator) =>
      `Traduction des versets ${first} à ${last}\u00a0: ${translator}`,
    copied: 'Le verset est copié. Collez-le dans une conversation.',
    shareFailed: 'Impossible de partager le verset depuis ici.',

    memorise: 'Masquer les versets pour mémoriser',
    stopMemorising: 'Afficher tous les versets',
    tapToShow: 'Récitez, puis touchez pour vérifier',
    show: (reference) => `Afficher ${reference}`,
    hide: (reference) => `Masquer ${reference}`,

    display: 'Texte et traduction',
    textSize: 'Taille du texte',
    smaller: 'Réduire le texte',
    larger: 'Agrandir le texte',
    transliteration: 'Phonétique',
    translation: 'Traduction',
    translations: {
      en: { title: 'English', detail: 'Saheeh International' },
      ur: { title: 'اردو', detail: 'Abul A’la Maududi' },
      id: { title: 'Bahasa Indonesia', detail: 'Ministère indonésien des Affaires religieuses' },
      tr: { title: 'Türkçe', detail: 'Diyanet İşleri' },
      bn: { title: 'বাংলা', detail: 'Muhiuddin Khan' },
      fr: { title: 'Français', detail: 'Muhammad Hamidullah' },
    },
    footnotes: 'Notes',
    footnotesOf: (ayah) => `Notes du verset ${ayah}`,
    noTranslation: 'Arabe seul',

    credits: {
      text: {
        title: 'Tanzil',
        detail: 'Le texte othmanien, sans modification, via QUL de Tarteel, et la phonétique',
      },
      published: (publisher, version) =>
        `Source\u00a0: ${publisher}, version ${version}, sans modification`,
      copied: (publisher) => `Source\u00a0: ${publisher}, d’après la copie de Quran JSON`,
      surahNames: {
        title: 'Les noms des sourates et leur sens',
        detail: 'Écrits par un modèle d’IA, pour chaque langue',
      },
      collection: {
        title: 'Quran JSON',
        detail:
          'La phonétique et certaines traductions, réunies par Risan Bagja Pradana. CC BY-SA 4.0. Les traductions de Tanzil sont réservées à un usage non commercial.',
      },
      outline: { title: 'Quran Meta', detail: 'Juz, pages et prosternations. Licence MIT.' },
      fonts: { title: 'Amiri Quran et Noto Naskh Arabic', detail: 'Licence SIL Open Font' },
      recitation: { title: 'Islamic Network', detail: 'Diffuse les récitations' },
    },
  },

  recitation: {
    title: 'Récitation',
    listen: 'Écouter',
    listenFrom: (reference) => `Écouter depuis ${reference}`,
    pause: 'Pause',
    resume: 'Reprendre',
    options: 'Récitateur et répétition',
    reciter: 'Récitateur',
    reciters: {
      alafasy: 'Mishary Alafasy',
      husary: 'Mahmoud Khalil al-Hussary',
      mahermuaiqly: 'Maher al-Mouaiqly',
      hudhaify: 'Ali al-Houdhaifi',
    },
    repeat: 'Répéter',
    repeatModes: { off: 'Non', ayah: 'Chaque verset', range: 'Un passage' },
    times: 'Nombre de fois',
    fewer: 'Moins de fois',
    more: 'Plus de fois',
    endless: 'Jusqu’à l’arrêt',
    round: (round, times) => `${round} sur ${times}`,
    from: 'Du verset',
    to: 'Au verset',
    earlierStart: 'Commencer un verset plus tôt',
    laterStart: 'Commencer un verset plus loin',
    earlierEnd: 'Finir un verset plus tôt',
    laterEnd: 'Finir un verset plus loin',
    consentTitle: 'L’écoute utilise Internet',
    consent: (host) =>
      `Les récitations sont diffusées par ${host}, qui voit votre adresse IP, le récitateur et chaque verset écouté. Une heure consomme environ 30\u00a0Mo. Rien d’autre dans la Bibliothèque n’utilise Internet.`,
    problems: {
      offline:
        'Ce verset n’est pas téléchargé pour ce récitateur et demande une connexion. Le service de récitation est injoignable.',
      slow: 'La récitation met trop de temps à charger. Réessayez avec une meilleure connexion.',
      missing: 'Le service n’a pas ce verset par ce récitateur. Choisissez un autre récitateur.',
      refused: 'Le service de récitation a refusé la demande. Réessayez plus tard.',
      unplayable:
        'Impossible de lire l’enregistrement. Réessayez, ou choisissez un autre récitateur.',
    },
    url: 'Adresse du service de récitation',
    urlHint:
      'Tout serveur organisé comme celui d’Islamic Network. Il reçoit le récitateur et chaque verset écouté.',
  },
};
