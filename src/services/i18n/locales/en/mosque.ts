import type { MealWords } from '../../mealWord';
import { plural } from './plural';

export const mosque = ({ meal, Meal }: MealWords) => ({
  mosque: {
    title: 'Mosque timetable',
    recordName: 'mosque timetables',
    follow: 'Follow my mosque’s timetable',
    followDetail: 'Match one day of its sheet, or add the whole table',
    inUse: 'Its times are used. The method below fills in what it lacks.',
    intro: 'Many mosques print times that no method gives. Take yours from its sheet.',
    match: 'Match from one day',
    matchDetail: `Type ${meal} and iftar from one row. The app finds what fits.`,
    import: 'Add the whole table',
    importDetail: 'Paste it, or choose a CSV or text file. Exact to the minute.',
    addDays: 'Add more days',
    name: 'Name of the mosque or table',
    nameMissing: 'Give the table a name, such as your mosque’s.',
    span: (days: number, first: string, last: string) =>
      plural(days, { one: `${days} day: ${first}`, other: `${days} days: ${first} to ${last}` }),
    lent: 'This table belongs to a place nearby, and is used here too.',
    correctHint: 'Tap a day to correct a time.',
    correctBlank: 'A time left blank is calculated.',
    remove: 'Remove the table',
    removeBody: (name: string, method: string) =>
      `The times of ${name} are deleted. Times and alarms go back to ${method}.`,

    runsOut: (name: string, day: string, method: string) =>
      `The timetable of ${name} runs out after ${day}. Times and alarms then follow ${method}.`,
    dayCalculated: (name: string, method: string) =>
      `The timetable of ${name} does not have this day. These times are calculated by ${method}.`,
    timesCalculated: (name: string, list: string, method: string) =>
      `Not in the timetable of ${name}, so calculated by ${method}: ${list}.`,
    fastsCalculated: (count: number, numbers: string, name: string, method: string) =>
      plural(count, {
        one: `The timetable of ${name} lacks times for fast ${numbers}. They are calculated by ${method}.`,
        other: `The timetable of ${name} lacks times for fasts ${numbers}. They are calculated by ${method}.`,
      }),
    offsetsReturn: 'The offsets that it replaced come back.',
    checkMatch:
      'Your mosque’s times may now differ from these. Type today’s row of its sheet to check.',
    stillRight: 'They still agree',
  },

  tableImport: {
    paste: 'The table',
    chooseFile: 'Choose a file',
    fileFailed: 'That file could not be opened. Copy its text and paste it here.',
    check: 'Check the table',
    review: 'Check against your sheet',
    legend: 'Under each time is the calculated one.',
    compared: (name: string, time: string, other: string) => `${name} ${time}, calculated ${other}`,
    edit: 'Back to the text',
    use: 'Use this table',
    isOver: 'All these days are in the past. Check the year, or add this year’s table.',
    missingDays: (days: number, first: string) =>
      plural(days, {
        one: `${days} day between its rows is missing, and will be calculated: ${first}.`,
        other: `${days} days between its rows are missing, and will be calculated. The first is ${first}.`,
      }),
    dropsOffsets: 'This place’s offsets for these times go back to 0, so that they are as printed.',
    merges: 'These days are added to the saved table, in place of any with the same date.',
    pasteHint: 'One row for each day, with its date. Copy the headings too.',
    columns: 'Your sheet’s columns, and what each is taken for. Tap one to change it.',
    noHeading: 'No heading',
    iftar: 'Maghrib and iftar',
    congregation: (prayer: string) => `${prayer} congregation`,
    otherSchool: 'Another school’s',
    leftOut: 'Left out',
    noSehri: `This sheet gives no end of ${meal} and no start of Fajr. They will be calculated.`,
    noIftar: 'This sheet gives no iftar. It will be calculated.',
    nothingLeft: 'Every time is left out. Tap a column to use it.',
    daysWithout: (name: string, days: number, first: string) =>
      plural(days, {
        one: `“${name}” is missing on ${first}, and will be calculated.`,
        other: `“${name}” is missing on ${days} days, and will be calculated. The first is ${first}.`,
      }),
    timesLeftOut: (name: string, days: number, first: string) =>
      plural(days, {
        one: `“${name}” is left out on ${first}, as unreadable or out of place.`,
        other: `“${name}” is left out on ${days} days, as unreadable or out of place. The first is ${first}.`,
      }),
    linesLeftOut: (lines: number, first: string) =>
      plural(lines, {
        one: `A line with a time is not used. ${first}`,
        other: `${lines} lines with times are not used. ${first}`,
      }),
  },

  tableProblem: {
    title: 'Nothing was saved',
    question: 'One question',
    line: (line: number, text: string) => `Line ${line}: ${text}`,
    tooLarge: (kilobytes: number) => `That is more than ${kilobytes} KB. Add a year at most.`,
    noRoom: (limit: number) =>
      `With the saved days that are still to come, the table would hold more than ${limit} days. Add fewer now, and the rest later.`,
    tooManyDays: (days: number) =>
      plural(days, {
        one: `A table can have at most ${days} day.`,
        other: `A table can have at most ${days} days. Add one year at a time.`,
      }),
    notText:
      'This is not plain text. Save the table as “CSV UTF-8”, or copy its rows and paste them here.',
    noTimes: 'No rows of prayer times were found. A row looks like this: 8 Feb, 5:47, 17:04',
    noDates: 'No dates were found. Give each row its day and month, such as 8 Feb.',
    badDate: 'This row has no date that can be read. Write it like 8 Feb 2027.',
    weekday: (day: string) =>
      `This row’s weekday does not fit its date, ${day}. Is the sheet from another year?`,
    twice: (day: string) => `${day} is given twice. Delete one row, or correct its date.`,
    badTime: (name: string, day: string) =>
      `“${name}” on ${day} cannot be read. Write it like 5:10 or 17:40.`,
    order: (name: string, time: string, day: string) =>
      `“${name}” at ${time} on ${day} is out of order: it comes before an earlier time of the day.`,
    ragged: 'This row has more or fewer times than the one above. Give each row the same columns.',
    hourOut: (day: string) =>
      `The times of ${day} are an hour out from the sun here. Check summer time in the table, and this place’s time zone.`,
    beforeSunset: (time: string, day: string, sunset: string) =>
      `Iftar at ${time} on ${day} is before the sun sets here, at ${sunset}. Check the time, the date and the place.`,
    far: (name: string, time: string, day: string) =>
      `“${name}” at ${time} on ${day} does not fit the sun here. Check the time, its column and the place.`,
    jump: (name: string, time: string, day: string) =>
      `“${name}” at ${time} on ${day} jumps from the days around it. Check it against the sheet.`,
    asPrinted: 'It is as printed',
    whichDate: 'The dates can be read in more than one way. Which day is this row?',
    newHeadings:
      'The headings change at this line. Add the rows above it first, and then the rest.',
    tooWide: 'This line holds more than one day. Give each day a line of its own.',
    shortFast: (minutes: number, day: string) =>
      `On ${day}, ${meal} ends ${minutes} min after the latest dawn of any listed method, so the fast is shorter than they allow. Check that this is not the congregation’s time.`,
    firstDate: 'The sheet numbers its days, and gives no dates. Which day is this row?',
    whichColumn: 'This column can be read in more than one way. What is it?',
    otherRole: 'Something else',
    rightTime: 'The right time',
    rightRow: (line: number) => `Line ${line}, corrected`,
    correct: 'Use my correction',
    unchanged: 'Change it first, or leave it out.',
    datesAreRight: 'The dates are right',
    leaveTimeOut: 'Leave this time out',
    leaveRowOut: 'Leave this row out',
    leaveAllOut: (count: number) => `Leave out all ${count} in doubt`,
    changeColumn: 'Change or leave out its column',
  },

  tableMatch: {
    intro: 'Type the times from one row of the sheet. Three rows, weeks apart, match best.',
    earlierDay: 'The day before',
    laterDay: 'The day after',
    moreTimes: 'Add the other prayers',
    addRow: 'Add another day',
    removeRow: 'Remove this day',
    timeMissing: 'Type this time.',
    timeInvalid: 'Write it like 5:10.',
    find: 'Find what fits',
    noFit: (name: string) =>
      `No method or angle gives these times: “${name}” does not fit. Check what you typed, or add the whole table.`,
    fajrAngle: (angle: number) => `Fajr at ${angle}°`,
    ishaAngle: (angle: number) => `Isha at ${angle}°`,
    ishaInterval: (minutes: number) => `Isha ${minutes} min after Maghrib`,
    imsak: (minutes: number) => `${Meal} ends ${minutes} min before Fajr`,
    schools: { standard: 'Standard Asr, at every place', hanafi: 'Hanafi Asr, at every place' },
    within: (minutes: number) =>
      minutes === 0
        ? 'This gives the times that you typed. Check the other days before you save.'
        : `This is within ${minutes} min of the times that you typed. Check the other days before you save.`,
    legend: 'Under each time is the one that you have now.',
    compared: (name: string, time: string, other: string) => `${name} ${time}, now ${other}`,
    use: 'Use these times',
    date: 'The row’s date',
    parts: (minutes: number, day: string) =>
      `Other methods fit too. From ${day} they differ from this one by over ${minutes} min, so the one with the longest fast is taken. A row from then tells them apart, and Today will ask for it.`,
  },

  shareMonth: {
    title: 'Picture or calendar',
    picture: 'Share picture',
    calendar: 'Calendar file',
    timeWithNote: (time: string, note: string) => `${time} (${note})`,
    calendarHint: (minutes: number) =>
      `The calendar file has an alert ${minutes} min before ${meal} ends, and one at iftar. Import it again after a change.`,
    saved: 'The file is in your downloads.',
    source: (name: string) => `Timetable: ${name}`,
    date: 'Date',
    sehriEvent: (number: number) => `${Meal} ends (fast ${number})`,
    iftarEvent: (number: number) => `Iftar (fast ${number})`,
  },
});
