import { exportStrings } from '@/constants/strings/export';
import { removeControlCharacters } from '@/lib/export/content/removeControlCharacters';

import { escapeXml } from './escapeXml';
import { resolveLinkUrl } from './resolveLinkUrl';

/** Returns the paragraph that links an exported article to the page that it came from. */
export function createSourceLink(url: string): string {
  const linkUrl = resolveLinkUrl(removeControlCharacters(url), url);
  const href = linkUrl ? ` href="${escapeXml(linkUrl)}"` : '';
  return `<p class="source"><bdi lang="en">${exportStrings.document.source}: <a${href}>${escapeXml(url)}</a></bdi></p>`;
}
