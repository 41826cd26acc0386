import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { truncateText } from '@/lib/text/truncateText';
import type { LivePageEvent } from '@/lib/webView/livePageProtocol';
import { postMessageToApp } from '@/page-scripts/postMessageToApp';

function observeTitle() {
  let reportedTitle = '';

  function reportTitle() {
    const title = truncateText(document.title, MAX_TITLE_LENGTH);
    if (title === reportedTitle) return;
    reportedTitle = title;
    postMessageToApp({ type: 'title', title } satisfies LivePageEvent);
  }

  reportTitle();
  // An SVG or XML document has no head.
  if (!document.head) return;
  const options = { childList: true, characterData: true, subtree: true };
  new MutationObserver(reportTitle).observe(document.head, options);
}

/** Reports what the web view has no event for: a commit on iOS, and a change of title. */
export function reportDocument(): void {
  postMessageToApp({ type: 'documentStart' } satisfies LivePageEvent);
  if (document.readyState === 'loading')
    document.addEventListener('DOMContentLoaded', observeTitle);
  else observeTitle();
}
