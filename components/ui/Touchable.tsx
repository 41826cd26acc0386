import { useContext, useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS, PRESS_OFFSET } from '@/constants/motion';

import { PressRecorderContext } from './FocusScope';
import { StateLayer } from './StateLayer';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut' | 'onFocus' | 'onBlur'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shows when it is pressed, hovered or focused. */
export function Touchable({ style, disabled, onPress, children, ...otherProps }: TouchableProps) {
  const viewRef = useRef<View>(null);
  const { recordPress } = useContext(PressRecorderContext);
  const [isPressed, setIsPressed] = useState(false);
  const [hasFocusRing, setHasFocusRing] = useState(false);
  const isMotionReduced = useReducedMotion();

  return (
    <AnimatedPressable
      role="button"
      {...otherProps}
      ref={viewRef}
      disabled={disabled}
      onPress={(event) => {
        recordPress(viewRef);
        onPress?.(event);
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      // iOS draws its own focus ring.
      onFocus={() => setHasFocusRing(Platform.OS === 'android')}
      onBlur={() => setHasFocusRing(false)}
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
    >
      {children}
      {!disabled && (
        <StateLayer
          hasFocusRing={hasFocusRing}
          borderRadius={StyleSheet.flatten(style)?.borderRadius}
        />
      )}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  control: { cursor: 'pointer' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.35, cursor: 'auto' },
});
