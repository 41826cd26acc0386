import { escapeUTF8 } from 'entities/escape';

import { readerScript } from '@/generated/readerScript';
import type { ArticleContent } from '@/lib/records/article';
import { createScriptCall } from '@/lib/webView/createScriptCall';

import { ARTICLE_STYLESHEET } from './articleStylesheet';
import { createArticleHeaderHtml } from './createArticleHeaderHtml';
import type { ReaderScriptOptions, ReaderStyle } from './readerProtocol';
import { READER_STYLESHEET } from './readerStylesheet';

/** Sanitized HTML escapes `<`, `>` and `"` inside values, so this matches only real attributes. */
const REMOTE_IMAGE_SOURCE = /(<img[^>]*) src="http/g;

interface Options {
  style: ReaderStyle;
  initialTextOffset: number;
  /** Unguessable. Only the script that carries it may run. */
  nonce: string;
}

/** Returns the Reader's page. Its policy allows no network request and no script but the app's. */
export function createReaderDocument(
  { metadata, body }: ArticleContent,
  { style, initialTextOffset, nonce }: Options
): string {
  const policy = `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'; form-action 'none'`;
  const scriptOptions: ReaderScriptOptions = { articleUrl: metadata.url, initialTextOffset };

  // The script is in the head, where no unclosed element of the article can swallow it.
  return `<!doctype html>
<html lang="${escapeUTF8(metadata.language ?? '')}" dir="${metadata.textDirection}" style="${escapeUTF8(style.variables)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeUTF8(metadata.title)}</title>
<style data-font-faces>${style.fontFaces}</style>
<style>${ARTICLE_STYLESHEET}${READER_STYLESHEET}</style>
<script nonce="${nonce}">${createScriptCall(readerScript, scriptOptions)}</script>
</head>
<body>
${createArticleHeaderHtml(metadata)}
<article>${body.contentHtml.replace(REMOTE_IMAGE_SOURCE, '$1 data-src="http')}</article>
</body>
</html>`;
}
