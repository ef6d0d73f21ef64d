import type { MealWords } from '../../mealWord';

export const timetable = ({ meal, Meal }: MealWords) => ({
  timetable: {
    title: 'Ramadan Timetable',
    share: 'Share the timetable',
    fast: 'Fast',
    today: 'Today',
    todayIs: (day: string) => `Today, ${day}`,
    timeOf: (name: string, time: string) => `${name} ${time}`,
    rowLabel: (number: number, day: string, sehri: string, iftar: string) =>
      `Fast ${number}, ${day}. ${Meal} ends ${sehri}. Iftar ${iftar}.`,
    rowLabelWithImsak: (number: number, day: string, imsak: string, fajr: string, iftar: string) =>
      `Fast ${number}, ${day}. ${Meal} ends at imsak, ${imsak}. Fajr ${fajr}. Iftar ${iftar}.`,
    estimated: '≈ marks an estimate, for a day when the sun does not reach the usual angle here.',
    moonSighting: 'Local moon sighting may differ.',
    adjust: 'Adjust',
    adjustTitle: 'Moon sighting',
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
      fajr: `Fajr and ${meal}`,
      dhuhr: 'Dhuhr',
      asr: 'Asr',
      maghrib: 'Maghrib and iftar',
      isha: 'Isha',
    },
    row: (number: number, day: string, sehri: string, iftar: string) =>
      `${number}. ${day}: ${sehri} – ${iftar}`,
    rowWithImsak: (number: number, day: string, imsak: string, fajr: string, iftar: string) =>
      `${number}. ${day}: ${imsak} (${fajr}) – ${iftar}`,
    columnsWithImsak: `${Meal} ends at imsak (Fajr) – Iftar`,
    columns: `${Meal} ends – Iftar`,
  },

  hijriAdjust: {
    label: 'Hijri adjustment in days',
    begins: (day: string) => `Ramadan begins ${day}`,
    everyYear: 'This moves every date, in every year.',
    beginsAsSet: (day: string) =>
      `Ramadan begins ${day}, as you set it. This moves the other dates, in every year.`,
    less: 'Begin Ramadan a day later',
    more: 'Begin Ramadan a day earlier',
  },
});
