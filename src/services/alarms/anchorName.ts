import { isAtMosque } from '../core/alarms/alarms';
import type { Anchor } from '../core/alarms/alarms';
import { prayerOf } from '../core/mosque/roles/roles';
import { isExtraTime } from '../core/times/extraTimes';
import type { Prayer } from '../core/times/prayers';
import type { Strings } from '../i18n/catalogue';

export function anchorName(anchor: Exclude<Anchor, 'hijri'>, t: Strings): string {
  if (anchor === 'sehriEnd' || anchor === 'clock') return t.editAlarm.anchors[anchor];
  if (isAtMosque(anchor)) return t.tableImport.congregation(t.names[prayerOf(anchor) as Prayer]);
  return isExtraTime(anchor) ? t.fullerDay.names[anchor] : t.names[anchor];
}
