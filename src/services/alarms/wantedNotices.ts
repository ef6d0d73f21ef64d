import { MINUTE } from '../core/calendarDay';
import type { Instant } from '../core/calendarDay';
import type { Alert, Notice } from '../core/notices';
import { planNotices } from '../core/planNotices';
import { clocksDiffer, dateIn } from '../core/zones';
import { playableAzan } from '../device/bundledSounds';
import { notifications } from '../device/notifications';
import type { SystemNotice } from '../device/types';
import { t } from '../i18n/en';
import { formatDay, formatTime, isolate } from '../i18n/format';
import type { Place, Records } from '../storage/schemas';
import { activePlace, almanacOf, sehriChoice } from '../storage/selectors';

/** How late a notice may still ring. The sehri alarm also has until sehri ends. */
export const GRACE = 5 * MINUTE;

type Reader = { place: Place; phoneZone: string; clock24: boolean };

function sentence({ kind, eventAt }: Alert, { place, clock24 }: Reader): string {
  if (kind === 'reminder') return t.notice.reminder(formatDay(dateIn(place.timezone, eventAt)));
  const time = formatTime(eventAt, place.timezone, clock24);
  return kind === 'sehri' ? t.notice.sehri(time) : t.notice.event(t.names[kind], time);
}

function worded(notice: Notice, reader: Reader): SystemNotice {
  const { id, kind, at, eventAt, sound, alongside } = notice;
  const { place, phoneZone, clock24 } = reader;
  const name = isolate(place.name);
  const where =
    kind !== 'reminder' && clocksDiffer(place.timezone, phoneZone, eventAt)
      ? t.notice.otherClock(name, formatTime(eventAt, phoneZone, clock24))
      : name;
  return {
    id,
    kind,
    at,
    sound,
    staleAt: Math.max(eventAt, at + GRACE),
    title: sentence(notice, reader),
    body: [...alongside.map((alert) => sentence(alert, reader)), where].join(' · '),
  };
}

/** The plan for the stored choices, in the words that the user will read. */
export function wantedNotices(now: Instant, records: Records, phoneZone: string): SystemNotice[] {
  const place = activePlace(records);
  if (!place) return [];
  const { alarms, bells, settings } = records;
  const choices = {
    sehri: sehriChoice(alarms),
    iftarEnabled: alarms.iftarEnabled,
    bells,
    azanSound: playableAzan(settings.azanSound),
  };
  const reader = { place, phoneZone, clock24: settings.clock24 };
  return planNotices(now, almanacOf(place, records), choices, notifications).map((notice) =>
    worded(notice, reader),
  );
}
