// One native player serves a whole programme. The lock screen's controls belong to a player, and
// Android may not start their service again from the background.
import {
  clearPreloadedSource,
  createAudioPlayer,
  preload,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import type { AudioMode, AudioPlayer, AudioStatus } from 'expo-audio';
import { DeviceEventEmitter } from 'react-native';
import type { Asset } from '../../content/files';
import type { OpenPlayer } from './playerTypes';

/** Raised by Headphones.kt. An iPhone pauses by itself. */
const UNPLUGGED = 'headphonesUnplugged';
const IN_VIEW: Partial<AudioMode> = { playsInSilentMode: true };
const IN_POCKET: Partial<AudioMode> = {
  ...IN_VIEW,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};
/** Left to itself, iOS takes a recording that has not loaded yet for a live stream. */
const CONTROLS = { showSeekForward: false, showSeekBackward: false, isLiveStream: false };

const ignore = (): void => {};

/** The audio session is the app's, so one player's closing must end before the next one begins. */
let turns: Promise<unknown> = Promise.resolve();

export const openPlayer: OpenPlayer = (options) => {
  const { loop = false, inPocket = false, onProgress, onHeld, onUnplugged, onEnd } = options;
  let isOpen = true;
  let native: AudioPlayer | undefined;
  let isWanted = false;
  let hasReported = false;
  let dropPrepared = ignore;
  let prepared: Asset | undefined;
  /** What was fetched ahead may have met a fault that has passed, so it gets a second try. */
  let retry: Asset | undefined;
  const listeners: { remove(): void }[] = [
    DeviceEventEmitter.addListener(UNPLUGGED, () => onUnplugged?.()),
  ];

  function inTurn(step: () => unknown): void {
    turns = turns.then(() => isOpen && step()).catch(() => isOpen && onEnd(false));
  }

  function play(): void {
    isWanted = true;
    try {
      native?.play();
    } catch {
      // iOS refuses the speaker during a call.
      held();
    }
  }

  function held(): void {
    isWanted = false;
    onHeld?.();
  }

  function tryAgain(player: AudioPlayer, source: Asset): void {
    retry = undefined;
    player.replace(source);
    if (isWanted) play();
  }

  // A status can be older than our last call, so the player itself is asked how things stand.
  function follow(player: AudioPlayer, { didJustFinish, error }: AudioStatus): void {
    if (error) return retry === undefined ? onEnd(false) : tryAgain(player, retry);
    if (didJustFinish) return hasReported ? onEnd(true) : undefined;
    hasReported = true;
    if (player.playing) {
      // Android's own Play takes no audio focus, and the next call would not pause it.
      if (!isWanted) play();
      retry = undefined;
      onProgress?.();
    } else if (isWanted && player.paused && player.isLoaded && !player.isBuffering) held();
  }

  function create(source: Asset): AudioPlayer {
    // Otherwise iOS ends the session 100 ms after a recording, under a next one that is slow.
    const player = createAudioPlayer(source, { keepAudioSessionActive: true });
    player.loop = loop;
    listeners.push(
      player.addListener('playbackStatusUpdate', (status) => isOpen && follow(player, status)),
    );
    return player;
  }

  inTurn(async () => {
    await setAudioModeAsync(inPocket ? IN_POCKET : IN_VIEW);
    await setIsAudioActiveAsync(true).catch(ignore);
  });

  return {
    start: (source, shown) =>
      inTurn(() => {
        hasReported = false;
        retry = source === prepared ? source : undefined;
        if (native) {
          // Otherwise iOS plays the new one once it has loaded, even after a pause.
          if (native.playing) native.pause();
          native.replace(source);
          if (shown) native.updateLockScreenMetadata(shown);
        } else {
          native = create(source);
          if (shown) native.setActiveForLockScreen(true, shown, CONTROLS);
        }
        dropPrepared();
        play();
      }),
    prepare(source) {
      if (!/^https?:/.test(String(source))) return;
      dropPrepared();
      prepared = source;
      const fetched = preload(source).catch(ignore);
      // Android keeps the bytes until told otherwise, even those that arrive too late.
      dropPrepared = () => {
        dropPrepared = ignore;
        fetched.then(() => clearPreloadedSource(source)).catch(ignore);
      };
    },
    pause: () =>
      inTurn(() => {
        isWanted = false;
        native?.pause();
      }),
    resume: () => inTurn(play),
    close(closing) {
      if (!isOpen) return;
      isOpen = false;
      listeners.forEach((listener) => listener.remove());
      dropPrepared();
      native?.pause();
      native?.clearLockScreenControls();
      native?.remove();
      // Otherwise its decoder lives until it is collected.
      native?.release();
      if (closing?.leavesSilence) return;
      turns = turns.then(() => setIsAudioActiveAsync(false)).catch(ignore);
    },
  };
};
