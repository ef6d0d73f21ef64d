import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Text } from '../../components/plain/Text';
import { useStrings } from '../../contexts/language';
import { announce } from '../../services/device/screen/announce';
import type { Strings } from '../../services/i18n/catalogue';
import type { CompassState } from '../../services/qibla/followQibla';
import type { CompassStore } from './useCompass';

/** A screen reader waits for the phone to settle, or it would recite every step of a turn. */
const SETTLE_TIME = 600;

function adviceFor({ status, needle }: CompassState, { qibla }: Strings): string {
  if (!needle) return status === 'starting' ? qibla.starting : qibla.northUp;
  if (needle.advice === 0) return qibla.facing;
  return needle.advice < 0 ? qibla.turnLeft(-needle.advice) : qibla.turnRight(needle.advice);
}

export function Advice({ compass }: { compass: CompassStore }): ReactElement {
  const t = useStrings();
  const advice = useStore(compass, (state) => adviceFor(state, t));
  const isLive = useStore(compass, ({ status }) => status === 'live');

  useEffect(() => {
    if (!isLive) return;
    const timer = setTimeout(() => announce(advice), SETTLE_TIME);
    return () => clearTimeout(timer);
  }, [advice, isLive]);

  return (
    <Text variant="title" color="onNight" testID="qibla-advice">
      {advice}
    </Text>
  );
}
