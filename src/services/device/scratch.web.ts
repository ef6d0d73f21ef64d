// A page that closes takes its unfinished IndexedDB writes with it.
import type { Scratch } from './scratchTypes';

export const scratch: Scratch = {
  read: (key) => localStorage.getItem(key),
  write: (key, text) =>
    text === null ? localStorage.removeItem(key) : localStorage.setItem(key, text),
};
