import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { exportStrings } from '@/constants/strings/export';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import type { ExportRequest } from '@/lib/export/ExportRequest';

import { ExportProgress } from './ExportProgress';
import { useExportTask } from './useExportTask';

interface Props {
  subtitle: string;
  request: ExportRequest;
  onClose(): void;
  /** The options, which are locked while the export runs. */
  children: ReactNode;
}

/** Runs `request`, then gives way to the system's share sheet. Dismissing it cancels the export. */
export function ExportSheet({ subtitle, request, onClose, children }: Props) {
  const { shareFile } = useStores().exports.getState();
  const overlay = useOverlay(onClose);
  const { progress, startExport, cancelExport } = useExportTask((file) =>
    overlay.closeThen(() => shareFile(file))
  );
  const isExporting = progress !== null;

  return (
    <Sheet
      overlay={overlay}
      title={exportStrings.export}
      subtitle={subtitle}
      onRequestClose={() => {
        cancelExport();
        overlay.close();
      }}
      footer={
        isExporting ? (
          <ExportProgress progress={progress} onCancel={cancelExport} />
        ) : (
          <Button
            icon="share-outline"
            label={exportStrings.export}
            onPress={() => startExport(request)}
          />
        )
      }
    >
      <View aria-hidden={isExporting} style={[styles.options, isExporting && styles.locked]}>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm, marginBottom: -SPACING.sm },
  locked: { opacity: 0.5, pointerEvents: 'none' },
});
