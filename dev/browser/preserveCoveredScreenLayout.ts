/**
 * Keeps the layout of a screen under the top of the stack, as a phone does. The web stack uses
 * `display: none`, under which FlashList measures every row as empty and so renders all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
