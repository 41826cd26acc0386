import {
  createElement,
  getRawText,
  isElement,
  listElements,
  type ContentElement,
  type ContentNode,
} from '@/lib/export/content/ContentNode';
import type { LinkTargets } from '@/lib/export/content/findLinkTargets';
import { getFormulaTex } from '@/lib/export/content/getFormulaTex';
import { collapseWhitespace, isBacklink } from '@/lib/export/text/inlineText';

import {
  createCodeFence,
  escapeDestination,
  escapeFormula,
  escapeInlineText,
} from './escapeMarkdown';
import { joinInlineParts, wrapContent, type EmphasisTag, type InlinePart } from './joinInlineParts';

interface Context {
  linkTargets: LinkTargets;
  /** The emphasis of the enclosing elements. */
  activeEmphasis: EmphasisTag[];
}

const EMPHASIS_TAGS: Partial<Record<string, EmphasisTag>> = {
  b: 'strong',
  cite: 'em',
  del: 'del',
  dfn: 'em',
  em: 'em',
  i: 'em',
  s: 'del',
  strong: 'strong',
  var: 'em',
};
/** An http(s) or mailto URL, or a relative reference that is more than a fragment. */
const SAFE_URL = /^(?:https?:|mailto:|[^:/?#]*[/?]|[^:#]+(?:#|$))/i;
/** Even between backticks, this would turn an enclosing link into a link definition. */
const LINK_LABEL_END = /^[^[]*\]:/;
const RASTER_DATA_URI = /^data:image\/(?!svg)/i;

function writeCode(element: ContentElement): string {
  const text = collapseWhitespace(getRawText(element));
  if (LINK_LABEL_END.test(text)) return `<code>${escapeInlineText(text)}</code>`;
  const fence = createCodeFence(text, 1);
  const padding = fence.length > 1 ? ' ' : '';
  return wrapContent(fence + padding, text, padding + fence);
}

function writeImage({ attributes: { src = '', alt = '' } }: ContentElement): string {
  const description = escapeInlineText(collapseWhitespace(alt).trim());
  if (!SAFE_URL.test(src) && !RASTER_DATA_URI.test(src)) return description;
  return `![${description}](${escapeDestination(src)})`;
}

function writeLink(link: ContentElement, context: Context): string | null {
  const footnoteNumber = context.linkTargets.numbersByReference.get(link);
  if (footnoteNumber) return `[^${footnoteNumber}]`;
  if (isBacklink(link)) return '';
  const url = link.attributes.href?.trim() ?? '';
  if (!SAFE_URL.test(url)) return null;
  // A leading caret would make the text a footnote reference.
  const text = writeNodes(link.children, context).replace(/^( ?)\^/, '$1\\^');
  return wrapContent('[', text, `](${escapeDestination(url)})`);
}

function writeScript(element: ContentElement, context: Context): string | null {
  const { tag, children } = element;
  const { numbersByReference } = context.linkTargets;
  if (listElements(children).some((child) => numbersByReference.has(child))) return null;
  return wrapContent(`<${tag}>`, writeNodes(children, context), `</${tag}>`);
}

/** Returns `null` for an element that has no syntax of its own. */
function writeElement(element: ContentElement, context: Context): string | null {
  switch (element.tag) {
    case 'a':
      return writeLink(element, context);
    case 'br':
      return '\n';
    case 'code':
    case 'kbd':
    case 'samp':
      return writeCode(element);
    case 'img':
      return writeImage(element);
    case 'math':
      return wrapContent('$', escapeFormula(getFormulaTex(element)), '$');
    case 'q':
      return wrapContent('“', writeNodes(element.children, context), '”');
    case 'rt':
      return wrapContent('(', writeNodes(element.children, context), ')');
    case 'sub':
    case 'sup':
      return writeScript(element, context);
    default:
      return null;
  }
}

/** Turns `<b>a</b><b>b</b>` into `<b>ab</b>`, and does the same for code. */
function mergeNeighbors(nodes: ContentNode[]): ContentNode[] {
  const merged: ContentNode[] = [];
  let openElement: ContentElement | undefined;
  for (const node of nodes) {
    if (!isElement(node) || !(node.tag in EMPHASIS_TAGS || node.tag === 'code')) {
      merged.push(node);
      openElement = undefined;
    } else if (openElement?.tag === node.tag) {
      for (const child of node.children) openElement.children.push(child);
    } else {
      openElement = createElement(node.tag, [...node.children]);
      merged.push(openElement);
    }
  }
  return merged;
}

function collectParts(nodes: ContentNode[], context: Context, parts: InlinePart[]): void {
  for (const node of mergeNeighbors(nodes)) {
    if (!isElement(node)) {
      parts.push({ markdown: escapeInlineText(collapseWhitespace(node)) });
      continue;
    }
    const emphasis = EMPHASIS_TAGS[node.tag];
    if (emphasis && !context.activeEmphasis.includes(emphasis)) {
      const activeEmphasis = [...context.activeEmphasis, emphasis];
      parts.push({ emphasis, markdown: writeNodes(node.children, { ...context, activeEmphasis }) });
      continue;
    }
    const markdown = writeElement(node, context);
    if (markdown === null) collectParts(node.children, context, parts);
    else parts.push({ markdown });
  }
}

function writeNodes(nodes: ContentNode[], context: Context): string {
  const parts: InlinePart[] = [];
  collectParts(nodes, context, parts);
  const visibleParts = parts.filter((part) => part.markdown !== '');
  return joinInlineParts(visibleParts, context.activeEmphasis.length > 0);
}

/** Writes inline content. Each `br` becomes a bare newline, which the caller formats. */
export function writeInlineMarkdown(nodes: ContentNode[], linkTargets: LinkTargets): string {
  return writeNodes(nodes, { linkTargets, activeEmphasis: [] });
}
