import { createWordSet, normalizeWords } from '@/page-scripts/extraction/text';

import { classifyId, type ElementKind } from './classifyNames';

const BOILERPLATE_TAGS = createWordSet('aside footer form');
const BOILERPLATE_ROLES = createWordSet(`
  alertdialog banner complementary contentinfo dialog menu menubar navigation search toolbar tooltip
`);
/** An aside that the author wrote as part of the text. */
const CALLOUT_CLASS = /note|callout|admonition|warning|\btip|ingredient/i;
const SHARE_URL = /\/(?:sharer|shareArticle|intent\/tweet|pin\/create)/;
const COLLAPSIBLE_SELECTOR = '[class*=ccordion], [class*=collaps], [class*=faq], [class*=spoiler]';
const HIDING_STYLE = /display: ?none|visibility: ?hidden/;

/**
 * Computed style is not used, because at phone widths style sheets also fold away sections of the
 * article itself.
 */
function hasHidingAttribute(element: Element): boolean {
  const hiddenValue = element.getAttribute('hidden');
  if (hiddenValue !== null && hiddenValue !== 'until-found') return true;
  if (HIDING_STYLE.test(element.getAttribute('style') ?? '')) return true;
  // An open dialog puts aria-hidden on the whole page, and sites put it on visible pictures.
  return (
    element.getAttribute('aria-hidden') === 'true' &&
    element.localName !== 'img' &&
    !element.querySelector('h1, main, article')
  );
}

/** Returns whether a hidden element is text that the page reveals on a tap. */
function isCollapsedPanel(element: Element): boolean {
  return (
    element.querySelector('p') !== null &&
    [element, element.parentElement].some((other) => other?.matches(COLLAPSIBLE_SELECTOR))
  );
}

/** A picture that opens in a popup has the popup's name. */
function isLightboxPicture(element: Element, tag: string): boolean {
  return (
    (tag === 'img' ||
      ((tag === 'a' || tag === 'figure') && element.querySelector('img') !== null)) &&
    /popup|modal/i.test(element.className)
  );
}

/** Documentation tools give a section the id of its heading, which may be "Comments" or "Cookies". */
function isNamedAfterHeading(element: Element, id: string): boolean {
  const heading = element.matches('section, .section') && element.querySelector('h2, h3, h4');
  return (
    Boolean(heading && heading.querySelector('a[href^="#"]')) &&
    normalizeWords(element.textContent).startsWith(normalizeWords(id))
  );
}

/** Completes `classKind`, which the class attribute implies, with the tag and other attributes. */
export function classifyElement(
  element: Element,
  tag: string,
  classKind: ElementKind
): ElementKind {
  if (classKind === 'formula') return classKind;
  if (classKind === 'hidden') return isCollapsedPanel(element) ? 'content' : 'hidden';
  if (
    element.hasAttributes() &&
    element.matches('[hidden], [style], [aria-hidden], [role], [itemprop]')
  ) {
    if (hasHidingAttribute(element) && !isCollapsedPanel(element)) return 'hidden';
    if (classKind === 'discussion') return classKind;
    if (BOILERPLATE_ROLES.has(element.getAttribute('role') ?? '')) return 'boilerplate';
    if (element.getAttribute('itemprop') === 'author') return 'boilerplate';
  }
  if (classKind !== 'content') return isLightboxPicture(element, tag) ? 'content' : classKind;
  if (tag === 'a' && SHARE_URL.test(element.getAttribute('href') ?? '')) return 'boilerplate';
  if (BOILERPLATE_TAGS.has(tag) && !CALLOUT_CLASS.test(element.className)) return 'boilerplate';

  const id = element.getAttribute('id');
  const idKind = id ? classifyId(id) : 'content';
  return id && idKind !== 'content' && isNamedAfterHeading(element, id) ? 'content' : idKind;
}
