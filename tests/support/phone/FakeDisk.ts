/** Stands in for Async Storage's native module. A batch is written whole or not at all. */
export class FakeDisk {
  isFull = false;
  isUnreadable = false;
  /** The power fails before a write lands, so it never settles. */
  isCutOff = false;

  constructor(entries = {}) {
    this.entries = { ...entries };
  }

  record(key) {
    return JSON.parse(this.entries[key]).data;
  }

  nativeModule() {
    return {
      getValues: async (_database, keys) => {
        if (this.isUnreadable) throw new Error('unable to open database file');
        return keys.map((key) => ({ key, value: this.entries[key] ?? null }));
      },
      setValues: async (_database, values) => {
        if (this.isCutOff) await new Promise(() => {});
        if (this.isFull) throw new Error('database or disk is full');
        for (const { key, value } of values) this.entries[key] = value;
        return values;
      },
    };
  }
}
