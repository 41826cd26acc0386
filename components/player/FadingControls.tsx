import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DURATION_MS } from '@/constants/motion';
import { browserStrings } from '@/constants/strings/browser';
import { CONTROLS_HIDE_DELAY_MS, PLAYER_COLORS } from '@/constants/video';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { isWaitingForData, type PlayerStore } from '@/store/video/playerStore';

interface Props {
  playerStore: PlayerStore;
  /** Keeps the controls visible, as while a menu is open. */
  isPinned: boolean;
  children: ReactNode;
}

/** Lays the controls over the video, and fades them out during playback until the next tap. */
export function FadingControls({ playerStore, isPinned, children }: Props) {
  const isPlaying = useStore(
    playerStore,
    (state) => !state.isPaused && state.scrubSec === null && !isWaitingForData(state)
  );
  const seekTimeMs = useStore(playerStore, (state) => state.seekTimeMs);
  const isMotionReduced = useReducedMotion();
  const [isIdle, setIsIdle] = useState(false);
  const [isTouching, setIsTouching] = useState(false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const canFade = isPlaying && !isPinned && !isScreenReaderEnabled;
  const isVisible = !canFade || !isIdle;
  if (isIdle && !canFade) setIsIdle(false);

  // A jump from the keyboard or a pointer comes without a touch.
  useEffect(
    () =>
      playerStore.subscribe((state, previousState) => {
        if (state.seekTimeMs !== previousState.seekTimeMs) setIsIdle(false);
      }),
    [playerStore]
  );

  useEffect(() => {
    if (!canFade || isIdle || isTouching) return;
    const timeoutId = setTimeout(() => setIsIdle(true), CONTROLS_HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [canFade, isIdle, isTouching, seekTimeMs]);

  return (
    <View
      onTouchStart={() => setIsTouching(true)}
      onTouchEnd={() => setIsTouching(false)}
      onTouchCancel={() => setIsTouching(false)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        testID="fading-controls"
        style={[
          styles.layer,
          { opacity: isVisible ? 1 : 0 },
          !isMotionReduced && {
            transitionProperty: 'opacity',
            transitionDuration: DURATION_MS.row,
          },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setIsIdle(true)}
          style={StyleSheet.absoluteFill}
        />
        <SafeAreaView onFocus={() => setIsIdle(false)} style={styles.content}>
          {children}
        </SafeAreaView>
      </Animated.View>
      {!isVisible && (
        <Pressable
          role="button"
          aria-label={browserStrings.showControls}
          onPress={() => setIsIdle(false)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: PLAYER_COLORS.scrim },
  content: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
});
