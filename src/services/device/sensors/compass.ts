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
    let last: number | undefined;
    const start = async (): Promise<void> => {
      if (isAndroid && !(await library.hasCompass())) throw new Error('No compass');
      if (!isWatching) return;
      await library.start(THRESHOLD, ({ heading, accuracy }) => {
        if (!isAndroid)
          return listener(accuracy < 0 ? { problem: 'invalid' } : { magnetic: heading, accuracy });
        // Android repeats a whole degree a hundred times a second, and its accuracy is a constant.
        if (heading !== last) listener({ magnetic: heading });
        last = heading;
      });
    };
    start().catch(() => isWatching && listener({ problem: 'absent' }));
    return () => {
      isWatching = false;
      void library.stop();
    };
  },
};
