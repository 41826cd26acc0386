import {
  MAX_CONTENT_HTML_LENGTH,
  MAX_PAGE_DEPTH,
  MAX_PAGE_ELEMENT_COUNT,
} from '@/constants/limits';
import { ConversionError } from '@/lib/article/ConversionError';

function exceedsDepth(element: Element, remainingDepth: number): boolean {
  if (remainingDepth === 0) return true;
  // A subtree with fewer than `remainingDepth` descendants cannot reach the limit.
  if (element.childElementCount === 0 || !element.getElementsByTagName('*')[remainingDepth - 1])
    return false;
  for (let child = element.firstElementChild; child; child = child.nextElementSibling) {
    if (exceedsDepth(child, remainingDepth - 1)) return true;
  }
  return false;
}

/** Refuses an article whose text alone is past the limit for its HTML, before that is written. */
export function assertTextWithinLimit(textLength: number): void {
  if (textLength > MAX_CONTENT_HTML_LENGTH) throw new ConversionError('contentTooLong');
}

export function assertPageWithinLimits(document: Document): void {
  if (document.getElementsByTagName('*').length > MAX_PAGE_ELEMENT_COUNT) {
    throw new ConversionError('tooManyElements');
  }
  if (exceedsDepth(document.documentElement, MAX_PAGE_DEPTH)) throw new ConversionError('tooDeep');
}
