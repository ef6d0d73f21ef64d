// Parts of a shared picture. It is for other people, so it follows neither this phone's theme nor
// its text size.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { StyleProp, TextStyle } from 'react-native';
import { withDigits } from '../../services/i18n/digits';
import { space } from '../theme';
import { lightColors } from '../theme/colors';
import { TEXT_START } from '../theme/direction';

type TextProps = { style: StyleProp<TextStyle>; children: string };

export function PictureText({ style, children }: TextProps): ReactElement {
  return (
    <Text allowFontScaling={false} style={[styles.text, style]}>
      {withDigits(children)}
    </Text>
  );
}

export function PictureHead(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.head}>
      <PictureText style={styles.title}>{props.title}</PictureText>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 20, textAlign: TEXT_START, fontVariant: ['tabular-nums'] },
  head: {
    padding: space.md,
    backgroundColor: lightColors.night,
    borderBottomWidth: 3,
    borderBottomColor: lightColors.sun,
  },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', color: lightColors.onNight },
});
