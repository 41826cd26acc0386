import { useState } from 'react';

import { OpenArticleContext } from '@/hooks/useOpenArticle';
import { createMemoryImageCache } from '@/lib/images/imageCache';
import { createArticleViewStore } from '@/store/articleViewStore';

import { ArticleScreen } from './ArticleScreen';
import { LinkLoader } from './LinkLoader';
import { ReaderFrame } from './ReaderFrame';
import { ReaderHeader } from './ReaderHeader';
import { SavedArticleLoader } from './SavedArticleLoader';
import type { ReaderHistory } from './useReaderHistory';

interface Props {
  history: ReaderHistory;
  isEmbedded: boolean;
}

/** Loads the content of the history's current target, then shows it. */
export function ReaderPage({ history, isEmbedded }: Props) {
  const { target, markSaved } = history;
  const [content, setContent] = useState(target.kind === 'preview' ? target.content : null);
  const [viewStore] = useState(createArticleViewStore);
  const [previewCache] = useState(createMemoryImageCache);
  const articleId = target.kind === 'saved' ? target.articleId : null;

  if (content) {
    return (
      <OpenArticleContext value={{ articleId, content, markSaved, previewCache, viewStore }}>
        <ArticleScreen history={history} isEmbedded={isEmbedded} />
      </OpenArticleContext>
    );
  }

  const loadLink = (url: string) => history.replaceTarget({ kind: 'link', url });
  return (
    <ReaderFrame isEmbedded={isEmbedded}>
      {articleId && (
        <SavedArticleLoader articleId={articleId} onLoad={setContent} onConvertAgain={loadLink} />
      )}
      {target.kind === 'link' && (
        <LinkLoader url={target.url} onLoad={setContent} onRetry={() => loadLink(target.url)} />
      )}
      <ReaderHeader onBack={history.goBack} />
    </ReaderFrame>
  );
}
