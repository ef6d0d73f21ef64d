import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../contexts/language';
import { IconButton } from '../plain/IconButton';
import { FormScrollView } from '../plain/keyboard';
import { Text } from '../plain/Text';
import { MAX_CONTENT_WIDTH, space, themedStyles } from '../theme';
import { DamageBanner, SaveFailedBanner } from './StorageBanners';
import { UndoBanner } from './UndoBanner';

type Props = {
  /** Gives the page a bar with a way back. */
  title?: string;
  titleAction?: ReactNode;
  /**
   * A `form` scrolls clear of the keyboard. A `list` brings its own scrolling, and so does `whole`,
   * which has the screen from edge to edge.
   */
  body?: 'scroll' | 'form' | 'list' | 'whole';
  /** The tab bar already keeps clear of the home indicator. */
  inTab?: boolean;
  footer?: ReactNode;
  /** For a `scroll` body. */
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

function TitleBar({ title, action }: { title: string; action: ReactNode }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isOverAnotherPage = useNavigationState(({ routes }) => routes[1]?.key !== key);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        label={t.back}
        onPress={() => navigation.goBack()}
        leadsToItself={isOverAnotherPage}
        testID="back"
      />
      <Text role="heading" variant="title" style={styles.fill}>
        {title}
      </Text>
      {action}
    </View>
  );
}

export function Screen({
  title,
  titleAction,
  body = 'scroll',
  inTab,
  footer,
  scrollRef,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const Scroller = body === 'form' ? FormScrollView : ScrollView;
  return (
    <View
      role="main"
      style={[
        styles.screen,
        body === 'whole' && styles.paper,
        { paddingTop: top, paddingBottom: inTab ? 0 : bottom },
      ]}
    >
      <View style={[styles.column, body !== 'whole' && styles.narrow]}>
        {title !== undefined && <TitleBar title={title} action={titleAction} />}
        {body === 'list' || body === 'whole' ? (
          <View style={body === 'list' ? styles.list : styles.fill}>
            <DamageBanner />
            {children}
          </View>
        ) : (
          <Scroller
            {...(scrollRef && { ref: scrollRef })}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <DamageBanner />
            {children}
          </Scroller>
        )}
        <View style={styles.pinned}>
          <SaveFailedBanner />
          <UndoBanner />
        </View>
        {footer && <View style={[styles.pinned, styles.footer]}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  paper: { backgroundColor: colors.surface },
  column: { flex: 1, width: '100%' },
  narrow: { maxWidth: MAX_CONTENT_WIDTH },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  list: { flex: 1, gap: space.sm, paddingHorizontal: space.lg },
  pinned: { paddingHorizontal: space.lg },
  footer: { paddingVertical: space.sm },
}));
