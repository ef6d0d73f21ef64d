import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Asset } from '../content/files';
import { SECOND } from '../core/basics/calendarDay';
import { openPlayer } from '../device/audio/player';
import type { NowPlaying, Player } from '../device/audio/playerTypes';
import { releaseSpeaker, takeSpeaker } from '../device/audio/speaker';

const QUIET_BEFORE_LOADING = 2 * SECOND;
const QUIET_BEFORE_GIVING_UP = 15 * SECOND;

/** Asked afresh for each item, so a change of setting applies from the next one. */
export type Programme<Item> = {
  sourceOf(item: Item): Asset | undefined | Promise<Asset | undefined>;
  /** What plays next. Without it, one item plays. */
  after?(item: Item): Item | undefined;
  /** For the system's controls. With it, the programme goes on when the app is hidden. */
  describe?(item: Item): NowPlaying;
};

/** `slow` and `failed` have stopped, and keep the item so that it can be tried again. */
export type PlaybackPhase = 'loading' | 'playing' | 'paused' | 'slow' | 'failed';
export type PlaybackState<Item> =
  { phase: 'idle'; item?: undefined } | { phase: PlaybackPhase; item: Item };

export type Playback<Item> = {
  store: StoreApi<PlaybackState<Item>>;
  play(item: Item, programme: Programme<Item>): void;
  pause(): void;
  /**
   * A pause that the system cannot undo, as it does its own once a call or another sound has ended.
   * `resume` then begins the item again.
   */
  giveWay(): void;
  /** The app has been hidden. */
  hide(): void;
  /** Goes on after a pause, or tries again after a failure. */
  resume(): void;
  stop(): void;
};

/** Plays recordings one after another, fetching each while the one before it sounds. */
export function createPlayback<Item>(): Playback<Item> {
  const store = createStore<PlaybackState<Item>>(() => ({ phase: 'idle' }));
  let programme: Programme<Item> | undefined;
  let player: Player | undefined;
  /** How far the player has come with the item. Until it is given, its reports are of the last. */
  let stage: 'sought' | 'given' | 'sounded' = 'sought';
  /** Paused by us, and not by the system. */
  let isHalted = false;
  let timers: ReturnType<typeof setTimeout>[] = [];
  /** Rises with each change of item, so that a source which arrives late is dropped. */
  let turn = 0;

  const playing = (): Item => store.getState().item as Item;
  const isUnderWay = (): boolean => ['playing', 'loading'].includes(store.getState().phase);

  function enter(phase: PlaybackPhase): void {
    const { phase: before } = store.getState();
    if (before !== 'idle' && before !== phase) store.setState({ phase, item: playing() });
  }

  function expectSound(isExpected: boolean): void {
    timers.forEach(clearTimeout);
    if (!isExpected) return;
    timers = [
      setTimeout(() => enter('loading'), QUIET_BEFORE_LOADING),
      setTimeout(() => closeIn('slow'), QUIET_BEFORE_GIVING_UP),
    ];
  }

  function close(options?: { leavesSilence: boolean }): void {
    turn++;
    stage = 'sought';
    expectSound(false);
    releaseSpeaker(giveWay);
    player?.close(options);
    player = undefined;
  }

  function closeIn(phase: 'paused' | 'slow' | 'failed'): void {
    // Otherwise the music that it interrupted would start up over the azan.
    close({ leavesSilence: true });
    enter(phase);
  }
  const giveWay = (): void => closeIn('paused');

  function stop(): void {
    close();
    store.setState({ phase: 'idle', item: undefined });
  }

  function showPaused(): void {
    expectSound(false);
    enter('paused');
  }

  function pause(): void {
    if (!isUnderWay()) return;
    // The player still holds the last item, which the system's Play would repeat.
    if (stage === 'sought') return giveWay();
    isHalted = true;
    player?.pause();
    showPaused();
  }

  const sourceOf = (item: Item): Promise<Asset | undefined> =>
    Promise.resolve(programme?.sourceOf(item)).catch(() => undefined);

  const open = (): Player =>
    openPlayer({
      inPocket: programme?.describe !== undefined,
      onProgress() {
        if (stage === 'sought') return;
        if (stage === 'given') void prepareAfter(playing());
        stage = 'sounded';
        isHalted = false;
        enter('playing');
        expectSound(true);
      },
      onHeld: () => stage !== 'sought' && showPaused(),
      // Held for a call, it would come back through the loudspeaker.
      onUnplugged: () => (isUnderWay() ? pause() : isHalted || giveWay()),
      onEnd(played) {
        if (!played) closeIn('failed');
        else if (stage !== 'sought') advance();
      },
    });

  async function prepareAfter(item: Item): Promise<void> {
    const [asked, following] = [turn, programme?.after?.(item)];
    const source = following === undefined ? undefined : await sourceOf(following);
    if (asked === turn && source !== undefined) player?.prepare(source);
  }

  function advance(): void {
    const following = programme?.after?.(playing());
    if (following === undefined) return stop();
    if (!isHalted) return void start(following, 'playing');
    // The end came just behind a pause.
    giveWay();
    store.setState({ phase: 'paused', item: following });
  }

  async function start(item: Item, phase: PlaybackPhase): Promise<void> {
    const asked = ++turn;
    [stage, isHalted] = ['sought', false];
    takeSpeaker(giveWay);
    store.setState({ phase, item });
    expectSound(true);

    const source = await sourceOf(item);
    if (asked !== turn) return;
    if (source === undefined) return closeIn('failed');
    stage = 'given';
    (player ??= open()).start(source, programme?.describe?.(item));
  }

  return {
    store,
    pause,
    giveWay,
    stop,
    hide() {
      if (player && !programme?.describe) giveWay();
    },
    play(item, chosen) {
      programme = chosen;
      void start(item, 'loading');
    },
    resume() {
      if (store.getState().phase === 'idle' || isUnderWay()) return;
      if (!player) return void start(playing(), 'loading');
      isHalted = false;
      enter('playing');
      expectSound(true);
      player.resume();
    },
  };
}
