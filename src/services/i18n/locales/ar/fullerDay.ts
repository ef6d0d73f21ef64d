import type { fullerDay as english } from '../en/fullerDay';
import { ofMinutes } from './plural';

export const fullerDay: typeof english = {
  fullerDay: {
    title: 'الضحى والليل',
    names: { duha: 'الضحى', midnight: 'منتصف الليل', lastThird: 'الثلث الأخير من الليل' },
    duha: (minutes) => `بعد الشروق بمقدار ${ofMinutes(minutes)}، ومنهم من ينتظر أكثر.`,
    midnight: { maghrib: 'منتصف ما بين المغرب والفجر.', sunset: 'منتصف ما بين غروب الشمس والفجر.' },
    lastThird: {
      maghrib: 'بعد مضيّ ثلثي ما بين المغرب والفجر.',
      sunset: 'بعد مضيّ ثلثي ما بين غروب الشمس والفجر.',
    },
    setAlarm: (name) => `ضبط منبّه: ${name}`,
  },
};
