/** Stands in for expo-file-system. The picker gives `phone.fileToPick`, and writes go to `phone.files`. */
export function fileSystem(phone) {
  class File {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create() {}
    write(content) {
      phone.files = { ...phone.files, [this.uri]: content };
    }
    static async pickFileAsync() {
      const text = phone.fileToPick;
      const result =
        text === undefined
          ? null
          : { size: Buffer.byteLength(text), bytes: async () => Buffer.from(text) };
      return { canceled: !result, result };
    }
  }
  return { File, Paths: { cache: 'file:///cache' } };
}
