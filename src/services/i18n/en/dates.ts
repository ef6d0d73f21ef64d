import { plural } from './plural';

export const dates = {
  time12: (time: string, isMorning: boolean) => `${time}\u00a0${isMorning ? 'AM' : 'PM'}`,

  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  shortWeekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  // prettier-ignore
  months: [
    'January', 'February', 'March', 'April', 'May', 'June',
    'July', 'August', 'September', 'October', 'November', 'December',
  ],
  // prettier-ignore
  shortMonths: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  // prettier-ignore
  hijriMonths: [
    'Muharram', 'Safar', 'Rabi al-Awwal', 'Rabi al-Thani', 'Jumada al-Ula', 'Jumada al-Akhirah',
    'Rajab', 'Sha’ban', 'Ramadan', 'Shawwal', 'Dhul Qa’dah', 'Dhul Hijjah',
  ],
  nearDays: ['today', 'tomorrow'],
  day: (weekday: string, day: number, month: string) => `${weekday} ${day} ${month}`,
  dayAndYear: (weekday: string, day: number, month: string, year: number) =>
    `${weekday} ${day} ${month} ${year}`,
  timeOnDay: (weekday: string, time: string) => `${weekday} ${time}`,
  hijriDate: (day: number, month: string, year: number) => `${day} ${month} ${year}`,
  zoneWithOffset: (zone: string, offset: string) => `${zone} (${offset})`,

  countdown: {
    units: {
      days: (days: number) => plural(days, { one: 'day', other: 'days' }),
      hours: (hours: number) => plural(hours, { one: 'hour', other: 'hours' }),
      minutes: (minutes: number) => plural(minutes, { other: 'min' }),
      seconds: (seconds: number) => plural(seconds, { other: 'sec' }),
    },
    spoken: (days: number, hours: number, minutes: number) =>
      [
        days && plural(days, { one: `${days} day`, other: `${days} days` }),
        hours && plural(hours, { one: `${hours} hour`, other: `${hours} hours` }),
        minutes && plural(minutes, { one: `${minutes} minute`, other: `${minutes} minutes` }),
      ]
        .filter(Boolean)
        .join(', ') || 'less than a minute',
  },
  clockWrong: (date: string) =>
    `This phone says that it is ${date}. If that is wrong, correct its date, or times and alarms will be wrong too.`,
};
