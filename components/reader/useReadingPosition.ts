import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useStores } from '@/hooks/useStores';
import type { ArticleViewStore } from '@/store/articleViewStore';

const SAVE_DELAY_MS = 600;

/** Stores the position in a saved article as it changes. Returns the text offset to open at. */
export function useReadingPosition(viewStore: ArticleViewStore, articleId: string | null): number {
  const { articles, readingPositions } = useStores();
  const [initialTextOffset] = useState(
    () => readingPositions.getState().positionsByArticleId.get(articleId ?? '')?.textOffset ?? 0
  );

  useEffect(() => {
    if (!articleId) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let savedPosition: unknown;

    const savePosition = () => {
      clearTimeout(timeoutId);
      const { position } = viewStore.getState();
      if (!position || position === savedPosition || !articles.getState().getRecord(articleId))
        return;
      savedPosition = position;
      void readingPositions.getState().savePosition({ articleId, ...position });
    };

    const appStateSubscription = AppState.addEventListener('change', savePosition);
    const unsubscribe = viewStore.subscribe(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(savePosition, SAVE_DELAY_MS);
    });

    return () => {
      appStateSubscription.remove();
      unsubscribe();
      savePosition();
    };
  }, [articleId, articles, readingPositions, viewStore]);

  return initialTextOffset;
}
