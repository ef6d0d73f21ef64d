import type { MealWords } from '../../mealWord';

export const places = ({ meal, Meal }: MealWords) => ({
  noPlace: {
    title: 'Choose a location',
    body: `${Meal}, iftar and prayer times depend on where you are.`,
    action: 'Find my place',
  },

  onboarding: {
    promise: `Know when ${meal} ends, when iftar is and when to pray, and be woken in time.`,
    privacy: 'Times are worked out on this phone. No account, no ads, no tracking.',
    gpsNote: 'To name your town, your position is sent to OpenStreetMap, rounded to about 1 km.',
    useLocation: 'Use my location',
    chooseCity: 'Choose city',
    skip: 'Not now',
    title: 'Match your mosque',
    finish: 'Show my times',
  },

  location: {
    title: 'Location',
    searchLabel: 'Town or city',
    search: 'Search',
    searching: 'Searching…',
    attribution: 'Place names from GeoNames and © OpenStreetMap contributors',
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
    axisHints: {
      lat: 'South is negative. Or paste a whole position or a map link.',
      lon: 'West is negative.',
    },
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
    pointProblems: {
      ambiguous: 'This can be read in more than one way. Write it like 31.52, 74.35.',
      linkWithoutPosition:
        'This link holds no coordinates. Open it in the map, hold your finger on the place, and copy the numbers.',
      wrongAxis: 'A position needs one latitude, N or S, and one longitude, E or W.',
      conflictingSign: 'A sign and a letter disagree. South and west are negative.',
      outOfRange:
        'The latitude comes first, between −90 and 90, then the longitude, between −180 and 180.',
    },
    nearestTown: (town: string, km: number) => `Nearest town: ${town}, ${km} km away.`,
    farFromTowns: 'If that is not where you mean, check the order and the minus signs.',
    near: (coordinates: string, town: string) => `${coordinates} (near ${town})`,
    nearTown: (town: string) => `Near ${town}`,
    districtsCredit: {
      title: 'bangladesh-geocode',
      detail: 'Bangladesh’s districts: their Bengali names and a few positions. MIT licence.',
    },
    whichSide:
      'This position is close to a border, and the times differ across it. Which side is it on?',
    chooseSideFirst: 'Choose a side of the border above.',
    noTown:
      'No built-in town has that name. Press Search to look online, or try its English spelling, a larger town nearby, or GPS.',
    saved: 'Saved places',
    inUse: 'In use',
    followsPhone: 'Follows your phone',
    unchecked: 'Position not checked',
    edit: (name: string) => `Edit ${name}`,
    editTitle: 'Edit place',
    name: 'Name',
    nameMissing: 'Enter a name.',
    zone: 'Time zone',
    clockNow: (zone: string, time: string) => `${zone}, where it is now ${time}`,
    zoneSearchLabel: 'Town, country or UTC offset',
    zoneAutomatic: 'Automatic',
    zoneAutomaticDetail: 'From where the place is',
    noZone: 'No zone matches. Try your country, its capital, or an offset such as UTC+5.',
    delete: 'Delete this place',
    deleteTitle: (name: string) => `Delete ${name}?`,
    deleteBody: 'You can add it again later.',
    deleteActiveBody: 'This place is in use. Times and alarms stop until you choose another.',
    deleteConfirm: 'Delete',
  },

  travel: {
    arrived: (method: string, before: string) =>
      `You have travelled, so the times now follow the local method, ${method}, in place of ${before}.`,
    undo: 'Undo',
    unchecked: (day: string, time: string) =>
      `Your position could not be checked since ${day}, ${time}. If you have travelled, these times are wrong.`,
    foundIn: 'Your position’s country and clock',
    carried: (method: string, local: string) =>
      `These times follow the method that you use elsewhere, ${method}. The default here is ${local}.`,
    checkNow: 'Check now',
    zoneChanged: (zone: string, place: string) =>
      `Your phone is now on ${zone} time, but these times are for ${place}.`,
    useHere: 'Use where I am',
    keepPlace: 'Keep this place',
  },
});
