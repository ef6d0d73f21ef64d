import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Asset } from '../content/files';
import { SECOND } from '../core/basics/calendarDay';
import { releaseSpeaker, takeSpeaker } from '../device/audio/speaker';
import { openTrack } from '../device/audio/track';
import type { Track } from '../device/audio/trackTypes';

const QUIET_BEFORE_LOADING = 2 * SECOND;
const QUIET_BEFORE_GIVING_UP = 15 * SECOND;

/** Asked afresh for each item, so a change of setting applies from the next one. */
export type Programme<Item> = {
  sourceOf(item: Item): Asset | undefined | Promise<Asset | undefined>;
  /** What plays next. Without it, one item plays. */
  after?(item: Item): Item | undefined;
};

/** `slow` and `failed` have stopped, and keep the item so that it can be tried again. */
export type PlaybackPhase = 'loading' | 'playing' | 'paused' | 'slow' | 'failed';
export type PlaybackState<Item> =
  { phase: 'idle'; item?: undefined } | { phase: PlaybackPhase; item: Item };

export type Playback<Item> = {
  store: StoreApi<PlaybackState<Item>>;
  play(item: Item, programme: Programme<Item>): void;
  pause(): void;
  /** Goes on after a pause, or tries again after a failure. */
  resume(): void;
  stop(): void;
};

type Loaded = { source: Asset; track: Track };

/** Plays recordings one after another, loading each while the one before it sounds. */
export function createPlayback<Item>(): Playback<Item> {
  const store = createStore<PlaybackState<Item>>(() => ({ phase: 'idle' }));
  let programme: Programme<Item>;
  let current: Loaded | undefined;
  let next: Loaded | undefined;
  let timers: ReturnType<typeof setTimeout>[] = [];
  /** Rises with each change of item, so that a source which arrives late is dropped. */
  let turn = 0;

  function enter(phase: PlaybackPhase): void {
    const { item, phase: before } = store.getState();
    if (before !== 'idle' && before !== phase) store.setState({ phase, item: item as Item });
  }

  function expectSound(isExpected: boolean): void {
    timers.forEach(clearTimeout);
    if (!isExpected) return;
    timers = [
      setTimeout(
        () => (current?.track.isHeld() ? pause() : enter('loading')),
        QUIET_BEFORE_LOADING,
      ),
      setTimeout(() => fail('slow'), QUIET_BEFORE_GIVING_UP),
    ];
  }

  function closeAll(): void {
    turn++;
    expectSound(false);
    releaseSpeaker(giveWay);
    [current, next].forEach((loaded) => loaded?.track.close());
    current = next = undefined;
  }

  function fail(phase: 'slow' | 'failed'): void {
    closeAll();
    enter(phase);
  }

  function stop(): void {
    closeAll();
    store.setState({ phase: 'idle', item: undefined });
  }

  function pause(): void {
    const { phase } = store.getState();
    if (phase !== 'playing' && phase !== 'loading') return;
    expectSound(false);
    current?.track.pause();
    enter('paused');
  }
  const giveWay = (): void => pause();

  const sourceOf = (item: Item): Promise<Asset | undefined> =>
    Promise.resolve(programme.sourceOf(item)).catch(() => undefined);

  function load(source: Asset): Loaded {
    let hasSounded = false;
    const track = openTrack(source, {
      onProgress() {
        if (track !== current?.track || store.getState().phase === 'paused') return;
        enter('playing');
        expectSound(true);
        if (!hasSounded) void loadAfter(playing());
        hasSounded = true;
      },
      onEnd(played) {
        if (track === current?.track) return played ? advance(playing()) : fail('failed');
        // It is tried again, and reported, when its turn comes.
        track.close();
        next = undefined;
      },
    });
    return { source, track };
  }
  const playing = (): Item => store.getState().item as Item;

  async function loadAfter(item: Item): Promise<void> {
    const [asked, following] = [turn, programme.after?.(item)];
    const source = following === undefined ? undefined : await sourceOf(following);
    if (asked === turn && source !== undefined) next = load(source);
  }

  function advance(item: Item): void {
    const following = programme.after?.(item);
    if (following === undefined) stop();
    else void start(following, 'playing');
  }

  async function start(item: Item, phase: PlaybackPhase): Promise<void> {
    const asked = ++turn;
    current?.track.close();
    current = undefined;
    takeSpeaker(giveWay);
    store.setState({ phase, item });
    expectSound(true);

    const source = await sourceOf(item);
    if (asked !== turn) return;
    if (source === undefined) return fail('failed');
    if (next?.source !== source) next?.track.close();
    current = next?.source === source ? next : load(source);
    next = undefined;
    if (store.getState().phase !== 'paused') current.track.play();
  }

  return {
    store,
    pause,
    stop,
    play(item, chosen) {
      programme = chosen;
      void start(item, 'loading');
    },
    resume() {
      const { phase } = store.getState();
      if (phase === 'idle' || phase === 'playing' || phase === 'loading') return;
      if (!current) return void start(playing(), 'loading');
      takeSpeaker(giveWay);
      enter('playing');
      expectSound(true);
      current.track.play();
    },
  };
}
