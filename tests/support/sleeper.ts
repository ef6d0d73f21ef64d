// What someone who has turned the sehri alarm on may count on, kept apart from the app's own log.
import { toHijri } from '../../src/services/core/calendar/hijri';
import { dayTimes } from '../../src/services/core/times/dayTimes';

const MINUTE = 60_000;
/** The app needs this long to ring an alarm whose minute has passed. */
const NOTICE_NEEDED = 15_000;

export const alertsOf = ({ data }) => JSON.parse(data.notice).alerts;

/** Follows one morning at a time. `choices` are `{ almanac, sehri }`. */
export class Sleeper {
  /** The last choices that the system is sure to have heard of, then any made since. */
  choices = [];
  seen = 0;

  constructor(phone) {
    this.phone = phone;
  }

  startMorning(date) {
    Object.assign(this, { date, promise: 'none', rings: 0, isUp: false });
  }

  endBy({ almanac }) {
    return dayTimes(almanac.site, this.date, almanac.calculation).sehriEnd.at;
  }

  get end() {
    return this.endBy(this.choices.at(-1));
  }

  get alarmAt() {
    return this.end + this.choices.at(-1).sehri.offsetMin * MINUTE;
  }

  /** For dates far from Dhul Hijjah and Muharram. */
  covers({ almanac: { calendar, fasts }, sehri }) {
    const { off, plan } = fasts.marks[this.date] ?? {};
    if (!sehri.enabled || off) return false;
    const { month, day } = toHijri(this.date, calendar);
    const { mondayThursday, whiteDays, shawwal } = fasts.habits;
    const isPlanned =
      plan ||
      (mondayThursday && /^(Mon|Thu)/.test(new Date(this.date).toUTCString())) ||
      (whiteDays && [13, 14, 15].includes(day)) ||
      (shawwal && month === 10 && day <= 7);
    if (month !== 10 || day !== 1) return month === 9 || Boolean(isPlanned) || !sehri.onlyInRamadan;
    // Eid is covered until the user's answers rule out a fast.
    if (calendar.shortRamadans.length + calendar.longRamadans.length > 0) return false;
    const eve = new Date(Date.parse(this.date) - MINUTE).toISOString().slice(0, 10);
    return toHijri(eve, calendar).day === 29 || !calendar.announced?.length;
  }

  /** When the system will deliver this morning's alarm, if it holds it. */
  heldAt() {
    const isOurs = ({ id }) => id === `sehri-${this.date}`;
    return this.phone.pending().find((notice) => alertsOf(notice).some(isOurs))?.at;
  }

  chose(choices, wasHeard) {
    const endBefore = this.choices.length > 0 ? this.end : Infinity;
    this.choices = wasHeard ? [choices] : [...this.choices, choices];
    const now = Date.now();
    const leavesNoTime =
      this.end < endBefore && this.end < (wasHeard ? now : this.heldAt()) + NOTICE_NEEDED;
    // Android still lists what it could not show. On iOS that looks the same as a ring.
    if (this.promise === 'blocked' && !this.phone.isAndroid) return;
    if (!this.covers(choices) || leavesNoTime) this.promise = 'none';
    else if (wasHeard && this.phone.notifee.permission === 'granted') {
      const canMakeUp = this.promise === 'blocked';
      if (now + NOTICE_NEEDED < (canMakeUp ? this.end : this.alarmAt)) this.promise = 'made';
    }
  }

  /** The system cannot ring from now until `until`. */
  blockedUntil(until) {
    if (this.heldAt() <= until && (this.promise === 'made' || !this.phone.isAndroid))
      this.promise = 'blocked';
  }

  /** Judges every delivery since the last call. */
  listen() {
    const { delivered } = this.phone.notifee;
    const latestEnd = Math.max(...this.choices.map((choices) => this.endBy(choices)));
    for (const notice of delivered.slice(this.seen)) {
      const ours = alertsOf(notice).filter(
        ({ alarm, date }) => alarm === 'sehri' && date === this.date,
      );
      for (const { kind, at } of ours) {
        if (kind === 'sehri' && ++this.rings > 1) throw new Error(`${this.date} rang twice`);
        if (this.choices.every(({ almanac }) => almanac.fasts.marks[this.date]?.off))
          throw new Error(`${this.date} rang, and was marked as no fast`);
        if (kind === 'repeat' && this.isUp) throw new Error(`${this.date} rang after Stop`);
        // With no lead, the alarm has the minute in which sehri ends.
        const limit = kind === 'repeat' ? latestEnd - 5 * MINUTE : latestEnd + MINUTE - 1;
        if (at > limit) throw new Error(`${this.date}: a ${kind} was set too late to eat`);
      }
    }
    this.seen = delivered.length;
  }

  expectSilenceAfterSehri() {
    const latestEnd = Math.max(...this.choices.map((choices) => this.endBy(choices)));
    const looping = [...this.phone.notifee.displayed.values()].filter(
      (notice) => notice.android?.loopSound && notice.shownAt > latestEnd + MINUTE,
    );
    if (looping.length > 0) throw new Error(`${this.date} sounds after sehri has ended`);
  }

  endMorning() {
    this.listen();
    if (this.promise === 'made' && this.rings === 0) throw new Error(`${this.date} never rang`);
  }
}
