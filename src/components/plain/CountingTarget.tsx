import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import type { GestureResponderEvent, NativeTouchEvent, ViewStyle } from 'react-native';
import { coverIfLastTapped, noteTap } from '../../contexts/lastTap';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

/** A finger that travels further was not tapping. */
const MAX_SLIDE = 80;

/**
 * A phone reports a press when the last finger lifts. A browser reports none once a finger has
 * slid or has had company, so there each is counted as it lifts, and its click is cancelled.
 */
const IS_BROWSER = Platform.OS === 'web';
/** Two thumbs must not zoom the page. */
const NO_ZOOM = IS_BROWSER && ({ touchAction: 'pan-y' } as ViewStyle);

/** For the view that scrolls it: fingers that are scrolling do not count. */
export type Fingers = { forget: () => void };

type Props = Omit<TouchableProps, 'onPress'> & { onTap: () => void; fingers?: Ref<Fingers> };

/** Counts every finger, also when two thumbs take turns or one rests on it. */
export function CountingTarget({ onTap, fingers, style, ...props }: Props): ReactElement {
  const down = useRef(new Map<string, Pick<NativeTouchEvent, 'pageX' | 'pageY'>>());
  useImperativeHandle(fingers, () => ({ forget: () => down.current.clear() }), []);
  // As Touchable does for the taps that it sees.
  useLayoutEffect(() => () => coverIfLastTapped(down), []);

  const land = ({ nativeEvent: { touches, changedTouches } }: GestureResponderEvent): void => {
    // A finger whose end was never reported must not stay for good.
    if (touches.length === changedTouches.length) down.current.clear();
    for (const { identifier, pageX, pageY } of Array.from(changedTouches))
      down.current.set(identifier, { pageX, pageY });
  };
  /** Returns how many of them were taps. */
  const lift = ({ nativeEvent }: GestureResponderEvent): number =>
    Array.from(nativeEvent.changedTouches).filter(({ identifier, pageX, pageY }) => {
      const start = down.current.get(identifier);
      down.current.delete(identifier);
      return start && Math.hypot(pageX - start.pageX, pageY - start.pageY) <= MAX_SLIDE;
    }).length;
  const count = (event: GestureResponderEvent): void => {
    const taps = lift(event);
    const pressed = IS_BROWSER || down.current.size > 0 ? 0 : 1;
    if (IS_BROWSER && event.cancelable) event.preventDefault();
    const [finger] = Array.from(event.nativeEvent.changedTouches);
    if (finger && taps > pressed) noteTap(down, finger.pageX, finger.pageY);
    for (let tap = pressed; tap < taps; tap++) onTap();
  };

  return (
    <Touchable
      onPress={onTap}
      onTouchStart={land}
      onTouchEnd={count}
      onTouchCancel={lift}
      style={[style, NO_ZOOM]}
      {...props}
    />
  );
}
