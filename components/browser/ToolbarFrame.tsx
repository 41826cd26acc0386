import { StyleSheet, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { SPACING } from '@/constants/layout';
import { useFloatingBarOffset } from '@/hooks/useBottomBarInset';

export const MAX_TOOLBAR_WIDTH = 960;

/** The Browser's bottom bar. It takes its own space, so it never covers the end of a page. */
export function ToolbarFrame({ style, children }: ViewProps) {
  const barOffset = useFloatingBarOffset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View style={[styles.frame, { paddingBottom: isKeyboardVisible ? SPACING.sm : barOffset }]}>
      <FloatingBar style={[styles.bar, style]}>{children}</FloatingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: MAX_TOOLBAR_WIDTH, alignSelf: 'center', padding: SPACING.sm },
  bar: { padding: SPACING.sm, gap: SPACING.sm },
});
