// A player sounds only when a test says so: `sound()`, then `finish()` or `fail()`.
export function audioLibrary(players) {
  return {
    setAudioModeAsync: async () => {},
    createAudioPlayer(source) {
      const player = {
        source,
        isPlaying: false,
        isReleased: false,
        report() {},
        play: () => (player.isPlaying = true),
        pause: () => (player.isPlaying = false),
        remove() {},
        release: () => (player.isReleased = true),
        addListener(_event, listener) {
          player.report = listener;
          return { remove: () => (player.report = () => {}) };
        },
        sound: () => player.report({ playing: true }),
        finish() {
          player.isPlaying = false;
          player.report({ didJustFinish: true });
        },
        fail() {
          player.isPlaying = false;
          player.report({ error: 'Source error' });
        },
        /** As for a phone call. */
        hold: () => Object.assign(player, { isPlaying: false, isLoaded: true, playing: false }),
      };
      players.push(player);
      return player;
    },
  };
}
