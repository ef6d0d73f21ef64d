import { mosques, tableRecord } from '../storage/records/mosques';

export function removeTable(placeId: string): void {
  if (!mosques.get()[placeId]) return;
  tableRecord(placeId).update(() => ({}));
  mosques.update((all) => Object.fromEntries(Object.entries(all).filter(([id]) => id !== placeId)));
}
