import { postEvent } from './postEvent';

const POPOVER_CLASS = 'footnote-popover';

let openedFootnote: { popover: Element; link: HTMLElement } | null = null;

export function isFootnoteReference(link: Element): boolean {
  return link.matches('[role="doc-noteref"], sup a:not([role="doc-backlink"])');
}

/** Shows a copy of `footnote` next to the `link` that refers to it. */
export function openFootnote(link: HTMLElement, footnote: Element): void {
  const popover = document.createElement('aside');
  popover.className = POPOVER_CLASS;
  popover.setAttribute('role', 'note');
  popover.tabIndex = -1;
  popover.append(...footnote.cloneNode(true).childNodes);
  for (const backlink of popover.querySelectorAll('[role="doc-backlink"]')) backlink.remove();
  document.body.append(popover);

  const { top, bottom } = link.getBoundingClientRect();
  const viewportY = top > innerHeight / 2 ? top - popover.offsetHeight : bottom;
  popover.style.top = `${scrollY + viewportY}px`;
  popover.focus({ preventScroll: true });
  openedFootnote = { popover, link };
  postEvent({ type: 'footnoteVisibility', isVisible: true });
}

/** Returns whether a footnote was open. */
export function closeFootnote(): boolean {
  if (!openedFootnote) return false;
  const { popover, link } = openedFootnote;
  if (popover.contains(document.activeElement)) link.focus({ preventScroll: true });
  popover.remove();
  openedFootnote = null;
  postEvent({ type: 'footnoteVisibility', isVisible: false });
  return true;
}
