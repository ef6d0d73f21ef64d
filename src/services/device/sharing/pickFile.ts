import { File } from 'expo-file-system';
import type { PickedFile } from './shareTypes';

/** Any type may be chosen, since chats and mail give files many. Only a browser narrows it. */
export const pickFile: (accept?: string) => Promise<PickedFile> = async () => {
  const { result } = await File.pickFileAsync();
  return result ? { bytes: result.size, text: () => result.text() } : undefined;
};
