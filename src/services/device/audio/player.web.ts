import type { Asset } from '../../content/files';
import type { NowPlaying, OpenPlayer } from './playerTypes';

type Loaded = { source: Asset; audio: HTMLAudioElement };

const load = (source: Asset): Loaded => ({ source, audio: new Audio(String(source)) });

function unload(loaded: Loaded | undefined): void {
  loaded?.audio.pause();
  // Ends its download.
  loaded?.audio.removeAttribute('src');
  loaded?.audio.load();
}

/** Null takes the system's controls away. */
function showControls(controls: (NowPlaying & Record<'play' | 'pause', () => void>) | null): void {
  // Android's WebView has none.
  if (!('mediaSession' in navigator)) return;
  const { mediaSession } = navigator;
  mediaSession.metadata = controls && new MediaMetadata(controls);
  mediaSession.setActionHandler('play', controls?.play ?? null);
  mediaSession.setActionHandler('pause', controls?.pause ?? null);
}

export const openPlayer: OpenPlayer = ({ loop = false, inPocket, onProgress, onHeld, onEnd }) => {
  let current: Loaded | undefined;
  let next: Loaded | undefined;

  function play(): void {
    const playing = current;
    playing?.audio.play().catch(({ name }: Error) => {
      // Pausing before it has begun also rejects, and is no failure.
      if (name !== 'AbortError' && playing === current) onEnd(false);
    });
  }
  const pause = (): void => current?.audio.pause();

  function follow({ audio }: Loaded): void {
    const whileCurrent = (report: () => unknown) => () => audio === current?.audio && report();
    audio.loop = loop;
    audio.onended = whileCurrent(() => onEnd(true));
    audio.onerror = whileCurrent(() => onEnd(false));
    audio.onplaying = audio.ontimeupdate = whileCurrent(() => audio.paused || onProgress?.());
    audio.onpause = whileCurrent(() => audio.paused && !audio.ended && onHeld?.());
  }

  return {
    start(source, shown) {
      unload(current);
      // One that failed while it waited is tried again.
      const prepared = next?.source === source && !next.audio.error ? next : undefined;
      if (!prepared) unload(next);
      [current, next] = [prepared ?? load(source), undefined];
      follow(current);
      if (shown) showControls({ ...shown, play, pause });
      play();
    },
    prepare(source) {
      unload(next);
      next = load(source);
    },
    pause,
    resume: play,
    close() {
      [current, next].forEach(unload);
      current = next = undefined;
      if (inPocket) showControls(null);
    },
  };
};
