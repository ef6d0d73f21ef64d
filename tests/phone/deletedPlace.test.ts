import { openAt, phoneWith } from '../support/devotionsOnPhone';
import { inLondon, mosqueRows, withTable } from '../support/mosqueTable';
import { LAHORE, LONDON } from '../support/places';
import { storedRecords } from '../support/storedRecords';

const stored = withTable(mosqueRows(8, 30));
const [tableName] = Object.values(JSON.parse(stored.mosques).data);
const kept = ({ disk }) => ['places', 'mosques', 'table:place-0'].map((key) => disk.record(key));

async function deleteFirstPlace(records) {
  const phone = phoneWith('bare', { stored: records, now: inLondon('2027-02-12 12:00') });
  await openAt(phone, '?page=Location');
  const before = kept(phone);
  await phone.tap('edit-place', 'delete-place');
  expect(phone.screen.getByText(new RegExp(`mosque timetable, .?${tableName}`))).toBeTruthy();
  await phone.tap('confirm');
  expect(phone.disk.record('mosques')).toEqual({});
  return { phone, before };
}

const elsewhere = storedRecords({
  places: [
    { ...LONDON, isActive: false },
    { ...LAHORE, isActive: true },
  ],
}).places;

test.each([
  ['in use', stored],
  ['whose table was never read', { ...stored, places: elsewhere }],
])('deleting a place %s names its table, and can be undone', async (_case, records) => {
  const { phone, before } = await deleteFirstPlace(records);
  await phone.tap('undo-action');
  expect([kept(phone), phone.has('undo')]).toEqual([before, false]);
});

test('the offer goes when its page is left', async () => {
  const { phone } = await deleteFirstPlace(stored);
  expect(phone.text('undo')).toContain('Removed');
  await phone.tap('back');
  expect(phone.has('undo')).toBe(false);
});
