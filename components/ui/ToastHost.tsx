import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ICON_SIZE, RADIUS, SCREEN_GUTTER, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useAppStore, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

/** Renders the current toast. The root has one host, and so has each modal, which covers it. */
export function ToastHost() {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const hostId = useId();
  const { registerHost, runToastAction } = useStores().toast.getState();
  const toast = useAppStore('toast', (state) =>
    state.hostIds.at(-1) === hostId ? state.toast : null
  );

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (!toast) return null;
  return (
    <View
      style={[
        styles.host,
        toast.action ? styles.interactive : styles.passive,
        { top, left, right },
      ]}
    >
      <Animated.View
        key={toast.id}
        entering={FadeInUp.duration(DURATION_MS.row)}
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        {toast.tone && (
          <Icon name={TONE_ICONS[toast.tone]} size={ICON_SIZE.md} color={colors.inverseText} />
        )}
        <AppText variant="label" role="alert" color={colors.inverseText} style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <>
            <View style={[styles.separator, { backgroundColor: colors.fieldBorder }]} />
            <TextButton
              label={toast.action.label}
              color={colors.inverseText}
              onPress={runToastAction}
              style={styles.action}
            />
          </>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    alignItems: 'center',
  },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.bar,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  separator: { width: 1, height: 20, marginLeft: SPACING.xs },
  action: { marginHorizontal: -SPACING.xs },
});
