import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { AudibleSound } from '../../services/core/alarms/sounds';
import { playSound } from '../../services/device/audio/playSound';
import { onVisibilityChange } from '../../services/device/screen/appVisibility';

type State = { playing?: AudibleSound; failed?: boolean };

/** Plays one sound at a time, and stops on leaving the page or the app. */
export function usePreview(): State & { toggle(sound: AudibleSound): void } {
  const navigation = useNavigation();
  const [state, setState] = useState<State>({});
  const { playing } = state;

  useEffect(() => {
    if (!playing) return;
    const stops = [
      playSound(playing, (played) => setState({ failed: !played })),
      navigation.addListener('blur', () => setState({})),
      onVisibilityChange(() => setState({})),
    ];
    return () => stops.forEach((stop) => stop());
  }, [playing, navigation]);

  return { ...state, toggle: (sound) => setState(sound === playing ? {} : { playing: sound }) };
}
