export function audioLibrary(players) {
  return {
    setAudioModeAsync: async () => {},
    createAudioPlayer(source) {
      const player = {
        source,
        isPlaying: false,
        play: () => (player.isPlaying = true),
        pause: () => (player.isPlaying = false),
        remove() {},
        addListener(_event, listener) {
          player.report = listener;
          return { remove() {} };
        },
      };
      players.push(player);
      return player;
    },
  };
}
