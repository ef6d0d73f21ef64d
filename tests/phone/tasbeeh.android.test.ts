import { follow, openAt, phoneWith } from '../support/devotionsOnPhone';
import { FINISH, SUCCESS, TICK } from '../support/felt';
import { EVERY_ALARM, storedRecords } from '../support/storedRecords';

const TASBEEH = '?page=Tasbeeh';
const own = (index) => ({ id: `own-${index}`, name: `Mine ${index}`, arabic: '', target: 3 });

/** Ten a second. */
async function count(phone, taps) {
  const target = phone.screen.getByTestId('tasbeeh-tap');
  for (let tap = 0; tap < taps; tap++) {
    await phone.testing.act(async () => {
      jest.advanceTimersByTime(100);
      phone.testing.fireEvent.press(target);
    });
  }
}

const strongAt = ({ haptics }) =>
  haptics.flatMap((effect, index) => (effect === TICK ? [] : [[index + 1, effect]]));

test('a dhikr of one’s own vibrates at its target, counts on, and resets only when confirmed', async () => {
  const phone = await openAt(phoneWith('bare'), TASBEEH);
  await phone.tap('choose-dhikr', 'add-dhikr');
  await phone.type('dhikr-name-field', '  ');
  await phone.type('dhikr-target-field', '10000');
  await phone.tap('dhikr-save');
  expect(phone.screen.getByText('Enter a whole number from 1 to 9999.')).toBeTruthy();
  expect(phone.screen.getByText('Enter the words, or a name for them.')).toBeTruthy();

  await phone.type('dhikr-name-field', ' My dhikr ');
  await phone.type('dhikr-target-field', '٣٣');
  await phone.tap('back', 'cancel', 'dhikr-save');
  expect(phone.disk.record('dhikrs')).toMatchObject([{ name: 'My dhikr', target: 33 }]);

  await count(phone, 35);
  expect(strongAt(phone)).toEqual([[33, SUCCESS]]);
  expect(phone.text('tasbeeh-status')).toBe('Target reached');
  await phone.tap('tasbeeh-undo', 'tasbeeh-reset', 'cancel');
  expect(phone.text('tasbeeh-count')).toBe('34');
  await phone.tap('tasbeeh-reset', 'confirm', 'tasbeeh-undo');
  expect(phone.text('tasbeeh-count')).toBe('0');
  expect(phone.text('tasbeeh-total')).toBe('All time: 34');
});

test('the round moves on by itself, keeps the screen awake, and starts no alarm sync', async () => {
  const phone = await openAt(phoneWith('madeUp', { stored: storedRecords(EVERY_ALARM) }), TASBEEH);
  const armed = [...phone.notifee.triggers.values()];
  expect(armed.length).toBeGreaterThan(0);
  const names = [];
  for (const taps of [32, 1, 33, 34]) {
    await count(phone, taps);
    names.push(`${phone.text('dhikr-name')} ${phone.text('tasbeeh-count')}`);
  }
  expect(names).toEqual([
    'Subhan Allah 32',
    'Alhamdulillah 0',
    'Allahu akbar 0',
    'Allahu akbar 34',
  ]);
  expect(strongAt(phone)).toEqual([
    [33, SUCCESS],
    [66, SUCCESS],
    [100, FINISH],
  ]);

  phone.notifee.triggers.clear();
  await count(phone, 1);
  await phone.wait(5000);
  expect(phone.pending()).toEqual([]);
  expect(phone.awake.size).toBe(1);
  await phone.tap('back');
  expect(phone.awake.size).toBe(0);
});

test('no tap is lost when the app is closed straight after it, or while the disk is full', async () => {
  const phone = await openAt(phoneWith('bare'), TASBEEH);
  phone.disk.isFull = true;
  await count(phone, 4);
  expect(phone.has('save-failed')).toBe(true);
  phone.disk.isFull = false;
  await count(phone, 3);
  await phone.kill();
  await openAt(phone, TASBEEH);
  expect(phone.text('tasbeeh-count')).toBe('7');
});

test('each dhikr keeps its count; only one’s own can be edited and deleted, up to 200', async () => {
  const dhikrs = Array.from({ length: 200 }, (_, index) => own(index));
  const records = { dhikrs, tasbeeh: { chosenId: 'own-0', tickEachTap: false } };
  const phone = await openAt(phoneWith('bare', { records }), TASBEEH);
  await count(phone, 3);
  expect(phone.haptics).toEqual([SUCCESS]);

  await phone.tap('choose-dhikr');
  expect([phone.has('dhikrs-full'), phone.has('add-dhikr')]).toEqual([true, false]);
  await phone.tap('edit-dhikr');
  await phone.type('dhikr-target-field', '1,000');
  await phone.tap('dhikr-save');
  expect(phone.text('own-dhikr')).toContain('3 of 1000');

  await follow(phone, '?page=EditDhikr');
  await phone.type('dhikr-name-field', 'One too many');
  await phone.tap('dhikr-save');
  expect(phone.disk.record('dhikrs')).toHaveLength(200);

  await follow(phone, '?page=EditDhikr&id=own-0');
  await phone.tap('dhikr-delete', 'confirm');
  expect(phone.disk.record('dhikrs')).toHaveLength(199);
  expect(phone.disk.record('tallies')).toEqual([]);
  await follow(phone, '?page=EditDhikr&id=tasbih');
  expect(phone.has('dhikr-delete')).toBe(false);
  await follow(phone, TASBEEH);
  expect(phone.text('dhikr-name')).toBe('Subhan Allah');
});

test('a damaged count costs only itself, and the page says so', async () => {
  const tallies = [{ id: 'round', count: -4, totalAllTime: 900 }];
  const phone = await openAt(phoneWith('bare', { records: { tallies } }), TASBEEH);
  expect(phone.text('storage-damaged')).toContain('tasbeeh counts');
  expect([phone.text('tasbeeh-count'), phone.text('tasbeeh-total')]).toEqual([
    '0',
    'All time: 900',
  ]);
});

test('two thumbs that overlap count twice, and a finger elsewhere changes nothing', async () => {
  const phone = await openAt(phoneWith('bare'), TASBEEH);
  const touch = (event, changed, down) =>
    phone.testing.fireEvent(phone.screen.getByTestId('tasbeeh-tap'), event, {
      nativeEvent: {
        changedTouches: [{ identifier: changed, pageX: 9, pageY: 9 }],
        touches: down.map((identifier) => ({ identifier })),
      },
    });
  touch('touchStart', 1, [1]);
  touch('touchStart', 2, [1, 2]);
  touch('touchEnd', 1, [2]);
  touch('touchEnd', 2, []);
  await count(phone, 1);
  expect(phone.text('tasbeeh-count')).toBe('2');

  touch('touchStart', 2, [9, 2]);
  touch('touchEnd', 2, [9]);
  await count(phone, 1);
  expect(phone.text('tasbeeh-count')).toBe('3');
});
