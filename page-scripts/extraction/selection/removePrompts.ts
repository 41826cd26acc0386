import { removeSections, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

import { isSiteUrl } from './isSiteLink';

const MAX_PROMPT_LENGTH = 400;
const FIELD_SELECTOR = 'form, input[type=email]';
const BUTTON_LINK_SELECTOR = 'a[class*=btn], a[class*=button]';

function collectAncestors(elements: Element[]): Set<Element> {
  const ancestors = new Set<Element>();
  for (const element of elements) {
    let ancestor = element.parentElement;
    while (ancestor && !ancestors.has(ancestor)) {
      ancestors.add(ancestor);
      ancestor = ancestor.parentElement;
    }
  }
  return ancestors;
}

/** Removes the small boxes that ask the reader to fill in a form or to press one of the site's buttons. */
export function removePrompts(section: PageNode): PageNode {
  const { element } = section;
  const buttonLinks = [...element.querySelectorAll<HTMLAnchorElement>(BUTTON_LINK_SELECTOR)].filter(
    isSiteUrl
  );
  const ancestors = collectAncestors([...element.querySelectorAll(FIELD_SELECTOR), ...buttonLinks]);
  if (ancestors.size === 0) return section;
  return removeSections(
    section,
    (node) =>
      node.textLength <= MAX_PROMPT_LENGTH &&
      ancestors.has(node.element) &&
      (node.tag === 'div' || node.tag === 'section') &&
      !node.element.querySelector('h1, pre, table')
  );
}
