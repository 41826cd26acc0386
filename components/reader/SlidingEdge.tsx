import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { READER_HEADER_HEIGHT } from '@/constants/reader';
import { useFloatingBarOffset } from '@/hooks/useBottomBarInset';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

interface Props {
  edge: 'top' | 'bottom';
  isVisible: boolean;
  children: ReactNode;
}

/** Holds controls at an edge of the page, and slides them past that edge to hide them. */
export function SlidingEdge({ edge, isVisible, children }: Props) {
  const paddingBottom = useFloatingBarOffset();
  const height = useSharedValue(0);
  // A screen reader cannot reach a control outside the window.
  const isInWindow = useIsScreenReaderEnabled() || isVisible;
  const direction = edge === 'top' ? -1 : 1;
  const slideStyle = useAnimatedStyle(() => {
    const offset = isInWindow ? 0 : direction * height.get();
    return { transform: [{ translateY: withTiming(offset, { duration: DURATION_MS.row }) }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      style={[edge === 'top' ? styles.top : [styles.bottom, { paddingBottom }], slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, width: '100%', height: READER_HEADER_HEIGHT },
  bottom: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
