import { MINUTE } from '../core/calendarDay';
import type { Instant } from '../core/calendarDay';
import type { Alert, Notice } from '../core/notices';
import { planNotices } from '../core/planNotices';
import { clocksDiffer, dateIn } from '../core/zones';
import type { SystemNotice } from '../device/noticeTypes';
import { notifications } from '../device/notifications';
import { formatDay, formatTime, isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import type { AlarmInputs } from './inputs';

/** How late a notice may still ring. The sehri alarm also has until sehri ends. */
export const GRACE = 5 * MINUTE;

type Reader = AlarmInputs & { phoneZone: string };

function sentence({ kind, eventAt }: Alert, { almanac, clock24 }: Reader): string {
  const t = strings();
  const place = almanac.site;
  if (kind === 'reminder') return t.notice.reminder(formatDay(dateIn(place.timezone, eventAt)));
  const time = formatTime(eventAt, place.timezone, clock24);
  return kind === 'sehri' ? t.notice.sehri(time) : t.notice.event(t.names[kind], time);
}

function worded(notice: Notice, reader: Reader): SystemNotice {
  const t = strings();
  const { id, kind, at, eventAt, sound, alongside } = notice;
  const { almanac, placeName, phoneZone, clock24 } = reader;
  const name = isolate(placeName);
  const where =
    kind !== 'reminder' && clocksDiffer(almanac.site.timezone, phoneZone, eventAt)
      ? t.notice.otherClock(name, formatTime(eventAt, phoneZone, clock24))
      : name;
  return {
    id,
    kind,
    at,
    sound,
    staleAt: Math.max(eventAt, at + GRACE),
    title: sentence(notice, reader),
    body: t.facts([...alongside.map((alert) => sentence(alert, reader)), where]),
  };
}

/** The plan for the stored choices, in the words that the user will read. */
export function wantedNotices(
  now: Instant,
  inputs: AlarmInputs | undefined,
  phoneZone: string,
): SystemNotice[] {
  if (!inputs) return [];
  return planNotices(now, inputs.almanac, inputs.choices, notifications).map((notice) =>
    worded(notice, { ...inputs, phoneZone }),
  );
}
