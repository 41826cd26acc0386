import { useState } from 'react';
import { useStore } from 'zustand';

import { SavedSummaries } from '@/components/summary/SavedSummaries';
import { useLayout } from '@/hooks/useLayout';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useReaderEvent } from '@/hooks/useReaderEvent';
import { useShortcuts } from '@/hooks/useShortcuts';
import { parseArticleHtml } from '@/lib/article/parseArticleHtml';
import { selectFindQuery } from '@/lib/reader/selectFindQuery';

import { ArticlePanes } from './ArticlePanes';
import { ArticleWebView } from './ArticleWebView';
import { FindBar } from './FindBar';
import { ArticleImages } from './images/ArticleImages';
import { ReaderFooter } from './ReaderFooter';
import { ReaderFrame } from './ReaderFrame';
import { ReaderHeader } from './ReaderHeader';
import { ReaderSheets, type ReaderSheet } from './ReaderSheets';
import { ReaderToolbar, type ViewMode } from './ReaderToolbar';
import { ReadingProgressLine } from './ReadingProgressLine';
import { SlidingEdge } from './SlidingEdge';
import { useDocumentShortcuts } from './useDocumentShortcuts';
import { useHighlights } from './useHighlights';
import type { ReaderHistory } from './useReaderHistory';
import { useReadingPosition } from './useReadingPosition';

interface Props {
  history: ReaderHistory;
  isEmbedded: boolean;
}

/** Composes the open article with its controls and sheets. */
export function ArticleScreen({ history, isEmbedded }: Props) {
  const { articleId, content, viewStore } = useOpenArticle();
  const focus = history.target.kind === 'saved' ? history.target.focus : undefined;
  const initialTextOffset = useReadingPosition(viewStore, articleId);
  const areControlsVisible = useStore(viewStore, (state) => state.areControlsVisible);

  const hasRoomForBoth = useLayout().hasSplitView && !isEmbedded;
  const viewModes: ViewMode[] = hasRoomForBoth
    ? ['converted', 'raw', 'both']
    : ['converted', 'raw'];
  const [selectedViewMode, setViewMode] = useState<ViewMode>('converted');
  const viewMode = viewModes.includes(selectedViewMode) ? selectedViewMode : 'converted';

  const [sheet, setSheet] = useState<ReaderSheet | null>(null);
  const [findQuery, setFindQuery] = useState(() =>
    focus?.kind === 'search'
      ? selectFindQuery(parseArticleHtml(content.body.contentHtml).text, focus.query)
      : null
  );

  useReaderEvent(viewStore, 'linkPress', ({ url }) => history.openLink(url));
  useHighlights(focus?.kind === 'note' ? focus.noteId : undefined, (note) =>
    setSheet({ kind: 'note', note })
  );

  function startFind() {
    if (viewMode === 'raw') setViewMode('converted');
    setFindQuery('');
  }

  useDocumentShortcuts(viewStore);
  useShortcuts({ find: startFind }, findQuery === null);

  return (
    <>
      <ReaderFrame isEmbedded={isEmbedded}>
        <ArticlePanes
          url={content.metadata.url}
          viewMode={viewMode}
          isRawMounted={selectedViewMode !== 'converted'}
        >
          <ArticleWebView
            content={content}
            viewStore={viewStore}
            initialTextOffset={initialTextOffset}
          />
        </ArticlePanes>

        <SlidingEdge
          edge="top"
          isVisible={areControlsVisible || viewMode !== 'converted' || findQuery !== null}
        >
          <ReaderHeader onBack={findQuery === null ? history.goBack : undefined}>
            {findQuery === null ? (
              <ReaderToolbar
                viewModes={viewModes}
                viewMode={viewMode}
                onViewModeChange={setViewMode}
                onOpenSettings={() => setSheet({ kind: 'settings' })}
                onOpenMenu={() => setSheet({ kind: 'menu' })}
              />
            ) : (
              <FindBar
                viewStore={viewStore}
                initialQuery={findQuery}
                onClose={() => setFindQuery(null)}
              />
            )}
            <ReadingProgressLine viewStore={viewStore} />
          </ReaderHeader>
        </SlidingEdge>

        <ReaderFooter history={history} isRawOnly={viewMode === 'raw'} onOpenSheet={setSheet} />
      </ReaderFrame>

      <ArticleImages />
      <SavedSummaries />
      <ReaderSheets sheet={sheet} history={history} onSheetChange={setSheet} onFind={startFind} />
    </>
  );
}
