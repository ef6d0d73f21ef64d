const grouped = (whole: number) => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

export const qibla = {
  qibla: {
    title: 'Qibla',
    detail: 'The direction of prayer',
    from: (place: string) => `From ${place}`,
    bearing: 'From true north',
    degrees: (degrees: number) => `${degrees}°`,
    distance: 'To the Kaaba',
    km: (km: number) => `${grouped(km)} km`,
    underOneKm: 'Under 1 km',
    /** Clockwise from north, a letter or two each. */
    points: ['N', 'E', 'S', 'W'],
    dial: (degrees: number) => `Compass. The Qibla is ${degrees}° clockwise from true north.`,

    turnLeft: (degrees: number) => `Turn ${degrees}° left`,
    turnRight: (degrees: number) => `Turn ${degrees}° right`,
    facing: 'Facing the Qibla',
    starting: 'Finding north…',
    northUp: 'North is at the top',
    noNeedle: {
      absent: 'This device has no compass, so the dial does not turn. Use the sun, or a map.',
      silent:
        'The compass has given no reading, so the dial does not turn. Move the phone a little, and check that location services are on.',
      invalid:
        'The compass has lost north, so the dial does not turn. Move away from metal and magnets, and wave the phone in a figure of eight.',
      weakField:
        'A compass does not work this near a magnetic pole, so the dial does not turn. Use the sun, or a map.',
    },
    allowCompass: 'Allow the compass',
    rough: (degrees: number) =>
      `The compass may be more than ${degrees}° out. Move away from metal and magnets, and wave the phone in a figure of eight.`,
    calibrate:
      'Hold the phone flat, away from metal and magnets. To calibrate it, wave it in a figure of eight.',

    sunNow: {
      left: (degrees: number) => `Face the sun, then turn ${degrees}° left`,
      right: (degrees: number) => `Face the sun, then turn ${degrees}° right`,
      ahead: 'The Qibla is straight towards the sun',
    },
    sunLater: {
      left: (degrees: number, day: string, time: string) =>
        `At ${time} ${day}, face the sun, then turn ${degrees}° left`,
      right: (degrees: number, day: string, time: string) =>
        `At ${time} ${day}, face the sun, then turn ${degrees}° right`,
      ahead: (day: string, time: string) =>
        `At ${time} ${day}, the Qibla is straight towards the sun`,
    },
    sunWhy: 'Indoors a compass is often wrong. Never look straight at the sun.',
    noSun: 'The sun does not rise here today',
    noSunWhy: 'Check the compass against a map instead.',

    elsewhereTitle: 'You seem to be somewhere else',
    elsewhereByClock: (place: string) =>
      `This is the Qibla from ${place}, but your phone is on another time zone.`,
    elsewhereByPosition: (place: string, km: number) =>
      `This is the Qibla from ${place}, but your phone is ${grouped(km)} km from there.`,
    changePlace: 'Change location',

    atKaaba: 'You are near the Kaaba',
    atKaabaWhy:
      'This close, the direction changes from street to street, and a needle could point the wrong way. Face Masjid al-Haram, or follow the nearest mosque.',
    nearKaaba:
      'You are near the Kaaba, where the direction differs across town. Check it against the nearest mosque.',

    noPlaceTitle: 'Choose your city',
    noPlaceBody: 'The direction of the Kaaba depends on where you are.',
    noPlaceAction: 'Choose city',
  },
};
