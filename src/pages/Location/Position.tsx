import type { ReactElement, ReactNode } from 'react';
import { SideChoices } from '../../components/connected/SideChoices';
import { Banner } from '../../components/plain/Banner';
import { useStrings } from '../../contexts/language';
import { useSideText, useSides } from '../../contexts/sides';
import { useLoaded } from '../../contexts/useLoaded';
import type { Point } from '../../services/core/basics/geography';
import { isolate } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import type { Surroundings } from '../../services/places/surroundings';
import { fullName, loadTowns, nearestTown } from '../../services/places/towns/gazetteer';

/** Further than this from any town, a swap or a lost minus is likelier than a home. */
const DOUBTFUL_KM = 100;

type Props = {
  point: Point;
  /** Called with the user's answer, where the side is in doubt. */
  onChoose: (side: Surroundings) => void;
  /** The button that saves the position, where its side is clear. */
  children?: (side: Surroundings) => ReactNode;
};

/** Says where a position is before it is saved, or asks. */
export function Position({ point, onChoose, children }: Props): ReactElement | null {
  const t = useStrings();
  const table = useLoaded(loadTowns).value;
  const sides = useSides(point);
  const describe = useSideText();
  if (!sides) return null;
  if (sides.length > 1) return <SideChoices sides={sides} onChoose={onChoose} />;

  const [side] = sides;
  const town = table && nearestTown(table, point, { country: side.country });
  const isFar = town !== undefined && town.km > DOUBTFUL_KM;
  const lines = present(
    describe(side).line,
    town && t.location.nearestTown(isolate(fullName(town)), Math.round(town.km)),
    isFar && t.location.farFromTowns,
  );
  return (
    <>
      <Banner tone={isFar ? 'warning' : 'info'} message={lines.join('\n')} testID="nearest-town" />
      {children?.(side)}
    </>
  );
}
