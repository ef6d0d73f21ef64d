import type { ReactElement } from 'react';
import { useStorageHealth } from '../contexts/records';
import { t } from '../services/i18n/en';
import { acknowledgeDamage, saveRecords } from '../services/storage/records';
import { Banner } from './Banner';

export function SaveFailedBanner(): ReactElement | null {
  if (!useStorageHealth().saveFailed) return null;
  return (
    <Banner
      message={t.storage.saveFailed}
      action={{ label: t.tryAgain, onPress: saveRecords }}
      testID="save-failed"
    />
  );
}

export function DamageBanner(): ReactElement | null {
  const { damaged } = useStorageHealth();
  if (damaged.length === 0) return null;
  return (
    <Banner
      message={t.storage.damaged(damaged.map((key) => t.storage.recordNames[key]).join(', '))}
      action={{ label: t.ok, onPress: acknowledgeDamage }}
      testID="storage-damaged"
    />
  );
}
