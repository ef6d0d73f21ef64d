import { fromGitHub } from '../source';
import type { Download } from '../source';
import recordings from './recordingDownloads.json';
import texts from './textDownloads.json';

const { repository, commit, folder, files } = recordings;

/** In the names' order. Each is listed with its size and its SHA-256. */
export const RECORDINGS: Download[] = Object.entries(files).map(([name, facts]) => {
  const [bytes, sha256 = ''] = facts.split(' ');
  const [file, path] = [`names/${name}`, `${folder}/${name}`];
  return fromGitHub({ repository, commit, file, path, bytes: Number(bytes), sha256 });
});

export const TEXTS: Download[] = texts.map(fromGitHub);
