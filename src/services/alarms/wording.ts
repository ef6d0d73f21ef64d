// What a notice says and opens. Each text carries its time or date, so it stays true.
import { isForFasting } from '../core/alarms/alarms';
import { isReminder } from '../core/alarms/notices';
import type { Alert, Notice } from '../core/alarms/notices';
import { isReading } from '../core/alarms/readings';
import { DAY, addDays } from '../core/basics/calendarDay';
import { clocksDiffer, dateIn } from '../core/basics/zones';
import { findEvent } from '../core/calendar/events';
import { timesOn } from '../core/times/timesOn';
import type { SystemNotice } from '../device/notifications/noticeTypes';
import { withDigits } from '../i18n/digits';
import { formatDay, formatPhoneTime, formatTime, isolate } from '../i18n/format';
import { strings } from '../i18n/language';
import { present } from '../i18n/present';
import { linkTo } from '../navigation/links';
import { outsideName } from '../places/outsideName';
import type { PlaceAlmanac } from '../times/almanac';
import { anchorName } from './anchorName';
import { READING_NOTICES } from './readingNotices';

export type Reader = { almanac?: PlaceAlmanac; phoneZone: string; clock24: boolean };

function momentOf(alert: Alert, { almanac, phoneZone, clock24 }: Reader): string {
  const { anchor, eventAt, isUnsure } = alert;
  const t = strings();
  if (anchor === 'clock' || anchor === 'hijri') return formatTime(eventAt, phoneZone, clock24);
  const time = formatTime(eventAt, almanac?.site.timezone ?? phoneZone, clock24);
  if (anchor === 'sehriEnd') return (isUnsure ? t.notice.sehriIf : t.notice.sehri)(time);
  return anchor === 'iftar' && isUnsure
    ? t.notice.iftarIf(time)
    : t.notice.event(anchorName(anchor, t), time);
}

/** On a night shorter than its lead, an alarm for sehri rings while the last fast still goes on. */
function notYetIftar(
  { anchor, date, at }: Alert,
  { almanac, clock24 }: Reader,
): string | undefined {
  if (!almanac || anchor !== 'sehriEnd') return undefined;
  const iftar = timesOn(addDays(date, -1), almanac).maghrib.at;
  if (at >= iftar) return undefined;
  return strings().notice.notYetIftar(formatTime(iftar, almanac.site.timezone, clock24));
}

/** The first is the heading. */
export function linesOf(alert: Alert, reader: Reader): [string, ...string[]] {
  const t = strings();
  const { kind, label, date, at, eventAt } = alert;
  const event = kind === 'event' ? findEvent(alert.alarm) : undefined;
  if (event) {
    const eve = formatDay(dateIn(reader.almanac?.site.timezone ?? reader.phoneZone, eventAt));
    const when = event.isNight ? t.notice.nightBegins(eve) : t.notice.expected(formatDay(date));
    return [t.eventTitles[event.id], when];
  }
  if (isReading(kind)) return [READING_NOTICES[kind].title(t), formatDay(date)];
  if (kind === 'test') return [t.notice.test(momentOf(alert, reader)), t.notice.testBody];
  if (kind === 'reminder') {
    const lastDay = formatDay(dateIn(reader.phoneZone, eventAt));
    return [at > eventAt + DAY ? t.notice.lapsed : t.notice.reminder(lastDay)];
  }
  const doubt = alert.isUnsure && !isForFasting(alert) ? [t.notice.ifRamadan] : [];
  const [moment, wait] = [momentOf(alert, reader), notYetIftar(alert, reader)];
  if (label) return [isolate(label), ...present(wait), moment, ...doubt];
  return wait ? [wait, moment] : [moment];
}

function whereOf(alert: Alert, { almanac, phoneZone, clock24 }: Reader): string[] {
  if (!almanac || alert.anchor === 'clock' || isReminder(alert)) return [];
  const [name, { timezone }] = [outsideName(almanac.site), almanac.site];
  if (!clocksDiffer(timezone, phoneZone, alert.eventAt)) return [isolate(name)];
  const onPhone = formatPhoneTime(alert.eventAt, timezone, phoneZone, clock24);
  return [strings().notice.otherClock(isolate(name), onPhone)];
}

function linkOf({ kind, alarm, anchor, date }: Alert): string {
  if (isReading(kind)) return READING_NOTICES[kind].link(date);
  if (kind === 'event') return linkTo('Event', { eventId: alarm });
  if (isForFasting({ anchor })) return linkTo('Today');
  return anchor === 'clock' ? linkTo('Alarms') : linkTo('PrayerTimes');
}

export function worded(notice: Notice, reader: Reader): SystemNotice {
  const [first, ...others] = notice.alerts;
  const [title, ...details] = linesOf(first, reader);
  const lines = [...details, ...others.flatMap((alert) => linesOf(alert, reader))];
  const facts = [...new Set([...lines, ...whereOf(first, reader)])].filter((one) => one !== title);
  const body = withDigits(strings().facts(facts));
  return { ...notice, title: withDigits(title), body, link: linkOf(first) };
}
