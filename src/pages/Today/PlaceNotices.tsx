import type { ReactElement } from 'react';
import { SideQuestion } from '../../components/connected/SideChoices';
import { Banner } from '../../components/plain/Banner';
import { useGpsOrLocationPage, useIsPositionUnchecked } from '../../contexts/gps';
import { useStrings } from '../../contexts/language';
import { useField } from '../../contexts/records';
import { useSideText } from '../../contexts/sides';
import { usePhoneZone, useTimeFormat } from '../../contexts/timeFormat';
import type { Instant } from '../../services/core/basics/calendarDay';
import { clocksDiffer, dateIn, isSameZone } from '../../services/core/basics/zones';
import { defaultsFor } from '../../services/core/times/defaultsFor';
import type { MethodChoice } from '../../services/core/times/methods';
import { formatDay, formatZoneName, isolate } from '../../services/i18n/format';
import { methodChoiceOf } from '../../services/places/newPlace';
import { chooseMethod } from '../../services/places/placeMethod';
import { placeName } from '../../services/places/placeTitle';
import { keepPlaceDespiteZone, updatePlace } from '../../services/places/savedPlaces';
import { awaitsOffer } from '../../services/places/timetableOffer';
import type { Place } from '../../services/storage/records/places';
import { whereabouts } from '../../services/storage/records/whereabouts';

type Props = { place: Place };

function useLocateAction(label: string): { label: string; onPress(): void } {
  const t = useStrings();
  const gps = useGpsOrLocationPage();
  return { label: gps.isLocating ? t.location.locating : label, onPress: gps.locate };
}

/** No question, since only a position can answer it. */
export function useUncheckedPosition(place: Place, now: Instant): ReactElement | null {
  const t = useStrings();
  const { time } = useTimeFormat(place.timezone);
  const since = useField(whereabouts, 'checkedAt') ?? now;
  const action = useLocateAction(t.travel.checkNow);
  if (!useIsPositionUnchecked() || place.source !== 'gps') return null;
  return (
    <Banner
      message={t.travel.unchecked(formatDay(dateIn(place.timezone, since)), time(since))}
      action={action}
      testID="position-unchecked"
    />
  );
}

function SwitchOffer({ place }: Props): ReactElement {
  const t = useStrings();
  const phoneZone = usePhoneZone();
  const action = useLocateAction(t.travel.useHere);
  return (
    <Banner
      tone="info"
      message={t.travel.zoneChanged(formatZoneName(phoneZone), isolate(placeName(place)))}
      action={action}
      dismiss={{ label: t.travel.keepPlace, onPress: keepPlaceDespiteZone }}
      testID="zone-offer"
    />
  );
}

function SideNews({ place }: Props): ReactElement {
  const t = useStrings();
  return (
    <Banner
      tone="info"
      title={t.travel.foundIn}
      message={useSideText()(place).line}
      action={{ label: t.ok, onPress: () => updatePlace(place.id, { isSideNews: undefined }) }}
      testID="side-news"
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

function CarriedMethod({ place }: Props): ReactElement {
  const t = useStrings();
  const { method } = defaultsFor(place);
  return (
    <Banner
      tone="info"
      message={t.travel.carried(t.methods[place.method].name, t.methods[method].name)}
      action={{
        label: t.method.offerAccept,
        onPress: () => chooseMethod(place, methodChoiceOf({ method })),
      }}
      dismiss={{
        label: t.method.offerDecline,
        onPress: () => updatePlace(place.id, { hasCarriedMethod: undefined }),
      }}
      testID="method-carried"
    />
  );
}

/** While it is open, the times may be those of the wrong place. */
export function usePlaceDoubt(place: Place, now: Instant): ReactElement | null {
  const phoneZone = usePhoneZone();
  const isZoneKnown = isSameZone(useField(whereabouts, 'phoneZone') ?? '', phoneZone);
  if (place.otherSides) return <SideQuestion place={place} />;
  const hasMoved = !isZoneKnown && clocksDiffer(place.timezone, phoneZone, now);
  return place.source !== 'gps' && hasMoved ? <SwitchOffer place={place} /> : null;
}

/** What a journey has changed, or has left as it was. */
export function placeNews(place: Place): ReactElement | null {
  if (place.isSideNews) return <SideNews place={place} />;
  if (place.before) return <Arrival place={place} before={place.before} />;
  const isCarried = place.hasCarriedMethod && defaultsFor(place).method !== place.method;
  return isCarried && !awaitsOffer(place) ? <CarriedMethod place={place} /> : null;
}
