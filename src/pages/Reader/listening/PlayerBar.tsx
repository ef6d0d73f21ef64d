import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ConsentSheet } from '../../../components/connected/ConsentSheet';
import { Banner } from '../../../components/plain/Banner';
import { Icon } from '../../../components/plain/Icon';
import { IconButton } from '../../../components/plain/IconButton';
import { Text } from '../../../components/plain/Text';
import { Touchable } from '../../../components/plain/Touchable';
import { radius, space, themedStyles, useColors, useLargeText } from '../../../components/theme';
import { useStrings } from '../../../contexts/language';
import { useField } from '../../../contexts/records';
import { useLoaded } from '../../../contexts/useLoaded';
import { refOf, refText } from '../../../services/core/quran/quranOutline';
import type { AyahRef, Outline } from '../../../services/core/quran/quranOutline';
import { isNear, spanText } from '../../../services/core/quran/recitation';
import type { Recited, Span } from '../../../services/core/quran/recitation';
import { leftToRight } from '../../../services/i18n/format';
import { present } from '../../../services/i18n/present';
import { urlOf } from '../../../services/library/quran/reciting';
import { findStreamProblem } from '../../../services/library/quran/streamProblem';
import { reader } from '../../../services/storage/records/reader';
import { DownloadSheet } from './DownloadSheet';
import { ListeningSheet } from './ListeningSheet';
import type { Recitation } from './useRecitation';

function Failure({ item }: { item: Recited }): ReactElement | null {
  const t = useStrings();
  const problem = useLoaded(useCallback(() => findStreamProblem(urlOf(item)), [item])).value;
  if (!problem) return null;
  return <Banner message={t.recitation.problems[problem]} testID="recitation-problem" />;
}

type Props = {
  outline: Outline;
  recitation: Recitation;
  /** The ayah that the reader is at, where Listen begins. */
  current: () => AyahRef;
  /** A printed page's first and last ids, which are then the range that is offered. */
  page?: Span;
};

export function PlayerBar({ outline, recitation, current, page }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { accent } = useColors();
  const isLarge = useLargeText();
  const reciter = t.recitation.reciters[useField(reader, 'reciter')];
  const [isChoosing, setIsChoosing] = useState(false);
  const [downloadAt, setDownloadAt] = useState<AyahRef>();
  const { state, ayah, repeat, isUnderWay: isOn } = recitation;
  const hasRange = (): boolean =>
    repeat.mode === 'range' && isNear(outline, repeat, ayah ?? current());
  const repeats = repeat.mode === 'ayah' || hasRange();

  const action = isOn ? t.recitation.pause : ayah ? t.recitation.resume : t.recitation.listen;
  const press = isOn
    ? recitation.pause
    : ayah
      ? recitation.resume
      : () => recitation.start(hasRange() ? refOf(outline, repeat.first) : current());
  const isCounted = state.item && repeats && Number.isFinite(repeat.times);
  const details = present(
    ayah ? refText(ayah) : hasRange() && leftToRight(spanText(outline, repeat)),
    isCounted && t.recitation.round(Math.min(state.item.round, repeat.times), repeat.times),
    reciter,
  );

  return (
    <View style={styles.player}>
      {state.phase === 'failed' && <Failure item={state.item} />}
      {state.phase === 'slow' && (
        <Banner message={t.recitation.problems.slow} testID="recitation-problem" />
      )}
      <View style={styles.bar}>
        <Touchable onPress={press} style={styles.main} testID="listen">
          {state.phase === 'loading' ? (
            <ActivityIndicator aria-hidden color={accent} size={24} testID="recitation-loading" />
          ) : (
            <Icon name={isOn ? 'pause' : 'play'} size={24} />
          )}
          <View style={styles.texts}>
            <Text variant="strong" color="accent">
              {action}
            </Text>
            {!isLarge && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {t.facts(details)}
              </Text>
            )}
          </View>
        </Touchable>
        {ayah && (
          <IconButton icon="stop" label={t.stop} onPress={recitation.stop} testID="listen-stop" />
        )}
        <IconButton
          icon={repeats ? 'repeat' : 'options-outline'}
          label={t.recitation.options}
          onPress={() => setIsChoosing(true)}
          testID="listen-options"
        />
      </View>
      {isChoosing && (
        <ListeningSheet
          outline={outline}
          at={ayah ?? current()}
          page={page}
          recitation={recitation}
          onDownload={(at) => {
            setIsChoosing(false);
            setDownloadAt(at);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {downloadAt && (
        <DownloadSheet outline={outline} at={downloadAt} onClose={() => setDownloadAt(undefined)} />
      )}
      {recitation.answer && <ConsentSheet onAnswer={recitation.answer} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  player: { gap: space.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
    overflow: 'hidden',
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.lg,
    paddingVertical: space.xs,
  },
  texts: { flex: 1 },
}));
