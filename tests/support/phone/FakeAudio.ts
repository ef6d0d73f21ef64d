// Stands in for expo-audio and the system behind it, after the library's Kotlin and Swift.
// A recording sounds only when a test says so: `sound()`, then `finish()` or `fail()`.
import { readFileSync } from 'node:fs';

const mentions = (path, word) => readFileSync(path, 'utf8').includes(word);
const KOTLIN = 'android/app/src/main/java/org/ramadanprayertime/app';

class Player {
  /** Meant to play: it may still be loading. */
  isPlaying = false;
  isReleased = false;
  isLoaded = false;
  listeners = new Set();

  constructor(system, source, { keepAudioSessionActive } = {}) {
    Object.assign(this, { system, source, keepAudioSessionActive });
  }

  get playing() {
    return this.isPlaying && this.isLoaded && !this.hasEnded && this.system.isSpeakerOn();
  }
  get paused() {
    return this.system.isAndroid ? !this.playing : !this.isPlaying;
  }
  get isBuffering() {
    return !this.isLoaded;
  }

  /** A status is of the moment it was sent, and arrives later. */
  report(fields) {
    const status = { playing: this.playing, isBuffering: this.isBuffering, ...fields };
    setImmediate(() => [...this.listeners].forEach((listener) => listener(status)));
  }

  /** What the system does to it, past the library's JavaScript. */
  set(isPlaying) {
    this.isPlaying = isPlaying;
    this.report();
  }

  use() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.use();
    if (this.system.admits()) this.set(true);
  }

  /** It does not clear `resumes`. */
  pause() {
    this.use();
    this.set(false);
    this.system.rest(this);
  }

  replace(source) {
    this.use();
    this.playsOnceLoaded = this.playing && !this.system.isAndroid;
    Object.assign(this, { source, isLoaded: false, hasEnded: false });
    this.report();
  }

  setActiveForLockScreen(_isActive, shown) {
    this.system.showControls(this, shown);
  }
  updateLockScreenMetadata(shown) {
    if (this.system.controlled === this) this.system.shown = shown;
  }
  clearLockScreenControls() {
    if (this.system.controlled === this) this.system.hideControls();
  }

  remove() {}
  release() {
    this.clearLockScreenControls();
    Object.assign(this, { isReleased: true, isPlaying: false });
  }

  sound() {
    this.isLoaded = true;
    this.isPlaying ||= this.playsOnceLoaded ?? false;
    this.playsOnceLoaded = false;
    if (this.playing) this.system.heard.push(this.source);
    this.report();
  }

  finish() {
    if (!this.isLoaded) this.sound();
    this.hasEnded = true;
    // An iPhone's clock reports the stop first. ExoPlayer stays ready to play.
    if (!this.system.isAndroid) this.set(false);
    this.report({ didJustFinish: true });
    this.system.hasFocus = false;
    this.system.rest(this);
  }

  fail() {
    this.isPlaying = false;
    this.report({ error: 'Source error' });
  }
}

export class FakeAudio {
  mode = {};
  isEnabled = true;
  isSessionOn = false;
  /** Each source, as it begins to sound. */
  heard = [];
  preloaded = new Set();
  headsetHandlers = 0;
  /** An iPhone then starts whichever app was interrupted. */
  hasInvitedOthers = false;

  constructor(phone) {
    Object.assign(this, { phone, isAndroid: phone.isAndroid });
  }

  get open() {
    return this.phone.players.filter(({ isReleased }) => !isReleased);
  }

  get isSounding() {
    return this.open.some(({ playing }) => playing);
  }

  library() {
    return {
      setAudioModeAsync: async (mode) => void (this.mode = mode),
      setIsAudioActiveAsync: async (isActive) => {
        await null;
        if (this.isInCall && !this.isAndroid) throw new Error('Session activation failed');
        this.isEnabled = this.isSessionOn = isActive;
        this.hasInvitedOthers = !isActive;
        if (isActive) return;
        this.hasFocus = false;
        this.open.forEach((player) => player.playing && player.set(false));
      },
      preload: async (source) => void this.preloaded.add(source),
      clearPreloadedSource: async (source) => void this.preloaded.delete(source),
      createAudioPlayer: (source, options) => {
        this.phone.players.push(new Player(this, source, options));
        return this.phone.players.at(-1);
      },
    };
  }

  admits() {
    if (this.isAndroid) return (this.hasFocus = this.isEnabled);
    if (this.isInCall) throw new Error('Session activation failed');
    return (this.isSessionOn = true);
  }

  isSpeakerOn() {
    if (!this.isHidden) return this.isAndroid || this.isSessionOn;
    // Android in truth allows about three minutes without the controls' service.
    if (this.isAndroid) return this.controlled !== undefined;
    return this.isSessionOn && mentions('ios/RamadanPrayerTime/Info.plist', '<string>audio<');
  }

  /** iOS ends the session 100 ms after a pause or an end, unless something sounds by then. */
  rest({ keepAudioSessionActive }) {
    if (this.isAndroid || keepAudioSessionActive) return;
    setTimeout(() => this.isSounding || (this.isSessionOn = false), 100);
  }

  showControls(player, shown) {
    const mayShow = this.isAndroid
      ? !this.isHidden &&
        mentions('android/app/src/main/AndroidManifest.xml', 'AudioControlsService')
      : this.mode.interruptionMode === 'doNotMix';
    if (!mayShow) return this.hideControls();
    Object.assign(this, { controlled: player, shown });
    this.headsetHandlers++;
  }

  hideControls() {
    this.controlled = this.shown = undefined;
    if (this.isAndroid || mentions('ios/RamadanPrayerTime/AppDelegate.swift', 'removeTarget(nil)'))
      this.headsetHandlers = 0;
  }

  interrupt() {
    for (const player of this.open.filter(({ playing }) => playing)) {
      player.resumes = true;
      player.set(false);
    }
  }

  restore() {
    for (const player of this.open.filter(({ resumes }) => resumes)) {
      player.resumes = false;
      this.isSessionOn = this.hasFocus = true;
      player.set(true);
    }
  }

  setHidden(isHidden) {
    if (!this.mode.shouldPlayInBackground) this[isHidden ? 'interrupt' : 'restore']();
    this.isHidden = isHidden;
  }

  /** A call, or on Android any notice's sound. Android tells only an app that holds the focus. */
  beginCall() {
    this.isInCall = true;
    if (!this.isAndroid || this.hasFocus) this.interrupt();
  }

  endCall() {
    this.isInCall = false;
    this.restore();
  }

  unplug() {
    if (!this.isAndroid) return this.open.forEach((player) => player.set(false));
    if (!mentions(`${KOTLIN}/MainApplication.kt`, 'Headphones.watch(this)')) return;
    const [, event] = /EVENT = "(\w+)"/.exec(readFileSync(`${KOTLIN}/Headphones.kt`, 'utf8'));
    require('react-native').DeviceEventEmitter.emit(event);
  }

  /** The lock screen's button, or a headset's. Neither takes Android's audio focus. */
  toggle() {
    this.hasFocus = false;
    for (let count = 0; count < this.headsetHandlers; count++)
      this.controlled?.set(!this.controlled.isPlaying);
  }

  /** The process has died. */
  end() {
    this.open.forEach((player) => player.release());
    this.preloaded.clear();
    Object.assign(this, { mode: {}, isEnabled: true, isHidden: false, headsetHandlers: 0 });
  }
}
