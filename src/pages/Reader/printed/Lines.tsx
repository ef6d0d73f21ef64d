// The parts of which a page is drawn. Each word is a text of its own, so that the gaps can stretch.
import { Fragment, memo } from 'react';
import type { ReactElement, Ref } from 'react';
import { Text, View } from 'react-native';
import type { TextStyle } from 'react-native';
import { radius, themedStyles } from '../../../components/theme';
import { fitLine } from '../../../services/core/quran/pageFit';
import type { PageFit } from '../../../services/core/quran/pageFit';
import type { Paragraph, PrintedLine, Run } from '../../../services/core/quran/printedPage';

export type Ink = {
  /** The font, its size and its line's box. */
  type: TextStyle;
  /** Moves a pause mark down within that box, clear of the line above. */
  lowered: TextStyle;
  /** Stands on each side of a word whose box has no gap to take in, as room for its overhang. */
  side?: string;
  /** Told which ayah a finger has come down on. */
  onTouch: (id: number) => void;
};

type RunProps = {
  run: Run;
  ink: Ink;
  gap: number;
  isMarked: boolean;
  isCovered: boolean;
};

const Words = memo(function Words({ run, ink, gap, isMarked, isCovered }: RunProps): ReactElement {
  const styles = useStyles();
  const isBlank = isCovered && run.words.some(({ kind }) => kind === 'word');
  return (
    <View
      // The whole page takes the press, and only asks which ayah it was on.
      onStartShouldSetResponder={() => (ink.onTouch(run.id), false)}
      style={[
        styles.run,
        { flexGrow: run.words.length, columnGap: gap },
        isMarked && styles.marked,
      ]}
      testID={isMarked ? 'marked-words' : undefined}
    >
      {isBlank && <View style={styles.blank} />}
      {run.words.map(({ text, kind, pause }, index) => {
        const style = [
          styles.word,
          ink.type,
          kind === 'mark' && styles.accent,
          kind === 'word' && isCovered && styles.hidden,
        ];
        // Chromium shapes a rosette with the narrow space before it, and leaves its number outside.
        const side = (kind !== 'mark' && ink.side) || '';
        return (
          <Fragment key={index}>
            <Text allowFontScaling={false} style={style}>
              {side + text + side}
            </Text>
            {pause && (
              <Text
                allowFontScaling={false}
                style={[style, ink.lowered, { flexGrow: 0, marginStart: -gap }]}
              >
                {pause}
              </Text>
            )}
          </Fragment>
        );
      })}
    </View>
  );
});

/** By id: the ayah that is picked out, and those hidden for memorising. */
export type Marking = { marked: number | undefined; covered: readonly number[] };

type LineProps = Marking & { line: PrintedLine; fit: PageFit; ink: Ink };

export const LineOfAyat = memo(function LineOfAyat(props: LineProps): ReactElement {
  const { line, fit, ink, marked, covered } = props;
  const styles = useStyles();
  const { width, scaleX, inset, gap } = fitLine(line, fit);
  const shape = { width, paddingHorizontal: inset, columnGap: gap };
  return (
    <View style={[styles.line, shape, scaleX < 1 && { transform: [{ scaleX }] }]}>
      {line.runs.map((run) => (
        <Words
          key={run.id}
          run={run}
          ink={ink}
          gap={gap}
          isMarked={run.id === marked}
          isCovered={covered.includes(run.id)}
        />
      ))}
    </View>
  );
});

type FlowProps = Marking & {
  paragraph: Paragraph;
  ink: Ink;
  lineHeight: number;
  /** Given the marked ayah's first word. */
  pointer: Ref<View>;
};

export function FlowingAyat(props: FlowProps): ReactElement {
  const { paragraph, ink, lineHeight, marked, covered, pointer } = props;
  const styles = useStyles();
  return (
    <View style={styles.flow}>
      {paragraph.runs.flatMap(({ id, words }) =>
        // The end mark stays on a line with the last word.
        words.slice(0, -1).map((word, index) => (
          <View
            key={`${id} ${index}`}
            ref={id === marked && index === 0 ? pointer : undefined}
            style={[styles.flowingWord, { height: lineHeight }]}
          >
            <Words
              run={{ id, words: index === words.length - 2 ? words.slice(-2) : [word] }}
              ink={ink}
              gap={0}
              isMarked={id === marked}
              isCovered={covered.includes(id)}
            />
          </View>
        )),
      )}
      <View style={styles.restOfLine} />
    </View>
  );
}

type HeadingProps = { ink: Ink; isTitle: boolean; children: string };

export function HeadingLine({ ink, isTitle, children }: HeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {isTitle && <View style={styles.band} />}
      <Text allowFontScaling={false} style={[styles.word, ink.type, isTitle && styles.accent]}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', height: '100%' },
  run: { flexDirection: 'row', alignItems: 'center' },
  marked: { backgroundColor: colors.accentWash },
  blank: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: '14%',
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  // Its box is taller than the line, for the highest marks, and must not take the next line's taps.
  word: {
    flexGrow: 1,
    flexShrink: 0,
    color: colors.text,
    textAlign: 'center',
    writingDirection: 'rtl',
    pointerEvents: 'none',
  },
  accent: { color: colors.accent },
  hidden: { opacity: 0 },
  flow: { flexDirection: 'row', flexWrap: 'wrap' },
  flowingWord: { flexDirection: 'row', flexGrow: 1 },
  restOfLine: { flexGrow: 1000 },
  heading: { width: '100%', height: '100%', flexDirection: 'row', alignItems: 'center' },
  band: {
    position: 'absolute',
    start: '2%',
    end: '2%',
    top: '16%',
    bottom: 0,
    borderWidth: 1,
    borderColor: colors.sun,
    borderRadius: radius.round,
    backgroundColor: colors.ground,
  },
}));
