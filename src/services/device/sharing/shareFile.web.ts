import { oneSheet } from './oneSheet';
import type { FileOutcome, SharedFile } from './shareTypes';

/** A download reads its address some time after the click. */
const KEEP_ADDRESS = 60_000;

export async function shareFile({
  name,
  type,
  content,
  encoding,
}: SharedFile): Promise<FileOutcome> {
  const bytes =
    encoding === 'utf8' ? content : Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0));
  const file = new File([bytes], name, { type });
  try {
    if (navigator.canShare?.({ files: [file] })) {
      await oneSheet(() => navigator.share({ files: [file] }));
      return 'shared';
    }
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'shared';
  }
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS);
  return 'saved';
}
