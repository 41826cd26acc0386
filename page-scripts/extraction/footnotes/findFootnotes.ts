import { getNames, getText } from '@/page-scripts/extraction/text';

const REFERENCE_LABEL = /^[[(]?(?:(?:note |nb |n )?\d{1,4}|[a-z]|[ivx]{1,5}|[*†‡§]{1,3})[\])]?$/i;
const NOTE_NAME = /note|fn|ftn|cite|ref/i;
const BACK_LINK_NAME = /back(?:link|ref)|reversefootnote|footnote-(?:back|return)/i;
const BACK_LINK_LABEL = /^[\^↩↑⤴]/;
const NOTE_SELECTOR = 'li, p, dd, aside, div, tr';
/** The most text that may precede an anchor which marks the start of its note. */
const MAX_LABEL_LENGTH = 8;

export interface Footnotes {
  /** The note that each reference link points at. */
  notesByReference: Map<Element, Element>;
  /** The notes and the links that lead back from them, which are left out of the running text. */
  excludedElements: Set<Element>;
}

function isReference(link: Element): boolean {
  if (link.getAttribute('role') === 'doc-noteref') return true;
  const label = getText(link);
  if (!REFERENCE_LABEL.test(label)) return false;
  return (
    label.startsWith('[') ||
    Boolean(link.closest('sup') ?? link.querySelector('sup')) ||
    NOTE_NAME.test(`${getNames(link)} ${(link as HTMLAnchorElement).hash}`)
  );
}

/** Returns the block of the note, as `target` is often only the anchor or number at its start. */
function findNote(reference: Element, target: Element): Element | null {
  const isWholeNote = target.matches(NOTE_SELECTOR) || getText(target).length > MAX_LABEL_LENGTH;
  const note = isWholeNote ? target : target.closest(NOTE_SELECTOR);
  if (!note || note.contains(reference) || !note.matches(`${NOTE_SELECTOR}, span, cite`))
    return null;
  return note.querySelector('h1, h2, h3, h4, figcaption') ? null : note;
}

/** `fragmentTargets` maps the page's links to their targets, in document order. */
export function findFootnotes(fragmentTargets: Map<Element, Element>): Footnotes {
  const notesByReference = new Map<Element, Element>();
  const excludedElements = new Set<Element>();
  // A back-link points at a reference or at the element that wraps or precedes it.
  const referenceAnchors = new Set<Element | null>();

  for (const [link, target] of fragmentTargets) {
    const isBackLink =
      notesByReference.size > 0 &&
      (referenceAnchors.has(target) ||
        BACK_LINK_NAME.test(`${getNames(link)} ${link.getAttribute('role')}`) ||
        BACK_LINK_LABEL.test(getText(link)));
    if (isBackLink) {
      excludedElements.add(link.closest('span[class*=back], span.label') ?? link);
      continue;
    }
    const note = isReference(link) ? findNote(link, target) : null;
    if (!note) continue;
    notesByReference.set(link, note);
    excludedElements.add(note);
    referenceAnchors
      .add(link)
      .add(link.closest('sup'))
      .add(link.previousElementSibling)
      .add(link.firstElementChild);
  }
  return { notesByReference, excludedElements };
}
