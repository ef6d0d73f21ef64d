import { newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { storedRecords } from '../support/storedRecords';

async function openAt(time) {
  const phone = newPhone({ stored: storedRecords(), now: inLahore(time) });
  await phone.open();
  await phone.wait(2000);
  return phone;
}

/** A host element gets new props whenever its owner renders. */
const hostsOf = (node) => node.findAll(({ type }) => typeof type === 'string');
const propsOf = (phone) =>
  new Map(hostsOf(phone.screen.UNSAFE_root).map((node) => [node, node.props]));
const renderedSince = (before, phone) =>
  [...propsOf(phone)].filter(([node, props]) => before.get(node) !== props).map(([node]) => node);

test('a tick renders the countdowns and nothing else', async () => {
  const phone = await openAt('2027-02-13 11:00');
  const before = propsOf(phone);
  await phone.wait(3000);
  const countdowns = ['fast-countdown', 'prayer-countdown'].flatMap((id) =>
    hostsOf(phone.screen.getByTestId(id)),
  );
  expect(phone.text('fast-countdown')).toBe('6:47:55');
  expect(renderedSince(before, phone).map((node) => countdowns.includes(node))).toEqual(
    countdowns.map(() => true),
  );
});

test.each([
  ['behind another page', (phone) => phone.tap('open-settings')],
  ['behind the other tab', (phone) => phone.tap('tab-prayer-times')],
  ['in the background', (phone) => phone.setAppState('background')],
])('the countdown stops %s', async (_case, hide) => {
  const phone = await openAt('2027-02-13 04:00');
  await hide(phone);
  await phone.wait(2000);
  const before = propsOf(phone);
  await phone.wait(5000);
  expect(renderedSince(before, phone)).toHaveLength(0);
});

test('after sleeping through two prayers it wakes to the right one', async () => {
  const phone = await openAt('2027-02-13 11:00');
  await phone.setAppState('background');
  jest.setSystemTime(inLahore('2027-02-13 16:48'));
  await phone.setAppState('active');
  expect(phone.text('next-prayer')).toBe('Next prayer Maghrib 17:48');
  expect(phone.text('fast-countdown')).toBe('1:00:00');
});

test('a screen reader is given minutes, not seconds', async () => {
  const phone = await openAt('2027-02-13 04:00');
  expect(phone.screen.getAllByLabelText('1 hour, 23 minutes')).toHaveLength(1);
});
