import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { BLACK, PALETTES, WHITE } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { readerStrings } from '@/constants/strings/reader';
import { useOverlay } from '@/hooks/useOverlay';

import { useZoomGesture } from './useZoomGesture';

interface Props {
  uri: string;
  alt: string;
  onClose(): void;
}

export function ImageViewer({ uri, alt, onClose }: Props) {
  const overlay = useOverlay(onClose);
  const insets = useSafeAreaInsets();
  const visibility = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const { gesture, zoomStyle } = useZoomGesture(overlay.close);

  return (
    <Overlay
      overlay={overlay}
      label={readerStrings.image}
      visibility={visibility}
      scrimColor={BLACK}
      onRequestClose={overlay.close}
    >
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.fill, fadeStyle]}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            {/* The disk cache would keep an image from an Incognito preview. */}
            <Image
              source={uri}
              alt={alt}
              accessibilityLabel={alt}
              contentFit="contain"
              cachePolicy="none"
              draggable={false}
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
      <IconButton
        icon="close"
        label={commonStrings.close}
        color={WHITE}
        onPress={overlay.close}
        style={[
          styles.closeButton,
          { top: insets.top + SPACING.md, right: insets.right + SPACING.md },
        ]}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closeButton: { position: 'absolute', backgroundColor: PALETTES.dark.surface },
});
