import { newPhone } from '../support/phone';
import { inLahore } from '../support/places';
import { storedRecords } from '../support/storedRecords';

async function openCalendar({ region = 'PK', ...options } = {}) {
  const phone = newPhone({ stored: storedRecords(), ...options });
  phone.region = region;
  await phone.open();
  await phone.tap('tab-calendar');
  return phone;
}

async function follow(phone, link) {
  await phone.testing.act(async () =>
    require('../../src/services/navigation/links').openLink(link),
  );
  await phone.wait();
}

const labelOf = (phone, id) =>
  phone.testing.within(phone.screen.getByTestId(id)).getByLabelText(/./).props['aria-label'];

test('it pages across the year’s end and back to today', async () => {
  const phone = await openCalendar();
  expect(phone.text('pager-month')).toBe('Ramadan 1448 Feb – Mar 2027');
  expect(labelOf(phone, 'day-5')).toContain('Today');
  await phone.tap(...Array(4).fill('next-month'));
  expect(phone.text('pager-month')).toBe('Muharram 1449 Jun – Jul 2027');
  expect(labelOf(phone, 'day-10')).toBe('10 Muharram 1449, Tuesday 15 June 2027, Ashura');
  await phone.tap('back-to-today');
  expect(phone.text('pager-month')).toContain('Ramadan 1448');
});

test.each([
  ['PK', 'SMTWTFS'],
  ['EG', 'SSMTWTF'],
  ['ZZ', 'MTWTFSS'],
])('in %s the week runs %s', async (region, letters) => {
  const phone = await openCalendar({ region });
  const heads = phone.testing
    .within(phone.screen.getByTestId('weekdays', { includeHiddenElements: true }))
    .getAllByText(/./, { includeHiddenElements: true });
  expect(heads.map(({ children }) => children[0][0]).join('')).toBe(letters);
});

test('the adjustment moves the grid and the events', async () => {
  const phone = await openCalendar();
  expect(phone.text('event-eidAlFitr')).toContain('Wed 10 Mar 2027 · In 26 days');
  await phone.tap('hijri-adjust-more');
  expect(labelOf(phone, 'day-6')).toContain('Today');
  expect(phone.text('event-eidAlFitr')).toContain('Tue 9 Mar 2027 · In 25 days');
});

test('a night is shown by the evening on which it begins', async () => {
  const phone = await openCalendar({ now: inLahore('2027-03-05 15:00') });
  expect(labelOf(phone, 'day-26')).toContain('Laylat al-Qadr (27th night), from Maghrib');
  expect(phone.text('event-night27')).toContain('Evening of Fri 5 Mar 2027 · Tonight');
  await phone.tap('day-26');
  expect(phone.text('event-card')).toContain(
    'Night of 27 Ramadan 1448 Evening of Friday 5 March 2027 Begins at Maghrib, 18:04',
  );
});

test('a day opens its prayer times, each time it is tapped', async () => {
  const phone = await openCalendar();
  await phone.tap('day-12');
  expect(phone.text('pager-date')).toBe('Fri 19 Feb 2027 12 Ramadan 1448');
  await phone.tap('next-day', 'tab-calendar', 'day-12');
  expect(phone.text('pager-date')).toContain('Fri 19 Feb');
  await phone.tap('tab-calendar', 'event-eidAlFitr', 'event-times');
  expect(phone.text('pager-date')).toContain('Wed 10 Mar');
});

test('with no place it goes by the phone’s clock, and turns the month at midnight', async () => {
  const phone = await openCalendar({
    stored: storedRecords({ places: [] }),
    zone: 'America/Toronto',
    now: Date.parse('2027-02-07T23:59-05:00'),
  });
  expect(phone.text('pager-today')).toBe('Today is 29 Sha’ban 1448');
  await phone.wait(60_000);
  expect(phone.text('pager-month')).toContain('Ramadan 1448');
  await phone.tap('event-night27');
  expect(phone.text('event-card')).toContain('A night begins at the Maghrib before its date.');
});

test('a link with a wrong year opens the next occurrence, and a wrong event nothing', async () => {
  const phone = await openCalendar();
  await follow(phone, '?page=Event&eventId=ashura&year=1e99');
  expect(phone.text('event-card')).toContain('10 Muharram 1449');
  await follow(phone, '?page=Event&eventId=constructor');
  expect(phone.has('event-card')).toBe(false);
});

test('an event’s reminder is switched on its page', async () => {
  const phone = await openCalendar();
  await phone.tap('event-arafah', 'remind-arafah');
  expect(phone.pending('event').map(({ title }) => title)).toEqual([
    expect.stringContaining('Day of Arafah'),
  ]);
});
