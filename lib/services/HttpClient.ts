export interface HttpRequestOptions {
  headers?: Record<string, string>;
  /** Reading stops, and `isTruncated` is set, once the body exceeds this size. */
  maxBytes: number;
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  /** URL after redirects. */
  url: string;
  contentType: string | null;
  bytes: Uint8Array;
  isTruncated: boolean;
}

/** Sends GET requests without cookies and without caching. */
export interface HttpClient {
  /** Rejects on a network error or timeout; resolves for every HTTP status. */
  fetchBytes(url: string, options: HttpRequestOptions): Promise<HttpResponse>;
}
