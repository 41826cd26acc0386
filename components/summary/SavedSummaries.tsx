import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useReaderEvent } from '@/hooks/useReaderEvent';
import { useAppStore } from '@/hooks/useStores';
import type { Summary } from '@/lib/records/summary';

import { SavedSummarySheet } from './SavedSummarySheet';

/** Shows the open article's saved summaries in its document, and the one that is tapped in full. */
export function SavedSummaries() {
  const { articleId, viewStore } = useOpenArticle();
  const loadCount = useStore(viewStore, (state) => state.loadCount);
  const allSummaries = useAppStore('summaries', (state) => state.records);
  const summaries = useMemo(
    () => allSummaries.filter((summary) => summary.articleId === articleId),
    [allSummaries, articleId]
  );
  const [openSummary, setOpenSummary] = useState<Summary>();

  useEffect(() => {
    if (loadCount > 0) viewStore.getState().sendCommand({ type: 'setSummaries', summaries });
  }, [loadCount, summaries, viewStore]);

  useReaderEvent(viewStore, 'summaryPress', ({ summaryId }) =>
    setOpenSummary(summaries.find(({ id }) => id === summaryId))
  );

  return (
    openSummary && (
      <SavedSummarySheet summary={openSummary} onClose={() => setOpenSummary(undefined)} />
    )
  );
}
