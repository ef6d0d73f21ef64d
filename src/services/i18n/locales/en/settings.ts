import { backup } from './backup';

export const settings = {
  ...backup,
  language: {
    title: 'Language',
    failed: 'That language could not be loaded. Check your connection, then reload the app.',
    note: 'The app’s translations are model-written, and not yet read by native speakers. The hadith are in Arabic, English and Urdu only.',
    digits: 'Digits',
    mealWord: 'The meal before dawn',
  },

  settings: {
    title: 'Settings',
    advanced: 'Advanced',
    asrSchool: 'Asr school',
    asrSchools: {
      standard: { title: 'Standard', detail: 'Shafi’i, Maliki and Hanbali: the earlier Asr' },
      hanafi: { title: 'Hanafi', detail: 'The later Asr, usual in South Asia' },
    },
    highLatRule: 'High-latitude rule',
    highLatNote: 'Used only on days when the sky does not get dark enough for Fajr or Isha.',
    highLatRules: {
      angle: { title: 'By angle', detail: 'A sixtieth of the night for each degree' },
      middle: { title: 'Middle of the night', detail: 'The earliest Fajr and the latest Isha' },
      seventh: { title: 'A seventh of the night', detail: 'The latest Fajr and the earliest Isha' },
    },
    calendar: 'Hijri calendar',
    calendars: {
      tabular: { title: 'Tabular', detail: 'The arithmetic calendar' },
      ummAlQura: { title: 'Umm al-Qura', detail: 'Saudi Arabia’s, shared by most of the Gulf' },
    },
    clock24: '24-hour clock',
    azanSound: 'Azan sound',
    azanSounds: { full: 'Full azan', short: 'Short azan', chime: 'Chime' },
    fullAzanOnIos: 'An iPhone plays at most 30 seconds, so alerts use the short one.',
    noRecording: 'This build has no azan recording, so the chime plays in its place.',
    preview: (name: string) => `Play ${name}`,
    stopPreview: (name: string) => `Stop ${name}`,
    previewFailed: 'The sound could not be played.',
    search: 'Place search',
    searchUrl: 'Search service address',
    searchUrlHint:
      'Any Nominatim server. It receives what you search for, and a GPS position rounded to about 1 km.',
    searchUrlReset: 'Use the default address',
    credits: 'Credits',
    creditList: {
      azan: {
        title: '“The Adhan - Muslim Call to Prayer”',
        detail: 'By Aaqib Azeez, Wikimedia Commons. The short azan is trimmed from it.',
      },
      azanLicence: { title: 'CC BY-SA 4.0', detail: 'The licence of the recording and its clip' },
      places: {
        title: '© OpenStreetMap contributors',
        detail: 'Place search by Nominatim, and zone borders. Open Database Licence.',
      },
      towns: {
        title: 'GeoNames, SimpleMaps, country-coder',
        detail: 'Towns, cut and with names added: CC BY 4.0. Borders: ISC licence.',
      },
      cldr: { title: 'Unicode CLDR', detail: 'Countries, weeks and plurals. Unicode licence.' },
      magnetism: { title: 'World Magnetic Model', detail: 'True north, through magvar' },
      sun: { title: 'Astronomy Engine', detail: 'The sun’s position. MIT licence.' },
      zones: { title: 'IANA time zone database', detail: 'Clock rules, through Moment Timezone' },
      icons: { title: 'Ionicons', detail: 'Icons. MIT licence.' },
    },
    version: (app: string, zones: string) => `Version ${app} · zone rules ${zones}`,
  },
};
