const NEVER = new Promise(() => {});

/** Lets the app's process die at any call to the system: just before it, or just after. */
export class Life {
  generation = 0;

  constructor() {
    this.end();
  }

  /** Each call is two steps: its effect, and its answer. */
  dieAfter(steps) {
    this.stepsLeft = steps;
  }

  /** Nothing that the ended process had begun goes any further. */
  end() {
    this.generation++;
    this.stepsLeft = this.isDying === false ? this.stepsLeft : Infinity;
    this.isDying = false;
    this.death = new Promise((resolve) => (this.die = resolve));
  }

  survivesStep(generation) {
    if (generation !== this.generation) return false;
    if (this.stepsLeft-- > 0) return true;
    this.isDying = true;
    this.die();
    return false;
  }

  mortal(calls) {
    const { generation } = this;
    const guarded =
      (call) =>
      async (...args) => {
        if (!this.survivesStep(generation)) return NEVER;
        const result = await call(...args);
        return this.survivesStep(generation) ? result : NEVER;
      };
    return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, guarded(call)]));
  }
}
