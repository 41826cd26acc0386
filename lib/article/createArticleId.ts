import { normalizeUrl } from '@/lib/address/normalizeUrl';
import type { CryptoProvider } from '@/lib/services/CryptoProvider';

/** Derives a version 8 UUID from the normalized URL, so that every device picks the same id. */
export async function createArticleId(url: string, crypto: CryptoProvider): Promise<string> {
  const digest = await crypto.computeDigest(normalizeUrl(url));
  return [
    digest.slice(0, 8),
    digest.slice(8, 12),
    `8${digest.slice(13, 16)}`,
    `8${digest.slice(17, 20)}`,
    digest.slice(20, 32),
  ].join('-');
}
