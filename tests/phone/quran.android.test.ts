import { newPhone } from '../support/phone';
import { quranUser } from '../support/quranRecords';
import { surahsOf, verseAt } from '../support/quranSources';

async function openLibrary(user, options) {
  const phone = newPhone({ stored: quranUser(user), ...options });
  await phone.open();
  await phone.tap('tab-library');
  return phone;
}

async function fire(phone, id, event, ...details) {
  const { act, fireEvent } = phone.testing;
  await act(async () => fireEvent(phone.screen.getByTestId(id), event, ...details));
  await phone.wait(1000);
}

/** Each row of a list is 100 high on the fake phone. */
const scrollToRow = (phone, row) =>
  fire(phone, 'ayat', 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y: row * 100 },
      contentSize: { width: 400, height: 30_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

test('a surah is read, shared and bookmarked, and the place outlives a kill and a look-up', async () => {
  const phone = newPhone({ stored: quranUser() });
  await phone.open();
  expect(phone.fonts.size).toBe(0);
  await phone.tap('tab-library', 'open-quran', 'surah-2');
  expect(phone.text('basmala')).toBe(verseAt(1, 1).text);
  expect(phone.text('ayah-2-2')).toContain(verseAt(2, 2).text);
  expect([phone.fonts.has('AmiriQuran'), phone.awake.size]).toEqual([true, 1]);

  await phone.tap('share-2-4');
  expect(phone.shared[0].message.split('\n\n', 4)).toEqual([
    verseAt(2, 4).text,
    'Quran, Al-Baqarah 2:4',
    surahsOf('en')[1][3],
    'Translation: Saheeh International',
  ]);
  await fire(phone, 'ayah-2-3', 'longPress');
  await scrollToRow(phone, 6);

  await phone.kill();
  await phone.open();
  await phone.tap('tab-library', 'open-bookmarks', 'bookmark-row');
  expect(phone.has('ayah-2-3')).toBe(true);
  await phone.tap('bookmark-2-3');
  await scrollToRow(phone, 20);
  expect(phone.has('ayah-2-20')).toBe(true);
  expect(phone.disk.record('bookmarks')).toEqual([]);
  expect(phone.disk.record('reading')).toMatchObject([{ surah: 2, ayah: 6 }]);

  phone.testing.act(() => require('../../src/services/navigation/links').openLink('?page=Library'));
  await phone.wait(1000);
  expect(phone.text('continue-reading')).toMatch(/Al-Baqarah Ayah 6 · Page 3 · Juz 1/);
  expect(phone.awake.size).toBe(0);
});

test.each([
  ['only opened', 0],
  ['each read a little', 5],
])('a long reading outlives six surahs that were %s', async (_case, row) => {
  const phone = await openLibrary({ at: '3:106' });
  await phone.tap('open-quran');
  for (const surah of [1, 5, 6, 7, 8, 9]) {
    await phone.tap(`surah-${surah}`);
    await scrollToRow(phone, row);
    await phone.tap('back');
  }
  await phone.tap('back');
  const earlier = phone.screen.getAllByTestId('earlier-place');
  expect(earlier).toHaveLength(row === 0 ? 2 : 4);
  expect(phone.disk.record('reading').at(-1)).toMatchObject({ surah: 3, ayah: 106 });
});

test('words are found in the chosen translation, and a run of Turkish is shown once', async () => {
  const phone = await openLibrary({ reader: { translation: 'tr' } });
  const translation = surahsOf('tr')[113][0];
  await phone.tap('open-quran');
  await phone.type('quran-search', translation.slice(0, 60).toLocaleUpperCase('tr'));
  await phone.wait(1000);
  await phone.tap('found-114-1');
  expect(phone.text('ayah-114-1')).toContain(translation);
  expect(phone.text('ayah-114-2')).toContain('Translated together with ayah 1');
  expect(phone.text('ayah-114-2')).not.toContain(translation);
});

test('a prostration is marked, a screen reader can show a hidden ayah, and bookmarks have a limit', async () => {
  const marked = Array.from({ length: 5000 }, (_, index) => `2:${index + 1}`);
  const phone = await openLibrary({ at: '1:1', marked });
  phone.testing.act(() =>
    require('../../src/services/navigation/links').openLink('?page=Reader&at=96:19'),
  );
  await phone.wait(1000);
  // The fake list does not hold its place as the earlier rows arrive.
  await scrollToRow(phone, 19);
  expect(phone.text('ayah-96-19')).toContain('Prostration');
  expect(phone.text('ayah-96-18')).not.toContain('Prostration');

  await phone.tap('bookmark-96-19');
  expect(phone.text('bookmarks-full')).toContain('5000 bookmarks');
  expect(phone.disk.record('bookmarks')).toHaveLength(5000);

  await phone.tap('sheet-done', 'next-surah', 'memorise');
  expect(phone.has('arabic')).toBe(false);
  const show = phone.screen.getByRole('button', { name: 'Show Al-Qadr 97:1' });
  await phone.tap(show.props.testID);
  expect(phone.text('arabic')).toBe(verseAt(97, 1).text);
});

describe('listening', () => {
  const url = 'https://recitations.test/audio';
  const reader = { recitationUrl: url, agreedUrl: url };
  const sounding = (phone) => phone.players.filter(({ isPlaying }) => isPlaying);
  const report = async (phone, event) => {
    await phone.testing.act(async () => sounding(phone)[0][event]());
    await phone.wait(0);
  };

  test.each([
    ['paused', (phone) => phone.tap('listen')],
    ['failed', (phone) => report(phone, 'fail')],
  ])('reading on after a recitation has %s moves the position', async (_case, halt) => {
    const phone = await openLibrary({ at: '2:1', reader });
    await phone.tap('continue-reading', 'listen-2-3');
    await report(phone, 'sound');
    await scrollToRow(phone, 10);
    expect(phone.disk.record('reading')).toMatchObject([{ surah: 2, ayah: 3 }]);
    await halt(phone);
    await scrollToRow(phone, 49);
    expect(phone.disk.record('reading')).toMatchObject([{ surah: 2, ayah: 49 }]);
  });

  test('a new address is asked about again, and a failure is explained', async () => {
    const phone = await openLibrary({
      at: '1:1',
      reader: { ...reader, agreedUrl: 'https://other.test' },
    });
    await phone.tap('continue-reading', 'listen');
    expect([phone.text('stream-notice'), phone.players]).toEqual([
      expect.stringContaining('recitations.test'),
      [],
    ]);
    await phone.tap('confirm');
    await report(phone, 'fail');
    expect(phone.text('recitation-problem')).toContain('needs a connection');
    await phone.tap('listen');
    expect([phone.has('stream-notice'), sounding(phone).length]).toEqual([false, 1]);
  });
});
