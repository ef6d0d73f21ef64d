import type { fullerDay as english } from '../en/fullerDay';

export const fullerDay: typeof english = {
  fullerDay: {
    title: 'چاشت اور رات',
    names: { duha: 'چاشت', midnight: 'آدھی رات', lastThird: 'رات کی آخری تہائی' },
    duha: (minutes) => `طلوعِ آفتاب کے ${minutes} منٹ بعد۔ بعض اس سے زیادہ انتظار کرتے ہیں۔`,
    midnight: {
      maghrib: 'مغرب سے فجر تک کے وقت کا نصف۔',
      sunset: 'غروبِ آفتاب سے فجر تک کے وقت کا نصف۔',
    },
    lastThird: {
      maghrib: 'مغرب سے فجر تک کا دو تہائی وقت گزرنے پر۔',
      sunset: 'غروبِ آفتاب سے فجر تک کا دو تہائی وقت گزرنے پر۔',
    },
    setAlarm: (name) => `الارم لگائیں: ${name}`,
  },
};
