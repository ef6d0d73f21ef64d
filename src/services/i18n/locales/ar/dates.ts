import type { dates as english } from '../en/dates';
import { counted, plural } from './plural';

export const dates: typeof english = {
  nearDays: ['اليوم', 'غدًا'],
  timeOnDay: (weekday, time) => `${weekday} ${time}`,
  zoneWithOffset: (zone, offset) => `${zone} (${offset})`,

  countdown: {
    // Each stands under its own figure, so two takes the singular too.
    units: {
      days: (days) => plural(days, { few: 'أيام', many: 'يومًا', other: 'يوم' }),
      hours: (hours) => plural(hours, { few: 'ساعات', other: 'ساعة' }),
      minutes: (minutes) => plural(minutes, { few: 'دقائق', other: 'دقيقة' }),
      seconds: (seconds) => plural(seconds, { few: 'ثوانٍ', other: 'ثانية' }),
    },
    spoken: (days, hours, minutes) =>
      [
        days && counted('يوم واحد', 'يومان', 'أيام', 'يومًا', 'يوم')(days),
        hours && counted('ساعة واحدة', 'ساعتان', 'ساعات', 'ساعة', 'ساعة')(hours),
        minutes && counted('دقيقة واحدة', 'دقيقتان', 'دقائق', 'دقيقة', 'دقيقة')(minutes),
      ]
        .filter(Boolean)
        .join(' و') || 'أقل من دقيقة',
  },
  clockWrong: (date) =>
    `التاريخ في هذا الهاتف هو ${date}. إن كان خطأً فصحّحه، وإلا أخطأت المواقيت والمنبّهات أيضًا.`,
};
