export const fullerDay = {
  fullerDay: {
    title: 'Duha and the night',
    names: { duha: 'Duha', midnight: 'Middle of the night', lastThird: 'Last third of the night' },
    duha: (minutes: number) => `${minutes} minutes after sunrise. Some wait longer.`,
    midnight: { maghrib: 'Halfway from Maghrib to Fajr.', sunset: 'Halfway from sunset to Fajr.' },
    lastThird: {
      maghrib: 'Two thirds of the way from Maghrib to Fajr.',
      sunset: 'Two thirds of the way from sunset to Fajr.',
    },
    setAlarm: (name: string) => `Set an alarm: ${name}`,
  },
};
