import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  nearDays: ['bugün', 'yarın'],
  timeOnDay: (weekday, time) => `${weekday} ${time}`,
  zoneWithOffset: (zone, offset) => `${zone} (${offset})`,

  countdown: {
    units: { days: () => 'gün', hours: () => 'saat', minutes: () => 'dk', seconds: () => 'sn' },
    spoken: (days, hours, minutes) =>
      [days && `${days} gün`, hours && `${hours} saat`, minutes && `${minutes} dakika`]
        .filter(Boolean)
        .join(', ') || 'bir dakikadan az',
  },
  clockWrong: (date) =>
    `Bu telefona göre bugün ${date}. Yanlışsa tarihi düzeltin, yoksa vakitler ve alarmlar da yanlış olur.`,
};
