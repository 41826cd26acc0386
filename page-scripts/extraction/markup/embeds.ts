import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import { collapseWhitespace } from '@/page-scripts/extraction/text';

import { escapeText, writeElement } from './html';

/** Frames without one of these words in their URL are mostly advertisements and trackers. */
const PLAYER_URL = /embed|player|video/i;

function readEmbedUrl(element: Element): URL | null {
  const references = [
    ...['data-src', 'data-lazy-src', 'src', 'data'].map((name) => element.getAttribute(name)),
    element.querySelector('source')?.getAttribute('src'),
  ];
  const urls = references.map((reference) => reference && parseHttpUrl(reference, element.baseURI));
  return urls.find(Boolean) || null;
}

/** Writes a paragraph that links to the media of `element`, which is never saved. */
export function writeEmbedLink(element: Element): string {
  const url = readEmbedUrl(element);
  if (!url) return '';
  const isMedia =
    element.matches('video, audio, [allowfullscreen], [type="application/pdf"]') ||
    PLAYER_URL.test(url.hostname + url.pathname);
  if (!isMedia) return '';

  const label =
    collapseWhitespace(element.getAttribute('title')) || url.hostname.replace(/^www\./, '');
  return `<p>${writeElement('a', { href: url.href }, escapeText(label))}</p>`;
}
