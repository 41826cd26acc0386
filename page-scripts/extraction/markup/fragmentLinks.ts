/** Elements that are written with their own tag, and so can carry an id. */
const BLOCK_SELECTOR = 'h1, h2, h3, h4, h5, h6, p, li, dt, figure, table';

function decodeFragment(fragment: string): string {
  try {
    return decodeURIComponent(fragment);
  } catch {
    return fragment;
  }
}

/** Returns, for each link to a part of the same page, the element that it points at. */
export function findFragmentTargets(document: Document): Map<Element, Element> {
  const targets = new Map<Element, Element>();
  const [pageUrl] = document.URL.split('#');
  const anchors = document.getElementsByTagName('a');
  for (const link of document.querySelectorAll<HTMLAnchorElement>('a[href*="#"]')) {
    const [path, fragment] = (link.getAttribute('href') ?? '').split('#');
    if (!fragment || (path && !String(link.href).startsWith(`${pageUrl}#`))) continue;
    const id = decodeFragment(fragment);
    const target = document.getElementById(id) ?? anchors.namedItem(id);
    if (target) targets.set(link, target);
  }
  return targets;
}

/** Returns the block at which `target` starts, as containers and empty anchors are not written. */
function findStartBlock(target: Element): Element {
  if (target.matches(BLOCK_SELECTOR)) return target;
  return (
    target.querySelector(BLOCK_SELECTOR) ??
    target.closest(BLOCK_SELECTOR) ??
    target.nextElementSibling ??
    target
  );
}

/** Keeps the links within an article working, by giving ids to the blocks that they point at. */
export class FragmentLinks {
  private readonly hrefs = new Map<Element, string>();
  private readonly ids = new Map<Element, string>();

  constructor(fragmentTargets: Map<Element, Element>, footnoteLinks: Set<Element>) {
    for (const [link, target] of fragmentTargets) {
      if (footnoteLinks.has(link)) continue;
      const block = findStartBlock(target);
      const id =
        this.ids.get(block) ?? target.getAttribute('id') ?? target.getAttribute('name') ?? '';
      this.ids.set(block, id);
      this.hrefs.set(link, `#${id}`);
    }
  }

  getHref(link: Element): string | undefined {
    return this.hrefs.get(link);
  }

  /** Returns the id of `block` only once, because a block may be written as several paragraphs. */
  takeId(block: Element): string | undefined {
    const id = this.ids.get(block);
    this.ids.delete(block);
    return id;
  }
}
