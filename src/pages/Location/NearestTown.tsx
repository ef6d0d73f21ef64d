import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import type { Point } from '../../services/core/basics/geography';
import { fullName, loadTowns, nearestTown } from '../../services/places/towns/gazetteer';

/** Further than this from any town, a swap or a lost minus is likelier than a home. */
const DOUBTFUL_KM = 100;

export function NearestTown({ point }: { point: Point }): ReactElement | null {
  const t = useStrings();
  const table = useLoaded(loadTowns).value;
  if (!table) return null;
  const town = nearestTown(table, point);
  const isFar = town.km > DOUBTFUL_KM;
  const line = t.location.nearestTown(fullName(town), Math.round(town.km));
  return (
    <Banner
      tone={isFar ? 'warning' : 'info'}
      message={isFar ? `${line}\n${t.location.farFromTowns}` : line}
      testID="nearest-town"
    />
  );
}
