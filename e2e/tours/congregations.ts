import { SAMPLE_LINK, TYPED, congregationRows, following } from '../../tests/support/mosqueLink';
import { inLondon, inLondonBy } from '../../tests/support/mosqueTable';

const MONTH = congregationRows(8, 30);
const now = inLondon('2027-02-12 12:40');
const user = (congregations = TYPED, rows = MONTH) => ({
  now,
  stored: following(rows, { place: { congregations } }),
});
const STALE = user({ times: { isha: '18:00', fajr: 20 } }, []);
const opening =
  (link) =>
  ({ page }) =>
    page.evaluate((hash) => (window.location.hash = hash), link.split('#')[1]);

export const CONGREGATIONS_TOUR = {
  'congregation-lines': { ...user(), taps: ['tab-prayer-times'], shows: 'congregation-dhuhr' },
  'congregation-awaited': { ...user(), shows: 'congregation-countdown' },
  'congregation-alarm': {
    ...user(),
    taps: ['open-alarms', 'add-alarm', 'anchor-isha', 'alarm-at-mosque'],
    shows: 'alarm-next',
  },
  'congregation-stale': { ...STALE, taps: ['tab-prayer-times'], shows: 'stale-congregation' },
  congregations: {
    ...user(),
    taps: ['tab-prayer-times', 'open-congregations'],
    shows: 'typed-jumuah3',
  },
  'congregations-question': {
    ...user(),
    taps: ['tab-prayer-times', 'open-congregations'],
    prepare: async ({ app }) => {
      await app.get('typed-isha').fill('8:00');
      await app.tap('save-congregations');
    },
    shows: 'use-typed',
  },
  'congregation-day': {
    ...user(),
    prepare: ({ page }) => page.goto('./?page=MosqueDay&placeId=place-0&date=2027-02-12'),
    shows: 'correct-congregation-tarawih',
  },
  'share-mosque': { ...user(), taps: ['tab-prayer-times', 'share-mosque'], shows: 'qr-code' },
  'share-mosque-name': {
    ...STALE,
    taps: ['tab-prayer-times', 'share-mosque'],
    shows: 'mosque-name',
  },
  'month-sheet': { ...user(), taps: ['tab-prayer-times', 'open-month'], shows: 'share-csv' },
  'mosque-link': {
    ...user({ times: { jumuah1: '13:00' } }, MONTH.slice(0, 9)),
    prepare: opening(SAMPLE_LINK),
    shows: 'use-mosque',
  },
  'mosque-link-cut': {
    now,
    stored: inLondonBy(),
    prepare: opening(SAMPLE_LINK.slice(0, -20)),
    shows: 'message-action',
  },
  'mosque-link-paste': { taps: ['open-import', 'check-table'], shows: 'table-text' },
};
