// Random nights on a fake phone. `NIGHTS=500 SEED=7 npx jest alarmModel` looks further.
import fc from 'fast-check';
import {
  EVENT_ALARMS,
  HADITH,
  IFTAR,
  PLAIN_ALARM,
  SEHRI,
} from '../../src/services/core/alarms/alarms';
import { datesFrom } from '../support/expectedSehri';
import { newPhone } from '../support/phone';
import { LAHORE, MAKKAH, TORONTO, inLahore } from '../support/places';
import { Sleeper, alertsOf } from '../support/sleeper';
import { sehri } from '../support/storedAlarms';
import { marked, storedFasts } from '../support/storedFasts';
import { storedRecords } from '../support/storedRecords';

const MINUTE = 60_000;
const OUT_OF_SEASON = '2027-10-12';
const NIGHTS_A_RUN = 4;
const RUNS = Math.ceil(Number(process.env.NIGHTS ?? 48) / NIGHTS_A_RUN);
const SEED = Number(process.env.SEED ?? 1448);

const app = (path) => require(`../../src/services/${path}`);
const alarms = () => app('storage/records/alarms');
const setFields = (name, fields) =>
  app('storage/record').setFields(app(`storage/records/${name}`)[name], fields);
const movePlace = (fields) => app('places/savedPlaces').updatePlace('place-0', fields);
const actions = () => app('alarms/actions');
const announcements = () => app('fasts/announcements');
const myFasts = () => app('fasts/myFasts');
const pick = (options, n) => options[n % options.length];

/** From the morning that is being lived, for up to three days. */
const mark = (first, n, marking) =>
  myFasts().markDays({ first, last: datesFrom(first, 1 + (n % 3)).at(-1) }, { marking });

/** Each takes any whole number. Together they move the end of sehri by under an hour. */
const CHANGES = {
  lead: (n) =>
    alarms().changeAlarm(SEHRI, { offsetMin: -pick([0, 5, 10, 20, 25, 30, 35, 45, 120], n) }),
  nudgeLead(n) {
    const { offsetMin } = alarms().asStored(alarms().alarms.get(), SEHRI);
    alarms().changeAlarm(SEHRI, {
      offsetMin: Math.min(0, Math.max(-120, offsetMin + pick([-5, 5], n))),
    });
  },
  sehri: (n) => alarms().changeAlarm(SEHRI, { enabled: n % 4 > 0 }),
  iftar: (n) => alarms().changeAlarm(IFTAR, { enabled: n % 2 > 0 }),
  hadith: (n) => alarms().changeAlarm(HADITH, { enabled: n % 2 > 0, clockTime: '04:54' }),
  onlyInRamadan: (n) => alarms().setOnlyInRamadan(n % 2 > 0),
  ringsOnce: (n) => setFields('alarmOptions', { ringsOnce: n % 2 > 0 }),
  bell: (n) =>
    app('storage/records/bells').setBell('fajr', pick(['off', 'notify', 'vibrate', 'azan'], n)),
  everyAzan: (n) => app('storage/records/bells').setEveryBell(pick(['off', 'azan'], n)),
  quiet: (n) => actions().beQuietUntil(Date.now() + pick([0, 10, 60, 3000], n) * MINUTE),
  question: (n) => (n % 2 > 0 ? actions().wakeForRamadan() : actions().stopUntilRamadan()),
  event: (n) =>
    alarms().changeAlarm(EVENT_ALARMS[pick(['ramadan', 'eidAlFitr'], n)], { enabled: true }),
  /** Within a snooze of sehri's own minute, so that their rings and repeats share notices. */
  ownWaking(n) {
    const { offsetMin } = alarms().asStored(alarms().alarms.get(), SEHRI);
    const alarm = { ...PLAIN_ALARM, id: 'own', kind: 'custom', label: 'Own', sound: 'sehri' };
    const fields = { enabled: true, offsetMin: offsetMin + pick([-6, -5, 0, 5, 6], n) };
    alarms().changeAlarm(alarm, fields);
  },
  customs(n) {
    for (let index = 0; index < 20; index++) {
      const alarm = { ...PLAIN_ALARM, id: `c${index}`, kind: 'custom', label: `${index}` };
      const anchor = index < 3 ? 'sehriEnd' : 'isha';
      alarms().changeAlarm(alarm, {
        enabled: n % 2 > 0,
        anchor,
        offsetMin: -5 * ((index + n) % 20),
      });
    }
  },
  method: (n) => movePlace({ method: pick(['Karachi', 'ISNA', 'Egypt'], n) }),
  offset: (n) => app('places/placeMethod').setOffset('fajr', (n % 11) - 5),
  imsak: (n) => movePlace({ imsak: pick([0, 5], n) }),
  hijri: (n) => setFields('settings', { hijriAdjust: (n % 5) - 2 }),
  calendar: (n) => setFields('settings', { calendar: pick(['tabular', 'ummAlQura'], n) }),
  firstFast: (n) =>
    announcements().setFirstDay(1448, 9, pick([undefined, ...datesFrom('2027-02-06', 5)], n)),
  eid: (n) => announcements().setRamadanLength(1448, pick([undefined, 29, 30], n)),
  plan: (n, _home, date) => mark(date, n, pick(['makeUp', 'voluntary', 'voluntary', 'clear'], n)),
  skip: (n, _home, date) => mark(date, n, 'off'),
  resume: (n, _home, date) => mark(date, n, 'resume'),
  /** A slip of the finger, taken back at once. */
  skipAndUndo: (n, _home, date) => mark(date, n, 'off')(),
  habit: (n, _home, date) =>
    myFasts().switchHabit(pick(['mondayThursday', 'whiteDays', 'shawwal'], n), n % 4 > 0, date),
  clock24: (n) => setFields('settings', { clock24: n % 2 > 0 }),
  drive: (n, home) => movePlace({ lon: home.lon + ((n % 9) - 4) / 4 }),
};
const MISHAPS =
  'open close deny allow allow damage restart forceStop clock stop snooze snooze swipe imUp tile lookEast'.split(
    ' ',
  );

/** For each home, a place six hours ahead, whose sehri is over before any step. */
const FAR_EAST = {
  PK: { lon: 164, timezone: 'Pacific/Noumea' },
  SA: { lon: 135, timezone: 'Asia/Tokyo' },
  CA: { lon: 15, timezone: 'Europe/Berlin' },
};

const anyStep = fc.record({
  action: fc.oneof(
    fc.constantFrom(
      ...Object.keys(CHANGES),
      'lead',
      'nudgeLead',
      'nudgeLead',
      'drive',
      'ownWaking',
      'plan',
      'skip',
      'resume',
    ),
    fc.constantFrom(...MISHAPS),
  ),
  n: fc.nat(999),
  /** Most steps fall within minutes of the alarm, where the danger is. */
  wait: fc.oneof(fc.integer({ min: 0, max: 20 }), fc.integer({ min: 0, max: 360 })),
  diesAfter: fc.option(fc.nat(60), { freq: 2, nil: undefined }).map((n) => (n % 2 ? n : Infinity)),
});
const anyNight = fc.record({
  flightTo: fc.option(fc.constantFrom(LAHORE, MAKKAH, TORONTO), { freq: 2 }),
  startsBefore: fc.constantFrom(1, 3, 6, 12, 200),
  steps: fc.array(anyStep, { minLength: 3, maxLength: 9, size: 'max' }),
});

class Trial {
  home = LAHORE;

  constructor(firstDate) {
    const onlyInRamadan = firstDate === OUT_OF_SEASON;
    const plans = [marked(firstDate, 3, { plan: 'makeUp' }), { mondayThursday: firstDate }];
    const stored = {
      ...storedRecords({ alarms: [sehri({ onlyInRamadan })] }),
      ...storedFasts(...(onlyInRamadan ? plans : [])),
    };
    this.phone = newPhone({ stored, now: inLahore(`${firstDate} 00:00`) - 6 * 60 * MINUTE });
    this.phone.hasScreens = false;
    this.phone.notifee.deletesLate = true;
    this.sleeper = new Sleeper(this.phone);
  }

  /** Returns whether the process has lived through the step. */
  async survived() {
    const { life } = this.phone;
    const { isDying } = life;
    if (isDying) await this.phone.kill();
    return !isDying;
  }

  async open(change) {
    const { phone, sleeper } = this;
    await (phone.process?.stop ? phone.setAppState('active') : phone.open());
    if (!(await this.survived())) return;
    change?.();
    const choices = {
      almanac: app('times/almanac').activeAlmanac(),
      sehri: alarms().asStored(alarms().alarms.get(), SEHRI),
    };
    await phone.wait(700);
    sleeper.chose(choices, await this.survived());
  }

  async passUntil(instant) {
    if (this.phone.notifee.permission !== 'granted') this.sleeper.blockedUntil(instant);
    await this.phone.runUntil(instant);
    this.sleeper.listen();
  }

  async answer(how) {
    const { notifee } = this.phone;
    const holds = (notice, alarms) =>
      alertsOf(notice).some(
        ({ alarm, date }) => alarms.includes(alarm) && date === this.sleeper.date,
      );
    const isWaking = ({ data }) => JSON.parse(data.notice).sound === 'sehri';
    const ringing = [...notifee.displayed.values()].findLast(
      (notice) => isWaking(notice) && holds(notice, ['sehri', 'own']),
    );
    if (!ringing || (how === 'snooze' && !notifee.actionsOf(ringing).includes(how))) return;
    if (how === 'swipe') notifee.dismiss(ringing.id);
    await (how === 'swipe' ? this.phone.wait(0) : this.phone.tapNotice(ringing.id, how));
    const wasHeard = await this.survived();
    if (holds(ringing, ['sehri'])) this.sleeper.isUp = wasHeard && how === 'stop';
  }

  /** Another place is chosen for a moment, and then this one again. It costs no ring. */
  async lookEast(seconds) {
    const { phone, sleeper } = this;
    if (phone.notifee.permission !== 'granted') return;
    phone.life.dieAfter(Infinity);
    await this.open();
    const { lon, timezone } = sleeper.choices.at(-1).almanac.site;
    movePlace(FAR_EAST[this.home.country]);
    await phone.wait(700);
    await this.passUntil(Date.now() + seconds * 1000);
    if (Date.now() > sleeper.end - MINUTE) sleeper.promise = 'none';
    await this.open(() => movePlace({ lon, timezone }));
  }

  async suffer(mishap, n) {
    const { phone, sleeper } = this;
    switch (mishap) {
      case 'open':
        return this.open();
      case 'close':
        return phone.kill();
      case 'imUp':
        return this.open(() => void app('alarms/answers').stopRepeats());
      case 'tile':
        if (phone.isAndroid) phone.notifee.pressNextAlarm();
        return this.open();
      case 'lookEast':
        return this.lookEast(n % 300);
      case 'deny':
      case 'allow':
        phone.notifee.setPermission(mishap === 'deny' ? 'denied' : 'granted');
        // The library reports it a second later.
        await phone.wait(1001);
        if ((await this.survived()) && phone.isAndroid && sleeper.choices.length === 1)
          sleeper.chose(sleeper.choices[0], true);
        return;
      case 'damage': {
        await phone.kill();
        const key = pick(['alarms', 'settings', 'places', 'bells', 'fastDays', 'fastOptions'], n);
        const sound = phone.disk.entries[key];
        phone.disk.entries[key] = '{"format":1,"da';
        await this.passUntil(Date.now() + (n % 20) * MINUTE);
        await phone.kill();
        return void (phone.disk.entries[key] = sound);
      }
      case 'restart': {
        const until = Date.now() + (n % 40) * MINUTE;
        sleeper.blockedUntil(until);
        await phone.switchOffUntil(until);
        if (await this.survived()) sleeper.expectSilenceAfterSehri();
        return;
      }
      case 'forceStop':
        await phone.kill();
        phone.life.dieAfter(Infinity);
        if (phone.isAndroid) phone.notifee.disarm();
        return this.open();
      case 'clock': {
        const shift = Math.max(((n % 9) - 5) * MINUTE, this.latest - 10 * MINUTE - Date.now());
        sleeper.blockedUntil(Date.now() + shift);
        jest.setSystemTime(Date.now() + shift);
        return this.passUntil(Date.now());
      }
      default:
        return this.answer(mishap);
    }
  }

  async live(date, { flightTo, startsBefore, steps }) {
    const { phone, sleeper } = this;
    sleeper.startMorning(date);
    phone.notifee.permission = 'granted';
    if (flightTo) [this.home, phone.zone] = [flightTo, flightTo.timezone];
    await this.open(() => movePlace(this.home));
    await this.passUntil(sleeper.alarmAt - startsBefore * MINUTE);

    for (const { action, n, wait, diesAfter } of steps) {
      this.latest = Math.max(this.latest ?? 0, Date.now());
      phone.life.dieAfter(diesAfter);
      await this.passUntil(Date.now() + wait * 1000);
      this.latest = Math.max(this.latest, Date.now());
      if (action in CHANGES) await this.open(() => CHANGES[action](n, this.home, date));
      else await this.suffer(action, n);
      phone.life.dieAfter(Infinity);
      sleeper.listen();
    }
    await this.passUntil(sleeper.end + 3 * 60 * MINUTE);
    sleeper.endMorning();
    if (phone.notifee.mostPending > 60) throw new Error('More than 60 were pending');
    return sleeper.promise === 'made';
  }
}

test('whatever happens, each covered morning rings once, in time, with at most 60 pending', async () => {
  let promised = 0;
  const anyNights = fc.array(anyNight, { minLength: NIGHTS_A_RUN, maxLength: NIGHTS_A_RUN });
  const anyStart = fc.constantFrom('2027-02-06', '2027-02-13', '2027-03-07', OUT_OF_SEASON);
  await fc.assert(
    fc.asyncProperty(anyStart, anyNights, async (first, nights) => {
      const trial = new Trial(first);
      try {
        for (const [index, date] of datesFrom(first, NIGHTS_A_RUN).entries()) {
          promised += Number(await trial.live(date, nights[index]));
        }
      } finally {
        await trial.phone.kill();
      }
    }),
    { seed: SEED, numRuns: RUNS, endOnFailure: true, unbiased: true },
  );
  // A model that excused every morning would prove nothing.
  expect(promised).toBeGreaterThan((RUNS * NIGHTS_A_RUN) / 2);
}, 3_600_000);
