import type { fullerDay as english } from '../en/fullerDay';

export const fullerDay: typeof english = {
  fullerDay: {
    title: 'Kuşluk ve gece',
    names: { duha: 'Kuşluk', midnight: 'Gece yarısı', lastThird: 'Gecenin son üçte biri' },
    duha: (minutes) => `Güneş doğduktan ${minutes} dakika sonra. Daha uzun bekleyenler de vardır.`,
    midnight: {
      maghrib: 'Akşam ile imsak arasının ortası.',
      sunset: 'Gün batımı ile imsak arasının ortası.',
    },
    lastThird: {
      maghrib: 'Akşam ile imsak arasının üçte ikisi geçince.',
      sunset: 'Gün batımı ile imsak arasının üçte ikisi geçince.',
    },
    setAlarm: (name) => `Alarm kur: ${name}`,
  },
};
