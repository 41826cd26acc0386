import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { readerStrings } from '@/constants/strings/reader';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppStore } from '@/hooks/useStores';
import type { ImageCache } from '@/lib/images/imageCache';
import type { ArticleContent } from '@/lib/records/article';

import { useArticleSaver } from './useArticleSaver';

interface Props {
  content: ArticleContent;
  previewCache: ImageCache;
  onSaved(articleId: string): void;
  onDiscard(): void;
}

const strings = readerStrings.preview;

export function PreviewBar({ content, previewCache, onSaved, onDiscard }: Props) {
  const hasSavedCopy = useAppStore(
    'articles',
    (state) => state.getRecord(content.metadata.id) !== undefined
  );
  const [isSaving, setIsSaving] = useState(false);
  const { saveContent, replaceDialog } = useArticleSaver({ previewCache, onSaved });

  async function savePreview() {
    setIsSaving(true);
    await saveContent(content);
    setIsSaving(false);
  }

  return (
    <FloatingBar style={styles.bar}>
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
    </FloatingBar>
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
