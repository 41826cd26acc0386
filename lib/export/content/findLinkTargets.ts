import { hasTag, listElements, type ContentElement, type ContentNode } from './ContentNode';

export interface LinkTargets {
  /** The target of each link to a fragment that exists. */
  targetsByLink: Map<ContentElement, ContentElement>;
  /** The number of the footnote that each reference points to. */
  numbersByReference: Map<ContentElement, number>;
  /** The `li` of each footnote, numbered in the order of first reference. */
  numbersByFootnote: Map<ContentElement, number>;
}

function decodeFragment(fragment: string): string {
  try {
    return decodeURIComponent(fragment);
  } catch {
    return fragment;
  }
}

/** Resolves fragment links. A superscript link to a list item is a footnote reference. */
export function findLinkTargets(nodes: ContentNode[]): LinkTargets {
  const elementsById = new Map<string, ContentElement>();
  const superscriptContent = new Set<ContentElement>();
  const links: { link: ContentElement; fragment: string }[] = [];
  for (const element of listElements(nodes)) {
    const { id, href } = element.attributes;
    if (id && !elementsById.has(id)) elementsById.set(id, element);
    if (element.tag === 'a' && href?.startsWith('#')) {
      links.push({ link: element, fragment: href.slice(1) });
    } else if (element.tag === 'sup') {
      for (const descendant of listElements(element.children)) superscriptContent.add(descendant);
    }
  }

  const isReference = (link: ContentElement) =>
    link.attributes.role === 'doc-noteref' ||
    superscriptContent.has(link) ||
    hasTag(link.children[0], 'sup');

  const targetsByLink = new Map<ContentElement, ContentElement>();
  const numbersByReference = new Map<ContentElement, number>();
  const numbersByFootnote = new Map<ContentElement, number>();
  for (const { link, fragment } of links) {
    const target = elementsById.get(fragment) ?? elementsById.get(decodeFragment(fragment));
    if (!target) continue;
    targetsByLink.set(link, target);
    if (target.tag !== 'li' || !isReference(link)) continue;
    const number = numbersByFootnote.get(target) ?? numbersByFootnote.size + 1;
    numbersByFootnote.set(target, number);
    numbersByReference.set(link, number);
  }
  return { targetsByLink, numbersByReference, numbersByFootnote };
}
