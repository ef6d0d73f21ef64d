// Not a Modal. iOS presents one thing at a time, so over a share sheet or another Modal it would
// never show, and would still take every touch.
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import {
  AccessibilityInfo,
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import type { OverlayProps, UnderlayProps } from './overlayProps';

const FADE_TIME = 150;

export function Overlay({ topId, label, onClose, children }: OverlayProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_TIME, useNativeDriver: true }).start();
  }, [opacity]);

  const close = useEffectEvent(onClose);
  const announce = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(label));
  useEffect(() => {
    Keyboard.dismiss();
    announce();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [topId]);

  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** Keeps a screen reader out of what is covered. */
export function Underlay({ isCovered, children }: UnderlayProps): ReactElement {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
