import { assetFile } from '../../content/files';
import type { Asset, ContentFile } from '../../content/files';

export function recordingFile(number: number): ContentFile<Asset> {
  return assetFile(`devotions/names/name_${number}.mp3`);
}
