import { READER_HEADER_HEIGHT } from '@/constants/reader';

import { findFirstIndex } from './findFirstIndex';
import { postEvent } from './postEvent';
import type { TextIndex } from './TextIndex';

/** Viewport y of the line that counts as the reading position. */
const READING_LINE_Y = READER_HEADER_HEIGHT + 8;
const REPORT_INTERVAL_MS = 80;

export interface ScrollAnchor {
  scrollToOffset(textOffset: number, viewportY?: number): void;
}

/**
 * Reports the reading position, and keeps that text in place when the layout changes: after new
 * settings, a rotation, or the arrival of a font or an image.
 */
export function createScrollAnchor(index: TextIndex): ScrollAnchor {
  let anchor: { textOffset: number; documentY: number } | null = null;
  let anchoredScrollY = 0;
  let isReportScheduled = false;

  function getDocumentY(textOffset: number): number {
    return (
      (index.getCharacterRect(textOffset)?.top ?? index.root.getBoundingClientRect().bottom) +
      scrollY
    );
  }

  function setAnchor(textOffset: number) {
    anchor = { textOffset, documentY: getDocumentY(textOffset) };
    anchoredScrollY = scrollY;
  }

  function findReadingOffset(): number {
    return findFirstIndex(index.text.length, (textOffset) => {
      return (index.getCharacterRect(textOffset)?.bottom ?? Infinity) > READING_LINE_Y + 4;
    });
  }

  function reportPosition() {
    isReportScheduled = false;
    const scrollRange = document.documentElement.scrollHeight - innerHeight;
    const progress = scrollRange > 0 ? Math.min(1, Math.max(0, scrollY / scrollRange)) : 1;
    postEvent({
      type: 'position',
      textOffset: anchor?.textOffset ?? 0,
      progress: Number(progress.toFixed(3)),
    });
  }

  function scheduleReport() {
    if (!isReportScheduled) setTimeout(reportPosition, REPORT_INTERVAL_MS);
    isReportScheduled = true;
  }

  /** Scrolls by the distance that the anchor has moved in the document. Returns whether it had. */
  function compensateLayoutShift(): boolean {
    const shift = anchor ? getDocumentY(anchor.textOffset) - anchor.documentY : 0;
    if (!anchor || Math.abs(shift) < 1) return false;
    scrollTo(0, anchoredScrollY + shift);
    setAnchor(anchor.textOffset);
    return true;
  }

  addEventListener('scroll', () => {
    // A shorter layout clamps the scroll position, and that event precedes the resize callback.
    const isUserScroll = !compensateLayoutShift() && scrollY !== anchoredScrollY;
    if (isUserScroll) setAnchor(findReadingOffset());
    if (scrollY <= 0) anchor = null;
    scheduleReport();
  });

  new ResizeObserver(() => {
    if (innerHeight === 0) return;
    compensateLayoutShift();
    scheduleReport();
  }).observe(document.body);

  return {
    scrollToOffset(textOffset, viewportY = READING_LINE_Y) {
      scrollTo(0, getDocumentY(textOffset) - viewportY);
      setAnchor(textOffset);
    },
  };
}
