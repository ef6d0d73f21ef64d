import { PUBLICATIONS, footnotesFile } from '../../src/services/library/quran/files';
import { newPhone } from '../support/phone';
import { quranUser } from '../support/quranRecords';
import { shipped, surahsOf } from '../support/quranSources';

// The package's copy has no footnotes.
const withPublishersFile = shipped(PUBLICATIONS).en ? test : test.skip;

withPublishersFile(
  'footnotes that fail to load can be tried again, and are shared with their ayah',
  async () => {
    const phone = Object.assign(newPhone({ stored: quranUser({ at: '2:1' }) }), {
      unreadableContent: /footnotes/,
    });
    const footnotes = shipped(footnotesFile('en', 1))['2:3'].split('\n');
    await phone.open();
    await phone.tap('tab-library', 'continue-reading');
    expect([phone.has('footnotes-2-3'), phone.has('footnotes-2-4')]).toEqual([true, false]);

    await phone.tap('footnotes-2-3');
    expect(phone.text('ayah-2-3')).toContain('This could not be loaded');
    await phone.tap('share-2-3');
    expect([phone.shared, phone.text('ayah-2-3')]).toEqual([
      [],
      expect.stringContaining('could not be shared'),
    ]);

    phone.unreadableContent = undefined;
    await phone.tap('load-failed-action');
    expect(phone.text('ayah-2-3')).toContain(footnotes[1]);
    await phone.tap('share-2-3');
    expect(phone.shared[0].message.split('\n\n').slice(2)).toEqual([
      surahsOf('en')[1][2],
      ...footnotes,
      'Translation: Saheeh International',
      'From QuranEnc.com, version 1.1.2, unchanged',
    ]);
  },
);
