import { useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../../../components/plain/Touchable';
import { Unloaded } from '../../../components/plain/Unloaded';
import { themedStyles } from '../../../components/theme';
import { useStrings } from '../../../contexts/language';
import { useLoaded } from '../../../contexts/useLoaded';
import type { Size } from '../../../services/core/quran/pageFit';
import type { PrintedOutline } from '../../../services/core/quran/prints';
import { loadPageText } from '../../../services/library/quran/pageText';
import { FlowingBody, IsInView, PrintedBody } from './PageBody';
import { HEAD_HEIGHT, RunningHead } from './RunningHead';
import { SpokenAyat } from './SpokenAyat';
import type { Flow } from './useFlow';

export type LeafProps = {
  marked: number | undefined;
  isCovered: (id: number) => boolean;
  outline: PrintedOutline;
  size: Size;
  flow: Flow;
  showsControls: boolean;
  /** With the ayah that was under the finger, if any. */
  onTap: (id: number | undefined) => void;
  onHold: (id: number) => void;
  /** By a screen reader or a keyboard. */
  onChoose: (id: number) => void;
};

/** One page. Its neighbours are drawn too, out of view, so that a turn finds them ready. */
export function Leaf(props: LeafProps & { page: number; isInView: boolean }): ReactElement {
  const { outline, page, size, flow, isInView, isCovered } = props;
  const t = useStrings();
  const styles = useStyles();
  const loaded = useLoaded(useCallback(() => loadPageText(outline, page), [outline, page]));
  const text = loaded.value;
  const area = useMemo(() => ({ ...size, height: size.height - HEAD_HEIGHT }), [size]);

  // These keep their identity unless this page's own ayat change, so a turn redraws no word.
  const marked = text?.ayat.find(({ id }) => id === props.marked)?.id;
  const coveredIds = JSON.stringify(text?.ayat.map(({ id }) => id).filter(isCovered) ?? []);
  const covered = useMemo(() => JSON.parse(coveredIds) as number[], [coveredIds]);

  // The screen reader's layer follows the visible page by a frame.
  const isSpoken = useDeferredValue(isInView && text !== undefined);

  const wasHeld = useRef(false);
  const touched = useRef<number>(undefined);
  const onTouch = useCallback((id?: number) => void (touched.current = id), []);

  const scroller = useRef<ScrollView>(null);
  const paper = useRef<View>(null);
  const pointer = useRef<View>(null);
  useEffect(() => {
    if (!pointer.current || !paper.current) return;
    const y =
      pointer.current.getBoundingClientRect().top - paper.current.getBoundingClientRect().top;
    scroller.current?.scrollTo({ y: y - flow.fontSize, animated: false });
  }, [marked, text, flow.fontSize]);

  const onControls = (): void => props.onTap(undefined);
  const head = (
    <RunningHead outline={outline} page={page} isInView={isInView} onPress={onControls} />
  );
  if (!text) {
    return (
      <View style={styles.leaf}>
        {head}
        <Unloaded loaded={loaded} />
      </View>
    );
  }

  const body = { outline, text, area, onTouch, marked, covered };
  return (
    <View style={styles.leaf} testID={isInView ? 'mushaf-page' : undefined}>
      {head}
      <ScrollView ref={scroller} alwaysBounceVertical={false} contentContainerStyle={styles.fill}>
        <Touchable
          // A picture to a screen reader, which would otherwise read it word by word.
          role="img"
          aria-label={t.quran.page(page)}
          tabIndex={-1}
          onPress={() => {
            props.onTap(touched.current);
            onTouch();
          }}
          onLongPress={() => {
            wasHeld.current = touched.current !== undefined;
            if (touched.current !== undefined) props.onHold(touched.current);
            onTouch();
          }}
          // A browser would end the touch with a click, on the sheet that the hold has opened.
          onTouchEnd={(event) => {
            if (wasHeld.current && event.cancelable) event.preventDefault();
            wasHeld.current = false;
          }}
          style={styles.fill}
          testID={isInView ? 'mushaf-paper' : undefined}
        >
          <View
            ref={paper}
            onStartShouldSetResponderCapture={() => (onTouch(), false)}
            style={styles.paper}
          >
            {text.breaks && !flow.isAsked ? (
              <IsInView value={isInView}>
                <PrintedBody {...body} breaks={text.breaks} />
              </IsInView>
            ) : (
              <FlowingBody {...body} fontSize={flow.fontSize} pointer={pointer} />
            )}
          </View>
        </Touchable>
        {isInView && isSpoken && (
          <SpokenAyat
            outline={outline}
            text={text}
            isCovered={isCovered}
            showsControls={props.showsControls}
            onControls={onControls}
            onChoose={props.onChoose}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  leaf: { flex: 1, backgroundColor: colors.surface },
  fill: { flexGrow: 1 },
  // It hides the tint of a press, which would flash across the whole page.
  paper: {
    flexGrow: 1,
    // The last line's boxes reach further than its ink, and would make the page scroll.
    overflow: 'hidden',
    backgroundColor: colors.surface,
    userSelect: 'none',
    cursor: 'auto',
  },
}));
