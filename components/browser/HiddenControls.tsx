import { useIsFocused } from 'expo-router';
import { Pressable, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { browserStrings } from '@/constants/strings/browser';

/** The two ways back from full screen: the top edge and a floating handle. */
export function HiddenControls({ onShow }: { onShow(): void }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // Clear of the corner, where video players put their own full-screen button.
  const handlePosition = { right: insets.right + SPACING.md, bottom: insets.bottom + SPACING.xxxl };

  return (
    <>
      {isFocused && <StatusBar hidden animated />}
      <Pressable
        testID="top-edge"
        accessible={false}
        tabIndex={-1}
        onPress={onShow}
        style={[styles.topEdge, { height: Math.max(insets.top, SPACING.xl) }]}
      />
      <FloatingBar style={[styles.handle, handlePosition]}>
        <IconButton
          icon="contract-outline"
          iconSize={ICON_SIZE.md}
          label={browserStrings.showControls}
          onPress={onShow}
        />
      </FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  topEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
  handle: { position: 'absolute', borderRadius: RADIUS.pill, opacity: 0.9 },
});
