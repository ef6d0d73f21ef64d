import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/connected/Screen';
import { Card } from '../../components/plain/Card';
import { Row } from '../../components/plain/Row';
import { Text } from '../../components/plain/Text';
import { Unloaded } from '../../components/plain/Unloaded';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useSelected } from '../../contexts/records';
import { useLoaded } from '../../contexts/useLoaded';
import { openQuran } from '../../services/library/quran/open';
import { openLink } from '../../services/navigation/links';
import { downloads } from '../../services/storage/records/downloads';
import { ContinueReading } from './ContinueReading';
import { EarlierPositions } from './EarlierPositions';
import { DOWNLOADS, ENTRIES } from './entries';

export function LibraryPage(): ReactElement {
  const t = useStrings();
  const outline = useLoaded(openQuran);
  const hasDownloads = useSelected(downloads, (all) => all.length > 0);
  return (
    <Screen inTab>
      <Text role="heading" variant="title" style={styles.title}>
        {t.library.title}
      </Text>
      {outline.value ? <ContinueReading outline={outline.value} /> : <Unloaded loaded={outline} />}
      {/* The rows wait for the card above them, so that none moves from under a finger. */}
      {outline.state !== 'loading' && (
        <Card>
          {(hasDownloads ? [...ENTRIES, DOWNLOADS] : ENTRIES).map(
            ({ icon, words, link, testID }) => (
              <Row
                key={testID}
                icon={icon}
                onPress={() => openLink(link)}
                testID={testID}
                title={t[words].title}
                detail={t[words].detail}
              />
            ),
          )}
        </Card>
      )}
      {outline.value && <EarlierPositions outline={outline.value} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.md } });
