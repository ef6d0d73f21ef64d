import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import type { Playback, PlaybackState } from '../../services/library/playback';
import { Banner } from '../plain/Banner';
import { Button } from '../plain/Button';

type Props = {
  state: PlaybackState<number>;
  playback: Playback<number>;
  /** Its label while nothing has been started. */
  label: string;
  onStart: () => void;
  testID: string;
};

export function PlayButton({ state, playback, label, onStart, testID }: Props): ReactElement {
  const t = useStrings();
  if (state.phase === 'playing' || state.phase === 'loading')
    return (
      <Button icon="pause" label={t.divineNames.pause} onPress={playback.pause} testID={testID} />
    );
  const isIdle = state.phase === 'idle';
  return (
    <Button
      icon="play"
      label={isIdle ? label : t.divineNames.play}
      onPress={isIdle ? onStart : playback.resume}
      testID={testID}
    />
  );
}

export function PlayFailure({ state }: Pick<Props, 'state'>): ReactElement | null {
  const t = useStrings();
  if (state.phase !== 'failed' && state.phase !== 'slow') return null;
  return <Banner message={t.divineNames.failed} testID="name-failed" />;
}
