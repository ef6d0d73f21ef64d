import type { CalendarDay } from '../../services/core/basics/calendarDay';

export type DateInputProps = {
  label: string;
  value: CalendarDay;
  onChange: (value: CalendarDay) => void;
  testID: string;
};

/** The years that the app has clock rules for. */
export const [FIRST_DAY, LAST_DAY] = ['2000-01-01', '2099-12-31'];
