import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { serialStrings } from '@/constants/strings/serial';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** Replaces the default of the Done button, which hides the card. */
  onDone?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the serial that is being saved, or why it stopped. Renders nothing when there is none. */
export function SerialProgressCard({ onDone, style }: Props) {
  const { colors } = useTheme();
  const { progress, cancelSerial, clearProgress } = useAppStore('serial', (state) => state);
  const folderName = useAppStore(
    'folders',
    (state) => state.getRecord(progress?.folderId ?? '')?.name ?? commonStrings.tabs.library
  );
  useAnnouncement(
    progress?.stopReason ? serialStrings.stopReasons[progress.stopReason] : undefined
  );
  if (!progress) return null;

  const { stopReason, savedCount, maxChapterCount, lastSavedTitle } = progress;
  const isComplete = stopReason === 'lastChapter' || stopReason === 'limitReached';
  const countText = serialStrings.savedCount(savedCount);
  const runningDetail = lastSavedTitle
    ? `${countText} · ${lastSavedTitle}`
    : serialStrings.starting;

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        {stopReason ? (
          <IconDisc
            icon={isComplete ? 'checkmark' : 'pause'}
            color={isComplete ? colors.library : colors.warning}
          />
        ) : (
          <ActivityIndicator color={colors.accent} aria-hidden style={styles.spinner} />
        )}
        <View style={styles.text}>
          <AppText variant="rowTitle" aria-live="polite" numberOfLines={2}>
            {stopReason ? countText : serialStrings.inProgress(folderName)}
          </AppText>
          <AppText variant="caption" numberOfLines={stopReason ? undefined : 1}>
            {stopReason ? serialStrings.stopReasons[stopReason] : runningDetail}
          </AppText>
        </View>
        {stopReason ? (
          <TextButton label={commonStrings.done} onPress={onDone ?? clearProgress} />
        ) : (
          <TextButton label={commonStrings.cancel} onPress={cancelSerial} />
        )}
      </View>
      {!stopReason && maxChapterCount < Infinity && (
        <ProgressBar label={serialStrings.title} progress={savedCount / maxChapterCount} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spinner: { width: 32 },
  text: { flex: 1 },
});
