import { normalizeUrl } from '@/lib/address/normalizeUrl';
import type { Site } from '@/lib/records/site';

import { isShowingDocument, type PageState } from './PageState';
import type { PageStore } from './pageStore';

/** A page that is replaced or fails within this time is taken for a redirect or a failed load. */
export const VISIT_DELAY_MS = 1_000;
/** Allows for a late title, without a write for each tick of a title that shows a counter. */
const MAX_REPORTS_PER_PAGE = 3;

/**
 * Calls `onVisit` for each page that the user sees, and again when its title changes.
 * Returns the function that stops observing.
 */
export function observeVisits(pageStore: PageStore, onVisit: (page: Site) => void): () => void {
  let pageKey = '';
  let reportedTitles: string[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelReport() {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function needsReport(state: PageState): boolean {
    return (
      isShowingDocument(state) &&
      reportedTitles.length < MAX_REPORTS_PER_PAGE &&
      reportedTitles.at(-1) !== state.title
    );
  }

  function reportVisit(state: PageState) {
    cancelReport();
    if (!needsReport(state)) return;
    reportedTitles.push(state.title);
    onVisit({ url: state.url, title: state.title });
  }

  const unsubscribe = pageStore.subscribe((state, previousState) => {
    // The user has entered another address, so the previous page was not a redirect.
    if (state.source !== previousState.source) reportVisit(previousState);

    if (state.documentUrl !== previousState.documentUrl) {
      const nextPageKey = normalizeUrl(state.documentUrl ?? '');
      if (nextPageKey !== pageKey) {
        pageKey = nextPageKey;
        reportedTitles = [];
        cancelReport();
      }
    }

    if (needsReport(state))
      timeoutId ??= setTimeout(() => reportVisit(pageStore.getState()), VISIT_DELAY_MS);
  });

  return () => {
    unsubscribe();
    reportVisit(pageStore.getState());
  };
}
