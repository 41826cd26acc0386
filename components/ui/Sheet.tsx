import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useLayout } from '@/hooks/useLayout';
import type { OverlayController } from '@/hooks/useOverlay';
import { useTheme } from '@/hooks/useTheme';

import { Overlay } from './Overlay';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
/** With less room above the keyboard, margins and a fixed footer would leave none for a field. */
const MIN_HEIGHT_WITH_FIXED_FOOTER = 320;

interface Props extends SheetHeaderProps {
  overlay: OverlayController;
  /** Called when the user dismisses the sheet in any way. Defaults to closing it. */
  onRequestClose?(): void;
  /** Turn off to leave the screen behind undimmed, as for settings that apply live. */
  hasScrim?: boolean;
  /** Turn off when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that drags to dismiss; a centred panel in wide windows. */
export function Sheet({
  overlay,
  onRequestClose = overlay.close,
  hasScrim = true,
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCentered = useLayout().hasSidebar;
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isCompact = isScrollable && windowHeight - keyboardHeight < MIN_HEIGHT_WITH_FIXED_FOOTER;
  const margin = isCompact ? SPACING.xs : SPACING.xl;
  const bottomInset = keyboardHeight > 0 ? 0 : insets.bottom;
  const sheetHeight = useSharedValue(windowHeight);
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .enabled(!isCentered)
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0, { duration: DURATION_MS.sheetIn }));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onRequestClose();
    });

  const transitionStyle = useAnimatedStyle(() => {
    const hiddenOffset = isCentered ? SPACING.xl : sheetHeight.get();
    return {
      opacity: isCentered ? visibility.get() : 1,
      transform: [{ translateY: (1 - visibility.get()) * hiddenOffset + dragOffset.get() }],
    };
  });

  return (
    <Overlay
      overlay={overlay}
      label={headerProps.title}
      visibility={visibility}
      scrimColor={hasScrim ? colors.scrim : 'transparent'}
      onRequestClose={onRequestClose}
    >
      <View
        style={[
          styles.container,
          isCentered && { justifyContent: 'center', paddingBottom: bottomInset + margin },
          { paddingTop: insets.top + margin },
        ]}
      >
        <Animated.View
          onLayout={({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height)}
          style={[
            styles.sheet,
            isCentered ? styles.panel : { paddingBottom: bottomInset },
            {
              backgroundColor: colors.surface,
              borderColor: colors.cardBorder,
              boxShadow: `0 0 24px ${colors.shadow}`,
            },
            transitionStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHeader {...headerProps} hasHandle={!isCentered} onClose={onRequestClose} />
            </View>
          </GestureDetector>
          {isScrollable ? (
            <SheetScrollView isKeyboardVisible={keyboardHeight > 0} contentStyle={styles.content}>
              {children}
              {isCompact && footer}
            </SheetScrollView>
          ) : (
            children
          )}
          {footer && !isCompact && <View style={styles.content}>{footer}</View>}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
  },
  panel: { borderRadius: RADIUS.bar, borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
