import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { serialStrings } from '@/constants/strings/serial';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useOverlay } from '@/hooks/useOverlay';
import { useAppStore, useStores } from '@/hooks/useStores';

import { SerialForm } from './SerialForm';
import { SerialProgressCard } from './SerialProgressCard';

export function SerialSheet({ onClose }: { onClose(): void }) {
  const { articles, serial } = useStores();
  const { content, markSaved } = useOpenArticle();
  const progress = useAppStore('serial', (state) => state.progress);

  const overlay = useOverlay(() => {
    // A serial that starts from a preview has saved that chapter too.
    const { id, contentHash } = content.metadata;
    if (progress && articles.getState().getRecord(id)?.contentHash === contentHash) markSaved(id);
    serial.getState().clearProgress();
    onClose();
  });

  return (
    <Sheet overlay={overlay} title={serialStrings.title} subtitle={content.metadata.title}>
      {progress ? <SerialProgressCard onDone={overlay.close} /> : <SerialForm />}
      {progress?.stopReason === null && (
        <AppText variant="caption">{serialStrings.keepReading}</AppText>
      )}
    </Sheet>
  );
}
