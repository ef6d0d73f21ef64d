import type { fullerDay as english } from '../en/fullerDay';

export const fullerDay: typeof english = {
  fullerDay: {
    title: 'الضحى والليل',
    names: { duha: 'الضحى', midnight: 'منتصف الليل', lastThird: 'الثلث الأخير من الليل' },
    duha: (minutes) => `بعد الشروق بـ${minutes} دقيقة، ومنهم من ينتظر أكثر.`,
    midnight: { maghrib: 'منتصف ما بين المغرب والفجر.', sunset: 'منتصف ما بين غروب الشمس والفجر.' },
    lastThird: {
      maghrib: 'بعد مضيّ ثلثي ما بين المغرب والفجر.',
      sunset: 'بعد مضيّ ثلثي ما بين غروب الشمس والفجر.',
    },
    setAlarm: (name) => `ضبط منبّه: ${name}`,
  },
};
