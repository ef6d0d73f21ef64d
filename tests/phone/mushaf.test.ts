import { follow } from '../support/devotionsOnPhone';
import { khatmRecords } from '../support/khatmRecords';
import { newPhone } from '../support/phone';
import { HAS_PRINTS, NEEDS_PRINTS, undrawn } from '../support/printSources';
import { quranUser } from '../support/quranRecords';
import { surahsOf, verseAt } from '../support/quranSources';

// The gesture library's helper loads the testing library, which must not add hooks within a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const PAGES = { view: 'pages' };

/** React Native's own stand-in screen has text at twice the usual size. */
async function openAt(phone, link) {
  await phone.open();
  const screen = { width: 390, height: 844, scale: 3, fontScale: 1 };
  phone.testing.act(() => require('react-native').Dimensions.set({ window: screen, screen }));
  await follow(phone, link);
  return phone;
}

async function activate(phone, id) {
  const { act, fireEvent } = phone.testing;
  await act(async () => fireEvent(phone.screen.getByTestId(id), 'accessibilityAction'));
  await phone.wait(1000);
}

const reading = (user, options, link = '?page=Reader') =>
  openAt(newPhone({ stored: quranUser(user), ...options }), link);
const position = (phone) => {
  const [{ surah, ayah }] = phone.disk.record('reading');
  return `${surah}:${ayah}`;
};
const lineCount = (phone) => phone.screen.queryAllByTestId('mushaf-line').length;

async function swipe(phone, translationX) {
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils');
  await phone.testing.act(async () =>
    fireGestureHandler(getByGestureTestId('mushaf-swipe'), [
      { translationX: 0 },
      { translationX },
      { state: 5, translationX, velocityX: 0 },
    ]),
  );
  await phone.wait(1000);
}

(HAS_PRINTS ? describe : describe.skip)(`with the prints (${NEEDS_PRINTS})`, () => {
  test('a swipe to the right turns on, the position outlives a kill, and a page is gone to by number', async () => {
    const phone = await reading({ at: '2:255', reader: PAGES });
    expect([phone.text('mushaf-head'), lineCount(phone)]).toEqual(['Al-Baqarah 42 Juz 3', 15]);
    expect([phone.has('back'), phone.has('listen'), phone.awake.size]).toEqual([false, false, 1]);
    await swipe(phone, 120);
    expect([phone.text('mushaf-number'), position(phone)]).toEqual(['43', '2:257']);
    await swipe(phone, -20);
    await phone.kill();
    await openAt(phone, '?page=Reader');
    expect(phone.text('mushaf-number')).toBe('43');

    await phone.tap('mushaf-paper', 'mushaf-go-to');
    for (const typed of ['', '0', '605', '5.5', '1e2']) {
      await phone.type('page-number', typed);
      await phone.tap('confirm');
      expect(phone.screen.getByRole('alert').props.children).toContain('from 1 to 604');
    }
    await phone.type('page-number', ' ۶۰۴');
    await phone.tap('confirm');
    expect(phone.disk.record('reading').map(({ surah }) => surah)).toEqual([112, 2]);
    await swipe(phone, 120);
    expect([phone.text('mushaf-number'), position(phone)]).toEqual(['604', '114:6']);
    await phone.tap('begin-again');
    expect([phone.text('mushaf-number'), lineCount(phone)]).toEqual(['1', 8]);
  });

  // React Native measures a text no taller than its row, and a browser lets it overflow.
  test.each([3, 6])(
    'at size %i, each word’s box is as tall as its letters need',
    async (textSize) => {
      const phone = await reading({ at: '112:1', reader: { ...PAGES, textSize } });
      const words = phone.testing
        .within(phone.screen.getByTestId('mushaf-paper'))
        .getAllByText(/./, { includeHiddenElements: true });
      expect(words.length).toBeGreaterThan(60);
      for (const { props } of words) {
        const box = require('react-native').StyleSheet.flatten(props.style);
        expect(box.height).toBe(box.lineHeight);
        expect(box.height).toBeGreaterThanOrEqual(2.9 * box.fontSize);
      }
    },
  );

  test('a khatm takes its page from a paper copy of either print, and says when the day is read', async () => {
    const stored = { ...quranUser({ reader: PAGES }), ...khatmRecords({ finishBy: '2030-01-01' }) };
    const phone = await openAt(newPhone({ stored }), '?page=Khatm');
    await phone.tap('khatm-set-position');
    await phone.type('khatm-number', '50');
    await phone.tap('khatm-print-indopak', 'save-khatm');
    expect(phone.disk.record('reader').print).toBe('indopak');
    expect(phone.text('khatm-today')).toBe('Today: page 50');
    const { at } = phone.disk.record('khatm');
    await phone.tap('khatm-set-position', 'khatm-print-madinah', 'save-khatm');
    expect(phone.disk.record('khatm').at).toBe(at);

    await phone.tap('continue-khatm');
    expect(phone.has('back')).toBe(false);
    await swipe(phone, 120);
    expect([phone.has('back'), phone.text('reader-note')]).toEqual([
      true,
      'You have read today’s pages.',
    ]);
    await phone.tap('mushaf-go-to');
    await phone.type('page-number', '293');
    await phone.tap('confirm');
    expect(phone.has('back-to-khatm')).toBe(true);
  });

  test('a screen reader gets whole ayat, and from one its translation, bookmark and share', async () => {
    const phone = await reading({ at: '2:6', reader: PAGES });
    const spoken = phone.screen
      .getAllByTestId(/^spoken-/)
      .map(({ props }) => props.accessibilityLabel);
    expect(spoken).toEqual(Array.from({ length: 11 }, (_, at) => verseAt(2, at + 6).text));
    await activate(phone, 'spoken-2-8');
    await phone.tap('bookmark-2-8', 'share-2-8');
    expect(phone.text('ayah-2-8')).toContain(surahsOf('en')[1][7]);
    expect(phone.disk.record('bookmarks')).toMatchObject([{ refId: '2:8' }]);
    expect(phone.shared[0].message).toContain(verseAt(2, 8).text);

    await phone.tap('sheet-done', 'mushaf-paper', 'memorise');
    const label = () => phone.screen.getByTestId('spoken-2-8').props.accessibilityLabel;
    expect(label()).toBe('Show Al-Baqarah 2:8');
    await activate(phone, 'spoken-2-8');
    expect(label()).toBe(verseAt(2, 8).text);
  });

  test('Aa changes the view and the script at the same ayah, and the juz follow the script', async () => {
    const phone = await reading({ at: '36:22' });
    expect(phone.text('ayah-36-22')).not.toContain('Juz');
    await phone.tap('reader-display', 'print-indopak', 'sheet-done');
    expect(phone.text('ayah-36-22')).toContain('Juz 23');
    expect(undrawn(phone.text('ayah-36-22'))).not.toContain(undrawn(verseAt(36, 22).text));
    expect(phone.fonts.has('ScheherazadeNewBold')).toBe(true);
    await phone.tap('reader-display', 'view-pages', 'sheet-done');
    expect(phone.text('mushaf-head')).toMatch(/442 Juz 23$/);
    await phone.tap('mushaf-paper', 'reader-display', 'print-madinah', 'sheet-done');
    expect([phone.text('mushaf-head'), position(phone)]).toEqual([
      expect.stringMatching(/441 Juz 22$/),
      '36:22',
    ]);
  });

  test.each([
    ['ar', undefined, { view: 'pages', print: 'madinah' }],
    ['ur', undefined, { view: 'ayat', print: 'indopak' }],
    ['bn', undefined, { view: 'ayat', print: 'indopak' }],
    ['ar', '1:1', {}],
    ['ur', '1:1', {}],
  ])(
    'in %s with the position %s, reading begins as %j and stays so',
    async (locale, at, manner) => {
      const phone = await reading({ at, settings: { locale } });
      await phone.kill();
      await openAt(phone, '?page=Reader');
      expect([phone.has('mushaf-page'), phone.has('fatihah-numbers')]).toEqual([
        manner.view === 'pages',
        manner.print === 'indopak',
      ]);
    },
  );

  test('a link shows its page, and changes neither the position nor the user’s manner', async () => {
    const phone = await reading({ at: '18:10' }, {}, '?page=Mushaf&print=indopak&number=610');
    await swipe(phone, -120);
    expect([phone.text('mushaf-number'), position(phone)]).toEqual(['609', '18:10']);
    await phone.tap('mushaf-paper', 'read-from-here');
    expect([phone.text('mushaf-number'), position(phone)]).toEqual(['609', '109:3']);
    expect([phone.has('read-from-here'), phone.disk.record('reader')]).toEqual([false, {}]);

    for (const wrong of [
      'print=madinah&number=605',
      'number=0',
      'number=x',
      'print=warsh&number=5',
    ]) {
      await follow(phone, `?page=Mushaf&${wrong}`);
      await phone.wait(1000);
      expect([wrong, phone.has('mushaf-page')]).toEqual([wrong, false]);
    }
  });

  test('without its font a page flows, since its lines were measured in that font', async () => {
    const phone = newPhone({ stored: quranUser({ at: '2:6', reader: PAGES }) });
    await openAt(Object.assign(phone, { unreadableContent: /^fonts/ }), '?page=Reader');
    expect([phone.has('mushaf-page'), lineCount(phone)]).toEqual([true, 0]);
  });
});

test('a build without the line files lets a page’s ayat flow, and offers no Indo-Pak', async () => {
  jest.doMock('../../content/mushaf/index.js', () => ({ files: {} }));
  const phone = await reading({ at: '112:1', reader: { ...PAGES, print: 'indopak' } });
  expect([phone.text('mushaf-number'), lineCount(phone)]).toEqual(['604', 0]);
  for (const [surah, ayah] of [
    [112, 1],
    [113, 5],
    [114, 6],
  ])
    expect(undrawn(phone.text('mushaf-page'))).toContain(undrawn(verseAt(surah, ayah).text));
  await phone.tap('mushaf-paper', 'reader-display');
  expect([phone.has('view-ayat'), phone.has('print-indopak')]).toEqual([true, false]);
  jest.dontMock('../../content/mushaf/index.js');
});
