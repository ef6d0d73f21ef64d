/** Records each vibration and each sound that the page starts. */
export const watchOutput = ({ page }) =>
  page.addInitScript(() => {
    Object.assign(window, { vibrations: [], sounds: [] });
    navigator.vibrate = (pattern) => window.vibrations.push(pattern.length);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.sounds.push(this);
      return play.call(this);
    };
  });

export const secondsHeard = (page) => page.evaluate(() => window.sounds.at(-1)?.currentTime ?? 0);
export const isSilent = (page) => page.evaluate(() => window.sounds.every(({ paused }) => paused));
