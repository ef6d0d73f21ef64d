import { sehriAlarms } from '../support/expectedSehri';
import { newPhone } from '../support/phone';
import { LAHORE, inLahore } from '../support/places';
import { custom, iftar, sehri } from '../support/storedAlarms';
import { storedFasts } from '../support/storedFasts';
import { storedAlarms } from '../support/storedRecords';

async function opened(list, time) {
  const phone = newPhone({ stored: storedAlarms(list), now: inLahore(time) });
  await phone.open();
  return phone;
}

test('as Ramadan nears, one tap sets the sehri alarm for its fasts', async () => {
  const phone = await opened([], '2027-01-31 12:00');
  expect(phone.has('alarm-question-before')).toBe(false);
  await phone.runUntil(inLahore('2027-02-01 12:00'));
  await phone.wait();
  await phone.tap('alarm-question-yes');
  expect(phone.pending('sehri').map(({ at }) => at)).toEqual(sehriAlarms(LAHORE, '2027-02-08', 31));
});

test('turning sehri on leaves an all-year iftar alert as it was, and Alarms says so', async () => {
  const phone = await opened([iftar()], '2027-02-02 12:00');
  await phone.tap('alarm-question-yes', 'open-alarms');
  expect([phone.pending('iftar')[0].id, phone.pending('sehri')[0].id]).toEqual([
    'iftar-2027-02-02',
    'sehri-2027-02-08',
  ]);
  expect(phone.text('only-in-ramadan')).toContain('The iftar alert applies all year');
});

test.each([[[sehri()]], [[]]])('"Stop them" stops own alarms for the fast too', async (others) => {
  const own = ['sehriEnd', 'iftar', 'asr'].map((anchor) =>
    custom({ id: anchor + 1, anchor, offsetMin: -9 }),
  );
  const phone = await opened([...others, ...own], '2027-03-10 08:00');
  await phone.tap('eid-question-dismiss', 'alarm-question-yes');
  const firstOf = ({ id }) => phone.pending().find((notice) => notice.id.startsWith(id)).id;
  expect(own.map(firstOf)).toEqual([
    'sehriEnd1-2028-01-28',
    'iftar1-2028-01-28',
    'asr1-2027-03-10',
  ]);
});

test('once Eid is answered, one tap stops sehri and iftar until next Ramadan', async () => {
  const phone = await opened([sehri(), iftar()], '2027-03-09 20:00');
  await phone.tap('eid-question-dismiss', 'alarm-question-yes');
  const firstIds = ['sehri', 'iftar'].map((kind) => phone.pending(kind)[0].id);
  expect(firstIds).toEqual(['sehri-2028-01-28', 'iftar-2028-01-28']);
});

test('someone who plans fasts is not told that the alarm stops until next Ramadan', async () => {
  const stored = { ...storedAlarms([sehri()]), ...storedFasts({}, { whiteDays: '2027-01-01' }) };
  const phone = newPhone({ stored, now: inLahore('2027-03-11 12:00') });
  await phone.open();
  expect(phone.text('alarm-question-after')).toContain('Ring only on your fast days?');
  await phone.tap('alarm-question-yes');
  expect(phone.pending('sehri')[0].id).toBe('sehri-2027-03-22');
});

test.each([
  ['before', [], '2027-02-05 12:00'],
  ['after', [sehri()], '2027-03-11 12:00'],
])('the question %s Ramadan is asked once', async (when, list, time) => {
  const phone = await opened(list, time);
  expect(phone.has(`alarm-question-${when}`)).toBe(true);
  await phone.tap('alarm-question-no');
  await phone.kill();
  await phone.open();
  expect(phone.has(`alarm-question-${when}`)).toBe(false);
  expect(phone.pending('sehri')).toHaveLength(7 * list.length);
});
