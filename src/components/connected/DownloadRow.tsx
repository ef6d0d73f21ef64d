import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStored } from '../../contexts/downloads';
import { useStrings } from '../../contexts/language';
import type { Consent } from '../../contexts/useConsent';
import { recordingsOf } from '../../services/core/quran/portions';
import type { Outline } from '../../services/core/quran/quranOutline';
import { holds } from '../../services/core/quran/recitation';
import { present } from '../../services/i18n/present';
import { pauseDownload, resumeDownload } from '../../services/library/downloads/actions';
import { troubles } from '../../services/library/downloads/downloader';
import { portionName, sizeText } from '../../services/library/downloads/wording';
import { keyOf } from '../../services/storage/records/downloads';
import type { Download } from '../../services/storage/records/downloads';
import { Banner } from '../plain/Banner';
import { IconButton } from '../plain/IconButton';
import { Text } from '../plain/Text';
import { space, themedStyles } from '../theme';

type Props = { outline: Outline; download: Download; ask: Consent['ask']; action?: ReactNode };

export function DownloadRow({ outline, download, ask, action }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const key = keyOf(download);
  const ids = useMemo(() => recordingsOf(download), [download]);
  const stored = useStored(download.reciter, ids).value;
  const trouble = useStore(troubles, (all) => all[key]);
  const name = portionName(outline, download);

  const total = download.last - download.first + 1;
  const have = total - (stored?.absent.filter((id) => holds(download, id)).length ?? total);
  const isShort = stored !== undefined && stored.absent.length > 0;
  const isWanted = download.state === 'wanted';
  const problem = isShort && (isWanted ? trouble : download.problem);
  const status = isWanted ? (problem ? 'waiting' : 'underWay') : problem ? 'stopped' : 'paused';
  const facts = present(
    stored && t.downloads.states[isShort ? status : 'complete'],
    stored?.bytes && sizeText(stored.bytes),
  );

  return (
    <View style={styles.row} testID={`download-${key}`}>
      <View style={styles.line}>
        <View accessible style={styles.texts} testID="download-status">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="muted">
            {stored ? t.facts(facts) : '…'}
          </Text>
          {isShort && (
            <Text variant="caption" color="muted">
              {t.downloads.progress(have, total)}
            </Text>
          )}
        </View>
        {isShort && (
          <IconButton
            icon={isWanted ? 'pause-circle-outline' : 'download-outline'}
            label={isWanted ? t.downloads.pause(name) : t.downloads.resume(name)}
            onPress={() =>
              isWanted ? pauseDownload(download) : ask(() => resumeDownload(download))
            }
            testID={isWanted ? 'download-pause' : 'download-resume'}
          />
        )}
        {action}
      </View>
      {isShort && (
        <View style={styles.below}>
          <View aria-hidden style={styles.track}>
            <View style={[styles.filled, { width: `${(100 * have) / total}%` }]} />
          </View>
          {problem && <Banner message={t.downloads.problems[problem]} testID="download-problem" />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.sm, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  texts: { flex: 1 },
  below: { gap: space.sm, paddingHorizontal: space.lg },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.line },
  filled: { height: 4, backgroundColor: colors.accent },
}));
