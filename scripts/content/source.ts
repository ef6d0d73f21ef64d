// What a file under sources/ is written with.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Asset, ContentFile } from '../../src/services/content/files';

export type Download = {
  /** What `build` and the messages call it. */
  file: string;
  /** Where a copy may already be. */
  paths: string[];
  url: string;
  /** The most that the address may send. */
  bytes: number;
  sha256: string;
  /** Takes the file out of what the address sends. The SHA-256 is of the result. */
  extract?: (sent: Buffer) => Buffer;
};

export type Output =
  | { kind: 'text'; name: string; data: string }
  | { kind: 'asset'; name: string; data: Uint8Array }
  /** Written as it is, to a path from the project's root. The app cannot load it by name. */
  | { kind: 'native'; name: string; data: Uint8Array | string };

export type Source = {
  downloads?: {
    /** As in "A release build needs the azan recording". */
    what: string;
    /** What the app does without them, as in "so the chime plays in its place". */
    otherwise: string;
    advice: string;
    files: Download[];
  };
  /** Runs only when its code, a package or a download has changed. Absent downloads are left out. */
  build: (downloaded: ReadonlyMap<string, Buffer>) => Output[] | Promise<Output[]>;
};

export function json<Value>(file: ContentFile<Value>, value: NoInfer<Value>): Output {
  const plain = JSON.stringify(value);
  const escaped = plain.replace(
    /[\u0080-\uffff]/g,
    (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  // Hermes stores a string at two bytes a character unless all of it is ASCII.
  const data = escaped.length < plain.length * 2 ? escaped : plain;
  return { kind: 'text', name: file.name, data };
}

export function text(file: ContentFile<string>, data: string): Output {
  return { kind: 'text', name: file.name, data };
}

export function asset(file: ContentFile<Asset>, data: Uint8Array): Output {
  return { kind: 'asset', name: file.name, data };
}

/** A data file of an installed package, whether or not the package exports it. */
export function packageFile(path: string): Buffer {
  return readFileSync(join(__dirname, '../../node_modules', path));
}

export function packageJson<Value>(path: string): Value {
  return JSON.parse(packageFile(path).toString()) as Value;
}

type RepositoryFile = Pick<Download, 'file' | 'bytes' | 'sha256'> &
  Record<'repository' | 'commit' | 'path', string>;

export const GITHUB_ADVICE =
  'Run `npm run content` with a connection, or name a folder that holds the files in CONTENT_FOLDER.';

export function fromGitHub({ repository, commit, path, ...rest }: RepositoryFile): Download {
  const {
    CONTENT_FOLDER = '../shared/content',
    CONTENT_URL = 'https://raw.githubusercontent.com',
  } = process.env;
  return {
    ...rest,
    paths: [join(CONTENT_FOLDER, rest.file)],
    url: `${CONTENT_URL}/${repository}/${commit}/${encodeURI(path)}`,
  };
}
