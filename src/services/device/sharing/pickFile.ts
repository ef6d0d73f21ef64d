import { File } from 'expo-file-system';
import type { PickedFile } from './shareTypes';

/** Any type may be chosen, since chats and mail give CSV files many. */
export async function pickFile(): Promise<PickedFile> {
  const { result } = await File.pickFileAsync();
  return result ? { bytes: result.size, text: () => result.text() } : undefined;
}
