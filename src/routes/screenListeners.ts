import { coverLastTap } from '../contexts/lastTap';
import { preloadAfter } from './preload';

export function screenListeners({ route }: { route: { name: string } }): { focus(): void } {
  return {
    focus() {
      coverLastTap();
      preloadAfter(route.name);
    },
  };
}
