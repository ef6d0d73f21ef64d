import type { fullerDay as english } from '../en/fullerDay';

export const fullerDay: typeof english = {
  fullerDay: {
    title: 'Duha dan malam',
    names: { duha: 'Duha', midnight: 'Tengah malam', lastThird: 'Sepertiga malam terakhir' },
    duha: (minutes) => `${minutes} menit setelah matahari terbit. Ada yang menunggu lebih lama.`,
    midnight: {
      maghrib: 'Pertengahan antara Magrib dan Subuh.',
      sunset: 'Pertengahan antara matahari terbenam dan Subuh.',
    },
    lastThird: {
      maghrib: 'Setelah dua pertiga waktu antara Magrib dan Subuh.',
      sunset: 'Setelah dua pertiga waktu antara matahari terbenam dan Subuh.',
    },
    setAlarm: (name) => `Pasang alarm: ${name}`,
  },
};
