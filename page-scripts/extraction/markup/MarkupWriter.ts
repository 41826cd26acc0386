import { attachCaptions } from '@/page-scripts/extraction/blocks/attachCaptions';
import { listBlocks } from '@/page-scripts/extraction/blocks/listBlocks';
import type { Endnotes } from '@/page-scripts/extraction/footnotes/Endnotes';
import { createWordSet, hasAdjacentWords } from '@/page-scripts/extraction/text';
import {
  HEADING_TAGS,
  listChildNodes,
  type PageChild,
  type PageNode,
} from '@/page-scripts/extraction/tree/PageNode';

import { writeCodeBlock } from './code';
import { writeEmbedLink } from './embeds';
import type { FragmentLinks } from './fragmentLinks';
import { escapeText, writeElement, writeStartTag, type HtmlAttributes } from './html';
import { isEmoji, readImageSource } from './images';
import { writeFormula, writeTextWithFormulas } from './math';

const INLINE_TAGS = createWordSet(`
  abbr b bdi cite del dfn em i ins q rp rt ruby s small strong sub sup u var
`);
const CODE_TAGS = createWordSet('code kbd samp');
const ROW_GROUP_TAGS = createWordSet('table tbody tfoot thead tr');
const KEPT_ATTRIBUTES = ['lang', 'dir', 'colspan', 'rowspan', 'start'];
const KEPT_ATTRIBUTE_SELECTOR = KEPT_ATTRIBUTES.map((name) => `[${name}]`).join();

/** Writes the blocks of one article as the canonical markup of docs/conversion.md. */
export class MarkupWriter {
  private readonly pictureUrls = new Set<string>();

  constructor(
    private readonly fragmentLinks: FragmentLinks,
    private readonly endnotes: Endnotes
  ) {}

  writeArticle(blocks: PageNode[]): string {
    return this.writeBlocks(blocks) + this.endnotes.writeSection((note) => this.writeContent(note));
  }

  private writeBlocks(blocks: PageNode[]): string {
    return attachCaptions(blocks)
      .map((block) => this.writeBlock(block))
      .join('');
  }

  private writeBlock(block: PageNode): string {
    const { tag, element } = block;
    if (tag === 'hr') return '<hr>';
    if (tag === 'pre') return writeCodeBlock(element);
    if (tag === 'embed') return writeEmbedLink(element);

    let innerHtml: string;
    if (tag === 'figure') innerHtml = this.writeFigureContent(block);
    else if (ROW_GROUP_TAGS.has(tag))
      innerHtml = listChildNodes(block)
        .map((part) => this.writeBlock(part))
        .join('');
    else innerHtml = this.writeContent(block);

    if (innerHtml === '' && tag !== 'td' && tag !== 'th') return '';
    // The Reader's own title is the only h1.
    return writeElement(tag === 'h1' ? 'h2' : tag, this.readAttributes(element), innerHtml);
  }

  /** Writes the children of `node`, without a paragraph when they are all inline. */
  private writeContent(node: PageNode): string {
    const isInline = !node.hasBlocks || node.tag === 'p' || HEADING_TAGS.has(node.tag);
    return isInline ? this.writeChildren(node).trim() : this.writeBlocks(listBlocks(node));
  }

  private writeFigureContent(figure: PageNode): string {
    let html = '';
    let captionHtml = '';
    for (const block of listBlocks(figure)) {
      if (block.tag === 'figcaption') captionHtml += ` ${this.writeChildren(block).trim()}`;
      else if (block.tag === 'p' && block.textLength === 0) html += this.writeContent(block);
      else html += this.writeBlock(block);
    }
    return html && captionHtml ? html + writeElement('figcaption', {}, captionHtml.trim()) : html;
  }

  private writeChildren({ children }: PageNode): string {
    return children.reduce<string>((html, child) => html + this.writeInline(child), '');
  }

  private writeInline(node: PageChild): string {
    if (typeof node === 'string') return writeTextWithFormulas(node);
    const { tag, element } = node;
    if (tag === 'br') return '<br>';
    if (tag === 'img') return this.writeImage(element);
    if (tag === 'math') return writeFormula(element);
    if (tag === 'a') return this.endnotes.writeReference(element) ?? this.writeLink(node);
    if (CODE_TAGS.has(tag) && node.linkTextLength === 0)
      return writeElement(tag, {}, escapeText(element.textContent));

    const html = this.writeChildren(node);
    if (node.isBlock) return ` ${html} `;
    const isKept = html !== '' && (INLINE_TAGS.has(tag) || element.matches('[lang], [dir]'));
    return isKept
      ? writeElement(INLINE_TAGS.has(tag) ? tag : 'span', this.readAttributes(element), html)
      : html;
  }

  private writeLink(link: PageNode): string {
    const fragmentHref = this.fragmentLinks.getHref(link.element);
    const html = this.writeChildren(link);
    const isPermalink =
      link.textLength <= 1 && link.element.matches(':is(h1, h2, h3, h4, h5, h6, dt) [href*="#"]');
    if (html === '' || isPermalink) return '';
    const href = fragmentHref ?? (link.element as HTMLAnchorElement).href;
    return fragmentHref || href.startsWith('http') ? writeElement('a', { href }, html) : html;
  }

  private writeImage(element: Element): string {
    if (isEmoji(element)) return escapeText(element.getAttribute('alt') ?? '');
    const source = readImageSource(element);
    if (!source) return '';
    // Sliders and responsive layouts repeat pictures, but a symbol in a cell or a sentence counts each time.
    if (this.pictureUrls.has(source.src) && !element.closest('td') && !hasAdjacentWords(element)) {
      return '';
    }
    this.pictureUrls.add(source.src);
    return writeStartTag('img', { ...source });
  }

  private readAttributes(element: Element): HtmlAttributes {
    const attributes: HtmlAttributes = { id: this.fragmentLinks.takeId(element) };
    if (element.hasAttributes() && element.matches(KEPT_ATTRIBUTE_SELECTOR)) {
      for (const name of KEPT_ATTRIBUTES) attributes[name] = element.getAttribute(name);
    }
    return attributes;
  }
}
