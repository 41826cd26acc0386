import { READER_HEADER_HEIGHT } from '@/constants/reader';

import { postEvent } from './postEvent';

const MIN_SCROLL_DISTANCE = 32;

/** Hides the app's controls while the user scrolls down. Returns a function that toggles them. */
export function trackControlsVisibility(): () => void {
  let isVisible = true;
  let referenceY = 0;
  let isUserScrolling = false;

  function setVisibility(nextIsVisible: boolean) {
    if (nextIsVisible !== isVisible)
      postEvent({ type: 'controlsVisibility', isVisible: nextIsVisible });
    isVisible = nextIsVisible;
  }

  // Restoring a position also scrolls, and must leave the controls in view.
  for (const eventType of ['touchmove', 'wheel', 'keydown']) {
    addEventListener(eventType, () => (isUserScrolling = true), { passive: true });
  }

  // Tab can move the focus on to the controls.
  addEventListener('keydown', ({ key }) => {
    if (key !== 'Tab') return;
    isUserScrolling = false;
    setVisibility(true);
  });

  addEventListener('scroll', () => {
    const distanceToEnd = document.documentElement.scrollHeight - innerHeight - scrollY;
    const isNearEdge = Math.min(scrollY, distanceToEnd) < READER_HEADER_HEIGHT;
    if (!isNearEdge && Math.abs(scrollY - referenceY) < MIN_SCROLL_DISTANCE) return;
    if (isUserScrolling) setVisibility(isNearEdge || scrollY < referenceY);
    referenceY = scrollY;
  });

  return () => setVisibility(!isVisible);
}
