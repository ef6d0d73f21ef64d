import { memo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../components/theme';

/** A larger target shares this many. */
const MAX_BEADS = 34;
const MAX_DIAMETER = 300;
/** A smaller string would run through the number. */
const MIN_DIAMETER = 150;
const BEAD_SHARE = 0.06;

type BeadProps = { turn: number; diameter: number; isCounted: boolean };

const Bead = memo(function Bead({ turn, diameter, isCounted }: BeadProps): ReactElement {
  const styles = useStyles();
  const size = diameter * BEAD_SHARE;
  const transform = [{ rotate: `${turn * 360}deg` }, { translateY: (size - diameter) / 2 }];
  return (
    <View
      style={[styles.bead, isCounted && styles.counted, { width: size, height: size, transform }]}
    />
  );
});

type Props = { filled: number; target: number; children: ReactNode };

/** A string of beads around the count, as large as there is room for. */
export function Beads({ filled, target, children }: Props): ReactElement {
  const styles = useStyles();
  const [diameter, setDiameter] = useState(0);
  const beads = Math.min(target, MAX_BEADS);
  const counted = Math.floor((filled * beads) / target);
  const string = diameter * (1 - BEAD_SHARE);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
      }
      style={styles.room}
    >
      {diameter >= MIN_DIAMETER && (
        <>
          <View style={[styles.string, { width: string, height: string }]} />
          {Array.from({ length: beads }, (_, at) => (
            <Bead key={at} turn={at / beads} diameter={diameter} isCounted={at < counted} />
          ))}
        </>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const round = { position: 'absolute', borderRadius: radius.round, borderWidth: 1 } as const;
  return {
    room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    string: { ...round, borderColor: colors.outline },
    bead: { ...round, borderColor: colors.outline, backgroundColor: colors.nightGround },
    counted: { borderColor: colors.onNightMuted, backgroundColor: colors.onNightMuted },
  };
});
