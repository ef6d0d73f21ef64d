import { JAKARTA, LAHORE, LONGYEARBYEN, TORONTO, inLahore } from '../../tests/support/places';
import { EVERY_ALARM, storedRecords, storedText } from '../../tests/support/storedRecords';

const TROMSO = { name: 'Tromsø', lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo' };

const WAGAH = { name: 'Lahore', lat: 31.6047, lon: 74.57, timezone: 'Asia/Karachi', country: 'PK' };
const INDIA = { timezone: 'Asia/Kolkata', country: 'IN' };

const typed = (text, shows) => ({
  taps: ['choose-city'],
  prepare: ({ app }) => app.get('place-search').fill(text),
  shows,
});

const user = (changes = {}) =>
  storedRecords({
    places: [LAHORE, TORONTO],
    ...changes,
    settings: { clock24: false, ...changes.settings },
  });
const stored = user(EVERY_ALARM);
const offered = {
  ...user({ places: [{ ...JAKARTA, hasOffer: true }] }),
  whereabouts: storedText({ phoneZone: LAHORE.timezone }),
};
const today = (clock, shows, records = stored) => ({
  stored: records,
  now: inLahore(clock),
  shows,
});

export const TIMES_TOUR = {
  welcome: { shows: 'choose-city' },
  search: { taps: ['choose-city'], search: 'Lahore', shows: 'place-result' },
  coordinates: {
    taps: ['choose-city', 'enter-coordinates', 'coordinate-save'],
    shows: 'coordinate-lat',
    raisesMessage: true,
  },
  'no-town': typed('ژژژژ', 'no-town'),
  'pasted-position': typed('31.55, 74.34', 'position-save'),
  'which-side': typed('31.6047, 74.57', 'side-IN'),
  'fix-in-doubt': today(
    '2027-02-13 14:10',
    'side-IN',
    user({ places: [{ ...WAGAH, otherSides: [INDIA], isSideChecked: true }] }),
  ),
  'fix-named': today(
    '2027-02-13 14:10',
    'side-news',
    user({ places: [{ ...WAGAH, ...INDIA, isSideNews: true }] }),
  ),
  'carried-method': today(
    '2027-02-13 14:10',
    'method-carried',
    user({ places: [{ ...LAHORE, method: 'Jafari', hasCarriedMethod: true }] }),
  ),
  method: { stored: user({ settings: { onboarded: false } }), shows: 'onboarding-done' },
  'no-place': { stored: user({ places: [] }), shows: 'message-action' },
  'before-ramadan': today('2027-01-15 14:00', 'ramadan-card', user()),
  eve: today('2027-02-07 20:00', 'fast-card'),
  sehri: today('2027-02-08 04:00', 'fast-card'),
  fasting: today('2027-02-13 14:10', 'fast-card'),
  'first-fast': today('2027-02-05 14:00', 'first-fast'),
  iftar: today('2027-03-05 18:10', 'iftar-now'),
  'eid-undo': today('2027-03-09 08:00', 'eid-undo', user({ settings: { shortRamadans: [1448] } })),
  'last-ten': { ...today('2027-02-26 12:00', 'last-ten'), taps: ['open-timetable'] },
  'after-midnight': {
    ...today('2027-06-21 03:05', 'row-carried', user({ places: [TROMSO] })),
    taps: ['tab-prayer-times'],
  },
  'night-29': today('2027-03-08 19:00', 'eid-question'),
  eid: today('2027-03-10 08:00', 'eid-card'),
  'far-and-polar': today(
    '2027-02-08 06:00',
    'fast-card',
    user({ ...EVERY_ALARM, places: [LONGYEARBYEN], offsets: { fajr: -2, maghrib: 3 } }),
  ),
  'prayer-times': {
    stored: user({ bells: { fajr: 'azan', asr: 'notify' }, offsets: { asr: 15 } }),
    now: inLahore('2027-02-13 16:10'),
    taps: ['tab-prayer-times', 'row-asr'],
    shows: 'offset-asr',
  },
  shorten: {
    stored,
    taps: ['tab-prayer-times', 'next-day', 'row-fajr', 'offset-fajr-more'],
    shows: 'confirm',
  },
  timetable: { stored, taps: ['open-timetable'], shows: 'timetable-today' },
  'moon-sighting': { stored, taps: ['open-timetable', 'moon-sighting'], shows: 'short-ramadan' },
  methods: { stored, taps: ['open-settings', 'open-method', 'method-Own'], shows: 'own-fajr' },
  offer: today('2027-02-13 02:00', 'timetable-offer', offered),
  imsak: {
    ...today('2027-02-13 02:00', 'timetable-today', offered),
    taps: ['timetable-offer-action', 'open-timetable'],
  },
  unchecked: today(
    '2027-02-13 14:10',
    'position-unchecked',
    user({ places: [{ ...LAHORE, source: 'gps' }] }),
  ),
  location: { stored, taps: ['today-place'], shows: 'saved-place' },
  'edit-place': { stored, taps: ['today-place', 'edit-place'], shows: 'place-name' },
  zones: { stored, taps: ['today-place', 'edit-place', 'place-zone'], shows: 'zone-Asia/Karachi' },
  settings: { stored, taps: ['open-settings'], shows: 'asr-hanafi' },
  advanced: { stored, taps: ['open-settings', 'open-advanced'], shows: 'search-url' },
  language: { stored, taps: ['open-settings', 'open-language'], shows: 'language-en' },
  credits: { stored, taps: ['open-settings', 'open-credits'], shows: 'credits' },
};
