import { MAX_CONTENT_HTML_LENGTH } from '@/constants/limits';
import { ConversionError } from '@/lib/article/ConversionError';
import type { ExtractionMessage, ExtractionResponse } from '@/lib/article/extractionProtocol';
import { truncateText } from '@/lib/text/truncateText';
import { extractArticle } from '@/page-scripts/extraction/extractArticle';
import { postMessageToApp } from '@/page-scripts/postMessageToApp';

const MAX_CHUNK_LENGTH = 250_000;

function createResponse(): ExtractionResponse {
  try {
    const article = extractArticle(document);
    if (!article) return { failure: 'notArticle' };
    if (article.contentHtml.length > MAX_CONTENT_HTML_LENGTH) return { failure: 'contentTooLong' };
    return { article };
  } catch (error) {
    return { failure: error instanceof ConversionError ? error.reason : 'notArticle' };
  }
}

export function main(requestId: string): void {
  let remainingText = JSON.stringify(createResponse());
  while (remainingText !== '') {
    const chunk = truncateText(remainingText, MAX_CHUNK_LENGTH);
    remainingText = remainingText.slice(chunk.length);
    const isLast = remainingText === '';
    postMessageToApp<ExtractionMessage>({ type: 'extraction', requestId, chunk, isLast });
  }
}
