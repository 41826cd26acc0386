import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { commonStrings } from '@/constants/strings/common';
import { useAppStore, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

/** Renders the current toast. The root has one host, and so has each modal, which covers it. */
export function ToastHost() {
  const { colors, colorScheme } = useTheme();
  // An inverted toast would dazzle in the dark.
  const [backgroundColor, textColor] =
    colorScheme === 'dark'
      ? [colors.selectedSurface, colors.text]
      : [colors.text, colors.inverseText];
  const { top, left, right } = useSafeAreaInsets();
  const hostId = useId();
  const { expireToast, registerHost, runToastAction } = useStores().toast.getState();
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
        style={[styles.toast, { backgroundColor }]}
      >
        {toast.tone && <Icon name={TONE_ICONS[toast.tone]} size={ICON_SIZE.md} color={textColor} />}
        <AppText variant="label" role="alert" color={textColor} style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <>
            <View style={[styles.separator, { backgroundColor: colors.fieldBorder }]} />
            <TextButton label={toast.action.label} color={textColor} onPress={runToastAction} />
            <IconButton
              icon="close"
              iconSize={ICON_SIZE.md}
              label={commonStrings.hideMessage}
              color={textColor}
              onPress={expireToast}
              style={styles.closeButton}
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
    padding: SPACING.xs,
    alignItems: 'center',
  },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    // On a phone this covers the header completely.
    width: '100%',
    maxWidth: 440,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.bar,
  },
  message: { flex: 1, fontSize: 15, paddingVertical: SPACING.md },
  separator: { width: 1, height: 20, marginLeft: SPACING.xs },
  closeButton: { marginHorizontal: -SPACING.sm },
});
