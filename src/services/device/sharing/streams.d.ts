// Expo installs a fetch that streams, and a TextDecoder. React Native's types know neither.
interface ReadableStream<Chunk> {
  getReader(): {
    read(): Promise<{ done: true; value: undefined } | { done: false; value: Chunk }>;
  };
}

interface Response {
  body: ReadableStream<Uint8Array> | null;
}

declare class TextDecoder {
  decode(bytes: Uint8Array, options?: { stream: boolean }): string;
}
