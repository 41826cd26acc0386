import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useArticleSaver } from '@/components/reader/useArticleSaver';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { MAX_SUMMARY_INPUT_LENGTH } from '@/constants/limits';
import { commonStrings } from '@/constants/strings/common';
import { summaryStrings } from '@/constants/strings/summary';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { useSummaryGeneration } from './useSummaryGeneration';

/** Generates a summary of `inputText`, and stores it only when the user presses Save. */
export function SummarySheet({ inputText, onClose }: { inputText: string; onClose(): void }) {
  const { colors } = useTheme();
  const overlay = useOverlay(onClose);
  const { notebook } = useStores();
  const { articleId, content, previewCache, markSaved } = useOpenArticle();
  const generation = useSummaryGeneration(inputText);

  async function saveSummary(savedArticleId: string) {
    if (generation.status !== 'succeeded') return;
    if (await notebook.getState().saveSummary(savedArticleId, generation.text)) overlay.close();
  }

  const { saveContent, replaceDialog } = useArticleSaver({
    previewCache,
    onSaved(savedArticleId) {
      markSaved(savedArticleId);
      return saveSummary(savedArticleId);
    },
  });
  const [runSave, isSaving] = useExclusiveAction(() =>
    articleId ? saveSummary(articleId) : saveContent(content)
  );

  const footer = (
    <>
      {generation.status === 'succeeded' && (
        <Button
          label={articleId ? commonStrings.save : summaryStrings.saveWithArticle}
          isBusy={isSaving}
          onPress={runSave}
        />
      )}
      <Button variant="secondary" label={commonStrings.close} onPress={overlay.close} />
    </>
  );

  return (
    <Sheet
      overlay={overlay}
      title={summaryStrings.title}
      subtitle={content.metadata.title}
      footer={footer}
    >
      {generation.status === 'running' && (
        <View style={styles.status}>
          <ActivityIndicator
            size="large"
            color={colors.accent}
            aria-label={summaryStrings.inProgress}
          />
          <AppText color={colors.secondaryText}>{summaryStrings.inProgress}</AppText>
          {generation.progress > 0 && (
            <ProgressBar
              label={summaryStrings.inProgress}
              progress={generation.progress}
              style={styles.progress}
            />
          )}
        </View>
      )}
      {generation.status === 'failed' && (
        <View style={styles.status}>
          <IconDisc icon="alert-circle-outline" size={52} />
          <AppText variant="rowTitle" role="alert" isCentered>
            {summaryStrings.unavailable}
          </AppText>
          <AppText variant="caption" isCentered>
            {summaryStrings.unavailableHint}
          </AppText>
        </View>
      )}
      {generation.status === 'succeeded' && (
        <>
          <AppText variant="quote" selectable aria-live="polite">
            {generation.text}
          </AppText>
          <AppText variant="caption">
            {summaryStrings.disclaimer}{' '}
            {inputText.length > MAX_SUMMARY_INPUT_LENGTH && summaryStrings.truncated}
          </AppText>
        </>
      )}
      {replaceDialog}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  progress: { width: '60%' },
});
