import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { onRing } from '../services/alarms/onRing';
import { onVisibilityChange } from '../services/device/screen/appVisibility';
import { createPlayback } from '../services/library/playback';
import type { Playback, PlaybackState } from '../services/library/playback';

/** A page's player. Leaving the page stops it, and an alarm pauses it. */
export function usePlayback<Item>(): [PlaybackState<Item>, Playback<Item>] {
  const navigation = useNavigation();
  const [playback] = useState(createPlayback<Item>);

  useEffect(() => {
    const stops = [
      playback.stop,
      navigation.addListener('blur', playback.stop),
      onVisibilityChange((visible) => visible || playback.hide()),
      onRing(playback.giveWay),
    ];
    return () => stops.forEach((stop) => stop());
  }, [playback, navigation]);

  return [useStore(playback.store), playback];
}
