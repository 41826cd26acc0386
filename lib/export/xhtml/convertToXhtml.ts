import { escapeUTF8 } from 'entities/escape';

import {
  getRawText,
  HEADING_TAGS,
  isElement,
  type ContentElement,
  type ContentNode,
} from '@/lib/export/content/ContentNode';
import { findLinkTargets } from '@/lib/export/content/findLinkTargets';
import { parseContent } from '@/lib/export/content/parseContent';
import { isMathTag } from '@/lib/export/content/repairMath';

import { resolveLinkUrl } from './resolveLinkUrl';
import { writeValidAttributes } from './writeValidAttributes';

interface Options {
  baseUrl: string;
  /** Returns the `src` of a stored image, or `undefined` to show its description instead. */
  resolveImage(url: string): string | undefined;
  /** Adds the `epub:type` attributes with which e-readers show a footnote as a pop-up. */
  hasEpubTypes?: boolean;
}

export interface Heading {
  id: string;
  level: number;
  title: string;
}

const MATHML_NAMESPACE = 'http://www.w3.org/1998/Math/MathML';
const RASTER_DATA_URI = /^data:image\/(?:png|jpeg|gif|webp|avif);base64,[\w+/=\s]+$/i;

/**
 * Converts any HTML to markup that is valid both as XHTML and as HTML, runs no script and loads
 * nothing from the network. Ids are regenerated, so each is unique and every fragment link resolves.
 */
export function convertToXhtml(html: string, { baseUrl, resolveImage, hasEpubTypes }: Options) {
  const nodes = parseContent(html);
  const { targetsByLink, numbersByReference, numbersByFootnote } = findLinkTargets(nodes);
  const targets = new Set(targetsByLink.values());
  const ids = new Map<ContentElement, string>();
  const headings: Heading[] = [];
  let hasMath = false;

  const writeEpubType = (type: string) => (hasEpubTypes ? ` epub:type="${type}"` : '');

  function getId(element: ContentElement): string {
    const id = ids.get(element) ?? `id${ids.size + 1}`;
    ids.set(element, id);
    return id;
  }

  function writeLinkAttributes(link: ContentElement): string {
    const target = targetsByLink.get(link);
    if (target) {
      const isReference = numbersByReference.has(link);
      const semantics = isReference ? ` role="doc-noteref"${writeEpubType('noteref')}` : '';
      return ` href="#${getId(target)}"${semantics}`;
    }
    const { href } = link.attributes;
    const url = href && !href.startsWith('#') && resolveLinkUrl(href, baseUrl);
    return url ? ` href="${escapeUTF8(url)}"` : '';
  }

  function writeImage(image: ContentElement, attributes: string): string {
    const { src = '', alt = '' } = image.attributes;
    const description = escapeUTF8(alt.trim());
    const source = RASTER_DATA_URI.test(src) ? src.replace(/\s/g, '') : resolveImage(src);
    if (source) return `<img src="${source}" alt="${description}"${attributes}/>`;
    const id = targets.has(image) ? ` id="${getId(image)}"` : '';
    return `<span${id}>${description && `[${description}]`}</span>`;
  }

  function writeNode(node: ContentNode): string {
    if (!isElement(node)) return escapeUTF8(node);
    const { tag } = node;
    const level = HEADING_TAGS.indexOf(tag) + 1;
    const title = level > 0 && getRawText(node).trim();
    if (title) headings.push({ id: getId(node), level, title });

    let attributes = writeValidAttributes(node, isMathTag(tag));
    if (title || targets.has(node)) attributes += ` id="${getId(node)}"`;
    if (tag === 'img') return writeImage(node, attributes);
    if (tag === 'br' || tag === 'hr' || tag === 'wbr') return `<${tag}${attributes}/>`;
    if (tag === 'a') attributes += writeLinkAttributes(node);
    if (numbersByFootnote.has(node)) attributes += writeEpubType('footnote');
    if (tag === 'math') {
      hasMath = true;
      attributes += ` xmlns="${MATHML_NAMESPACE}"`;
    }
    return `<${tag}${attributes}>${node.children.map(writeNode).join('')}</${tag}>`;
  }

  const markup = nodes.map(writeNode).join('');
  return { markup, headings, hasMath };
}
