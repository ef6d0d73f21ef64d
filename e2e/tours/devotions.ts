import { storedRecords } from '../../tests/support/storedRecords';
import { ensureDevotions } from '../support/devotions';

const stored = storedRecords();

const stop = (taps, shows, then) => ({
  stored,
  async prepare(given) {
    await ensureDevotions(given);
    await given.app.tap('tab-library', ...taps);
    await then?.(given);
  },
  shows,
});

export const DEVOTIONS_TOUR = {
  hadith: stop(['open-hadith'], 'hadith-of-the-day'),
  'hadith-list': stop(['open-hadith', 'collection-nawawi'], 'hadith-4560'),
  'hadith-detail': stop(['open-hadith', 'collection-nawawi', 'hadith-4560'], 'hadith-detail'),
  'hadith-of-the-day': stop(['open-hadith', 'hadith-of-the-day'], 'hadith-detail'),
  duas: stop(['open-duas'], 'duas-iftar'),
  'dua-list': stop(['open-duas', 'duas-morning'], 'dua-morning-ikhlas'),
  'dua-detail': stop(['open-duas', 'duas-iftar', 'dua-iftar-breakingFast'], 'dua-source'),
  adhkar: stop(['open-duas', 'sitting-morning', 'adhkar-next', 'adhkar-text'], 'adhkar-count'),
  'adhkar-phrase': stop(
    ['open-duas', 'sitting-afterPrayer', ...Array(4).fill('adhkar-next')],
    'adhkar-count',
  ),
  'adhkar-end': stop(
    ['open-duas', 'sitting-evening', ...Array(19).fill('adhkar-next')],
    'adhkar-end',
  ),
  names: stop(['open-names'], 'name-1'),
  'name-detail': stop(['open-names', 'name-1'], 'name-play'),
  tasbeeh: stop(['open-tasbeeh', ...Array(5).fill('tasbeeh-tap')], 'tasbeeh-count'),
  'tasbeeh-dua': stop(
    ['open-duas', 'duas-morning', 'dua-morning-ikhlas', 'count-in-tasbeeh', 'tasbeeh-tap'],
    'tasbeeh-count',
  ),
  dhikrs: stop(['open-tasbeeh', 'choose-dhikr'], 'preset-round'),
  'new-dhikr': {
    ...stop(['open-tasbeeh', 'choose-dhikr', 'add-dhikr', 'dhikr-save'], 'dhikr-save'),
    raisesMessage: true,
  },
};
