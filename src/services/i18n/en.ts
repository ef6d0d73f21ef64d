// Every string that the user reads. Sentences are whole, so that they can be translated.

const count = (amount: number, unit: string): string =>
  `${amount} ${unit}${amount === 1 ? '' : 's'}`;

export const t = {
  appName: 'Ramadan Prayer Time',
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  ok: 'OK',
  stop: 'Stop',
  tryAgain: 'Try again',
  next: 'Next',
  estimateMark: '≈',
  estimated: 'estimated',
  tooLong: (limit: number) => `Too long: use at most ${limit} characters.`,
  offset: (signed: string) => `${signed} min`,
  offsetOf: (name: string, signed: string) => `${name} ${signed} min`,
  onPhone: (time: string) => `${time} on your phone`,
  time12: (time: string, isMorning: boolean) => `${time}\u00a0${isMorning ? 'AM' : 'PM'}`,

  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  // prettier-ignore
  months: [
    'January', 'February', 'March', 'April', 'May', 'June',
    'July', 'August', 'September', 'October', 'November', 'December',
  ],
  // prettier-ignore
  hijriMonths: [
    'Muharram', 'Safar', 'Rabi al-Awwal', 'Rabi al-Thani', 'Jumada al-Ula', 'Jumada al-Akhirah',
    'Rajab', 'Sha’ban', 'Ramadan', 'Shawwal', 'Dhul Qa’dah', 'Dhul Hijjah',
  ],
  nearDays: ['today', 'tomorrow'],

  names: {
    fajr: 'Fajr',
    sunrise: 'Sunrise',
    dhuhr: 'Dhuhr',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
    sehri: 'Sehri ends',
    iftar: 'Iftar',
  },

  countdown: {
    units: { days: 'days', hours: 'hours', minutes: 'min', seconds: 'sec' },
    spoken: (days: number, hours: number, minutes: number) =>
      [
        days && count(days, 'day'),
        hours && count(hours, 'hour'),
        minutes && count(minutes, 'minute'),
      ]
        .filter(Boolean)
        .join(', ') || 'less than a minute',
  },

  estimates: {
    twilight: '≈ Estimated: the sky does not get fully dark here, so a share of the night is used.',
    noShadow:
      '≈ Estimated: the sun is too low here to cast a shadow, so Asr is taken from the nearest latitude where it does.',
    polar:
      '≈ Estimated: the sun does not rise and set here on this day, so its rising and setting are taken from the nearest latitude where it does.',
  },

  otherClock: (placeZone: string, phoneZone: string) =>
    `Times are in ${placeZone}. Your phone is on ${phoneZone}.`,

  noPlace: {
    title: 'Choose a location',
    body: 'Sehri, iftar and prayer times depend on where you are.',
    action: 'Find my place',
  },

  onboarding: {
    promise: 'Know when sehri ends, when iftar is and when to pray, and be woken in time.',
    privacy: 'Times are worked out on this phone. No account, no ads, no tracking.',
    gpsNote: 'To name your town, your position is sent to OpenStreetMap, rounded to about 1 km.',
    useLocation: 'Use my location',
    chooseCity: 'Choose city',
    skip: 'Not now',
    title: 'Match your mosque',
    intro: (method: string) =>
      `The usual method for this place is ${method}. You can change all of this later.`,
    finish: 'Show my times',
  },

  today: {
    title: 'Today',
    changePlace: (name: string) => `${name}. Change location`,
    fastOn: (number: number, day: string) => `Fast ${number} · ${day}`,
    timeToEat: 'Time left to eat',
    sehriOver: 'Sehri has ended. Iftar in',
    sehriEnded: 'Sehri ended',
    ramadanOf: (year: number) => `Ramadan ${year}`,
    beginsIn: 'Ramadan begins in',
    expected: (date: string) => `Expected ${date}`,
    ramadanOver: (year: number) => `Ramadan ${year} is complete`,
    eid: 'Eid Mubarak',
    eidOn: (date: string) => `Eid al-Fitr is on ${date}. There is no fast on Eid.`,
    eidQuestion: (day: string) => `Has Eid been announced for ${day}?`,
    eidExplanation: 'If not, there is nothing to do: fast 30 stands.',
    eidYes: 'Yes, Ramadan has ended',
    nextPrayer: 'Next prayer',
    prayerAt: (name: string, time: string) => `${name} ${time}`,
    timesOf: (day: string) => `Times for ${day}`,
    timetableDetail: 'Sehri and iftar for every fast',
    alarmOff: 'Sehri alarm is off',
    alarmNext: (day: string, time: string) => `Sehri alarm ${day} ${time}`,
    alarmFailed: 'Some alarms could not be set',
    alarmBlocked: {
      unasked: 'Alarms will not ring: allow notifications',
      denied: 'Alarms will not ring: notifications are off',
      soundOff: 'Alarms will be silent: sounds are off',
      channel: 'An alarm is muted in system settings',
      inexact: 'Alarms may be late: allow exact alarms',
      battery: 'Battery saving may stop alarms',
    },
  },

  prayerTimes: {
    title: 'Prayer Times',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    backToToday: 'Back to today',
    hint: 'Use − and + to match your mosque, in minutes. Tap a bell to choose off, silent or azan. Both apply to every day.',
    offsetLabel: (name: string) => `${name} offset in minutes`,
    earlier: (name: string) => `${name} one minute earlier`,
    later: (name: string) => `${name} one minute later`,
    bells: { off: 'Off', notify: 'Silent', azan: 'Azan' },
    bellLabel: (name: string, mode: string) => `${name} alert: ${mode}`,
    shortenTitle: 'This shortens the fast',
    shortenFajr:
      'A later Fajr also moves the end of sehri to after the calculated dawn. Do this only to follow a timetable that you trust.',
    shortenMaghrib:
      'An earlier Maghrib also moves iftar to before the calculated sunset. Do this only to follow a timetable that you trust.',
    shortenConfirm: 'Move it anyway',
  },

  timetable: {
    title: 'Ramadan Timetable',
    share: 'Share the timetable',
    source: (place: string, zone: string, method: string) =>
      `${place} · ${zone} · ${method} method`,
    fast: 'Fast',
    today: 'Today',
    rowLabel: (number: number, day: string, sehri: string, iftar: string) =>
      `Fast ${number}, ${day}. Sehri ends ${sehri}. Iftar ${iftar}.`,
    estimated: '≈ marks an estimate, for a day when the sun does not reach the usual angle here.',
    moonSighting: 'Local moon sighting may differ.',
    adjust: 'Adjust',
    adjustTitle: 'Moon sighting',
    adjustIntro: 'These dates are calculated. Follow the announcement where you live.',
    shortRamadan: (year: number) => `Ramadan ${year} has 29 days`,
    eidOn: (day: string) => `Eid is on ${day}`,
    copied: 'The timetable is copied. Paste it into any chat.',
    shareFailed: 'The timetable could not be shared from here.',
  },

  share: {
    heading: (year: number, place: string) => `Ramadan ${year} · ${place}`,
    zone: (zone: string) => `Time zone: ${zone}`,
    method: (method: string) => `Method: ${method}`,
    offsets: (list: string) => `Offsets: ${list}`,
    offsetNames: {
      fajr: 'Fajr and sehri',
      dhuhr: 'Dhuhr',
      asr: 'Asr',
      maghrib: 'Maghrib and iftar',
      isha: 'Isha',
    },
    columns: 'Sehri ends – Iftar',
  },

  hijriAdjust: {
    label: 'Hijri adjustment in days',
    begins: (day: string) => `Ramadan begins ${day}`,
    less: 'Begin Ramadan a day later',
    more: 'Begin Ramadan a day earlier',
  },

  location: {
    title: 'Location',
    searchLabel: 'Town or city',
    search: 'Search',
    searching: 'Searching…',
    attribution: 'Place names © OpenStreetMap contributors',
    searchProblems: {
      empty: 'Type the name of a town or city.',
      noMatch: 'No place has that name. Check the spelling, or try a larger town nearby.',
      offline: 'Search needs a connection — enter coordinates manually',
      unavailable: 'Search unavailable, try later',
      badAnswer:
        'The search service sent an answer that cannot be read. Try later, or enter coordinates.',
    },
    useGps: 'Use GPS',
    locating: 'Finding your position…',
    gpsProblems: {
      denied: 'Location permission is off. Search for your city instead.',
      unavailable:
        'Your position is not available. Turn on location services, or search for your city.',
      timeout: 'Finding your position took too long. Try near a window, or search for your city.',
    },
    full: (limit: number) => `You have ${limit} saved places, the most allowed. Delete one first.`,
    enterCoordinates: 'Enter coordinates',
    coordinates: 'Coordinates',
    axes: { lat: 'Latitude (−90 to 90)', lon: 'Longitude (−180 to 180)' },
    axisHints: { lat: 'South is negative.', lon: 'West is negative.' },
    optionalName: 'Name (optional)',
    saveCoordinates: 'Use this place',
    coordinateProblems: {
      lat: {
        empty: 'Enter a latitude, such as 31.52.',
        notANumber: 'This is not a number. Write it like 31.52 or 33.92 S.',
        wrongAxis: 'A latitude is N or S. E and W belong to the longitude.',
        conflictingSign: 'The sign and the letter disagree. South is negative.',
        outOfRange: 'A latitude is between −90 and 90.',
      },
      lon: {
        empty: 'Enter a longitude, such as 74.35.',
        notANumber: 'This is not a number. Write it like 74.35 or 0.13 W.',
        wrongAxis: 'A longitude is E or W. N and S belong to the latitude.',
        conflictingSign: 'The sign and the letter disagree. West is negative.',
        outOfRange: 'A longitude is between −180 and 180.',
      },
    },
    saved: 'Saved places',
    inUse: 'In use',
    followsPhone: 'Follows your phone',
    edit: (name: string) => `Edit ${name}`,
    editTitle: 'Edit place',
    name: 'Name',
    nameMissing: 'Enter a name.',
    zone: 'Time zone',
    clockNow: (zone: string, time: string) => `${zone}, where it is now ${time}`,
    zoneSearchLabel: 'Search by city or region',
    noZone: 'No zone has that name. Try your capital, or the largest city on the same clock.',
    delete: 'Delete this place',
    deleteTitle: (name: string) => `Delete ${name}?`,
    deleteBody: 'You can add it again later.',
    deleteActiveBody: 'This place is in use. Times and alarms stop until you choose another.',
    deleteConfirm: 'Delete',
  },

  alarms: {
    title: 'Alarms',
    sehri: 'Sehri alarm',
    wouldRing: (day: string, time: string) => `Off. It would ring ${day} ${time}.`,
    sehriRings: (day: string, time: string, end: string) =>
      `Rings ${day} ${time} · sehri ends ${end}`,
    lead: 'Minutes before sehri ends',
    leadLess: 'Ring five minutes later',
    leadMore: 'Ring five minutes earlier',
    onlyInRamadan: 'Only in Ramadan',
    onlyInRamadanOn: 'Set for the next seven fasts, and never for Eid.',
    onlyInRamadanOff: 'While this is off, the alarm rings every day.',
    iftar: 'Iftar alert',
    iftarRings: (day: string, time: string) => `Rings ${day} ${time}`,
    cannotRing: 'On, but it cannot ring until notifications are allowed.',
    bellsHint: 'For the azan, use the bells on Prayer Times.',
    check: 'Make sure',
    nothingSet: 'Nothing is set',
    setUntil: (day: string) => `Set until ${day}`,
    sehriSetUntil: (day: string) => `Sehri alarm set until ${day}`,
    pendingCount: (amount: number) => count(amount, 'pending notice'),
    pendingTitle: 'Pending notices',
    pendingIntro: 'These are the notices that the system reports as waiting.',
    pendingEmpty: 'Nothing is waiting. Turn on an alarm or a prayer’s bell.',
    pendingWhen: (day: string, time: string) => `${day} · ${time}`,
    test: 'Ring a test in 10 seconds',
    testSet: 'The test rings in 10 seconds, the way the sehri alarm will.',
    testProblems: {
      forbidden: 'The test cannot ring until notifications are allowed.',
      failed: 'The system refused the test alarm.',
    },
    failed: 'The system did not accept every alarm. Those that it did are under pending notices.',
    systemNotes: {
      android:
        'The sehri alarm uses the alarm volume, and rings for up to 5 minutes. The azan and the iftar alert follow the notification volume. Each ring sets the days that follow.',
      ios: 'A muted iPhone does not ring: turn silent mode off before you sleep. Open the app once a week to keep alarms set; it will remind you.',
      browser:
        'In a browser, alarms ring only while this tab is open and the device is awake. Tap the page once after loading it, or the browser may keep it silent.',
    },
    powerManager:
      'This phone has its own battery manager, which can stop alarms. Allow the app to start by itself there.',
    openSettings: 'Open settings',
    settingsFailed: 'The settings did not open. Find this app in the phone’s own Settings.',
    allow: 'Allow notifications',
    browserRemedy: 'Allow them in this site’s settings, beside the address bar.',
    obstacles: {
      unasked: 'Alarms need your permission to show notifications. None is set until then.',
      denied: 'Notifications are off for this app, so no alarm is set.',
      soundOff: 'Sounds are off for this app’s notifications, so alarms will be silent.',
      inexact:
        '“Alarms & reminders” is not allowed for this app, so alarms can be up to an hour late.',
      battery:
        'Battery optimisation is on for this app, and some phones stop its alarms. Choose “Don’t optimise” or “Unrestricted”.',
    },
    channelBlocked: (channel: string) =>
      `“${channel}” notifications are off or silent in system settings.`,
  },

  channels: {
    sehri: 'Sehri alarm',
    full: 'Full azan',
    short: 'Short azan',
    chime: 'Chime',
    silent: 'Silent prayer times',
  },

  notice: {
    sehri: (time: string) => `Sehri ends at ${time}`,
    event: (name: string, time: string) => `${name} at ${time}`,
    reminder: (day: string) => `Open the app to keep alarms ringing after ${day}`,
    otherClock: (place: string, time: string) => `${place} (${time} on your phone)`,
    test: (time: string) => `Test alarm at ${time}`,
    testBody: 'This is how the sehri alarm rings.',
  },

  methods: {
    MWL: { name: 'Muslim World League', region: 'Europe and much of the world' },
    ISNA: { name: 'ISNA', region: 'United States and Canada' },
    Egypt: { name: 'Egyptian General Authority', region: 'Egypt and parts of Africa' },
    UmmAlQura: { name: 'Umm al-Qura', region: 'Saudi Arabia' },
    Karachi: { name: 'Karachi', region: 'Pakistan, India and Bangladesh' },
  },

  settings: {
    title: 'Settings',
    method: 'Calculation method',
    methodAngles: (fajr: number, isha: number) => `Fajr ${fajr}°, Isha ${isha}°`,
    methodMinutes: (fajr: number, minutes: number) =>
      `Fajr ${fajr}°, Isha ${minutes} min after Maghrib`,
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
    display: 'Clock and calendar',
    clock24: '24-hour clock',
    azanSound: 'Azan sound',
    azanSounds: {
      full: { title: 'Full azan', detail: 'About a minute and a half. Fajr uses the short one.' },
      short: { title: 'Short azan', detail: 'The first half minute' },
      chime: { title: 'Chime', detail: 'Three soft notes' },
    },
    fullAzanOnIos: 'An iPhone plays at most 30 seconds, so alerts use the short one.',
    noRecording: 'This build has no azan recording, so the chime plays in its place.',
    preview: (name: string) => `Play ${name}`,
    stopPreview: (name: string) => `Stop ${name}`,
    previewFailed: 'The sound could not be played.',
    search: 'Place search',
    searchUrl: 'Search service address',
    searchUrlHint:
      'Any Nominatim server. It receives what you search for, and a GPS position rounded to about 1 km.',
    searchUrlInvalid: 'Enter an address that starts with https://, with no spaces, ? or #.',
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
      sun: { title: 'Astronomy Engine', detail: 'The sun’s position. MIT licence.' },
      zones: { title: 'IANA time zone database', detail: 'Clock rules, through Moment Timezone' },
      icons: { title: 'Ionicons', detail: 'Icons. MIT licence.' },
    },
    version: (app: string, zones: string) => `Version ${app} · zone rules ${zones}`,
  },

  storage: {
    recordNames: {
      settings: 'settings',
      places: 'places',
      offsets: 'offsets',
      bells: 'prayer bells',
      alarms: 'alarms',
    },
    damaged: (list: string) =>
      `Some of your saved ${list} could not be read, so please check them. The rest is intact, and a copy of the damaged part is kept.`,
    saveFailed:
      'Your last change is not saved, and will be lost when the app closes. Free some storage space.',
    unreadableTitle: 'Your saved data could not be opened',
    unreadableBody:
      'Nothing has been changed or deleted. Free some storage space or restart the device, then try again.',
  },

  crash: {
    title: 'Something went wrong',
    body: 'This screen could not be shown. Your places, settings and alarms are unchanged.',
  },

  clockWrong: (date: string) =>
    `This phone says that it is ${date}. If that is wrong, correct its date, or times and alarms will be wrong too.`,
} as const;
