import { getNames, getText } from '@/page-scripts/extraction/text';

const REFERENCE_LABEL = /^[[(]?(?:(?:note |nb |n )?\d{1,5}|[a-z]|[ivx]{1,5}|[*†‡§]{1,3})[\])]?$/;
const NOTE_NAME = /note|fn|ftn|cite|ref/i;
const BACK_LINK_NAME = /back(?:link|ref)|reversefootnote|footnote-(?:back|return)/i;
const BACK_LINK_LABEL = /^[\^↩↑⤴]/;
const NOTE_SELECTOR = 'li, p, dd, aside, div, tr';
/** A target with no more text than this is only the anchor or number at the start of its note. */
const MAX_LABEL_LENGTH = 8;
/** A longer target is a part of the text. */
const MAX_NOTE_LENGTH = 5000;

export interface Footnotes {
  /** The note that each reference link points at. */
  notesByReference: Map<Element, Element>;
  /** The references and back-links. */
  links: Set<Element>;
  /** The notes and the links that lead back from them, which are left out of the running text. */
  excludedElements: Set<Element>;
}

function isReference(link: Element): boolean {
  if (link.getAttribute('role') === 'doc-noteref') return true;
  const label = link.textContent.trim();
  if (!REFERENCE_LABEL.test(label)) return false;
  return (
    label.startsWith('[') ||
    Boolean(link.closest('sup') ?? link.querySelector('sup')) ||
    NOTE_NAME.test(`${getNames(link)} ${(link as HTMLAnchorElement).hash}`)
  );
}

function isMarkedAsBackLink(link: Element): boolean {
  return (
    BACK_LINK_NAME.test(`${getNames(link)} ${link.getAttribute('role')}`) ||
    BACK_LINK_LABEL.test(getText(link))
  );
}

function splitLinks(fragmentTargets: Map<Element, Element>) {
  const references = new Map<Element, Element>();
  const backLinks: Element[] = [];
  // A back-link points at a reference, or at an element in, around or just before it.
  const referenceAnchors = new Set<Element | null>();
  fragmentTargets.forEach((target, link) => {
    if (references.size > 0 && (referenceAnchors.has(target) || isMarkedAsBackLink(link))) {
      backLinks.push(link);
    } else if (isReference(link)) {
      references.set(link, target);
      const anchors = [
        link,
        link.firstElementChild,
        link.closest('sup'),
        link.previousElementSibling,
      ];
      for (const anchor of anchors) referenceAnchors.add(anchor);
    }
  });
  return { references, backLinks };
}

/** Returns the note block of each target. A block that holds several targets is not one note. */
function findNotes(targets: Set<Element>): Map<Element, Element> {
  const targetsByBlock = new Map<Element, Element | null>();
  for (const target of targets) {
    const isWholeNote = target.matches(NOTE_SELECTOR) || getText(target).length > MAX_LABEL_LENGTH;
    const block = isWholeNote ? target : target.closest(NOTE_SELECTOR);
    if (block) targetsByBlock.set(block, targetsByBlock.has(block) ? null : target);
  }

  const notes = new Map<Element, Element>();
  for (const [block, target] of targetsByBlock) {
    const { length } = getText(block);
    const isNote =
      length <= MAX_NOTE_LENGTH &&
      block.matches(`${NOTE_SELECTOR}, span, cite`) &&
      !block.querySelector('h1, h2, h3, h4, figcaption');
    if (target && isNote && length > 0 && !REFERENCE_LABEL.test(getText(block)))
      notes.set(target, block);
  }
  return notes;
}

/** `fragmentTargets` maps the page's links to their targets, in document order. */
export function findFootnotes(fragmentTargets: Map<Element, Element>): Footnotes {
  const { references, backLinks } = splitLinks(fragmentTargets);
  const notesByTarget = findNotes(new Set(references.values()));
  const notesByReference = new Map<Element, Element>();
  for (const [link, target] of references) {
    const note = notesByTarget.get(target);
    if (note && !note.contains(link)) notesByReference.set(link, note);
  }
  // Notes that stay in the text keep their back-links, which are often their numbers.
  const removedLinks = notesByReference.size > 0 ? backLinks : [];
  const wrappers = removedLinks.map(
    (link) => link.closest('span[class*=back], span.label') ?? link
  );
  return {
    notesByReference,
    links: new Set([...notesByReference.keys(), ...removedLinks]),
    excludedElements: new Set([...notesByReference.values(), ...wrappers]),
  };
}
