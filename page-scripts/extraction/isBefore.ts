/** Returns whether `left` starts before `right` in document order. */
export function isBefore(left: Element, right: Element): boolean {
  return (left.compareDocumentPosition(right) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;
}
