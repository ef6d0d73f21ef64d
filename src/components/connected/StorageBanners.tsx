import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/language';
import { useStorageHealth } from '../../contexts/records';
import { saveRecords } from '../../services/storage/disk';
import { acknowledgeDamage } from '../../services/storage/health';
import { Banner } from '../plain/Banner';

export function SaveFailedBanner(): ReactElement | null {
  const t = useStrings();
  if (!useStorageHealth('saveFailed')) return null;
  return (
    <Banner
      message={t.storage.saveFailed}
      action={{ label: t.tryAgain, onPress: saveRecords }}
      testID="save-failed"
    />
  );
}

/** Names the records that could not be read. */
export function DamageBanner(): ReactElement {
  const t = useStrings();
  const damaged = useStorageHealth('damaged');
  const newer = useStorageHealth('newer');
  const named = (records: typeof damaged): string => t.list(records.map(({ name }) => name(t)));
  return (
    <>
      {damaged.length > 0 && (
        <Banner
          message={t.storage.damaged(named(damaged))}
          action={{ label: t.ok, onPress: acknowledgeDamage }}
          testID="storage-damaged"
        />
      )}
      {newer.length > 0 && (
        <Banner message={t.storage.newer(named(newer))} testID="storage-newer" />
      )}
    </>
  );
}
