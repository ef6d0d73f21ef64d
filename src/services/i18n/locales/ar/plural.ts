import { ar } from 'make-plural/cardinals';
import { pluralsBy } from '../../plurals';

export const plural = pluralsBy(ar);

/** The noun alone for one and two, and after the number for 3–10, 11–99 and the rest. */
export function counted(one: string, two: string, few: string, many: string, other: string) {
  return (amount: number) =>
    plural(amount, {
      one,
      two,
      few: `${amount} ${few}`,
      many: `${amount} ${many}`,
      other: `${amount} ${other}`,
    });
}

// These follow a preposition or another noun, so their duals are genitive.
export const ofDays = counted('يوم واحد', 'يومين', 'أيام', 'يومًا', 'يوم');
export const ofHours = counted('ساعة واحدة', 'ساعتين', 'ساعات', 'ساعة', 'ساعة');
export const ofMinutes = counted('دقيقة واحدة', 'دقيقتين', 'دقائق', 'دقيقة', 'دقيقة');
export const ofLetters = counted('حرف واحد', 'حرفين', 'أحرف', 'حرفًا', 'حرف');
export const ofAyat = counted('آية واحدة', 'آيتين', 'آيات', 'آية', 'آية');
