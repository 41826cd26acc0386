import { useState } from 'react';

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
  const { target } = history;
  const [content, setContent] = useState(target.kind === 'preview' ? target.content : null);

  if (content) return <ArticleScreen content={content} history={history} isEmbedded={isEmbedded} />;

  const loadLink = (url: string) => history.replaceTarget({ kind: 'link', url });
  return (
    <ReaderFrame isEmbedded={isEmbedded}>
      {target.kind === 'saved' && (
        <SavedArticleLoader
          articleId={target.articleId}
          onLoad={setContent}
          onConvertAgain={loadLink}
        />
      )}
      {target.kind === 'link' && (
        <LinkLoader url={target.url} onLoad={setContent} onRetry={() => loadLink(target.url)} />
      )}
      <ReaderHeader onBack={history.goBack} />
    </ReaderFrame>
  );
}
