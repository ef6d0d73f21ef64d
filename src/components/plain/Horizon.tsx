import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useLargeText } from '../theme';
import { Icon } from './Icon';

const SUN_SIZE = 36;

type Props = {
  /** How far the day has run, from 0 to 1. Without it, it is night. */
  sunAt?: number;
  /** The sky takes all the height that the page can spare. */
  tall?: boolean;
  /** It gives up its padding and its moon, for a short screen. */
  tight?: boolean;
  ground: ReactNode;
  children: ReactNode;
  testID?: string;
};

/** The app's signature card: a sky over a line. Night and day look nothing alike. */
export function Horizon({ sunAt, tall, tight, ground, children, testID }: Props): ReactElement {
  const styles = useStyles();
  const isLarge = useLargeText();
  const isDay = sunAt !== undefined;
  return (
    <View style={[styles.card, isDay && styles.day, tall && styles.tall]} testID={testID}>
      <View style={[styles.sky, tall && styles.tall, tight && styles.tight]}>
        {!isDay && !isLarge && !tight && (
          <View style={styles.moon}>
            <Icon name="moon" color="onNightMuted" size={tall ? 64 : 28} />
          </View>
        )}
        {children}
      </View>
      {isDay && (
        <View style={[styles.sunPath, tight && styles.tightPath]}>
          <View style={[styles.sun, { start: `${sunAt * 100}%` }]} />
        </View>
      )}
      <View style={[styles.ground, isDay && styles.dayGround, tight && styles.tight]}>
        {ground}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.night, borderRadius: radius.card, overflow: 'hidden' },
  day: { backgroundColor: colors.day },
  tall: { flexGrow: 1, justifyContent: 'flex-end' },
  sky: { padding: space.lg, gap: 2 },
  tight: { paddingVertical: space.sm },
  tightPath: { marginTop: -space.md },
  moon: { position: 'absolute', top: space.lg, end: space.lg },
  sunPath: {
    height: SUN_SIZE / 2,
    marginTop: -space.lg,
    marginStart: space.lg,
    marginEnd: space.lg + SUN_SIZE,
  },
  sun: {
    width: SUN_SIZE,
    height: SUN_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.sun,
  },
  ground: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 2,
    borderTopColor: colors.sun,
    backgroundColor: colors.nightGround,
  },
  dayGround: { backgroundColor: colors.surface },
}));
