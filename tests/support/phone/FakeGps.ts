const DENIED = 1;
const UNAVAILABLE = 2;

export class FakeGps {
  permission = 'unasked';
  promptAnswer = 'granted';
  prompts = 0;
  point = { lat: 31.56571, lon: 74.31423 };
  /** 'any', 'high-accuracy' or 'never'. */
  answers = 'any';

  /** How long the user takes over the prompt, and the age of the only fix to be had. */
  promptTime = 0;
  fixAge = 0;

  /** iOS is inactive behind its prompt, and Android's request waits for the answer. */
  async prompt() {
    if (this.permission === 'unasked' && this.promptTime > 0) {
      const { AppState } = require('react-native');
      AppState.currentState = 'inactive';
      await new Promise((resolve) => setTimeout(resolve, this.promptTime));
      AppState.currentState = 'active';
    }
    if (this.permission === 'unasked')
      [this.permission, this.prompts] = [this.promptAnswer, this.prompts + 1];
  }

  library() {
    let configuration = {};
    return {
      setRNConfiguration: (value) => (configuration = value),
      // It calls back only when the permission changes.
      requestAuthorization: async (succeed, fail) => {
        if (this.permission !== 'unasked') return;
        await this.prompt();
        (this.permission === 'granted' ? succeed : fail)();
      },
      getCurrentPosition: (succeed, fail, { enableHighAccuracy, maximumAge }) => {
        if (!configuration.skipPermissionRequests) this.prompt();
        if (this.permission !== 'granted') return fail({ code: DENIED });
        if (this.answers === 'never' || this.fixAge > maximumAge) return;
        if (this.answers === 'high-accuracy' && !enableHighAccuracy)
          return fail({ code: UNAVAILABLE });
        succeed({ coords: { latitude: this.point.lat, longitude: this.point.lon } });
      },
    };
  }
}
