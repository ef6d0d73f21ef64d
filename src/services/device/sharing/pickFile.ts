import { File } from 'expo-file-system';
import type { PickedFile } from './shareTypes';

/** Any type may be chosen, since chats and mail give files many. Only a browser narrows it. */
export const pickFile: (accept?: string) => Promise<PickedFile> = async () => {
  const { result } = await File.pickFileAsync();
  if (!result) return undefined;
  // On iOS the file's own `text` throws at the first byte that is not UTF-8.
  return { bytes: result.size, text: async () => new TextDecoder().decode(await result.bytes()) };
};
