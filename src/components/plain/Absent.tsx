import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { Banner } from './Banner';

/** Stands for content whose download the build lacked. */
export function Absent({ what }: { what: 'hadith' | 'duas' | 'recordings' }): ReactElement {
  const { absent } = useStrings();
  return <Banner tone="info" title={absent[what]} message={absent.howToGet} testID="absent" />;
}
