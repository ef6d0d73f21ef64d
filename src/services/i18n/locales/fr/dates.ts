import type { dates as english } from '../en/dates';
import { NEAR_DAYS } from './days';
import { plural } from './plural';

export const dates: typeof english = {
  nearDays: NEAR_DAYS,
  timeOnDay: (weekday, time) => `${weekday} ${time}`,
  zoneWithOffset: (zone, offset) => `${zone} (${offset})`,

  countdown: {
    units: {
      days: (days) => plural(days, { one: 'jour', other: 'jours' }),
      hours: (hours) => plural(hours, { one: 'heure', other: 'heures' }),
      minutes: () => 'min',
      seconds: () => 's',
    },
    spoken: (days, hours, minutes) =>
      [
        days && plural(days, { one: `${days} jour`, other: `${days} jours` }),
        hours && plural(hours, { one: `${hours} heure`, other: `${hours} heures` }),
        minutes && plural(minutes, { one: `${minutes} minute`, other: `${minutes} minutes` }),
      ]
        .filter(Boolean)
        .join(', ') || 'moins d’une minute',
  },
  clockWrong: (date) =>
    `Selon ce téléphone, nous sommes le ${date}. Si c’est faux, corrigez sa date, sinon les horaires et les alarmes seront faux aussi.`,
};
