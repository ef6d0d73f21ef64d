// The `expo` global, which Expo's native side installs before a bundle is evaluated.
import { standIn } from './standIn';

class EventEmitter {
  #listeners = new Set();

  addListener(name, listener) {
    const entry = { name, listener };
    this.#listeners.add(entry);
    return { remove: () => this.#listeners.delete(entry) };
  }

  emit(name, event) {
    for (const entry of [...this.#listeners]) if (entry.name === name) entry.listener(event);
  }
}

class SharedObject extends EventEmitter {
  release() {}
}

function audio(phone) {
  class AudioPlayer extends SharedObject {
    constructor(source) {
      super();
      this.source = source;
    }

    play() {
      phone.played.push(phone.assetAt(this.source.uri));
      phone.clock.setTimeout(() => this.emit('playbackStatusUpdate', { playing: true }));
    }

    pause() {}
    setActiveForLockScreen() {}
    clearLockScreenControls() {}
    remove() {}
  }
  return standIn({
    AudioPlayer,
    AudioRecorder: class extends SharedObject {},
    setAudioModeAsync: async () => {},
    setIsAudioActiveAsync: async () => {},
  });
}

function fileSystem(phone) {
  class Entry extends SharedObject {
    constructor(uri) {
      super();
      this.uri = uri;
    }

    validatePath() {}
    create() {}

    info() {
      return { exists: false };
    }

    write(content) {
      phone.files.set(this.uri, content);
    }
  }
  return standIn({
    FileSystemFile: class extends Entry {},
    FileSystemDirectory: class extends Entry {},
    bundleDirectory: 'file:///app/',
    cacheDirectory: 'file:///cache/',
    documentDirectory: 'file:///documents/',
  });
}

export const expoGlobal = (phone) => ({
  EventEmitter,
  NativeModule: EventEmitter,
  SharedObject,
  SharedRef: SharedObject,
  modules: {
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoAudio: audio(phone),
    ExpoFontLoader: {
      getLoadedFonts: () => [],
      loadAsync: async (_family, uri) => void phone.fonts.push(phone.assetAt(uri)),
    },
    ExpoKeepAwake: { activate: async () => {}, deactivate: async () => {} },
    FileSystem: fileSystem(phone),
  },
});
