import Share from 'react-native-share';
import { oneSheet } from './oneSheet';
import type { ShareOutcome } from './shareTypes';

export function shareText(message: string): Promise<ShareOutcome> {
  return oneSheet(() => Share.open({ message, failOnCancel: false })).then(
    () => 'shared',
    () => 'failed',
  );
}
