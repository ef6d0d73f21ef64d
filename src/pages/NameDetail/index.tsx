import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArabicText } from '../../components/connected/ArabicText';
import { BookmarkButton } from '../../components/connected/BookmarkButton';
import { Gone } from '../../components/connected/Gone';
import { PlayButton, PlayFailure } from '../../components/connected/NamePlayer';
import { Screen } from '../../components/connected/Screen';
import { UnloadedScreen } from '../../components/connected/UnloadedScreen';
import { Absent } from '../../components/plain/Absent';
import { Pager } from '../../components/plain/Pager';
import { Text } from '../../components/plain/Text';
import { radius, space, themedStyles } from '../../components/theme';
import { useNames } from '../../contexts/devotions';
import { useArabicAlone, useStrings } from '../../contexts/language';
import { usePlayback } from '../../contexts/usePlayback';
import { ONE_NAME } from '../../services/library/names/names';
import type { DivineName, Names } from '../../services/library/names/names';

function Detail({ name, names, hasRecordings }: Names & { name: DivineName }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'NameDetail'>>();
  const isArabic = useArabicAlone();
  const [state, playback] = usePlayback<number>();
  const { number, arabic, transliteration, meaning } = name;
  useEffect(() => playback.stop, [playback, number]);

  return (
    <Screen
      title={t.divineNames.position(number, names.length)}
      titleAction={
        <BookmarkButton
          type="name"
          refId={`${number}`}
          name={isArabic ? arabic : transliteration}
        />
      }
      footer={
        <Pager
          name="name"
          labels={t.divineNames}
          previous={names[number - 2]}
          next={names[number]}
          onTurn={(other) => navigation.setParams({ number: `${other.number}` })}
        >
          {hasRecordings && (
            <PlayButton
              state={state}
              playback={playback}
              label={t.divineNames.play}
              onStart={() => playback.play(number, ONE_NAME)}
              testID="name-play"
            />
          )}
        </Pager>
      }
    >
      <PlayFailure state={state} />
      <View style={styles.card} testID="name-detail">
        <ArabicText centered size={52} color="onNight">
          {arabic}
        </ArabicText>
        {!isArabic && (
          <Text variant="title" color="onNight" centered>
            {transliteration}
          </Text>
        )}
        <Text color="onNightMuted" centered>
          {meaning}
        </Text>
      </View>
      {!hasRecordings && <Absent what="recordings" />}
    </Screen>
  );
}

export function NameDetailPage(params: { number: string }): ReactElement {
  const t = useStrings();
  const loaded = useNames();
  if (!loaded.value) return <UnloadedScreen title={t.divineNames.title} loaded={loaded} />;
  const name = loaded.value.names.find(({ number }) => `${number}` === params.number);
  return name ? <Detail name={name} {...loaded.value} /> : <Gone />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.night,
  },
}));
