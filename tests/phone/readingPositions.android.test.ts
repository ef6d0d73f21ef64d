import { openAt, phoneWith } from '../support/devotionsOnPhone';

const at = (text) => {
  const [surah, ayah] = text.split(':').map(Number);
  return { surah, ayah, updatedAt: '2027-02-01T10:00:00.000Z' };
};

async function afterOpening(kept, ...rows) {
  const phone = await openAt(
    phoneWith('bare', { records: { reading: kept.map(at) } }),
    '?page=Quran',
  );
  for (const row of rows) await phone.tap(...[row].flat(), 'back');
  return phone.disk.record('reading').map(({ surah, ayah }) => `${surah}:${ayah}`);
}

test('a short reading outlasts surahs that were finished', async () => {
  const kept = ['2:25', '18:110', '36:83', '67:30'];
  expect(await afterOpening(kept, 'surah-3', 'surah-4')).toEqual([
    '4:1',
    '3:1',
    '2:25',
    '18:110',
    '36:83',
  ]);
});

test('a juz that was only opened is no reading', async () => {
  const juz = [['list-juz', 'juz-2'], 'juz-3', 'juz-6', 'juz-8', 'juz-9'];
  expect(await afterOpening(['3:106'], ...juz)).toEqual(['7:88', '6:111', '3:106']);
});
