import { sehriAlarms } from '../../tests/support/expectedSehri';

export const pendingIds = (page) =>
  page.getByTestId(/^pending-/).evaluateAll((rows) => rows.map((row) => row.dataset.testid));
export const sehriIds = (site, first, angle) =>
  sehriAlarms(site, first, 7, angle).map((at) => `pending-sehri-${new Date(at).toISOString()}`);
