import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { syncStrings } from '@/constants/strings/sync';
import { useAppStore, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { PauseReason } from '@/lib/sync/SyncError';

export function SyncPausedRow({ reason }: { reason: PauseReason }) {
  const { colors } = useTheme();
  const { syncNow } = useStores().sync.getState();
  const queuedChangeCount = useAppStore('sync', (state) => state.queuedChangeCount);

  return (
    <View style={[styles.row, { backgroundColor: colors.warningSurface }]}>
      <Icon name="pause-circle" color={colors.warning} />
      <View style={styles.text} aria-live="polite">
        <AppText variant="rowTitle" color={colors.warning}>
          {syncStrings.paused}
        </AppText>
        <AppText variant="caption" color={colors.warning}>
          {syncStrings.pauseReasons[reason]}{' '}
          {queuedChangeCount > 0 && syncStrings.queuedChanges(queuedChangeCount)}
        </AppText>
      </View>
      <TextButton label={syncStrings.retry} color={colors.warning} onPress={() => syncNow()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg + SPACING.xs,
  },
  text: { flex: 1, marginLeft: SPACING.lg, marginVertical: SPACING.xs },
});
