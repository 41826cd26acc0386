import type { ReaderCommand, ReaderScriptOptions } from '@/lib/reader/readerProtocol';
import { forwardShortcuts } from '@/page-scripts/forwardShortcuts';
import { trackControlsVisibility } from '@/page-scripts/reader/controlsVisibility';
import { createFindController } from '@/page-scripts/reader/find';
import { closeFootnote } from '@/page-scripts/reader/footnotes';
import { listHeadings } from '@/page-scripts/reader/headings';
import { createHighlightController, HIGHLIGHT_CLASS } from '@/page-scripts/reader/highlights';
import { createImageController, LARGE_IMAGE_CLASS } from '@/page-scripts/reader/images';
import { createLinkHandler } from '@/page-scripts/reader/links';
import { postEvent } from '@/page-scripts/reader/postEvent';
import { createScrollAnchor } from '@/page-scripts/reader/scrollAnchor';
import { trackSelection } from '@/page-scripts/reader/selection';
import { showSummaries } from '@/page-scripts/reader/summaries';
import { makeTablesScrollable } from '@/page-scripts/reader/tables';
import { TextIndex } from '@/page-scripts/reader/TextIndex';

function startReader({ articleUrl, initialTextOffset }: ReaderScriptOptions) {
  const article = document.querySelector('article')!;
  makeTablesScrollable(article);
  // Collapsed text could be neither found nor scrolled to.
  for (const details of article.querySelectorAll('details')) details.open = true;

  const index = new TextIndex(article);
  const scrollAnchor = createScrollAnchor(index);
  const images = createImageController(article);
  const find = createFindController(index, scrollAnchor);
  const followLink = createLinkHandler(articleUrl, index, scrollAnchor);
  const highlights = createHighlightController(index, scrollAnchor);
  const toggleControls = trackControlsVisibility();
  trackSelection(index);
  forwardShortcuts();

  function handleClick(event: MouseEvent) {
    const target = event.target as Element;
    const link = target.closest<HTMLElement>('a[href]');
    const hadOpenFootnote = closeFootnote();
    const noteId = target.closest<HTMLElement>(`.${HIGHLIGHT_CLASS}`)?.dataset.key;
    // A mouse drag that selects text also ends in a click.
    const isPlainTap = !hadOpenFootnote && getSelection()?.isCollapsed;
    if (link) event.preventDefault();

    if (target instanceof HTMLImageElement && target.classList.contains(LARGE_IMAGE_CLASS)) {
      postEvent({ type: 'imagePress', url: target.dataset.src ?? target.src, alt: target.alt });
    } else if (link) followLink(link);
    else if (isPlainTap && noteId) postEvent({ type: 'highlightPress', noteId });
    else if (isPlainTap) toggleControls();
  }

  function handleKeyDown(event: KeyboardEvent) {
    const target = event.target as HTMLElement;
    const isActivationKey = event.key === 'Enter' || event.key === ' ';
    if (!isActivationKey || !target.matches(`mark.${HIGHLIGHT_CLASS}, img`)) return;
    event.preventDefault();
    target.click();
  }

  function runCommand(command: ReaderCommand) {
    switch (command.type) {
      case 'setVariables':
        return document.documentElement.setAttribute('style', command.variables);
      case 'setFontFaces':
        return document.querySelector('[data-font-faces]')?.replaceChildren(command.fontFaces);
      case 'showImage':
        return images.showImage(command.url, command.dataUri);
      case 'showImageFailure':
        return images.showFailure(command.url, command.message);
      case 'retryImages':
        return images.retryImages();
      case 'scrollToOffset':
        return scrollAnchor.scrollToOffset(command.textOffset);
      case 'setHighlights':
        return highlights.setHighlights(command.highlights);
      case 'scrollToHighlight':
        return highlights.scrollToHighlight(command.noteId);
      case 'setSummaries':
        return showSummaries(article, command.summaries);
      case 'clearSelection':
        return getSelection()?.removeAllRanges();
      case 'closeFootnote':
        return closeFootnote();
      case 'find':
        return find.findText(command.query);
      case 'stepMatch':
        return find.stepMatch(command.step);
    }
  }

  // iOS sends clicks on plain text only when an element below the body listens for them.
  article.addEventListener('click', () => {});
  document.addEventListener('click', handleClick);
  article.addEventListener('keydown', handleKeyDown);
  // The web view dispatches messages on the window on iOS, and on the document on Android.
  addEventListener('message', (event) => runCommand(JSON.parse(event.data)), { capture: true });

  if (initialTextOffset > 0) scrollAnchor.scrollToOffset(initialTextOffset);
  postEvent({ type: 'ready', headings: listHeadings(index) });
}

export function main(options: ReaderScriptOptions): void {
  document.addEventListener('DOMContentLoaded', () => startReader(options));
}
