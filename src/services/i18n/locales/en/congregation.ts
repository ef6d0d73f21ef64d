import type { MealWords } from '../../mealWord';

export const congregation = ({ meal, Meal }: MealWords) => ({
  congregation: {
    title: 'Congregation times',
    detail: 'The five prayers, Jumu’ah, tarawih and Eid',
    names: { jumuah: 'Jumu’ah', tarawih: 'Tarawih', eid: 'Eid prayer' },
    line: (times: string) => `Jama’ah ${times}`,
    inDoubt: 'in doubt',
    intro: `Type a time such as 5:45, or the minutes after the start, such as 15. These never move ${meal}, iftar or the azan.`,
    daily: 'Every day',
    weekly: 'Fridays and Ramadan',
    after: (minutes: number) => `${minutes} min after the start`,
    afterSunrise: (minutes: number) => `${minutes} min after sunrise`,
    inTable: 'The table gives this one.',
    invalid: (most: number) => `Write a time like 5:45, or minutes like 15, up to +${most}.`,
    early: (name: string, time: string, day: string) =>
      `“${name}” at ${time} is before its prayer begins on ${day}.`,
    late: (name: string, time: string, day: string) =>
      `“${name}” at ${time} is after its prayer’s time on ${day}.`,
    ask: 'Give the new time',
    checkClocks: 'Check your congregation times',
    checkFields: (names: string) => `Correct these times: ${names}.`,
    tableAsks: (names: string) =>
      `The table has its own times for: ${names}. Which should be used?`,
    useTyped: 'Mine, from today on',
    useTable: 'The table’s, and mine on other days',
    dayHint: 'Left blank, it follows your typed congregation times, if any.',
    atMosque: 'At the mosque',
    atMosqueDetail: 'It follows the congregation. A day with none has no such alarm.',
    noAlarm: 'No congregation time is known for it, so it will not ring.',
    noAlarmOn: (day: string) => `${day} has no such congregation, so no alarm.`,
  },

  mosqueLink: {
    share: 'Share my mosque',
    shareDetail: 'One link or QR code for all its families',
    send: 'Share the link',
    code: 'QR code of the link',
    holds: (town: string) =>
      `It holds the mosque’s name, town (${town}), clock, method and times. It holds neither your position nor your settings.`,
    noOffsets: 'Your own offsets are not in the link.',
    noCode: 'This link is too long for a QR code.',
    nothing: 'Add your mosque’s table or its congregation times first.',
    message: (name: string, app: string) =>
      `Prayer times of ${name}. Open this link, or paste this message into ${app}:`,
    copied: 'The link is copied. Paste it into a message.',
    shareFailed: 'It could not be shared. Try again.',

    open: 'Open a mosque’s link',
    paste: 'The link, or the message that has it',
    orLink: 'Or paste your mosque’s link.',
    preview: 'Show its times',
    title: 'Your mosque’s times',
    problems: {
      none: 'There is no mosque’s link in this text. Copy the whole message.',
      cut: 'This link is cut short. Copy all of it, or ask for it again.',
      altered: 'This link has been altered or damaged. Ask for it again.',
      newer: 'This link is from a newer version of the app. Update the app, then open it again.',
    },
    tooLarge: (days: number, kilobytes: number) =>
      `This link is too large: it unpacks to more than ${days} days or ${kilobytes} KB.`,
    addsPlace: (town: string) => `${town} becomes your place.`,
    forPlace: (place: string) => `For your place: ${place}.`,
    replaces: (name: string) => `It replaces the times of ${name}, which are deleted.`,
    changes: (days: number) => `Days that change: ${days}. They are listed below.`,
    noChanges: 'No day of your table changes.',
    laterSehri: (minutes: number, day: string) =>
      `${Meal} would end later than it does now: by ${minutes} min on ${day}.`,
    earlierIftar: (minutes: number, day: string) =>
      `Iftar would be earlier than it is now: by ${minutes} min on ${day}.`,
    ownStay: 'Your alarms and offsets stay.',
    wasBefore: (now: string, before: string) => `${now} (now: ${before})`,
    none: 'none',
    use: 'Use these times',
  },

  monthSheet: {
    title: 'Month sheet',
    detail: 'Any month, to read, print or share',
    calendar: 'Calendar',
    kinds: { gregorian: 'Gregorian', hijri: 'Hijri' },
    csv: 'CSV file',
    jamaah: 'Jama’ah',
    partlyCalculated: (method: string, names: string) =>
      `Where the table lacks them, these are calculated by ${method}: ${names}.`,
    scan: (app: string) => `Scan for these times in ${app}.`,
  },
});
