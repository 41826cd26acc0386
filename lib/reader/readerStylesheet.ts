import { READER_HEADER_HEIGHT } from '@/constants/reader';

/** What the Reader adds to ARTICLE_STYLESHEET: room for its controls, and interactive elements. */
export const READER_STYLESHEET = `
/* scrollAnchor.ts keeps the position, because WebKit has no scroll anchoring. */
html { overflow-anchor: none; -webkit-tap-highlight-color: transparent; }
body { padding: ${READER_HEADER_HEIGHT + 16}px 24px 140px; overflow-x: hidden; }
a, img { -webkit-touch-callout: none; }
sup a[href] { margin: -0.9em -0.5em; padding: 0.9em 0.6em; }

.table-scroller { overflow-x: auto; }
.table-scroller .prose-cell { min-width: 12em; }

img:not([src]) { min-height: 1em; visibility: hidden; }
/* Diagrams with a transparent background are drawn for a white page. */
img.large { display: block; margin: 0.8em auto; border-radius: 12px; background: #fff; cursor: zoom-in; }
figure img.large { margin-block: 0; }
img[hidden] { display: none; }
.image-failure {
  display: block;
  margin: 0.6em 0;
  padding: 1.1em;
  border-radius: 12px;
  background: var(--muted-color);
  color: var(--secondary-color);
  font: 0.85rem / 1.4 Nunito, system-ui, sans-serif;
  text-align: center;
  -webkit-user-select: none;
  user-select: none;
}
.image-failure b { display: block; }

.footnote-popover {
  position: absolute;
  inset-inline: 16px;
  max-width: 28em;
  max-height: 40vh;
  margin: 0 auto;
  padding: 0.9em 1.1em;
  border: 1px solid var(--border-color);
  border-radius: 16px;
  background: var(--surface-color);
  box-shadow: 0 8px 28px rgb(0 0 0 / 0.2);
  font-size: 0.86em;
  overflow-y: auto;
  outline: none;
}
.footnote-popover > :last-child { margin-bottom: 0; }

.summary-card {
  width: 100%;
  margin-bottom: 1.3em;
  padding: 0.9em 1.1em;
  border: 0;
  border-radius: 12px;
  background: var(--muted-color);
  color: inherit;
  font: 0.86em / 1.45 Nunito, system-ui, sans-serif;
  text-align: start;
  cursor: pointer;
}
.summary-card span { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; }

mark { border-radius: 2px; background: var(--highlight-color); color: inherit; }
mark.highlight { cursor: pointer; }
mark.match { background: #ffe36e; color: #1b2432; }
mark.current-match { background: #ff9f43; color: #1b2432; }
`;
