// Each layer is drawn pointing up, on a square from −100 to 100, and is turned as a whole.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../components/plain/Text';
import { useColors } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { RADIANS_PER_DEGREE } from '../../services/core/basics/angles';

function ticks(every: number, inner: number): string {
  return Array.from({ length: 360 / every }, (_, index) => {
    const angle = index * every * RADIANS_PER_DEGREE;
    const at = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
    return `M${at(inner)}L${at(76)}`;
  }).join('');
}

const FINE_TICKS = ticks(5, 72);
const BOLD_TICKS = ticks(30, 68);

function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg viewBox="-100 -100 200 200" width="100%" height="100%">
      {children}
    </Svg>
  );
}

/** What stays still: the face, and the mark for the phone's top. */
export function Face({ isLive, isFacing }: Record<'isLive' | 'isFacing', boolean>): ReactElement {
  const { nightGround, onNight, sun } = useColors();
  return (
    <Layer>
      <Circle
        r={80}
        fill={nightGround}
        stroke={isFacing ? onNight : sun}
        strokeWidth={isFacing ? 3 : 1}
      />
      {isLive && <Path d="M0 -83L-6 -96H6Z" fill={onNight} />}
    </Layer>
  );
}

export function Rose({ size }: { size: number }): ReactElement {
  const t = useStrings();
  const { onNight, onNightMuted } = useColors();
  return (
    <>
      <Layer>
        <Path d={FINE_TICKS} stroke={onNightMuted} strokeWidth={0.5} />
        <Path d={BOLD_TICKS} stroke={onNight} strokeWidth={1.2} />
      </Layer>
      {t.qibla.points.map((point, quarter) => (
        <View
          key={quarter}
          style={[
            styles.point,
            { transform: [{ rotate: `${quarter * 90}deg` }, { translateY: -0.28 * size }] },
          ]}
        >
          <Text variant="tag" color={quarter === 0 ? 'onNight' : 'onNightMuted'}>
            {point}
          </Text>
        </View>
      ))}
    </>
  );
}

export function SunMark(): ReactElement {
  const { onNightMuted } = useColors();
  return (
    <Layer>
      <Circle cy={-90} r={3.5} fill={onNightMuted} />
      <Circle
        cy={-90}
        r={6.2}
        fill="none"
        stroke={onNightMuted}
        strokeWidth={2.4}
        strokeDasharray="1.2 3.67"
      />
    </Layer>
  );
}

/** Without a live heading there is no needle, only a dotted line as on a map. */
export function Pointer({ isLive }: { isLive: boolean }): ReactElement {
  const { nightGround, onNight, onNightMuted, sun } = useColors();
  return (
    <Layer>
      {isLive ? (
        <>
          <Path d="M0 -64L7 0H-7Z" fill={onNight} />
          <Path d="M0 26L7 0H-7Z" fill={sun} />
        </>
      ) : (
        <Path d="M0 0V-66" stroke={onNightMuted} strokeWidth={1.5} strokeDasharray="2 4" />
      )}
      <Circle r={4} fill={nightGround} stroke={onNight} strokeWidth={1.5} />
      <Circle cy={-80} r={13} fill={onNight} />
      <Path d="M0 -89L8 -85.5V-75L0 -71L-8 -75V-85.5Z" fill={nightGround} />
      <Path d="M-8 -85.5L0 -82L8 -85.5M0 -82V-71" fill="none" stroke={onNight} strokeWidth={0.5} />
      <Path d="M-8 -82.5L0 -79L8 -82.5" fill="none" stroke={onNightMuted} strokeWidth={1.6} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  point: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
