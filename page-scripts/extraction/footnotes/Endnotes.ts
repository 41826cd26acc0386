import { writeElement } from '@/page-scripts/extraction/markup/html';
import { getText } from '@/page-scripts/extraction/text';
import { buildPageTree } from '@/page-scripts/extraction/tree/buildPageTree';
import type { PageNode } from '@/page-scripts/extraction/tree/PageNode';

import type { Footnotes } from './findFootnotes';

/** The "1." or "[1]" that starts a note, or what a removed back-link leaves of it. */
const LEADING_LABEL = /^(<p>)?(?:<sup>)?\[?([\d*†‡§]*)[\].:)]*(?:<\/sup>\s*|\s+)/;

/** The label is removed because the list numbers the notes. */
function removeLabel(noteHtml: string, reference: Element): string {
  return noteHtml.replace(LEADING_LABEL, (prefix, startTag = '', label) =>
    label === '' || label === getText(reference).replace(/[[\]()]/g, '') ? startTag : prefix
  );
}

/** Numbers footnotes in the order in which their references are written. */
export class Endnotes {
  private readonly entries = new Map<Element, { number: number; reference: Element }>();

  constructor(private readonly footnotes: Footnotes) {}

  /** Returns the markup of `link` as a footnote reference, or `null` when it is another link. */
  writeReference(link: Element): string | null {
    const note = this.footnotes.notesByReference.get(link);
    if (!note) return null;
    const entry = this.entries.get(note) ?? { number: this.entries.size + 1, reference: link };
    this.entries.set(note, entry);
    const attributes = { role: 'doc-noteref', href: `#footnote-${entry.number}` };
    const html = writeElement('a', attributes, String(entry.number));
    return link.closest('sup') ? html : writeElement('sup', {}, html);
  }

  writeSection(writeNote: (note: PageNode) => string): string {
    let itemsHtml = '';
    // A note that refers to another note adds an entry, which this loop also reaches.
    for (const [note, { number, reference }] of this.entries) {
      const html = writeNote(buildPageTree(note, this.footnotes.excludedElements, null));
      const noteHtml = note.localName === 'li' ? html : removeLabel(html, reference);
      itemsHtml += writeElement('li', { id: `footnote-${number}` }, noteHtml);
    }
    return itemsHtml && writeElement('section', { role: 'doc-endnotes' }, `<ol>${itemsHtml}</ol>`);
  }
}
