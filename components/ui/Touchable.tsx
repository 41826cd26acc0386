import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS, PRESS_OFFSET } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that moves down and dims while it is pressed. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        styles.control,
        style,
        isPressed && styles.pressed,
        disabled && styles.disabled,
        !isMotionReduced && {
          transform: [{ translateY: isPressed ? PRESS_OFFSET : 0 }],
          transitionProperty: 'transform',
          transitionDuration: DURATION_MS.press,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  control: { cursor: 'pointer' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.35 },
});
