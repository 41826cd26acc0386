import { concatenateBytes } from '@/lib/bytes/concatenateBytes';
import type { HttpClient } from '@/lib/services/HttpClient';

type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

async function readResponseBody(response: Response, maxBytes: number) {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteLength = 0;
  while (reader && byteLength <= maxBytes) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
    byteLength += value.length;
  }
  return { bytes: concatenateBytes(chunks), isTruncated: byteLength > maxBytes };
}

export function createHttpClient(fetchResponse: FetchFunction): HttpClient {
  return {
    async fetchBytes(url, { headers, maxBytes, timeoutMs }) {
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
      try {
        // expo/fetch sends the web view's cookies by default and ignores the `cache` option.
        const response = await fetchResponse(url, {
          credentials: 'omit',
          headers: { ...headers, 'Cache-Control': 'no-store' },
          signal: controller.signal,
        });
        const body = await readResponseBody(response, maxBytes);
        if (body.isTruncated) controller.abort();
        const contentType = response.headers.get('Content-Type');
        return { status: response.status, url: response.url || url, contentType, ...body };
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
