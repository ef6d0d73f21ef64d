import type { ReactElement } from 'react';
import { useAlmanacAt, usePlaceOrActive } from '../../contexts/mosque';
import type { Place } from '../../services/storage/records/places';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { Gone } from './Gone';
import { UnloadedScreen } from './UnloadedScreen';

type Props = { title: string; children: (almanac: PlaceAlmanac) => ReactElement };

function WithAlmanac({ place, title, children }: Props & { place: Place }): ReactElement {
  const almanac = useAlmanacAt(place);
  return almanac.value ? (
    children(almanac.value)
  ) : (
    <UnloadedScreen title={title} loaded={almanac} />
  );
}

/** A page of the place that is named, or else the one in use, once its table has been read. */
export function AtPlace({ placeId, ...props }: Props & { placeId?: string }): ReactElement {
  const place = usePlaceOrActive(placeId);
  return place ? <WithAlmanac key={place.id} place={place} {...props} /> : <Gone />;
}
