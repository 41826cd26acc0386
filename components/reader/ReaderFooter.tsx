import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BottomFade } from '@/components/ui/BottomFade';
import { Divider } from '@/components/ui/Divider';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { useOpenArticle } from '@/hooks/useOpenArticle';

import { ChapterBar } from './chapters/ChapterBar';
import { PreviewBar } from './PreviewBar';
import type { ReaderSheet } from './ReaderSheets';
import { SelectionBar } from './SelectionBar';
import { SlidingEdge } from './SlidingEdge';
import type { ReaderHistory } from './useReaderHistory';

interface Props {
  history: ReaderHistory;
  isRawOnly: boolean;
  onOpenSheet(sheet: ReaderSheet): void;
}

/** The bar over the bottom of the page. A selection's actions replace its other rows. */
export function ReaderFooter({ history, isRawOnly, onOpenSheet }: Props) {
  const { articleId, content, viewStore } = useOpenArticle();
  const areControlsVisible = useStore(viewStore, (state) => state.areControlsVisible);
  const selection = useStore(viewStore, (state) => (isRawOnly ? null : state.selection));
  const hasChapterRow = !selection && !isRawOnly && content.body.chapterLinks.length > 0;
  const hasPreviewRow = !selection && !articleId;
  if (!selection && !hasChapterRow && !hasPreviewRow) return null;

  return (
    <SlidingEdge edge="bottom" isVisible={areControlsVisible || selection !== null}>
      <BottomFade />
      <FloatingBar style={styles.bar}>
        {selection && <SelectionBar selection={selection} onOpenSheet={onOpenSheet} />}
        {hasChapterRow && (
          <ChapterBar
            onOpenChapter={history.openChapter}
            onOpenContents={() => onOpenSheet({ kind: 'chapters' })}
          />
        )}
        {hasChapterRow && hasPreviewRow && <Divider />}
        {hasPreviewRow && <PreviewBar onDiscard={history.goBack} />}
      </FloatingBar>
    </SlidingEdge>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 480 },
});
