import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** What the largest code holds. */
const MOST_BYTES = 2953;
/** Compressed data has no pattern for a mask to hide, so trying all eight would only cost time. */
const OPTIONS = { border: 4, boostEcc: true, maskPattern: 2 };
/** jsQR, which many web scanners use, has this version's alignment marks wrong. */
const UNREAD = { version: 23, fromBytes: 1004 };

export type QrPattern = { modules: number; path: string };

/** Undefined for a text that no code holds. */
export function qrPattern(text: string): QrPattern | undefined {
  if (text.length > MOST_BYTES) return undefined;
  const minVersion = text.length < UNREAD.fromBytes ? 1 : UNREAD.version + 1;
  const { size, data } = encode(text, { ...OPTIONS, minVersion });
  const rows = data.map((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)]
      .map(({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`)
      .join(''),
  );
  return { modules: size, path: rows.join('') };
}

type Props = { pattern: QrPattern; size: number; label: string };

/** Black on white in every theme, as cameras expect. */
export function QrCode({ pattern: { modules, path }, size, label }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label} testID="qr-code">
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="#fff" />
        <Path d={path} fill="#000" />
      </Svg>
    </View>
  );
}
