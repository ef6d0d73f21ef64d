import { activePlace } from '../times/almanac';
import { isOnlyCoordinates } from './placeTitle';
import { updatePlace } from './savedPlaces';
import { loadTowns, townNear } from './towns/gazetteer';

/** For coordinates that were saved with no town beside them, as when the towns could not load. */
export async function learnNearestTown(): Promise<void> {
  const place = activePlace();
  if (!place || place.near !== undefined || !isOnlyCoordinates(place.name)) return;
  const table = await loadTowns().catch(() => undefined);
  if (table && activePlace() === place) {
    updatePlace(place.id, { near: townNear(table, place) });
  }
}
