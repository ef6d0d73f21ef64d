// A year in Toronto with every habit on. The dates are ICU's, and the times the reference sun's.
import { datesFrom, sehriAlarms } from '../support/expectedSehri';
import { isAndroid, newPhone } from '../support/phone';
import { TORONTO } from '../support/places';
import { alertsOf } from '../support/sleeper';
import { iftar, sehri } from '../support/storedAlarms';
import { everyHabit, marked, missed, storedFasts } from '../support/storedFasts';
import { storedRecords, storedText } from '../support/storedRecords';

const YEAR = datesFrom('2027-01-06', 366);
const MARKS = {
  ...missed('2027-02-15', 9),
  ...marked('2027-06-01', 2, { plan: 'makeUp' }),
  // 12 Dhul Hijjah by hand, a plan that falls on Eid al-Adha, and a Thursday that is skipped.
  '2027-05-19': { plan: 'voluntary' },
  '2027-05-17': { plan: 'voluntary' },
  '2027-09-09': { off: 'other' },
};

const icu = new Intl.DateTimeFormat('en-u-ca-islamic-civil', {
  timeZone: 'UTC',
  weekday: 'short',
  month: 'numeric',
  day: 'numeric',
});

function isFast(date) {
  const parts = icu.formatToParts(new Date(date)).map(({ type, value }) => [type, value]);
  const { weekday, month, day } = Object.fromEntries(parts);
  const is = (...days) => days.includes(`${day}/${month}`);
  if (MARKS[date]?.off || is('1/10', '10/12')) return false;
  if (month === '9' || MARKS[date]?.plan) return true;
  if (is('11/12', '12/12', '13/12')) return false;
  return (
    ['Mon', 'Thu'].includes(weekday) ||
    ['13', '14', '15'].includes(day) ||
    is('2/10', '3/10', '4/10', '5/10', '6/10', '7/10', '9/12', '9/1', '10/1')
  );
}

/** The app is never opened but at its own request. Android's sleeper stops each alarm. */
async function liveThrough(phone, end) {
  const nextOf = (kind) => phone.pending(kind).find(({ at }) => at > Date.now());
  for (let due; (due = nextOf(isAndroid ? 'sehri' : 'reminder'))?.at < end;) {
    await phone.runUntil(due.at);
    await phone.tapNotice(due.id, isAndroid ? 'stop' : undefined);
    if (!isAndroid) await phone.kill();
  }
  await phone.runUntil(end);
  return phone.notifee.delivered.flatMap((notice) =>
    alertsOf(notice).map((alert) => ({ ...alert, at: notice.deliveredAt })),
  );
}

test('each fast of the year is woken once and has its iftar, and no other day has either', async () => {
  const alarms = [sehri({ onlyInRamadan: true }), iftar({ onlyInRamadan: true })];
  const phone = newPhone({
    now: Date.parse('2027-01-05T21:00-05:00'),
    zone: TORONTO.timezone,
    stored: {
      ...storedRecords({
        alarms,
        places: [TORONTO],
        settings: { method: 'ISNA', longRamadans: [1448] },
      }),
      ...storedFasts(MARKS, everyHabit()),
      alarmOptions: storedText({ ringsOnce: true }),
    },
  });
  phone.hasScreens = false;
  await phone.open();
  await phone.kill();
  const heard = await liveThrough(phone, Date.parse('2028-01-06T23:00-05:00'));

  const fasts = YEAR.filter(isFast);
  const rings = (kind) => heard.filter((alert) => alert.kind === kind);
  expect(fasts.length).toBeGreaterThan(140);
  expect(rings('sehri').map(({ date }) => date)).toEqual(fasts);
  expect(rings('iftar').map(({ date }) => date)).toEqual(fasts);
  const isOnTime = ({ date, at }) => Math.abs(at - sehriAlarms(TORONTO, date, 1, 15)[0]) <= 60_000;
  expect(rings('sehri').filter((ring) => !isOnTime(ring))).toEqual([]);
  expect(rings('repeat')).toEqual([]);
  expect(phone.notifee.mostPending).toBeLessThanOrEqual(60);

  const words = phone.notifee.delivered.map(({ title, body }) => `${title} ${body}`).join('\n');
  expect(words).not.toMatch(/make-up|voluntary|missed|not fasting|if you/i);
}, 120_000);
