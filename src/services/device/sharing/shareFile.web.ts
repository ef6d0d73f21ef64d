import { oneSheet } from './oneSheet';
import type { FileOutcome, SharedFile } from './shareTypes';

/** A download reads its address some time after the click. */
const KEEP_ADDRESS = 60_000;
/** Long enough for a double tap, and for its file to be made again. */
const SECOND_TAP_TIME = 1500;

let last: { name: string; at: number } | undefined;

/** No sheet covers the button, so a second tap would save a second copy. */
function downloadOnce(file: File): void {
  const { name } = file;
  if (last?.name === name && Math.abs(Date.now() - last.at) < SECOND_TAP_TIME) return;
  last = { name, at: Date.now() };
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS);
}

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
  downloadOnce(file);
  return 'saved';
}
