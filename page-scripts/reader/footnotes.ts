const POPOVER_CLASS = 'footnote-popover';

export function isFootnoteReference(link: Element): boolean {
  return link.matches('[role="doc-noteref"], sup a:not([role="doc-backlink"])');
}

/** Shows a copy of `footnote` next to the `link` that refers to it. */
export function openFootnote(link: Element, footnote: Element): void {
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
}

/** Returns whether a footnote was open. */
export function closeFootnote(): boolean {
  const popover = document.querySelector(`.${POPOVER_CLASS}`);
  popover?.remove();
  return popover !== null;
}
