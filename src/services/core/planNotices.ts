import type { Almanac } from './almanac';
import { DAY, HOUR, MINUTE, addDays } from './calendarDay';
import type { CalendarDay, Instant } from './calendarDay';
import { dayTimes } from './dayTimes';
import { SOUNDS } from './notices';
import type { AlarmChoices, Alert, Notice, NoticeKind, Sound } from './notices';
import { PRAYERS } from './prayers';
import type { Prayer } from './prayers';
import { firstFastFrom } from './ramadan';
import { dateIn, instantIn } from './zones';

const WINDOW_DAYS = 7;
const MAX_NOTICES = 60;
const REMINDER_TIME_OF_DAY = 12 * HOUR;

export type SystemLimits = {
  /** Whether a delivery wakes the app, so that it can plan further ahead. */
  refills: boolean;
  playsLongSounds: boolean;
};

type Series = {
  kind: NoticeKind;
  prayer: Prayer;
  sound: Sound;
  minutesBefore?: number;
  onlyInRamadan?: boolean;
};

function upcoming(series: Series, count: number, now: Instant, almanac: Almanac): Alert[] {
  const { site, calculation, calendar } = almanac;
  const { kind, prayer, sound, minutesBefore = 0, onlyInRamadan } = series;
  const alerts: Alert[] = [];
  // Yesterday's Maghrib and Isha can fall after midnight.
  let date: CalendarDay = addDays(dateIn(site.timezone, now), -1);
  while (alerts.length < count) {
    if (onlyInRamadan) date = firstFastFrom(date, calendar);
    const eventAt = dayTimes(site, date, calculation)[prayer].at;
    const at = eventAt - minutesBefore * MINUTE;
    if (at > now) alerts.push({ kind, date, at, eventAt, sound });
    date = addDays(date, 1);
  }
  return alerts;
}

const IFTAR_SERIES: Series = { kind: 'iftar', prayer: 'maghrib', sound: 'chime' };

function sehriSeries({ minutesBefore, onlyInRamadan }: AlarmChoices['sehri']): Series {
  return { kind: 'sehri', prayer: 'fajr', sound: 'sehri', minutesBefore, onlyInRamadan };
}

function bellSound(
  prayer: Prayer,
  { bells, azanSound }: AlarmChoices,
  limits: SystemLimits,
): Sound {
  if (bells[prayer] !== 'azan') return 'silent';
  // The full recording lacks the line that a Fajr azan adds.
  const canPlayFull = limits.playsLongSounds && prayer !== 'fajr';
  return azanSound === 'full' && !canPlayFull ? 'short' : azanSound;
}

function chosenSeries(choices: AlarmChoices, limits: SystemLimits): Series[] {
  return [
    ...(choices.sehri.enabled ? [sehriSeries(choices.sehri)] : []),
    ...(choices.iftarEnabled ? [IFTAR_SERIES] : []),
    ...PRAYERS.filter((prayer) => choices.bells[prayer] !== 'off').map((prayer) => ({
      kind: prayer,
      prayer,
      sound: bellSound(prayer, choices, limits),
    })),
  ];
}

/** When the sehri alarm or the iftar alert would next ring, whether or not it is on. */
export function nextAlert(
  kind: 'sehri' | 'iftar',
  now: Instant,
  almanac: Almanac,
  sehri: AlarmChoices['sehri'],
): Alert {
  const series = kind === 'sehri' ? sehriSeries(sehri) : IFTAR_SERIES;
  return upcoming(series, 1, now, almanac)[0] as Alert;
}

export type RunOut = {
  /** The last ring of the alarm that ends first. */
  first: Instant;
  /** The last sehri alarm, when it is set much further ahead, for a Ramadan to come. */
  laterSehri?: Instant;
};

export function runOut(alerts: { kind: string; at: Instant }[]): RunOut | undefined {
  const lastByKind = new Map<string, Instant>();
  for (const { kind, at } of alerts) lastByKind.set(kind, Math.max(at, lastByKind.get(kind) ?? at));
  if (lastByKind.size === 0) return undefined;
  const first = Math.min(...lastByKind.values());
  const sehri = lastByKind.get('sehri') ?? first;
  return sehri > first + 2 * DAY ? { first, laterSehri: sehri } : { first };
}

/** At midday, because a reminder at the hour of an alarm would be slept through. */
function reminders(alerts: Alert[], zone: string): Alert[] {
  const { first, laterSehri } = runOut(alerts) ?? {};
  return [first, laterSehri]
    .filter((eventAt) => eventAt !== undefined)
    .map((eventAt) => {
      const date = addDays(dateIn(zone, eventAt), -1);
      const at = instantIn(zone, date, REMINDER_TIME_OF_DAY);
      return { kind: 'reminder', date, at, eventAt, sound: 'chime' };
    });
}

function mergeSameMinute(alerts: Alert[]): Notice[] {
  const byMinute = new Map<Instant, Notice>();
  for (const alert of alerts) {
    const notice = byMinute.get(alert.at);
    if (notice) {
      notice.alongside.push(alert);
      if (SOUNDS.indexOf(alert.sound) < SOUNDS.indexOf(notice.sound)) notice.sound = alert.sound;
    } else {
      byMinute.set(alert.at, { ...alert, id: `${alert.kind}-${alert.date}`, alongside: [] });
    }
  }
  return [...byMinute.values()];
}

/** The next seven rings of every alarm that is on, most important first. */
export function planNotices(
  now: Instant,
  almanac: Almanac,
  choices: AlarmChoices,
  limits: SystemLimits,
): Notice[] {
  const alerts = chosenSeries(choices, limits).flatMap((series) =>
    upcoming(series, WINDOW_DAYS, now, almanac),
  );
  if (!limits.refills) alerts.push(...reminders(alerts, almanac.site.timezone));
  return mergeSameMinute(alerts).slice(0, MAX_NOTICES);
}
