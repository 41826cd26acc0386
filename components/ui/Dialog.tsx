import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import type { OverlayController } from '@/hooks/useOverlay';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { FloatingBar } from './FloatingBar';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Overlay } from './Overlay';

interface Props {
  overlay: OverlayController;
  icon: IconName;
  iconColor?: string;
  title: string;
  message?: string;
  children: ReactNode;
}

export function Dialog({ overlay, icon, iconColor, title, message, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const visibility = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  return (
    <Overlay
      overlay={overlay}
      label={title}
      visibility={visibility}
      scrimColor={colors.scrim}
      onRequestClose={overlay.close}
    >
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View style={[styles.frame, transitionStyle]}>
          <FloatingBar style={styles.surface}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <View style={styles.icon}>
                <IconDisc icon={icon} color={iconColor} size={52} />
              </View>
              <AppText variant="heading" role="heading" isCentered numberOfLines={4}>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color={colors.secondaryText} isCentered>
                  {message}
                </AppText>
              )}
              {children}
            </ScrollView>
          </FloatingBar>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  frame: { flexShrink: 1, width: '100%', maxWidth: 360 },
  surface: { flexShrink: 1 },
  content: { gap: SPACING.md, padding: SPACING.xl },
  icon: { alignItems: 'center' },
});
