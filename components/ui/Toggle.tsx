import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { WHITE } from '@/constants/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface Props {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: Props) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.segment }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        void selectionAsync();
        onChange(!value);
      }}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.fieldBorder }]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', borderRadius: RADIUS.pill },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADIUS.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: WHITE,
  },
});
