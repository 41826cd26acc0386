import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FullScreenMessage } from '@/components/ui/FullScreenMessage';
import { readerStrings } from '@/constants/strings/reader';
import { useAppStore, useStores } from '@/hooks/useStores';
import type { ArticleContent } from '@/lib/records/article';

interface Props {
  articleId: string;
  onLoad(content: ArticleContent): void;
  onConvertAgain(url: string): void;
}

export function SavedArticleLoader({ articleId, onLoad, onConvertAgain }: Props) {
  const { readArticleContent } = useStores().library.getState();
  const url = useAppStore('articles', (state) => state.getRecord(articleId)?.url);
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    void readArticleContent(articleId).then((content) =>
      content ? onLoad(content) : setIsMissing(true)
    );
    // `url` returns when a deletion is undone, and the article is then read again.
  }, [articleId, onLoad, readArticleContent, url]);

  // Reading one file is too quick for a spinner, which would only flash.
  if (!isMissing) return null;
  if (!url) return <FullScreenMessage icon="trash-outline" {...readerStrings.deleted} />;

  const { title, message, action } = readerStrings.missingBody;
  return (
    <FullScreenMessage icon="document-outline" title={title} message={message}>
      <Button label={action} onPress={() => onConvertAgain(url)} />
    </FullScreenMessage>
  );
}
