import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { BookmarkButton } from '../../components/connected/BookmarkButton';
import type { BookmarkControl } from '../../components/connected/BookmarkButton';
import { IconButton } from '../../components/plain/IconButton';
import { ShareBanner } from '../../components/plain/ShareBanner';
import { Text } from '../../components/plain/Text';
import { space, themedStyles } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { refText } from '../../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../../services/core/quran/quranOutline';
import type { ShareOutcome } from '../../services/device/sharing/shareTypes';
import { shareAyah } from '../../services/library/quran/shareAyah';
import { ayahName } from '../../services/library/quran/surahName';
import type { SurahText } from '../../services/library/quran/surahText';
import { AyahCover, AyahText } from './AyahText';
import { JuzMark, ProstrationMark } from './Marks';

const NOTICE_TIME = 5000;

type Props = {
  outline: Outline;
  at: AyahRef;
  text: SurahText;
  textSize: number;
  isRecited: boolean;
  /** It is shown without the ayat before it. */
  isAlone?: boolean;
  /** Given while memorising. */
  cover?: { isOn: boolean; toggle: () => void };
  onListen: (ref: AyahRef) => void;
};

export function AyahRow({
  outline,
  at,
  text,
  textSize,
  isRecited,
  isAlone,
  cover,
  onListen,
}: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const bookmark = useRef<BookmarkControl>(null);
  // The list reuses a row for other ayat, so the outcome names its own.
  const [shared, setShared] = useState<{ ayah: number; outcome: ShareOutcome }>();
  const outcome = shared?.ayah === at.ayah ? shared.outcome : undefined;
  const name = ayahName(outline, at);
  const mark = (): void => bookmark.current?.toggle();

  const share = async (): Promise<void> => {
    const language = text.translated?.language ?? 'off';
    setShared({ ayah: at.ayah, outcome: await shareAyah(at, language) });
    setTimeout(() => setShared(undefined), NOTICE_TIME);
  };

  return (
    <Pressable
      // Its buttons do all that it does, and a screen reader must reach each of them.
      accessible={false}
      tabIndex={-1}
      aria-current={isRecited || undefined}
      onPress={cover?.toggle}
      onLongPress={mark}
      style={[styles.row, isRecited && styles.recited]}
      testID={`ayah-${at.surah}-${at.ayah}`}
    >
      <JuzMark outline={outline} at={at} />
      <View style={styles.bar}>
        <Text variant="label" color="muted" style={styles.number}>
          {refText(at)}
        </Text>
        <IconButton
          icon={isRecited ? 'volume-medium' : 'play-outline'}
          label={t.recitation.listenFrom(name)}
          onPress={() => onListen(at)}
          testID={`listen-${at.surah}-${at.ayah}`}
        />
        <IconButton
          {...(cover
            ? {
                icon: cover.isOn ? 'eye-outline' : 'eye-off-outline',
                label: cover.isOn ? t.quran.show(name) : t.quran.hide(name),
                onPress: cover.toggle,
                testID: `cover-${at.surah}-${at.ayah}`,
              }
            : {
                icon: 'share-social-outline',
                label: t.quran.shareAyah(name),
                onPress: share,
                testID: `share-${at.surah}-${at.ayah}`,
              })}
        />
        <BookmarkButton
          ref={bookmark}
          type="ayah"
          refId={refText(at)}
          name={name}
          testID={`bookmark-${at.surah}-${at.ayah}`}
        />
      </View>
      <View style={styles.body}>
        <ShareBanner outcome={outcome} words={t.quran} />
        {cover?.isOn ? (
          <AyahCover
            text={text}
            ayah={at.ayah}
            textSize={textSize}
            onPress={cover.toggle}
            onLongPress={mark}
          />
        ) : (
          <AyahText isAlone={isAlone} text={text} ayah={at.ayah} textSize={textSize} />
        )}
        <ProstrationMark outline={outline} at={at} />
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.line, cursor: 'auto' },
  recited: { backgroundColor: colors.accentWash },
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: space.lg, paddingEnd: space.xs },
  number: { flex: 1 },
  body: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
