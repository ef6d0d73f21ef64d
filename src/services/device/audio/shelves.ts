import { Directory, File, Paths } from 'expo-file-system';
import type { Shelves } from './shelfTypes';

/** AppDelegate.swift marks this folder as no part of a backup, so it is never deleted. */
const ROOT = 'recitations';
const UNFINISHED = 'unfinished';

const folderOf = (shelf: string): Directory => new Directory(Paths.document, ROOT, shelf);
const fileOf = (shelf: string, name: string): File => new File(Paths.document, ROOT, shelf, name);

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const shelves: Shelves = {
  isAvailable: true,
  isShared: false,
  // `list` would make a native object of each.
  files: async (shelf) => folderOf(shelf).info().files ?? [],

  async write(shelf, name, bytes) {
    folderOf(shelf).create({ intermediates: true, idempotent: true });
    const file = fileOf(shelf, UNFINISHED);
    try {
      file.write(bytes);
      // Android writes what fits, and says nothing of the rest.
      if (file.size !== bytes.length) throw new Error('The disk is full');
      discard(fileOf(shelf, name));
      file.rename(name);
    } finally {
      discard(fileOf(shelf, UNFINISHED));
    }
  },

  async sourceOf(shelf, name, size) {
    const file = fileOf(shelf, name);
    return file.exists && file.size === size ? file.uri : undefined;
  },

  remove: async (shelf, names) => names.forEach((name) => discard(fileOf(shelf, name))),
  removeShelf: async (shelf) => discard(folderOf(shelf)),
  // Where an iPhone cannot say, the write does.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
  alone: (task) => task(),
};
