import Share from 'react-native-share';
import type { ShareOutcome } from './shareTypes';

export function shareText(message: string): Promise<ShareOutcome> {
  return Share.open({ message, failOnCancel: false }).then(
    () => 'shared',
    () => 'failed',
  );
}
