import { USER_AGENT } from '@/constants/http';
import { MAX_IMAGE_BYTES } from '@/constants/limits';
import type { HttpClient } from '@/lib/services/HttpClient';

import type { ArticleImage } from './articleImage';
import { detectImageType } from './detectImageType';

const REQUEST_OPTIONS = {
  headers: {
    Accept: 'image/webp,image/png,image/jpeg,image/svg+xml,image/*;q=0.8',
    'User-Agent': USER_AGENT,
  },
  maxBytes: MAX_IMAGE_BYTES,
  timeoutMs: 60_000,
};
const PERMANENT_ERROR_STATUSES = [404, 410];

export async function downloadImage(httpClient: HttpClient, url: string): Promise<ArticleImage> {
  const response = await httpClient.fetchBytes(url, REQUEST_OPTIONS).catch(() => null);
  if (!response) return { status: 'pending' };
  if (PERMANENT_ERROR_STATUSES.includes(response.status)) return { status: 'notFound' };
  if (response.status !== 200) return { status: 'pending' };
  if (response.isTruncated) return { status: 'imageTooLarge' };

  const mimeType = detectImageType(response.bytes);
  if (mimeType) return { status: 'loaded', bytes: response.bytes, mimeType };
  // A captive portal answers every request with its login page.
  return { status: response.contentType?.startsWith('text/html') ? 'pending' : 'notFound' };
}
