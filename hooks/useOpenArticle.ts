import { createContext, useContext } from 'react';

import type { ImageCache } from '@/lib/images/imageCache';
import type { ArticleContent } from '@/lib/records/article';
import type { ArticleViewStore } from '@/store/articleViewStore';

/** The article that a Reader is showing. */
export interface OpenArticle {
  content: ArticleContent;
  /** `null` while the article is an unsaved preview. */
  articleId: string | null;
  /** Holds a preview's images until it is saved. */
  previewCache: ImageCache;
  viewStore: ArticleViewStore;
  markSaved(articleId: string): void;
}

export const OpenArticleContext = createContext<OpenArticle | null>(null);

export function useOpenArticle(): OpenArticle {
  const openArticle = useContext(OpenArticleContext);
  if (!openArticle) throw new Error('useOpenArticle requires an OpenArticleContext provider');
  return openArticle;
}
