import { normalizeUrl } from '@/lib/address/normalizeUrl';

import { isFootnoteReference, openFootnote } from './footnotes';
import { postEvent } from './postEvent';
import type { ScrollAnchor } from './scrollAnchor';
import type { TextIndex } from './TextIndex';

function findFragmentTarget(article: Element, url: URL): Element | undefined {
  return [...article.querySelectorAll('[id]')].find(
    ({ id }) => new URL(`#${id}`, url).hash === url.hash
  );
}

/** Returns a handler that follows links within the article itself and reports all others. */
export function createLinkHandler(
  articleUrl: string,
  index: TextIndex,
  scrollAnchor: ScrollAnchor
) {
  return (link: HTMLElement) => {
    const url = new URL(link.getAttribute('href') ?? '', articleUrl);
    if (normalizeUrl(url.href) !== normalizeUrl(articleUrl)) {
      return postEvent({ type: 'linkPress', url: url.href });
    }

    const target = findFragmentTarget(index.root, url);
    if (!target) return;
    if (isFootnoteReference(link)) openFootnote(link, target.closest('li, p') ?? target);
    else scrollAnchor.scrollToOffset(index.getTextOffset(target, 0));
  };
}
