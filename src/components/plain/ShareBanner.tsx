import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import type { FileOutcome } from '../../services/device/sharing/shareTypes';
import { Banner } from './Banner';

type Props = {
  outcome: FileOutcome | undefined;
  /** They name what was shared. Only a text can be copied. */
  words: { copied?: string; shareFailed: string };
};

/** Says what became of a share, where no system sheet has shown it. */
export function ShareBanner({ outcome, words }: Props): ReactElement | null {
  const t = useStrings();
  if (outcome === 'failed') return <Banner message={words.shareFailed} testID="share-failed" />;
  const message = outcome === 'saved' ? t.shareMonth.saved : outcome === 'copied' && words.copied;
  return message ? <Banner tone="info" message={message} testID={`share-${outcome}`} /> : null;
}
