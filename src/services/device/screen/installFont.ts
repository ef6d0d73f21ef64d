import { loadAsync } from 'expo-font';
import type { Asset } from '../../content/files';

export function installFont(family: string, asset: Asset): Promise<void> {
  return loadAsync(family, asset);
}
