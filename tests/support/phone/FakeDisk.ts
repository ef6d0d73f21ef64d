/** Stands in for Async Storage's native module. A batch is written whole or not at all. */
export class FakeDisk {
  isFull = false;
  isUnreadable = false;
  /** The power fails after this many more writes, and the next one never settles. */
  writesLeft = Infinity;
  keysRead = [];

  constructor(entries = {}, life = undefined) {
    this.life = life;
    this.entries = { ...entries };
  }

  record(key) {
    return JSON.parse(this.entries[key]).data;
  }

  nativeModule() {
    const calls = {
      getValues: async (_database, keys) => {
        if (this.isUnreadable) throw new Error('unable to open database file');
        this.keysRead.push(...keys);
        return keys.map((key) => ({ key, value: this.entries[key] ?? null }));
      },
      setValues: async (_database, values) => {
        if (this.writesLeft-- <= 0) await new Promise(() => {});
        if (this.isFull) throw new Error('database or disk is full');
        for (const { key, value } of values) this.entries[key] = value;
        return values;
      },
      getKeys: async () => Object.keys(this.entries),
      removeValues: async (_database, keys) => keys.forEach((key) => delete this.entries[key]),
    };
    return this.life?.mortal(calls) ?? calls;
  }
}
