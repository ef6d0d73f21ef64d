import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { oneSheet } from './oneSheet';
import type { FileOutcome, SharedFile } from './shareTypes';

export async function shareFile({
  name,
  type,
  content,
  encoding,
}: SharedFile): Promise<FileOutcome> {
  try {
    await oneSheet(() => {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(content, { encoding });
      return Share.open({ url: file.uri, type, failOnCancel: false });
    });
    return 'shared';
  } catch {
    return 'failed';
  }
}
