import * as v from 'valibot';

import { MAX_CONTENT_HTML_LENGTH } from '@/constants/limits';
import { extractionScript } from '@/generated/extractionScript';
import { parseJson } from '@/lib/text/parseJson';
import { createScriptCall } from '@/lib/webView/createScriptCall';

import { ConversionError, type ConversionFailure } from './ConversionError';
import {
  extractionMessageSchema,
  extractionResponseSchema,
  type ExtractedArticle,
} from './extractionProtocol';

export const EXTRACTION_TIMEOUT_MS = 20_000;
/** Leaves room for JSON escapes and chapter links around HTML of the maximum length. */
const MAX_RESPONSE_LENGTH = 3 * MAX_CONTENT_HTML_LENGTH;

export interface ExtractionRequest {
  /** Source text to inject into the page. */
  script: string;
  /** Rejects with a ConversionError. */
  result: Promise<ExtractedArticle>;
  /** Takes any message from the page, and ignores those that do not answer this request. */
  handleMessage(message: unknown): void;
  rejectRequest(reason: ConversionFailure): void;
}

export function createExtractionRequest(requestId: string): ExtractionRequest {
  let responseText = '';
  let resolveRequest: (article: ExtractedArticle) => void;
  let rejectRequest!: (reason: ConversionFailure) => void;

  const result = new Promise<ExtractedArticle>((resolve, reject) => {
    resolveRequest = resolve;
    rejectRequest = (reason) => reject(new ConversionError(reason));
  });
  const timeoutId = setTimeout(() => rejectRequest('timeout'), EXTRACTION_TIMEOUT_MS);

  function parseResponse() {
    const { success, output } = v.safeParse(extractionResponseSchema, parseJson(responseText));
    if (!success) rejectRequest('invalidResponse');
    else if ('failure' in output) rejectRequest(output.failure);
    else resolveRequest(output.article);
  }

  function handleMessage(message: unknown) {
    if (!v.is(extractionMessageSchema, message) || message.requestId !== requestId) return;
    responseText += message.chunk;
    if (responseText.length > MAX_RESPONSE_LENGTH) rejectRequest('contentTooLong');
    else if (message.isLast) parseResponse();
  }

  return {
    script: createScriptCall(extractionScript, requestId),
    result: result.finally(() => clearTimeout(timeoutId)),
    handleMessage,
    rejectRequest,
  };
}
