import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';

import { ALLOWED_TAGS, DISCARDED_CONTENT_TAGS } from '@/lib/article/allowedMarkup';

import {
  createElement,
  getRawText,
  isBlock,
  type ContentElement,
  type ContentNode,
} from './ContentNode';
import { removeControlCharacters } from './removeControlCharacters';
import { repairNesting } from './repairNesting';
import { scanHtml } from './scanHtml';

/** Deeper elements are unwrapped, which bounds the recursion of every writer. */
const MAX_DEPTH = 64;
const ALLOWED_TAG_SET = new Set(ALLOWED_TAGS);
const DISCARDED_TAG_SET = new Set([...DISCARDED_CONTENT_TAGS, 'rp']);
const CONTAINER_TAG = /^(?:address|article|aside|center|footer|header|main|nav)$/;

function decodeEntities(text: string, decodeText: (text: string) => string): string {
  return text.includes('&') ? removeControlCharacters(decodeText(text)) : text;
}

function createAllowedElement(tag: string, attributes: Record<string, string>): ContentElement {
  for (const name in attributes) {
    attributes[name] = decodeEntities(attributes[name], decodeHTMLAttribute);
  }
  if (ALLOWED_TAG_SET.has(tag)) return createElement(tag, [], attributes);
  return createElement(CONTAINER_TAG.test(tag) ? 'div' : 'span', [], attributes);
}

function isTexScript({ tag, attributes }: ContentElement): boolean {
  return tag === 'script' && (attributes.type ?? '').startsWith('math/tex');
}

function createFormula(script: ContentElement): ContentElement {
  const tex = getRawText(script);
  const display = script.attributes.type?.includes('mode=display') ? 'block' : 'inline';
  return createElement('math', [createElement('mtext', [tex])], { display, alttext: tex });
}

/**
 * Parses any HTML into validly nested nodes with the tags of allowedMarkup.ts. Attributes are not
 * filtered: each writer checks those that it uses.
 */
export function parseContent(html: string): ContentNode[] {
  const root = createElement('div');
  const ancestors: ContentElement[] = [];
  let parent = root;

  function openElement(tag: string, attributes: Record<string, string>) {
    ancestors.push(parent);
    if (DISCARDED_TAG_SET.has(tag)) {
      // The element collects its content, but is not attached to the tree.
      parent = createElement(tag, [], attributes);
      return;
    }
    const element = createAllowedElement(tag, attributes);
    if (ancestors.length <= MAX_DEPTH) {
      parent.children.push(element);
      parent = element;
    } else {
      parent.children.push(isBlock(element) ? ' ' : element);
    }
  }

  function closeElement() {
    const element = parent;
    parent = ancestors.pop() ?? root;
    if (isTexScript(element)) parent.children.push(createFormula(element));
  }

  function appendText(text: string) {
    parent.children.push(parent.tag === 'script' ? text : decodeEntities(text, decodeHTML));
  }

  scanHtml(removeControlCharacters(html), { openElement, closeElement, appendText });
  return repairNesting(root.children);
}
