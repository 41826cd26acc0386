import pLimit from 'p-limit';

import { MAX_ARTICLE_IMAGE_BYTES } from '@/constants/limits';
import type { HttpClient } from '@/lib/services/HttpClient';

import type { ArticleImage, CachedImage } from './articleImage';
import { downloadImage } from './downloadImage';
import type { ImageCache } from './imageCache';

const MAX_CONCURRENT_DOWNLOADS = 4;

/** Returns an image of one article from its cache, downloading it first when it is absent. */
export type ImageLoader = (url: string) => Promise<ArticleImage>;

export function createImageLoader(cache: ImageCache, httpClient: HttpClient): ImageLoader {
  const activeLoads = new Map<string, Promise<ArticleImage>>();
  const enqueueDownload = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const enqueueWrite = pLimit(1);
  let totalBytes: number | undefined;

  async function storeImage(url: string, image: CachedImage): Promise<CachedImage> {
    totalBytes ??= await cache.getTotalBytes();
    const byteLength = image.status === 'loaded' ? image.bytes.length : 0;
    const isOverLimit = totalBytes + byteLength > MAX_ARTICLE_IMAGE_BYTES;
    const storedImage: CachedImage = isOverLimit ? { status: 'articleTooLarge' } : image;
    await cache.writeImage(url, storedImage);
    totalBytes += byteLength;
    return storedImage;
  }

  async function fetchImage(url: string): Promise<ArticleImage> {
    const isOverLimit = (totalBytes ?? 0) > MAX_ARTICLE_IMAGE_BYTES;
    const image: ArticleImage = isOverLimit
      ? { status: 'articleTooLarge' }
      : await downloadImage(httpClient, url);
    return image.status === 'pending' ? image : enqueueWrite(() => storeImage(url, image));
  }

  async function loadImage(url: string): Promise<ArticleImage> {
    try {
      return (await cache.readImage(url)) ?? (await enqueueDownload(() => fetchImage(url)));
    } catch {
      // A file error, such as a full disk, is retried like a network error.
      return { status: 'pending' };
    } finally {
      activeLoads.delete(url);
    }
  }

  return (url) => {
    const load = activeLoads.get(url) ?? loadImage(url);
    activeLoads.set(url, load);
    return load;
  };
}
