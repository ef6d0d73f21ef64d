import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/plain/Banner';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { ROUGH_ACCURACY } from '../../services/core/qibla/compassNeedle';
import { compass as sensor } from '../../services/device/sensors/compass';
import type { CompassStore } from './useCompass';

/** Why there is no needle, or how far to trust it. */
export function CompassNotes({ compass }: { compass: CompassStore }): ReactElement | null {
  const t = useStrings();
  const status = useStore(compass, (state) => state.status);
  const accuracy = useStore(compass, (state) => state.accuracy);

  if (accuracy === 'rough')
    return <Banner message={t.qibla.rough(ROUGH_ACCURACY)} testID="compass-rough" />;
  if (accuracy === 'unknown') return <Note testID="compass-hint">{t.qibla.calibrate}</Note>;
  if (status === 'live' || status === 'starting') return null;

  const { askPermission } = sensor;
  const allow = askPermission && {
    label: t.qibla.allowCompass,
    // A refusal leaves this banner standing.
    onPress: () => void askPermission().catch(() => undefined),
  };
  return (
    <Banner
      tone="info"
      message={t.qibla.noNeedle[status]}
      action={status === 'silent' ? allow : undefined}
      testID="no-compass"
    />
  );
}
