import { useStore } from 'zustand';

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

/** The bars over the bottom of the page. A selection's actions replace the others. */
export function ReaderFooter({ history, isRawOnly, onOpenSheet }: Props) {
  const { articleId, viewStore } = useOpenArticle();
  const areControlsVisible = useStore(viewStore, (state) => state.areControlsVisible);
  const selection = useStore(viewStore, (state) => (isRawOnly ? null : state.selection));

  return (
    <SlidingEdge edge="bottom" isVisible={areControlsVisible || selection !== null}>
      {selection && <SelectionBar selection={selection} onOpenSheet={onOpenSheet} />}
      {!selection && !isRawOnly && (
        <ChapterBar
          onOpenChapter={history.openChapter}
          onOpenContents={() => onOpenSheet({ kind: 'chapters' })}
        />
      )}
      {!selection && !articleId && <PreviewBar onDiscard={history.goBack} />}
    </SlidingEdge>
  );
}
