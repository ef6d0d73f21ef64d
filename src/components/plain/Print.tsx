import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { StyleProp, TextStyle } from 'react-native';
import { withDigits } from '../../services/i18n/digits';
import { TEXT_START } from '../theme/direction';

type Props = { style: StyleProp<TextStyle>; children: string };

/** A picture is for other people, so it follows neither this phone's theme nor its text size. */
export function Print({ style, children }: Props): ReactElement {
  return (
    <Text allowFontScaling={false} style={[styles.print, style]}>
      {withDigits(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  print: { fontSize: 15, lineHeight: 20, textAlign: TEXT_START, fontVariant: ['tabular-nums'] },
});
