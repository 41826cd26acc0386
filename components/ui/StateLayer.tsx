import { StyleSheet, View, type ViewStyle } from 'react-native';

import { HOVER_ALPHA } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  hasFocusRing: boolean;
  borderRadius: ViewStyle['borderRadius'];
}

/** Tints the control that is under the pointer or has the keyboard focus. */
export function StateLayer({ hasFocusRing, borderRadius }: Props) {
  const { colors } = useTheme();
  return (
    <View
      testID="state-layer"
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        hasFocusRing && styles.focusRing,
        { borderRadius, borderColor: colors.text, backgroundColor: colors.text + HOVER_ALPHA },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  focusRing: { borderWidth: 3 },
});
