import { follow, openAt, phoneWith } from '../support/devotionsOnPhone';
import { inLahore } from '../support/places';
import { quranUser } from '../support/quranRecords';
import { sehri } from '../support/storedAlarms';
import { storedRecords } from '../support/storedRecords';

const FAILED = 'This could not be loaded';

function phoneFailing(files, options) {
  return Object.assign(phoneWith('madeUp', options), { unreadableContent: files });
}

/** The files that fail, a page that needs them, what to type there, and what it then shows. */
const CONTENT = [
  [/^calendar/, '?page=Calendar', [], 'month-grid'],
  [/^quran\/outline/, '?page=Library', [], 'continue-reading'],
  [/^quran\/outline/, '?page=Quran', [], 'surah-1'],
  [/^quran\/outline/, '?page=Bookmarks', [], 'bookmark-row'],
  [/^quran\/arabic-1/, '?page=Reader', [], 'ayah-1-1'],
  [/^quran\/en-1/, '?page=Reader', [], 'ayah-1-1'],
  [/^quran\/en-4/, '?page=Quran', ['quran-search', 'those who'], 'found-count'],
  [/^quran\/arabic-keys/, '?page=Quran', ['quran-search', 'الذين'], 'found-count'],
  [/hadith\/lists/, '?page=Hadith', [], 'hadith-of-the-day'],
  [/hadith\/titles/, '?page=HadithList&collection=nawawi', [], 'hadith-rows'],
  [/hadith\/ar-/, '?page=HadithOfTheDay&date=2027-02-12', [], 'hadith-detail'],
  [/hadith\/keys/, '?page=Hadith', ['hadith-search', 'zebra'], 'nothing-found'],
  [/^devotions\/duas/, '?page=Duas', [], 'duas-daily'],
  [/^devotions\/duas/, '?page=DuaList&category=daily', [], 'dua-daily-waking'],
  [/^devotions\/presets/, '?page=Tasbeeh', [], 'tasbeeh-count'],
  [/^devotions\/names/, '?page=NameDetail&number=3', [], 'name-play'],
  [/^towns/, '?page=Location', ['place-search', 'Multan'], 'place-result'],
];

// Loading is the same code on both systems, so each takes half of the files.
const share = CONTENT.filter((_, index) => index % 2 === Number(globalThis.PLATFORM === 'ios'));

test.each(share)(
  '%s failing at %s is said, and a retry loads it',
  async (files, link, typed, id) => {
    const phone = await openAt(
      phoneFailing(files, { stored: quranUser({ marked: ['2:255'] }) }),
      link,
    );
    if (typed.length > 0) await phone.type(...typed);
    await phone.wait();
    expect([phone.has(id), phone.screen.queryAllByText(FAILED).length]).toEqual([false, 1]);

    phone.unreadableContent = undefined;
    await phone.tap(phone.has('message-action') ? 'message-action' : 'load-failed-action');
    await phone.wait();
    expect([phone.has(id), phone.screen.queryAllByText(FAILED).length]).toEqual([true, 0]);
  },
);

test('with no content at all, Today has its times and the alarms are set', async () => {
  const stored = storedRecords({ settings: { locale: 'ur' }, alarms: [sehri()] });
  const phone = phoneFailing(/./, { stored, now: inLahore('2027-02-12 17:50') });
  await phone.open();
  expect(phone.text('fast-card')).toContain('Next sehri ends 05:24');
  expect([phone.has('iftar-dua'), phone.pending('sehri').length]).toEqual([false, 7]);

  await follow(phone, '?page=Language');
  await phone.tap('language-ar');
  expect(phone.has('language-failed')).toBe(true);
  expect(phone.disk.record('settings').locale).toBe('ur');
});

test('without the towns, typed coordinates still get their zone and timetable', async () => {
  const phone = await openAt(phoneFailing(/^towns/), '?page=Location');
  await phone.tap('enter-coordinates');
  await phone.type('coordinate-lat', '-6.2, 106.8');
  await phone.tap('coordinate-save');
  const [{ timezone, method }] = phone.disk.record('places');
  expect([timezone, method]).toEqual(['Asia/Jakarta', 'Indonesia']);
});

test('without its font, the Quran is shown in the system’s', async () => {
  const phone = await openAt(phoneFailing(/^fonts/), '?page=Reader');
  const [{ props }] = phone.screen.getAllByTestId('surah-name');
  expect([phone.has('ayah-1-1'), props.style.opacity, phone.fonts.size]).toEqual([true, 1, 0]);
});

test.each([
  ['?page=Settings', 'preview-short', 'preview-failed'],
  ['?page=NameDetail&number=3', 'name-play', 'name-failed'],
  ['?page=Names', 'names-play-all', 'name-failed'],
])('a sound that fails at %s is said, until it plays', async (link, play, message) => {
  const phone = await openAt(phoneWith('madeUp'), link);
  await phone.tap(play);
  await phone.testing.act(async () => phone.players.at(-1).fail());
  expect(phone.text(message)).toContain('could not be played');
  await phone.tap(play);
  expect([phone.has(message), phone.players.at(-1).isPlaying]).toEqual([false, true]);
});

test('a phone whose zone is newer than the app still opens every dated page', async () => {
  const phone = phoneWith('madeUp', {
    zone: 'Asia/Nowhere',
    stored: storedRecords({ places: [] }),
  });
  await openAt(phone, '?page=Hadith');
  expect(phone.text('hadith-of-the-day')).toContain('12 Feb');
  await follow(phone, '?page=Reader');
  expect(phone.disk.record('reading')).toMatchObject([{ surah: 1, ayah: 1 }]);
  await follow(phone, '?page=Calendar');
  expect(phone.text('pager-month')).toContain('Ramadan 1448');
});
