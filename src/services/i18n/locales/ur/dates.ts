import type { dates as english } from '../en/dates';
import { plural } from './plural';

export const dates: typeof english = {
  // کل is also yesterday, so a sentence that takes one of these must look ahead.
  nearDays: ['آج', 'کل'],
  timeOnDay: (weekday, time) => `${weekday} ${time}`,
  zoneWithOffset: (zone, offset) => `${zone} (${offset})`,

  countdown: {
    units: {
      days: () => 'دن',
      hours: (hours) => plural(hours, { one: 'گھنٹہ', other: 'گھنٹے' }),
      minutes: () => 'منٹ',
      seconds: () => 'سیکنڈ',
    },
    spoken: (days, hours, minutes) =>
      [
        days && `${days} دن`,
        hours && plural(hours, { one: `${hours} گھنٹہ`, other: `${hours} گھنٹے` }),
        minutes && `${minutes} منٹ`,
      ]
        .filter(Boolean)
        .join('، ') || 'ایک منٹ سے کم',
  },
  clockWrong: (date) =>
    `اس فون کے مطابق آج ${date} ہے۔ اگر یہ غلط ہے تو فون کی تاریخ درست کریں، ورنہ اوقات اور الارم بھی غلط ہوں گے۔`,
};
