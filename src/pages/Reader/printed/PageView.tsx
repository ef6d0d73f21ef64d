import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/connected/Screen';
import { Button } from '../../../components/plain/Button';
import { MAX_CONTENT_WIDTH, space } from '../../../components/theme';
import { useStrings } from '../../../contexts/language';
import { useIsDrawn } from '../../../contexts/useIsDrawn';
import { firstOnPage, lastOnPage } from '../../../services/core/quran/prints';
import { idOf, refOf, surahOf } from '../../../services/core/quran/quranOutline';
import { surahName } from '../../../services/library/quran/surahName';
import { PlayerBar } from '../listening/PlayerBar';
import type { ViewProps } from '../viewProps';
import { AyahSheet } from './AyahSheet';
import { GoToSheet } from './GoToSheet';
import { Leaves } from './Leaves';
import { Stage, usePageSize } from './Stage';
import { Turner } from './Turner';
import { useFlow } from './useFlow';
import { usePageTurning } from './usePageTurning';

/** A swipe from the left edge turns the page, and must not be taken by iOS for Back. */
function useOwnSwipes(): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);
}

export function PageView(props: ViewProps): ReactElement {
  const { outline, cursor, recitation, memorising, bar, news, actions } = props;
  const t = useStrings();
  const size = usePageSize();
  const flow = useFlow(size.width);
  const recited = recitation.ayah && idOf(outline, recitation.ayah);
  const { page, sought, isAtEnd, turn, goTo } = usePageTurning(outline, cursor, recited);
  const [isTapped, setIsTapped] = useState(false);
  const [held, setHeld] = useState<number>();
  const [isGoingTo, setIsGoingTo] = useState(false);
  const isDrawn = useIsDrawn();
  useOwnSwipes();

  // Each of these needs the user, so the controls come of themselves. A tap sends them away again.
  const isHalted = recited !== undefined && !recitation.isUnderWay;
  const need = isHalted ? 'halted' : isAtEnd ? 'end' : news;
  const [knownNeed, setKnownNeed] = useState<string>();
  if (need !== knownNeed) {
    setKnownNeed(need);
    if (need) setIsTapped(true);
  }

  const range = { first: firstOnPage(outline, page), last: lastOnPage(outline, page) };
  const coverOf = (id: number | undefined): ReturnType<typeof memorising.coverOf> =>
    id === undefined ? undefined : memorising.coverOf(id);

  return (
    <Screen
      title={isTapped ? surahName(surahOf(outline, cursor.surah)) : undefined}
      titleAction={actions}
      body="whole"
    >
      <Stage size={size} shrinks={!flow.isAsked && outline.prints !== undefined}>
        <Leaves
          outline={outline}
          page={page}
          size={size}
          flow={flow}
          marked={held ?? recited ?? sought}
          isCovered={(id) => coverOf(id)?.isOn === true}
          showsControls={isTapped}
          onTurn={turn}
          onTap={(id) => (coverOf(id)?.toggle ?? (() => setIsTapped(!isTapped)))()}
          onHold={setHeld}
          onChoose={(id) => (coverOf(id)?.isOn ? coverOf(id)?.toggle() : setHeld(id))}
        />
      </Stage>
      {/* The player is there while hidden, since it owns the sheet that asks before streaming. */}
      {isDrawn && (
        <View style={isTapped ? styles.controls : styles.hidden}>
          {bar}
          {isAtEnd && (
            <Button label={t.quran.startAgain} onPress={() => goTo(1)} testID="begin-again" />
          )}
          <Turner
            page={page}
            count={outline.pageStarts.length}
            onTurn={turn}
            onGoTo={() => setIsGoingTo(true)}
          />
          <PlayerBar
            outline={outline}
            recitation={recitation}
            current={cursor.current}
            page={range}
          />
        </View>
      )}
      {held !== undefined && (
        <AyahSheet
          outline={outline}
          at={refOf(outline, held)}
          onListen={(ref) => {
            setHeld(undefined);
            setIsTapped(true);
            recitation.start(ref);
          }}
          onClose={() => setHeld(undefined)}
        />
      )}
      {isGoingTo && (
        <GoToSheet
          outline={outline}
          onGo={(to) => {
            setIsGoingTo(false);
            setIsTapped(false);
            recitation.stop();
            goTo(to);
          }}
          onClose={() => setIsGoingTo(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  hidden: { display: 'none' },
});
