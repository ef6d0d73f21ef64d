import type { fullerDay as english } from '../en/fullerDay';

export const fullerDay: typeof english = {
  fullerDay: {
    title: 'Kuşluk ve gece',
    names: { duha: 'Kuşluk', midnight: 'Gece yarısı', lastThird: 'Gecenin son üçte biri' },
    duha: (minutes) => `Güneş doğduktan ${minutes} dakika sonra. Daha uzun bekleyenler de vardır.`,
    midnight: {
      maghrib: 'Akşam ile sabah vakti arasının ortası.',
      sunset: 'Gün batımı ile sabah vakti arasının ortası.',
    },
    lastThird: {
      maghrib: 'Akşam ile sabah vakti arasının üçte ikisi geçince.',
      sunset: 'Gün batımı ile sabah vakti arasının üçte ikisi geçince.',
    },
    setAlarm: (name) => `Alarm kur: ${name}`,
  },
};
