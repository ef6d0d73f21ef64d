import type { DateWords } from '../../dateWords';

/** Shorter than CLDR's English, and with the Hijri months as they are usually spelt. */
export const dateWords: DateWords = {
  digits: '0123456789',
  time12: (time, isMorning) => `${time}\u00a0${isMorning ? 'AM' : 'PM'}`,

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
  day: (weekday, day, month) => `${weekday} ${day} ${month}`,
  dayAndYear: (weekday, day, month, year) => `${weekday} ${day} ${month} ${year}`,
  fullDate: (weekday, day, month, year) => `${weekday} ${day} ${month} ${year}`,
  hijriDate: (day, month, year) => `${day} ${month} ${year}`,
};
