import { jsonFile } from '../content/files';

/** The week's first day, with Sunday as 0, by ISO region. `001` is the rest of the world. */
export const WEEK_STARTS = jsonFile<Record<string, number>>('calendar/weekStarts');
