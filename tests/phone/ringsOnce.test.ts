// Lahore, 13 February 2027: the alarm is at 04:54, and sehri ends at 05:24.
import firstRelease from '../fixtures/stored-format-1.json';
import { sehriAlarms } from '../support/expectedSehri';
import { isAndroid, newPhone } from '../support/phone';
import { LAHORE, MAKKAH, inLahore } from '../support/places';
import { custom, iftar, manyCustom, sehri } from '../support/storedAlarms';
import { storedAlarms, storedRecords } from '../support/storedRecords';

const at = (time) => inLahore(`2027-02-13 ${time}`);
const app = (path) => require(`../../src/services/${path}`);
const setLead = (lead) => app('storage/records/alarms').changeAlarm(sehri(), { offsetMin: -lead });
const move = (fields) => app('places/savedPlaces').updatePlace('place-0', fields);
const FORTY_KM = 0.42;
const DHAKA = { lat: 23.71, lon: 90.41, timezone: 'Asia/Dhaka' };

async function openedOnce(stored = storedAlarms([sehri()]), now = inLahore('2027-02-12 22:00')) {
  const phone = newPhone({ stored, now });
  phone.hasScreens = false;
  await phone.open();
  await phone.kill();
  return phone;
}

/** In a process of its own, so that nothing is remembered but what is stored. */
async function change(phone, time, action) {
  await phone.runUntil(at(time));
  await phone.kill();
  await phone.open();
  action();
  await phone.wait();
  await phone.kill();
}

test.each([
  ['the lead is raised past now', '04:50', () => setLead(35), '04:54'],
  ['the phone is 40 km further east', '04:53', () => move({ lon: LAHORE.lon + FORTY_KM }), '04:54'],
  ['the lead is raised far', '04:00', () => setLead(120), '04:05'],
])('it still rings when %s', async (_case, time, action, ringsAt) => {
  const phone = await openedOnce();
  await change(phone, time, action);
  await phone.runUntil(at('09:00'));
  expect(phone.rings('sehri')).toEqual([at(ringsAt)]);
});

test.each([
  ['the lead is lowered', () => setLead(10)],
  ['the phone moves west', () => move({ lon: LAHORE.lon - 3 * FORTY_KM })],
  ['the clock is set back', () => (jest.setSystemTime(at('04:53')), setLead(25))],
])(
  'it does not ring twice when %s, though the notice was cleared unheard',
  async (_case, action) => {
    const phone = await openedOnce();
    phone.life.dieAfter(0);
    await phone.runUntil(at('04:54'));
    phone.life.dieAfter(Infinity);
    phone.notifee.displayed.clear();
    await change(phone, '04:55', action);
    await phone.runUntil(at('09:00'));
    expect(phone.rings('sehri')).toEqual([at('04:54')]);
  },
);

test('a minute added to Maghrib after iftar brings no second alert', async () => {
  const phone = await openedOnce(storedAlarms([iftar()]));
  await change(phone, '17:48:20', () => app('places/placeMethod').setOffset('maghrib', 1));
  await phone.runUntil(at('20:00'));
  expect(phone.rings('iftar')).toEqual([at('17:48')]);
});

test('a traveller woken hours early for the place they left is woken again for their own', async () => {
  const phone = await openedOnce();
  await change(phone, '04:56', () => move(MAKKAH));
  await phone.runUntil(at('12:00'));
  expect(phone.rings('sehri')).toEqual([at('04:54'), ...sehriAlarms(MAKKAH, '2027-02-13', 1)]);
});

test.each([
  ['04:53:40', '04:54'],
  ['04:54:20', '04:54:31'],
  ['05:15', '05:15:11'],
])('after a look at Dhaka from 04:53 until %s, it rings at %s', async (back, ringsAt) => {
  const phone = await openedOnce();
  await change(phone, '04:53', () => move(DHAKA));
  await change(phone, back, () => move(LAHORE));
  await phone.runUntil(at('09:00'));
  expect(phone.rings('sehri')).toEqual([at(ringsAt)]);
});

test('switched off over its minute, it is not owed', async () => {
  const phone = await openedOnce();
  const turn = (enabled) => () => app('storage/records/alarms').changeAlarm(sehri(), { enabled });
  await change(phone, '04:53', turn(false));
  await change(phone, '05:00', turn(true));
  await phone.runUntil(at('09:00'));
  expect(phone.rings('sehri')).toEqual([]);
});

test.each([
  [{ offsetMin: -10 }, ['04:24', '05:14']],
  [{ anchor: 'fajr', offsetMin: 5 }, ['04:24', '05:29']],
  [{ anchor: 'clock', clockTime: '04:45' }, ['04:24', '04:45']],
  [{ offsetMin: -62 }, ['04:24']],
  [{ label: 'Renamed' }, ['04:24']],
])('an own alarm that has rung, and is then given %j, rings at %j', async (fields, times) => {
  const mine = custom({ offsetMin: -60 });
  const phone = await openedOnce(storedAlarms([mine]));
  await change(phone, '04:25', () => app('storage/records/alarms').changeAlarm(mine, fields));
  await change(phone, '04:26', () => {});
  await phone.runUntil(at('09:00'));
  expect(phone.rings('custom')).toEqual(times.map(at));
});

test('switched on after its minute, it waits for tomorrow', async () => {
  const phone = await openedOnce(undefined, at('05:00'));
  expect(phone.pending('sehri').map((notice) => notice.at)).toEqual(
    sehriAlarms(LAHORE, '2027-02-14', 7),
  );
});

test('opening the app while notifications are denied cancels nothing that is wanted', async () => {
  const phone = await openedOnce(storedAlarms([sehri(), iftar()]));
  phone.notifee.permission = 'denied';
  await change(phone, '01:00', () =>
    app('storage/records/alarms').changeAlarm(iftar(), { enabled: false }),
  );
  phone.notifee.permission = 'granted';
  await phone.runUntil(at('20:00'));
  expect([phone.rings('sehri'), phone.rings('iftar')]).toEqual([[at('04:54')], []]);
});

test.each([0, 2, 5, 20])(
  'a process that dies %i steps into replacing a full plan leaves sehri set',
  async (steps) => {
    const phone = await openedOnce(
      storedAlarms([sehri(), ...manyCustom(20)]),
      inLahore('2027-02-25 22:00'),
    );
    jest.setSystemTime(at('01:00'));
    await phone.open();
    await phone.kill();
    jest.setSystemTime(inLahore('2027-02-01 01:00'));
    phone.notifee.refuses = () => {
      phone.notifee.refuses = () => false;
      phone.life.dieAfter(steps);
    };
    await phone.open();
    expect(phone.life.isDying).toBe(true);
    expect(phone.pending('sehri').length).toBeGreaterThanOrEqual(7);
    expect(phone.notifee.mostPending).toBeLessThanOrEqual(60);
  },
);

test('opening the app with the alarms damaged keeps them until the user has been told', async () => {
  const phone = await openedOnce();
  phone.disk.entries.alarms = '';
  await phone.open();
  expect(phone.pending('sehri')).toHaveLength(7);
  app('storage/health').acknowledgeDamage();
  await phone.wait();
  expect(phone.pending()).toEqual([]);
});

describe('after release 0.1', () => {
  test('its four settings open as a list', async () => {
    const phone = await openedOnce(firstRelease);
    expect(phone.disk.record('alarms')).toEqual([
      sehri({ offsetMin: -45, onlyInRamadan: true }),
      iftar({ onlyInRamadan: true }),
    ]);
  });

  test('the notices that it left ring once each, also one whose minute then moves past', async () => {
    const phone = newPhone({
      stored: storedRecords({ alarms: [sehri({ offsetMin: -35 })] }),
      now: at('04:50'),
    });
    phone.hasScreens = false;
    sehriAlarms(LAHORE, '2027-02-13', 2).forEach((timestamp, day) => {
      const data = { kind: 'sehri', at: `${timestamp}`, staleAt: `${timestamp + 1_800_000}` };
      const platform = isAndroid ? { android: { channelId: 'sehri-v1' } } : { ios: {} };
      const trigger = { timestamp, repeatFrequency: -1, alarmManager: { type: 4 } };
      phone.notifee.create({ id: `sehri-2027-02-${13 + day}`, data, ...platform }, trigger);
    });
    await phone.open();
    await phone.runUntil(inLahore('2027-02-14 09:00'));
    expect(phone.rings('sehri')).toEqual([
      at('04:54'),
      sehriAlarms(LAHORE, '2027-02-14', 1)[0] - 300_000,
    ]);
  });
});
