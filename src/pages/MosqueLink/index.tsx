import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Screen } from '../../components/connected/Screen';
import { UnloadedScreen } from '../../components/connected/UnloadedScreen';
import { Message } from '../../components/plain/Message';
import { useStrings } from '../../contexts/language';
import { useAlmanacAt } from '../../contexts/mosque';
import { useRecord, useSetting } from '../../contexts/records';
import { dateIn } from '../../services/core/basics/zones';
import { MAX_TABLE_DAYS, hasRoomFor } from '../../services/core/mosque/mosqueTable';
import { MAX_UNPACKED_KB, readFragment } from '../../services/mosque/link/linkFormat';
import { arrivalOf } from '../../services/mosque/link/receiveLink';
import type { Arrival } from '../../services/mosque/link/receiveLink';
import { tableProblemText } from '../../services/mosque/tableProblemText';
import { isListFull } from '../../services/places/savedPlaces';
import { MAX_PLACES, places } from '../../services/storage/records/places';
import { Preview } from './Preview';

function Refused({ reason }: { reason: string }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Screen title={t.mosqueLink.title}>
      <Message
        icon="alert-circle-outline"
        title={t.backup.unchanged}
        body={reason}
        actionLabel={t.back}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}

function AtSavedPlace({ arrival }: { arrival: Arrival }): ReactElement {
  const t = useStrings();
  const { place, mosque, isUpdate } = arrival;
  const before = useAlmanacAt(place);
  if (!before.value) return <UnloadedScreen title={t.mosqueLink.title} loaded={before} />;
  const kept = (isUpdate && before.value.calculation.table?.days) || {};
  return hasRoomFor(mosque.days, kept, dateIn(place.timezone, Date.now())) ? (
    <Preview arrival={arrival} before={before.value} />
  ) : (
    <Refused reason={t.tableProblem.noRoom(MAX_TABLE_DAYS)} />
  );
}

export function MosqueLinkPage({ fragment = '' }: { fragment?: string }): ReactElement {
  const t = useStrings();
  const clock24 = useSetting('clock24');
  // The GPS place may move on just as a link brings the app forward.
  const saved = useRecord(places);
  const read = useMemo(() => {
    const mosque = readFragment(fragment);
    return typeof mosque === 'string' ? mosque : arrivalOf(mosque, saved);
  }, [fragment, saved]);
  if (read === 'tooLarge')
    return <Refused reason={t.mosqueLink.tooLarge(MAX_TABLE_DAYS, MAX_UNPACKED_KB)} />;
  if (typeof read === 'string') return <Refused reason={t.mosqueLink.problems[read]} />;
  if ('fault' in read) return <Refused reason={tableProblemText(read.fault, clock24)} />;
  if (!read.isNewPlace) return <AtSavedPlace arrival={read} />;
  return isListFull() ? (
    <Refused reason={t.location.full(MAX_PLACES)} />
  ) : (
    <Preview arrival={read} />
  );
}
