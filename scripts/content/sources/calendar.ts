import { WEEK_STARTS } from '../../../src/services/calendar/files';
import { json, packageJson } from '../source';
import type { Source } from '../source';

type WeekData = { supplemental: { weekData: { firstDay: Record<string, string> } } };

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

export const calendar: Source = {
  build() {
    const { firstDay } = packageJson<WeekData>('cldr-core/supplemental/weekData.json').supplemental
      .weekData;
    const starts = Object.entries(firstDay).map(([region, day]) => [region, WEEKDAYS.indexOf(day)]);
    return [json(WEEK_STARTS, Object.fromEntries(starts))];
  },
};
