import type { EpubResource } from './EpubBook';

/** Sets no font, text size or color: those belong to the e-reader's own settings. */
export const STYLESHEET: EpubResource = {
  id: 'style',
  path: 'style.css',
  mimeType: 'text/css',
  content: `header { margin-bottom: 2em; }
header p, figcaption, caption { margin: 0.4em 0; font-size: 0.85em; overflow-wrap: break-word; }
h1, h2, h3 { line-height: 1.2; page-break-after: avoid; }
img { max-width: 100%; height: auto; }
figure { margin: 1em 0; text-align: center; page-break-inside: avoid; }
pre { font-size: 0.85em; white-space: pre-wrap; }
table { margin: 1em 0; border-collapse: collapse; }
th, td { padding: 0.3em 0.5em; border: 1px solid gray; }
`,
};
