import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { readerStrings } from '@/constants/strings/reader';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useAppStore } from '@/hooks/useStores';

import { useArticleSaver } from './useArticleSaver';

const strings = readerStrings.preview;

export function PreviewBar({ onDiscard }: { onDiscard(): void }) {
  const { content, previewCache, markSaved } = useOpenArticle();
  const hasSavedCopy = useAppStore(
    'articles',
    (state) => state.getRecord(content.metadata.id) !== undefined
  );
  const { saveContent, replaceDialog } = useArticleSaver({ previewCache, onSaved: markSaved });
  const [savePreview, isSaving] = useExclusiveAction(() => saveContent(content));

  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {strings.title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {hasSavedCopy && !isSaving ? strings.update : strings.unsaved}
        </AppText>
      </View>
      <Button
        isCompact
        variant="secondary"
        label={commonStrings.discard}
        disabled={isSaving}
        onPress={onDiscard}
      />
      <Button
        isCompact
        label={commonStrings.save}
        isBusy={isSaving}
        onPress={savePreview}
        style={styles.saveButton}
      />
      {replaceDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1 },
  saveButton: { minWidth: 80 },
});
