import { requireContent } from '../content/loadContent';
import { readPhoneRegion } from '../device/locale/phoneRegion';
import { WEEK_STARTS } from './files';

/** The day on which the phone's region starts its week. Sunday is 0. */
export async function firstWeekday(): Promise<number> {
  const starts = await requireContent(WEEK_STARTS);
  return starts[readPhoneRegion()] ?? (starts['001'] as number);
}
