import { useState } from 'react';
import { useStore } from 'zustand';

import { useLayout } from '@/hooks/useLayout';
import { useReaderEvent } from '@/hooks/useReaderEvent';
import { parseArticleHtml } from '@/lib/article/parseArticleHtml';
import { createMemoryImageCache } from '@/lib/images/imageCache';
import { selectFindQuery } from '@/lib/reader/selectFindQuery';
import type { ArticleContent } from '@/lib/records/article';
import { createArticleViewStore } from '@/store/articleViewStore';

import { ArticlePanes } from './ArticlePanes';
import { ArticleWebView } from './ArticleWebView';
import { ChapterBar } from './chapters/ChapterBar';
import { ChaptersSheet } from './chapters/ChaptersSheet';
import { FindBar } from './FindBar';
import { ArticleImages } from './images/ArticleImages';
import { PreviewBar } from './PreviewBar';
import { ReaderFrame } from './ReaderFrame';
import { ReaderHeader } from './ReaderHeader';
import { ReaderMenu } from './ReaderMenu';
import { ReaderToolbar, type ViewMode } from './ReaderToolbar';
import { ReadingProgressLine } from './ReadingProgressLine';
import { ReaderSettingsSheet } from './settings/ReaderSettingsSheet';
import { SlidingEdge } from './SlidingEdge';
import type { ReaderHistory } from './useReaderHistory';
import { useReadingPosition } from './useReadingPosition';

interface Props {
  content: ArticleContent;
  history: ReaderHistory;
  isEmbedded: boolean;
}

/** Composes a loaded article with its controls and sheets. */
export function ArticleScreen({ content, history, isEmbedded }: Props) {
  const { articleId = null, focus } = history.target.kind === 'saved' ? history.target : {};
  const [viewStore] = useState(createArticleViewStore);
  const [previewCache] = useState(createMemoryImageCache);
  const initialTextOffset = useReadingPosition(viewStore, articleId);
  const areControlsVisible = useStore(viewStore, (state) => state.areControlsVisible);

  const hasRoomForBoth = useLayout().hasSplitView && !isEmbedded;
  const viewModes: ViewMode[] = hasRoomForBoth
    ? ['converted', 'raw', 'both']
    : ['converted', 'raw'];
  const [selectedViewMode, setViewMode] = useState<ViewMode>('converted');
  const viewMode = viewModes.includes(selectedViewMode) ? selectedViewMode : 'converted';

  const [openSheet, setOpenSheet] = useState<'settings' | 'menu' | 'chapters' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const [findQuery, setFindQuery] = useState(() =>
    focus?.kind === 'search'
      ? selectFindQuery(parseArticleHtml(content.body.contentHtml).text, focus.query)
      : null
  );

  useReaderEvent(viewStore, 'linkPress', ({ url }) => history.openLink(url));

  function startFind() {
    if (viewMode === 'raw') setViewMode('converted');
    setFindQuery('');
  }

  return (
    <>
      <ReaderFrame isEmbedded={isEmbedded}>
        <ArticlePanes url={content.metadata.url} viewMode={viewMode}>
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
                onOpenSettings={() => setOpenSheet('settings')}
                onOpenMenu={() => setOpenSheet('menu')}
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

        <SlidingEdge edge="bottom" isVisible={areControlsVisible}>
          {viewMode !== 'raw' && (
            <ChapterBar
              chapterLinks={content.body.chapterLinks}
              onOpenChapter={history.openChapter}
              onOpenContents={() => setOpenSheet('chapters')}
            />
          )}
          {!articleId && (
            <PreviewBar
              content={content}
              previewCache={previewCache}
              onSaved={history.markSaved}
              onDiscard={history.goBack}
            />
          )}
        </SlidingEdge>
      </ReaderFrame>

      <ArticleImages viewStore={viewStore} articleId={articleId} previewCache={previewCache} />
      {openSheet === 'settings' && <ReaderSettingsSheet onClose={closeSheet} />}
      {openSheet === 'chapters' && (
        <ChaptersSheet
          content={content}
          viewStore={viewStore}
          onOpenChapter={history.openChapter}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'menu' && (
        <ReaderMenu
          content={content}
          viewStore={viewStore}
          onFind={startFind}
          onOpenContents={() => setOpenSheet('chapters')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
