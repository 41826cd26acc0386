import type { HttpClient } from '@/lib/services/HttpClient';

interface FakeResponse {
  status?: number;
  contentType?: string;
  body?: string | Uint8Array;
}

export interface FakeHttpClient extends HttpClient {
  /** A URL that has no entry here fails as a network error. */
  responses: Map<string, FakeResponse>;
  requestedUrls: string[];
}

export function createFakeHttpClient(): FakeHttpClient {
  const responses = new Map<string, FakeResponse>();
  const requestedUrls: string[] = [];

  return {
    responses,
    requestedUrls,
    async fetchBytes(url, { maxBytes }) {
      requestedUrls.push(url);
      const response = responses.get(url);
      if (!response) throw new TypeError(`No response for url "${url}"`);
      const { status = 200, contentType = null, body = '' } = response;
      const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
      return { status, url, contentType, bytes, isTruncated: bytes.length > maxBytes };
    },
  };
}
