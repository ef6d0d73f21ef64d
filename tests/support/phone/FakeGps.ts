const DENIED = 1;
const UNAVAILABLE = 2;

export class FakeGps {
  permission = 'unasked';
  promptAnswer = 'granted';
  prompts = 0;
  point = { lat: 31.56571, lon: 74.31423 };
  /** 'any', 'high-accuracy' or 'never'. */
  answers = 'any';

  prompt() {
    if (this.permission === 'unasked')
      [this.permission, this.prompts] = [this.promptAnswer, this.prompts + 1];
  }

  library() {
    let configuration = {};
    return {
      setRNConfiguration: (value) => (configuration = value),
      getCurrentPosition: (succeed, fail, { enableHighAccuracy }) => {
        if (!configuration.skipPermissionRequests) this.prompt();
        if (this.permission !== 'granted') return fail({ code: DENIED });
        if (this.answers === 'never') return;
        if (this.answers === 'high-accuracy' && !enableHighAccuracy)
          return fail({ code: UNAVAILABLE });
        succeed({ coords: { latitude: this.point.lat, longitude: this.point.lon } });
      },
    };
  }
}
