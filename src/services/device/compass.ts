import CompassHeading from 'react-native-compass-heading';
import { Platform } from 'react-native';
import type { Compass } from './compassTypes';

type Library = {
  start(
    threshold: number,
    on: (data: { heading: number; accuracy: number }) => void,
  ): Promise<void>;
  stop(): Promise<void>;
  /** Android only. */
  hasCompass(): Promise<boolean>;
};

const library: Library = CompassHeading;
const isAndroid = Platform.OS === 'android';

// Android measures from the last heading of an earlier visit, so with any threshold a phone that
// lies still would never report.
const THRESHOLD = isAndroid ? 0 : 1;

export const compass: Compass = {
  watch(listener) {
    let isWatching = true;
    const start = async (): Promise<void> => {
      if (isAndroid && !(await library.hasCompass())) throw new Error('No compass');
      if (!isWatching) return;
      await library.start(THRESHOLD, ({ heading, accuracy }) => {
        // Android's accuracy is a constant.
        if (isAndroid) listener({ magnetic: heading });
        else listener(accuracy < 0 ? { problem: 'invalid' } : { magnetic: heading, accuracy });
      });
    };
    start().catch(() => isWatching && listener({ problem: 'absent' }));
    return () => {
      isWatching = false;
      void library.stop();
    };
  },
};
