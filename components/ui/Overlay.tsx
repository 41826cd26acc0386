import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import type { OverlayController } from '@/hooks/useOverlay';

import { FocusScope } from './FocusScope';
import { ToastHost } from './ToastHost';
import { useModalShortcuts } from './useModalShortcuts';

interface Props {
  overlay: OverlayController;
  label: string;
  /** Animated here from 0 to 1 on entry, and back on exit. */
  visibility: SharedValue<number>;
  scrimColor: string;
  /** Called for a press outside, Android's back button and Escape. */
  onRequestClose(): void;
  children: ReactNode;
}

/** The modal layer under Sheet and Dialog: scrim, keyboard avoidance and exit timing. */
export function Overlay({
  overlay,
  label,
  visibility,
  scrimColor,
  onRequestClose,
  children,
}: Props) {
  const { isOpen, handleClosed } = overlay;
  const [isPresented, setIsPresented] = useState(true);
  // Only iOS reports the end of a modal's dismissal, and only iOS needs to wait for it.
  const hasDismissEvent = Platform.OS === 'ios';

  const dismissModal = useEffectEvent(() => {
    setIsPresented(false);
    if (!hasDismissEvent) handleClosed();
  });

  useEffect(() => {
    const duration = isOpen ? DURATION_MS.sheetIn : DURATION_MS.sheetOut;
    visibility.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
    if (isOpen) return;
    const timeoutId = setTimeout(dismissModal, duration);
    return () => clearTimeout(timeoutId);
  }, [isOpen, visibility]);

  useModalShortcuts(onRequestClose);

  const scrimOpacity = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={isPresented}
      onRequestClose={onRequestClose}
      onDismiss={hasDismissEvent ? handleClosed : undefined}
    >
      <GestureHandlerRootView style={[styles.fill, !isOpen && styles.inert]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: scrimColor }, scrimOpacity]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onRequestClose}
            style={styles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onRequestClose}
          style={styles.content}
        >
          <FocusScope>{children}</FocusScope>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
  content: { flex: 1, pointerEvents: 'box-none', overflow: 'hidden' },
});
