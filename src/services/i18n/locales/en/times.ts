import type { MealWords } from '../../mealWord';

export const times = ({ meal, Meal }: MealWords) => ({
  names: {
    fajr: 'Fajr',
    sunrise: 'Sunrise',
    dhuhr: 'Dhuhr',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
    sehri: `${Meal} ends`,
    imsak: 'Imsak',
    iftar: 'Iftar',
  },

  markedEstimate: (time: string) => `≈${time}`,
  spokenEstimate: (time: string) => `${time}, estimated`,
  offset: (signed: string) => `${signed} min`,
  offsetOf: (name: string, signed: string) => `${name} ${signed} min`,
  onPhone: (time: string) => `${time} on your phone`,
  estimates: {
    twilight: '≈ Estimated: the sky does not get fully dark here, so a share of the night is used.',
    noShadow:
      '≈ Estimated: the sun is too low here to cast a shadow, so Asr is taken from the nearest latitude where it does.',
    polar:
      '≈ Estimated: the sun does not rise and set here on this day, so its rising and setting are taken from the nearest latitude where it does.',
  },

  otherClock: (placeZone: string, phoneZone: string) =>
    `Times are in ${placeZone}. Your phone is on ${phoneZone}.`,

  today: {
    title: 'Today',
    changePlace: (name: string) => `${name}. Change location`,
    fastOn: (number: number, day: string) => `Fast ${number} · ${day}`,
    timeToEat: 'Time left to eat',
    sehriOver: `${Meal} has ended. Iftar in`,
    imsakBefore: (fajr: string) => `Imsak · Fajr is at ${fajr}`,
    sehriEnded: `${Meal} ended`,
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
    timetableDetail: `${Meal} and iftar for every fast`,
  },

  prayerTimes: {
    title: 'Prayer Times',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    backToToday: 'Back to today',
    hint: 'Tap a prayer to match your mosque, in minutes, or for vibration only. Tap a bell to choose off, silent or azan. Both apply to every day.',
    hintWithTable:
      'Tap a bell to choose off, silent or azan. Tap a prayer for an offset or for vibration only. Both apply to every day.',
    offsetLabel: (name: string) => `${name} offset in minutes`,
    earlier: (name: string) => `${name} one minute earlier`,
    later: (name: string) => `${name} one minute later`,
    nextOf: (name: string) => `${name} · Next`,
    rowLabel: (name: string, time: string) => `${name}, ${time}`,
    shortenTitle: 'This shortens the fast',
    shortenFajr: `A later Fajr also moves the end of ${meal} to after the calculated dawn. Do this only to follow a timetable that you trust.`,
    shortenMaghrib:
      'An earlier Maghrib also moves iftar to before the calculated sunset. Do this only to follow a timetable that you trust.',
    shortenConfirm: 'Move it anyway',
  },
});
