import { getConversionFailure, type ConversionFailure } from '@/lib/article/ConversionError';
import type { ArticleContent } from '@/lib/records/article';

import type { PageStore } from './pageStore';

/** Pages with slow adverts may never finish loading although their text has arrived. */
const LOAD_TIMEOUT_MS = 10_000;
/** Time for a page that renders its text with scripts, or redirects with them. */
export const RETRY_DELAY_MS = 1_200;
const MAX_ATTEMPT_COUNT = 3;

export type LinkFailure = ConversionFailure | 'loadFailed';
export type LinkConversion = { content: ArticleContent } | { failure: LinkFailure };

function waitForLoadEnd(pageStore: PageStore): Promise<void> {
  if (pageStore.getState().status !== 'loading') return Promise.resolve();
  return new Promise((resolve) => {
    const timeoutId = setTimeout(stopWaiting, LOAD_TIMEOUT_MS);
    const unsubscribe = pageStore.subscribe(({ status }) => {
      if (status !== 'loading') stopWaiting();
    });

    function stopWaiting() {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
  });
}

async function attemptConversion(
  pageStore: PageStore,
  signal: AbortSignal
): Promise<LinkConversion> {
  const hasFailed = () => signal.aborted || pageStore.getState().status === 'failed';
  await waitForLoadEnd(pageStore);
  if (hasFailed()) return { failure: 'loadFailed' };
  try {
    return { content: await pageStore.getState().convertPage() };
  } catch (error) {
    // Android reports a load error only after it has reported the load as finished.
    return { failure: hasFailed() ? 'loadFailed' : getConversionFailure(error) };
  }
}

/** Converts a page that is loading in the background, where no user judges when it is ready. */
export async function convertWhenLoaded(
  pageStore: PageStore,
  signal: AbortSignal
): Promise<LinkConversion> {
  for (let attemptCount = 1; ; attemptCount++) {
    const result = await attemptConversion(pageStore, signal);
    const isRetryable = 'failure' in result && ['notArticle', 'navigated'].includes(result.failure);
    if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) return result;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}
