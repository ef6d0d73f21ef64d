import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { Screen } from '../../components/connected/Screen';
import { Absent } from '../../components/plain/Absent';
import { List } from '../../components/plain/List';
import { Note } from '../../components/plain/Section';
import { Unloaded } from '../../components/plain/Unloaded';
import { space, useLargeText } from '../../components/theme';
import { useNames } from '../../contexts/devotions';
import { useStrings } from '../../contexts/language';
import { usePlayback } from '../../contexts/usePlayback';
import type { DivineName, Names } from '../../services/library/names/names';
import { NameTile } from './NameTile';
import { PlayAllBar } from './PlayAllBar';

/** The list places cells from the left, whichever way the page runs. */
function Cell({ style, ...props }: ViewProps): ReactElement {
  const { left, ...rest } = StyleSheet.flatten(style);
  return <View {...props} style={[rest, { start: left }]} />;
}

function Grid({ names, hasRecordings, current }: Names & { current?: number }): ReactElement {
  const t = useStrings();
  const list = useRef<FlashListRef<DivineName>>(null);
  useEffect(() => {
    if (current !== undefined)
      void list.current?.scrollToIndex({ index: current - 1, viewPosition: 0.5, animated: true });
  }, [current]);

  return (
    <View style={styles.grid}>
      <List
        ref={list}
        data={names}
        numColumns={useLargeText() ? 1 : 2}
        CellRendererComponent={Cell}
        renderItem={({ item }) => <NameTile name={item} isCurrent={item.number === current} />}
        ListHeaderComponent={hasRecordings ? undefined : <Absent what="recordings" />}
        ListHeaderComponentStyle={styles.end}
        ListFooterComponent={<Note>{t.divineNames.note}</Note>}
        ListFooterComponentStyle={styles.end}
      />
    </View>
  );
}

export function NamesPage(): ReactElement {
  const t = useStrings();
  const loaded = useNames();
  const [state, playback] = usePlayback<number>();
  const { value } = loaded;
  return (
    <Screen
      title={t.divineNames.title}
      body="list"
      footer={
        value?.hasRecordings && <PlayAllBar names={value.names} state={state} playback={playback} />
      }
    >
      {value ? <Grid {...value} current={state.item} /> : <Unloaded loaded={loaded} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -space.xs },
  end: { padding: space.xs },
});
