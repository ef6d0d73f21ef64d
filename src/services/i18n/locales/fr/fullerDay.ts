import type { fullerDay as english } from '../en/fullerDay';

export const fullerDay: typeof english = {
  fullerDay: {
    title: 'Doha et la nuit',
    names: { duha: 'Doha', midnight: 'Milieu de la nuit', lastThird: 'Dernier tiers de la nuit' },
    duha: (minutes) =>
      `${minutes}\u00a0minutes après le lever du soleil. Certains attendent davantage.`,
    midnight: {
      maghrib: 'À mi-chemin entre le Maghrib et le Fajr.',
      sunset: 'À mi-chemin entre le coucher du soleil et le Fajr.',
    },
    lastThird: {
      maghrib: 'Aux deux tiers du temps entre le Maghrib et le Fajr.',
      sunset: 'Aux deux tiers du temps entre le coucher du soleil et le Fajr.',
    },
    setAlarm: (name) => `Créer une alarme\u00a0: ${name}`,
  },
};
