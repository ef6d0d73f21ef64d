import { createStore } from 'zustand/vanilla';
import { cached } from '../content/cached';
import { requireContent } from '../content/loadContent';
import { installFont } from '../device/screen/installFont';
import { FONTS } from './fontFiles';
import type { Face } from './fontFiles';

export const fontStates = createStore<Partial<Record<Face, 'ready' | 'failed'>>>(() => ({}));

const install = cached(async (face: Face) => {
  const { family, file } = FONTS[face];
  await installFont(family, await requireContent(file));
});

/** Never rejects. After a failure the system's font stands in, and the next call tries again. */
export function loadFont(face: Face): Promise<void> {
  return install(face).then(
    () => fontStates.setState({ [face]: 'ready' }),
    () => fontStates.setState({ [face]: 'failed' }),
  );
}
