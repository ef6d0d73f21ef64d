import { plural } from './plural';

export const quran = {
  library: {
    title: 'Library',
    loading: 'Loading',
    loadFailedTitle: 'This could not be loaded',
    loadFailed: 'In a browser, the app needs a connection until its first visit has stored it all.',
  },

  bookmarks: {
    title: 'Bookmarks',
    detail: 'What you have marked',
    recordName: 'bookmarks',
    add: (name: string) => `Bookmark ${name}`,
    remove: (name: string) => `Remove the bookmark from ${name}`,
    kinds: { ayah: 'Ayah', hadith: 'Hadith', dua: 'Dua', name: 'Name of Allah' },
    absent: 'Not in this version of the app',
    emptyTitle: 'No bookmarks yet',
    empty: 'Tap the bookmark on anything in the Library, or hold an ayah, to find it here.',
    openQuran: 'Open the Quran',
    fullTitle: 'No room for another bookmark',
    full: (limit: number) =>
      plural(limit, {
        one: `You can keep ${limit} bookmark. Remove one in the Library to add this.`,
        other: `You can keep ${limit} bookmarks. Remove one in the Library to add this.`,
      }),
  },

  quran: {
    title: 'Quran',
    detail: 'Read, listen and memorise',
    recordNames: { reading: 'reading places', reader: 'Quran settings' },
    reference: (name: string, surah: number, ayah: number) => `${name} ${surah}:${ayah}`,
    ayah: (ayah: number) => `Ayah ${ayah}`,
    juz: (juz: number) => `Juz ${juz}`,
    page: (page: number) => `Page ${page}`,
    ayat: (count: number) => plural(count, { one: `${count} ayah`, other: `${count} ayat` }),
    meccan: 'Meccan',
    medinan: 'Medinan',

    continueReading: 'Continue reading',
    startReading: 'Start reading',
    earlier: 'Where you were before',

    lists: { label: 'List by', surahs: 'Surahs', juz: 'Juz' },
    search: 'Search the Quran',
    searchExample: 'Yasin, 2:255, or any word',
    clearSearch: 'Clear the search',
    found: (count: number) =>
      plural(count, {
        one: `${count} ayah has these words`,
        other: `${count} ayat have these words`,
      }),
    similar: 'Similar words',
    beyond: {
      ayah: (last: number, name: string) => `${name} ends at ayah ${last}.`,
      surah: (last: number) => `The last surah is number ${last}.`,
      juz: (last: number) => `The last juz is number ${last}.`,
      page: (last: number) => `The last page of this print is ${last}.`,
    },
    nothingFound: 'Nothing was found. Try fewer words, a surah’s name, or a reference like 2:255.',

    positionKept: 'Your reading place is kept.',
    readFromHere: 'Read on from here',
    prostration: 'Prostration',
    prostrationNote: 'Schools differ over a few of these.',
    nextSurah: (name: string) => `Next: ${name}`,
    previousSurah: (name: string) => `Previous: ${name}`,
    startAgain: 'Begin again',
    run: (first: number, last: number) => `Ayat ${first} to ${last}, translated together`,
    inRun: (first: number) => `Translated together with ayah ${first}, above.`,
    shareAyah: (reference: string) => `Share ${reference}`,
    sharedReference: (name: string, surah: number, ayah: number) =>
      `Quran, ${name} ${surah}:${ayah}`,
    translatedBy: (translator: string) => `Translation: ${translator}`,
    runTranslatedBy: (first: number, last: number, translator: string) =>
      `Translation of ayat ${first} to ${last}: ${translator}`,
    copied: 'The ayah is copied. Paste it into any chat.',
    shareFailed: 'The ayah could not be shared from here.',

    memorise: 'Hide the ayat, to memorise',
    stopMemorising: 'Show all the ayat',
    tapToShow: 'Recite, then tap to check',
    show: (reference: string) => `Show ${reference}`,
    hide: (reference: string) => `Hide ${reference}`,

    display: 'Text and translation',
    textSize: 'Text size',
    smaller: 'Smaller text',
    larger: 'Larger text',
    transliteration: 'Transliteration',
    translation: 'Translation',
    translations: {
      en: { title: 'English', detail: 'Saheeh International' },
      ur: { title: 'اردو', detail: 'Abul A’la Maududi' },
      id: { title: 'Bahasa Indonesia', detail: 'Indonesia’s Ministry of Religious Affairs' },
      tr: { title: 'Türkçe', detail: 'Diyanet İşleri' },
      bn: { title: 'বাংলা', detail: 'Muhiuddin Khan' },
      fr: { title: 'Français', detail: 'Muhammad Hamidullah' },
    },
    footnotes: 'Footnotes',
    footnotesOf: (ayah: number) => `Footnotes to ayah ${ayah}`,
    noTranslation: 'Arabic only',

    credits: {
      text: {
        title: 'Tanzil',
        detail: 'The Uthmani text, unchanged, by way of Tarteel’s QUL, and the transliteration',
      },
      published: (publisher: string, version: string) =>
        `From ${publisher}, version ${version}, unchanged`,
      copied: (publisher: string) => `From ${publisher}, as Quran JSON copied it`,
      surahNames: {
        title: 'The surahs’ names and meanings',
        detail: 'Written by an AI model, for each language',
      },
      collection: {
        title: 'Quran JSON',
        detail:
          'The transliteration and some translations, collected by Risan Bagja Pradana. CC BY-SA 4.0. Tanzil’s translations are for non-commercial use.',
      },
      outline: { title: 'Quran Meta', detail: 'Juz, pages and prostrations. MIT licence.' },
      fonts: { title: 'Amiri Quran and Noto Naskh Arabic', detail: 'SIL Open Font Licence' },
      recitation: { title: 'Islamic Network', detail: 'Streams the recitations' },
    },
  },

  recitation: {
    title: 'Recitation',
    listen: 'Listen',
    listenFrom: (reference: string) => `Listen from ${reference}`,
    pause: 'Pause',
    resume: 'Play',
    options: 'Reciter and repeating',
    reciter: 'Reciter',
    reciters: {
      alafasy: 'Mishary Alafasy',
      husary: 'Mahmoud Khalil al-Husary',
      mahermuaiqly: 'Maher al-Muaiqly',
      hudhaify: 'Ali al-Hudhaify',
    },
    repeat: 'Repeat',
    repeatModes: { off: 'Off', ayah: 'Each ayah', range: 'A range' },
    times: 'Times',
    fewer: 'Fewer times',
    more: 'More times',
    endless: 'Until stopped',
    round: (round: number, times: number) => `${round} of ${times}`,
    from: 'From ayah',
    to: 'To ayah',
    earlierStart: 'Start an ayah earlier',
    laterStart: 'Start an ayah later',
    earlierEnd: 'End an ayah earlier',
    laterEnd: 'End an ayah later',
    consentTitle: 'Listening uses the internet',
    consent: (host: string) =>
      `Recitations are streamed from ${host}, which sees your IP address, the reciter and each ayah that you play. An hour uses about 30 MB. Nothing else in the Library uses the internet.`,
    problems: {
      offline:
        'This ayah is not downloaded for this reciter, so it needs a connection. The recitation service could not be reached.',
      slow: 'The recitation is taking too long to load. Try again on a better connection.',
      missing: 'The service has no recording of this ayah by this reciter. Choose another reciter.',
      refused: 'The recitation service refused the request. Try again later.',
      unplayable: 'The recording could not be played. Try again, or choose another reciter.',
    },
    url: 'Recitation service address',
    urlHint:
      'Any server laid out like Islamic Network’s. It receives the reciter and each ayah that you play.',
  },
};
