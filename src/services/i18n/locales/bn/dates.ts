import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  nearDays: ['আজ', 'আগামীকাল'],
  timeOnDay: (weekday, time) => `${weekday} ${time}`,
  zoneWithOffset: (zone, offset) => `${zone} (${offset})`,

  countdown: {
    units: {
      days: () => 'দিন',
      hours: () => 'ঘণ্টা',
      minutes: () => 'মিনিট',
      seconds: () => 'সেকেন্ড',
    },
    spoken: (days, hours, minutes) =>
      [days && `${days} দিন`, hours && `${hours} ঘণ্টা`, minutes && `${minutes} মিনিট`]
        .filter(Boolean)
        .join(', ') || 'এক মিনিটেরও কম',
  },
  clockWrong: (date) =>
    `এই ফোনে আজকের তারিখ ${date}। ভুল হলে তারিখ ঠিক করুন, নইলে সময় ও অ্যালার্মও ভুল হবে।`,
};
