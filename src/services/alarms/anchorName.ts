import type { Anchor } from '../core/alarms/alarms';
import { isExtraTime } from '../core/times/extraTimes';
import type { Strings } from '../i18n/catalogue';

export function anchorName(anchor: Exclude<Anchor, 'hijri'>, t: Strings): string {
  if (anchor === 'sehriEnd' || anchor === 'clock') return t.editAlarm.anchors[anchor];
  return isExtraTime(anchor) ? t.fullerDay.names[anchor] : t.names[anchor];
}
