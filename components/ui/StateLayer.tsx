import { memo, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { HOVER_ALPHA } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

/**
 * Pressable reports no hover on iOS or Android. Memoized, because each render of a GestureDetector
 * updates its native handler, which would slow a list that recycles rows.
 */
const HoverDetector = memo(function HoverDetector({
  onChange,
}: {
  onChange(isHovered: boolean): void;
}) {
  // A gesture that never activates blocks no other.
  const gesture = Gesture.Hover()
    .manualActivation(true)
    .cancelsTouchesInView(false)
    .runOnJS(true)
    .onBegin(() => onChange(true))
    .onFinalize(() => onChange(false));

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

interface Props {
  hasFocusRing: boolean;
  borderRadius: ViewStyle['borderRadius'];
}

/** Covers a control, and tints it while it is under the pointer or has the keyboard focus. */
export const StateLayer = memo(function StateLayer({ hasFocusRing, borderRadius }: Props) {
  const { colors } = useTheme();
  const [isHovered, setIsHovered] = useState(false);

  return (
    <>
      {(isHovered || hasFocusRing) && (
        <View
          testID="state-layer"
          style={[
            StyleSheet.absoluteFill,
            hasFocusRing && styles.focusRing,
            { borderRadius, borderColor: colors.text, backgroundColor: colors.text + HOVER_ALPHA },
          ]}
        />
      )}
      <HoverDetector onChange={setIsHovered} />
    </>
  );
});

const styles = StyleSheet.create({
  focusRing: { borderWidth: 3 },
});
