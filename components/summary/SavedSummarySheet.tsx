import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { commonStrings } from '@/constants/strings/common';
import { summaryStrings } from '@/constants/strings/summary';
import { useCopyText } from '@/hooks/useCopyText';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import type { Summary } from '@/lib/records/summary';
import { formatDay } from '@/lib/text/formatDay';

export function SavedSummarySheet({ summary, onClose }: { summary: Summary; onClose(): void }) {
  const overlay = useOverlay(onClose);
  const { deleteSummary } = useStores().notebook.getState();
  const copyText = useCopyText();

  return (
    <Sheet
      overlay={overlay}
      title={summaryStrings.title}
      subtitle={formatDay(summary.createdAt)}
      action={{
        label: commonStrings.delete,
        isDestructive: true,
        onPress: () => overlay.closeThen(() => deleteSummary(summary)),
      }}
      footer={
        <Button
          variant="secondary"
          icon="copy-outline"
          label={commonStrings.copy}
          onPress={() => copyText(summary.text)}
        />
      }
    >
      <AppText variant="quote" selectable>
        {summary.text}
      </AppText>
      <AppText variant="caption">{summaryStrings.disclaimer}</AppText>
    </Sheet>
  );
}
