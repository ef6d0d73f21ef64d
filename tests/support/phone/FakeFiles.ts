// Stands in for expo-file-system, after its Kotlin and Swift. The picker gives `phone.fileToPick`.
// Files are in `phone.files`, by address, on a disk with `phone.freeBytes` left.
export function fileSystem(phone) {
  const folders = (phone.folders ??= new Set(['file:///cache', 'file:///documents']));
  const files = (phone.files ??= {});
  const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
  const within = (folder) => Object.keys(files).filter((uri) => uri.startsWith(`${folder}/`));
  const free = () => phone.freeBytes ?? 8e9;
  const { generation } = phone.life;

  function put(uri, content) {
    if (generation !== phone.life.generation) throw new Error('The process has died');
    phone.freeBytes = free() + (files[uri]?.length ?? 0) - (content?.length ?? 0);
    if (content === undefined) delete files[uri];
    else files[uri] = content;
  }

  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }

  class Directory extends Entry {
    get exists() {
      return folders.has(this.uri);
    }
    create({ intermediates, idempotent } = {}) {
      if (this.exists ? !idempotent : !intermediates && !folders.has(parentOf(this.uri)))
        throw new Error('Unable to create file or directory');
      folders.add(parentOf(this.uri)).add(this.uri);
    }
    info() {
      if (!this.exists) return { exists: false };
      return { exists: true, files: within(this.uri).map((uri) => uri.split('/').at(-1)) };
    }
    delete() {
      if (!this.exists || phone.refusesDeletion) throw new Error('Unable to delete');
      within(this.uri).forEach((uri) => put(uri));
      folders.delete(this.uri);
    }
  }

  class File extends Entry {
    get exists() {
      return this.uri in files;
    }
    get size() {
      return files[this.uri]?.length ?? null;
    }
    create() {}
    /** `phone.writeLimit` is a disk that fills though it claimed room. */
    write(content) {
      if (!folders.has(parentOf(this.uri))) throw new Error('No such file or directory');
      const room = Math.min(free(), phone.writeLimit ?? Infinity);
      put(this.uri, content.slice(0, room));
      // Android makes one call to the file's channel, and ignores how much it took.
      if (content.length > room && !phone.isAndroid) throw new Error('The volume is out of space');
    }
    rename(name) {
      const [uri, content] = [`${parentOf(this.uri)}/${name}`, files[this.uri]];
      if (uri in files) throw new Error('The file already exists');
      put(this.uri);
      put((this.uri = uri), content);
    }
    delete() {
      if (!this.exists || phone.refusesDeletion) throw new Error('Unable to delete');
      put(this.uri);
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

  const Paths = {
    cache: 'file:///cache',
    document: 'file:///documents',
    get availableDiskSpace() {
      return free();
    },
  };
  return { Directory, File, Paths };
}
