import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useSideText } from '../../contexts/sides';
import { formatZoneName } from '../../services/i18n/format';
import { chooseSide } from '../../services/places/borderSides';
import type { Surroundings } from '../../services/places/surroundings';
import type { Place } from '../../services/storage/records/places';
import { Banner } from '../plain/Banner';
import { Card } from '../plain/Card';
import { Row } from '../plain/Row';

type Props = { sides: Surroundings[]; onChoose: (side: Surroundings) => void };

export function SideChoices({ sides, onChoose }: Props): ReactElement {
  const t = useStrings();
  const describe = useSideText();
  return (
    <>
      <Banner tone="info" message={t.location.whichSide} testID="side-question" />
      <Card>
        {sides.map((side) => (
          <Row
            key={`${side.country} ${side.timezone}`}
            icon="flag-outline"
            title={describe(side).country ?? formatZoneName(side.timezone)}
            detail={describe(side).clock}
            onPress={() => onChoose(side)}
            testID={`side-${side.country}`}
          />
        ))}
      </Card>
    </>
  );
}

/** Asks only where a fix was in doubt. */
export function SideQuestion({ place }: { place: Place }): ReactElement | null {
  if (!place.otherSides) return null;
  return (
    <SideChoices
      sides={[place, ...place.otherSides]}
      onChoose={(side) => chooseSide(place, side)}
    />
  );
}
