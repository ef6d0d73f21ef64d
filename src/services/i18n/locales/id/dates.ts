import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  nearDays: ['hari ini', 'besok'],
  timeOnDay: (weekday, time) => `${weekday} ${time}`,
  zoneWithOffset: (zone, offset) => `${zone} (${offset})`,

  countdown: {
    units: { days: () => 'hari', hours: () => 'jam', minutes: () => 'mnt', seconds: () => 'dtk' },
    spoken: (days, hours, minutes) =>
      [days && `${days} hari`, hours && `${hours} jam`, minutes && `${minutes} menit`]
        .filter(Boolean)
        .join(', ') || 'kurang dari semenit',
  },
  clockWrong: (date) =>
    `Menurut ponsel ini, sekarang ${date}. Jika keliru, betulkan tanggalnya agar jadwal dan alarm tidak ikut keliru.`,
};
