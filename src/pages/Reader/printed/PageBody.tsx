import { createContext, memo, useContext, useMemo } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../components/theme';
import { laidOut } from '../../../components/theme/direction';
import { asDrawn } from '../../../services/core/quran/asDrawn';
import { fitPage, overhang } from '../../../services/core/quran/pageFit';
import type { PageFit, Size } from '../../../services/core/quran/pageFit';
import { flowingLines, printedLines } from '../../../services/core/quran/printedPage';
import type { Heading, LineBreak } from '../../../services/core/quran/printedPage';
import type { Print, PrintedOutline } from '../../../services/core/quran/prints';
import { FACE_OF_PRINT, FONTS } from '../../../services/library/fontFiles';
import type { PageText } from '../../../services/library/quran/pageText';
import { headingText } from './headingText';
import { FlowingAyat, HeadingLine, LineOfAyat } from './Lines';
import type { Ink, Marking } from './Lines';

/** The width that a heading needs, in ems. */
const HEADING_WIDTH = 11;
const NARROW_SPACE = '\u202f';

type Props = Marking & {
  outline: PrintedOutline;
  text: PageText;
  area: Size;
  onTouch: Ink['onTouch'];
};

function typeOf(print: Print, { fontFamily }: PageText, fontSize: number): Omit<Ink, 'onTouch'> {
  const { line, above, below } = FONTS[FACE_OF_PRINT[print]].ems;
  // A phone draws nothing outside a text's box, and cuts that down to its row unless it has a height.
  // Android also draws nothing in its padding, so the room for marks is in the line itself.
  const height = Math.ceil(fontSize * (line + 2 * Math.max(above, below)));
  const top = (fontSize * (above - below)) / 2;
  return {
    type: { fontFamily, fontSize, lineHeight: height, height, top },
    lowered: { top: top + fontSize * below },
  };
}

function drawnHeading({ outline, text }: Props, heading: Heading, ink: Ink): ReactElement {
  return (
    <HeadingLine ink={ink} isTitle={heading.kind === 'title'}>
      {asDrawn(outline.print, headingText(outline, text, heading))}
    </HeadingLine>
  );
}

/** A context, since a browser redraws every word once the view that sets their direction is redrawn. */
export const IsInView = createContext(false);

function Line({ fit, children }: { fit: PageFit; children: ReactNode }): ReactElement {
  return (
    <View
      style={[styles.line, { width: fit.width, height: fit.lineHeight }]}
      testID={useContext(IsInView) ? 'mushaf-line' : undefined}
    >
      {children}
    </View>
  );
}

export const PrintedBody = memo(function PrintedBody(
  props: Props & { breaks: LineBreak[] },
): ReactElement {
  const { outline, text, breaks, area, onTouch, marked, covered } = props;
  const { print } = outline;
  const lines = useMemo(() => printedLines(print, text.ayat, breaks), [print, text, breaks]);
  const fit = useMemo(() => fitPage(print, lines, area), [print, lines, area]);
  const ink = useMemo(
    () => ({ ...typeOf(print, text, fit.fontSize), onTouch }),
    [print, text, fit, onTouch],
  );
  const frame = fit.isOpening ? styles.opening : styles.printed;
  return (
    <View {...laidOut('rtl', { ...frame, paddingVertical: overhang(fit) })}>
      {lines.map((line, index) => (
        <Line key={index} fit={fit}>
          {line.kind === 'line' ? (
            <LineOfAyat line={line} fit={fit} ink={ink} marked={marked} covered={covered} />
          ) : (
            drawnHeading(props, line, ink)
          )}
        </Line>
      ))}
    </View>
  );
});

export const FlowingBody = memo(function FlowingBody(
  props: Props & { fontSize: number; pointer: Ref<View> },
): ReactElement {
  const { outline, text, area, fontSize, onTouch, marked, covered, pointer } = props;
  const { print } = outline;
  const lines = useMemo(() => flowingLines(print, text.ayat), [print, text]);
  const lineHeight = fontSize * FONTS[FACE_OF_PRINT[print]].ems.line;
  const ink = { ...typeOf(print, text, fontSize), side: NARROW_SPACE, onTouch };
  const headingType = typeOf(print, text, Math.min(fontSize, area.width / HEADING_WIDTH));
  const frame = {
    paddingHorizontal: space.sm,
    paddingVertical: overhang({ fontSize, lineHeight }),
  };
  return (
    <View {...laidOut('rtl', frame)}>
      {lines.map((line, index) =>
        line.kind === 'paragraph' ? (
          <FlowingAyat
            key={index}
            paragraph={line}
            ink={ink}
            lineHeight={lineHeight}
            marked={marked}
            covered={covered}
            pointer={pointer}
          />
        ) : (
          <View key={index} style={{ height: lineHeight }}>
            {drawnHeading(props, line, { ...headingType, onTouch })}
          </View>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  printed: { alignItems: 'center' },
  opening: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  line: { alignItems: 'center' },
});
