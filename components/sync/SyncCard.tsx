import { format } from 'date-fns/format';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { SPACING } from '@/constants/layout';
import { syncStrings } from '@/constants/strings/sync';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { formatDay } from '@/lib/text/formatDay';
import { useServices } from '@/services/ServicesContext';

import { SyncPausedRow } from './SyncPausedRow';

export function SyncCard() {
  const { colors } = useTheme();
  const { kind } = useServices().syncStore;
  const isEnabled = useAppStore('preferences', (state) => state.syncEnabled);
  const { isSyncing, isWaitingForRemote, lastSyncedAt, pauseReason, setSyncEnabled } = useAppStore(
    'sync',
    (state) => state
  );
  const strings = syncStrings[kind];

  function getSubtitle() {
    if (isEnabled && isSyncing) return strings.inProgress;
    if (isEnabled && lastSyncedAt)
      return strings.finished(`${formatDay(lastSyncedAt)}, ${format(lastSyncedAt, 'p')}`);
    return syncStrings.scope;
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon="cloud"
        title={strings.title}
        subtitle={getSubtitle()}
        trailing={
          <>
            {isEnabled && isSyncing && (
              <ActivityIndicator color={colors.accent} aria-label={strings.inProgress} />
            )}
            <Toggle label={strings.title} value={isEnabled} onChange={setSyncEnabled} />
          </>
        }
      />
      {kind === 'backup' && (
        <AppText variant="caption" style={styles.note}>
          {syncStrings.backupExplanation}
        </AppText>
      )}
      {isEnabled && !pauseReason && isWaitingForRemote && (
        <AppText variant="caption" style={styles.note}>
          {syncStrings.waitingForRemote}
        </AppText>
      )}
      {isEnabled && pauseReason && <SyncPausedRow reason={pauseReason} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
