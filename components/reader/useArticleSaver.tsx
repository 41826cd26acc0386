import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { conversionStrings } from '@/constants/strings/conversion';
import { useStores } from '@/hooks/useStores';
import { needsReplaceConfirmation } from '@/lib/article/needsReplaceConfirmation';
import type { ImageCache } from '@/lib/images/imageCache';
import type { ArticleContent } from '@/lib/records/article';

interface Options {
  previewCache?: ImageCache;
  onSaved(articleId: string): void | Promise<void>;
  /** Called after the failure has been reported to the user. */
  onFailed?(content: ArticleContent): void;
}

/** Saves converted content, asking first when it would replace a much longer copy. */
export function useArticleSaver({ previewCache, onSaved, onFailed }: Options) {
  const { articles, library, toast } = useStores();
  const [unconfirmedContent, setUnconfirmedContent] = useState<ArticleContent | null>(null);

  async function writeContent(content: ArticleContent, successMessage: string) {
    const article = await library.getState().saveArticle(content, { previewCache });
    if (!article) return onFailed?.(content);
    toast.getState().showToast({ message: successMessage, tone: 'success' });
    await onSaved(article.id);
  }

  async function saveContent(content: ArticleContent) {
    await articles.getState().loadRecords();
    const savedArticle = library.getState().findArticleByUrl(content.metadata.url);
    if (needsReplaceConfirmation(savedArticle, content.metadata)) setUnconfirmedContent(content);
    else
      await writeContent(
        content,
        savedArticle ? conversionStrings.updated : conversionStrings.saved
      );
  }

  const replaceDialog = unconfirmedContent && (
    <ConfirmDialog
      isDestructive
      icon="documents-outline"
      {...conversionStrings.replaceDialog}
      onConfirm={() => writeContent(unconfirmedContent, conversionStrings.updated)}
      onClose={() => setUnconfirmedContent(null)}
    />
  );

  return { saveContent, replaceDialog };
}
