export function collapseWhitespace(text: string | null | undefined): string {
  return text ? text.replace(/\s+/g, ' ').trim() : '';
}

export function getText(node: Node | null | undefined): string {
  return collapseWhitespace(node?.textContent);
}

/** Returns the class and id of `element`, which is where sites say what it is for. */
export function getNames(element: Element): string {
  return `${element.getAttribute('class') ?? ''} ${element.getAttribute('id') ?? ''}`;
}
