import { datesFrom } from './expectedSehri';
import { storedText } from './storedRecords';

const HABITS = ['mondayThursday', 'whiteDays', 'shawwal', 'arafah', 'ashura'];

export const everyHabit = (since = '2027-01-01') =>
  Object.fromEntries(HABITS.map((habit) => [habit, since]));

export const marked = (first, count, mark) =>
  Object.fromEntries(datesFrom(first, count).map((date) => [date, mark]));

export const missed = (first, count = 1) => marked(first, count, { off: 'ramadan' });

export const storedFasts = (marks = {}, options = {}) => ({
  fastDays: storedText(marks),
  fastOptions: storedText(options),
});
