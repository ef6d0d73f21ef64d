import { activePlace } from '../times/almanac';
import { isOnlyCoordinates } from './placeTitle';
import { updatePlace } from './savedPlaces';
import { loadTowns, townNear } from './towns/gazetteer';

/** Release 0.1 kept no town beside coordinates, and nor does a save while the towns cannot load. */
export async function learnNearestTown(): Promise<void> {
  const place = activePlace();
  if (!place || place.near !== undefined || !isOnlyCoordinates(place.name)) return;
  const table = await loadTowns().catch(() => undefined);
  if (table && activePlace() === place) {
    updatePlace(place.id, { near: townNear(table, place) });
  }
}
