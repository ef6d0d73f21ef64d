import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { useGpsOrLocationPage, useIsPositionUnchecked } from '../../contexts/gps';
import { useStrings } from '../../contexts/language';
import { useField } from '../../contexts/records';
import { usePhoneZone, useTimeFormat } from '../../contexts/timeFormat';
import type { Instant } from '../../services/core/basics/calendarDay';
import { clocksDiffer, dateIn, isSameZone } from '../../services/core/basics/zones';
import type { MethodChoice } from '../../services/core/times/methods';
import { formatDay, formatZoneName, isolate } from '../../services/i18n/format';
import { methodChoiceOf } from '../../services/places/newPlace';
import { chooseMethod } from '../../services/places/placeMethod';
import { keepPlaceDespiteZone, updatePlace } from '../../services/places/savedPlaces';
import type { Place } from '../../services/storage/records/places';
import { whereabouts } from '../../services/storage/records/whereabouts';

type Props = { place: Place; now: Instant };

function useLocateAction(label: string): { label: string; onPress(): void } {
  const t = useStrings();
  const gps = useGpsOrLocationPage();
  return { label: gps.isLocating ? t.location.locating : label, onPress: gps.locate };
}

function Unchecked({ place, now }: Props): ReactElement {
  const t = useStrings();
  const { time } = useTimeFormat(place.timezone);
  const since = useField(whereabouts, 'checkedAt') ?? now;
  const action = useLocateAction(t.travel.checkNow);
  return (
    <Banner
      message={t.travel.unchecked(formatDay(dateIn(place.timezone, since)), time(since))}
      action={action}
      testID="position-unchecked"
    />
  );
}

function SwitchOffer({ place }: Pick<Props, 'place'>): ReactElement | null {
  const t = useStrings();
  const phoneZone = usePhoneZone();
  const action = useLocateAction(t.travel.useHere);
  if (isSameZone(useField(whereabouts, 'phoneZone') ?? '', phoneZone)) return null;
  return (
    <Banner
      tone="info"
      message={t.travel.zoneChanged(formatZoneName(phoneZone), isolate(place.name))}
      action={action}
      dismiss={{ label: t.travel.keepPlace, onPress: keepPlaceDespiteZone }}
      testID="zone-offer"
    />
  );
}

function Arrival({ place, before }: { place: Place; before: MethodChoice }): ReactElement {
  const t = useStrings();
  return (
    <Banner
      tone="info"
      message={t.travel.arrived(t.methods[place.method].name, t.methods[before.method].name)}
      action={{ label: t.travel.undo, onPress: () => chooseMethod(place, methodChoiceOf(before)) }}
      dismiss={{ label: t.ok, onPress: () => updatePlace(place.id, { before: undefined }) }}
      testID="method-changed"
    />
  );
}

/** Why these may not be the times that a traveller expects. */
export function PlaceNotices({ place, now }: Props): ReactElement {
  const isUnchecked = useIsPositionUnchecked();
  const isElsewhere = clocksDiffer(place.timezone, usePhoneZone(), now);
  const follows = place.source === 'gps';
  return (
    <>
      {place.before && <Arrival place={place} before={place.before} />}
      {follows && isUnchecked && <Unchecked place={place} now={now} />}
      {!follows && isElsewhere && <SwitchOffer place={place} />}
    </>
  );
}
