import { plural } from './plural';

export const dates = {
  nearDays: ['today', 'tomorrow'],
  timeOnDay: (weekday: string, time: string) => `${weekday} ${time}`,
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
