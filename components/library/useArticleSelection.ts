import { useMemo, useState } from 'react';

import { useDismissHandler } from '@/hooks/useDismissHandler';
import type { Article } from '@/lib/records/article';

/** Selection mode. Only listed articles count as selected, so no action reaches a hidden one. */
export function useArticleSelection(listedArticles: Article[]) {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedIds = useMemo(
    () => (checkedIds ? listedArticles.map(({ id }) => id).filter((id) => checkedIds.has(id)) : []),
    [checkedIds, listedArticles]
  );
  const endSelection = () => setCheckedIds(null);
  useDismissHandler(checkedIds !== null, endSelection);

  return {
    isActive: checkedIds !== null,
    isAllSelected: selectedIds.length > 0 && selectedIds.length === listedArticles.length,
    selectedIds,
    /** Returns `undefined` outside selection mode. */
    isSelected: (articleId: string) => checkedIds?.has(articleId),
    /** Enters selection mode, with exactly `articleIds` selected. */
    selectArticles: (articleIds: string[]) => setCheckedIds(new Set(articleIds)),
    selectAll: () => setCheckedIds(new Set(listedArticles.map(({ id }) => id))),

    toggleArticle(articleId: string) {
      const nextIds = new Set(checkedIds);
      if (!nextIds.delete(articleId)) nextIds.add(articleId);
      setCheckedIds(nextIds);
    },

    endSelection,
  };
}

export type ArticleSelection = ReturnType<typeof useArticleSelection>;
