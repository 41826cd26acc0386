import { concatenateBytes } from '@/lib/bytes/concatenateBytes';
import type { HttpClient, HttpRequestOptions, HttpResponse } from '@/lib/services/HttpClient';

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

/** On Android, expo/fetch ends the body normally when the connection fails before the first read. */
function assertBodyComplete({ headers }: Response, byteLength: number) {
  const declaredLength = Number(headers.get('Content-Length'));
  if (byteLength < declaredLength && !headers.get('Content-Encoding'))
    throw new Error(`Body length ${byteLength} is less than Content-Length ${declaredLength}`);
}

export function createHttpClient(fetchResponse: FetchFunction): HttpClient {
  async function sendRequest(
    url: string,
    { headers, maxBytes }: HttpRequestOptions,
    controller: AbortController
  ): Promise<HttpResponse> {
    // expo/fetch sends the web view's cookies by default and ignores the `cache` option.
    const response = await fetchResponse(url, {
      credentials: 'omit',
      headers: { ...headers, 'Cache-Control': 'no-store' },
      signal: controller.signal,
    });
    const body = await readResponseBody(response, maxBytes);
    if (body.isTruncated) controller.abort();
    else assertBodyComplete(response, body.bytes.length);
    const contentType = response.headers.get('Content-Type');
    return { status: response.status, url: response.url || url, contentType, ...body };
  }

  return {
    fetchBytes: (url, options) =>
      new Promise((resolve, reject) => {
        const controller = new AbortController();
        const timeoutId = setTimeout(() => {
          controller.abort();
          // On iOS, a body whose connection failed before the first read ignores the abort.
          reject(new Error(`Request exceeded timeoutMs ${options.timeoutMs}`));
        }, options.timeoutMs);
        sendRequest(url, options, controller)
          .finally(() => clearTimeout(timeoutId))
          .then(resolve, reject);
      }),
  };
}
