import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton, PlayFailure } from '../../components/connected/NamePlayer';
import { IconButton } from '../../components/plain/IconButton';
import { Text } from '../../components/plain/Text';
import { space } from '../../components/theme';
import { useArabicAlone, useStrings } from '../../contexts/language';
import { useKeepAwake } from '../../contexts/useKeepAwake';
import { ALL_NAMES } from '../../services/library/names/names';
import type { DivineName } from '../../services/library/names/names';
import type { Playback, PlaybackState } from '../../services/library/playback';

/** The whole list takes minutes, and a screen that locked itself would pause it. */
function Awake(): null {
  useKeepAwake();
  return null;
}

type Props = { names: DivineName[]; state: PlaybackState<number>; playback: Playback<number> };

export function PlayAllBar({ names, state, playback }: Props): ReactElement {
  const t = useStrings();
  const isArabic = useArabicAlone();
  const name = names.find(({ number }) => number === state.item);
  return (
    <View style={styles.bar}>
      {state.phase === 'playing' && <Awake />}
      <PlayFailure state={state} />
      {name && (
        <Text variant="label" color="accent" centered testID="names-place">
          {t.facts([
            t.divineNames.position(name.number, names.length),
            isArabic ? name.arabic : name.transliteration,
          ])}
        </Text>
      )}
      <View style={styles.controls}>
        <View style={styles.main}>
          <PlayButton
            state={state}
            playback={playback}
            label={t.divineNames.playAll}
            onStart={() => playback.play(1, ALL_NAMES)}
            testID="names-play-all"
          />
        </View>
        {name && (
          <IconButton icon="stop" label={t.stop} onPress={playback.stop} testID="names-stop" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  controls: { flexDirection: 'row', gap: space.xs },
  main: { flex: 1 },
});
