import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { backupStrings } from '@/constants/strings/backup';
import { useAppStore } from '@/hooks/useStores';

const TASK_ICONS = { backUp: 'archive', restore: 'arrow-undo' } as const;

export function BackupCard() {
  const { activeTask, progress, backUpLibrary, restoreBackup } = useAppStore(
    'backup',
    (state) => state
  );

  return (
    <Card isPadded={false}>
      {activeTask ? (
        <View style={styles.task}>
          <ListRow
            icon={TASK_ICONS[activeTask]}
            title={backupStrings.inProgress[activeTask]}
            subtitle={backupStrings.keepOpen}
          />
          <ProgressBar
            label={backupStrings.inProgress[activeTask]}
            progress={progress}
            style={styles.progress}
          />
        </View>
      ) : (
        <>
          <ListRow icon={TASK_ICONS.backUp} {...backupStrings.backUp} onPress={backUpLibrary} />
          <Divider />
          <ListRow icon={TASK_ICONS.restore} {...backupStrings.restore} onPress={restoreBackup} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as the two rows that it replaces, so that the screen does not jump.
  task: { minHeight: 121, justifyContent: 'center' },
  progress: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
