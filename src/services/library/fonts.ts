import { createStore } from 'zustand/vanilla';
import { requireContent } from '../content/loadContent';
import { installFont } from '../device/screen/installFont';
import { FONTS } from './fontFiles';
import type { Face } from './fontFiles';

export const fontStates = createStore<Partial<Record<Face, 'ready' | 'failed'>>>(() => ({}));

const loads = new Map<Face, Promise<void>>();

/** Never rejects. After a failure the system's font stands in, and the next call tries again. */
export function loadFont(face: Face): Promise<void> {
  const { family, file } = FONTS[face];
  const load =
    loads.get(face) ??
    requireContent(file)
      .then((asset) => installFont(family, asset))
      .then(
        () => fontStates.setState({ [face]: 'ready' }),
        () => {
          loads.delete(face);
          fontStates.setState({ [face]: 'failed' });
        },
      );
  loads.set(face, load);
  return load;
}
