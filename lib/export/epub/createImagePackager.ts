import { toByteArray } from 'base64-js';

import { createImageEmbedder } from '@/lib/export/createImageEmbedder';

import type { EpubResource, ExportImage } from './EpubBook';

const RASTER_TYPES: Partial<Record<string, { extension: string; needsFallback: boolean }>> = {
  'image/avif': { extension: 'avif', needsFallback: true },
  'image/gif': { extension: 'gif', needsFallback: false },
  'image/jpeg': { extension: 'jpg', needsFallback: false },
  'image/png': { extension: 'png', needsFallback: false },
  'image/webp': { extension: 'webp', needsFallback: true },
};

/** One transparent pixel. EPUB 3.2 requires a fallback for types that readers need not support. */
const FALLBACK_IMAGE: EpubResource = {
  id: 'image-fallback',
  path: 'images/fallback.png',
  mimeType: 'image/png',
  content: toByteArray(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII='
  ),
};

/** Collects the images that the chapters use, each once. */
export function createImagePackager(images: ExportImage[]) {
  const imagesByUrl = new Map(images.map((image) => [image.url, image]));
  const resourcesByUrl = new Map<string, EpubResource>();
  const embedImage = createImageEmbedder('epub');

  function addResource({ url, mimeType, bytes }: ExportImage): EpubResource | undefined {
    const type = RASTER_TYPES[mimeType];
    if (!type) return undefined;
    const id = `image-${resourcesByUrl.size + 1}`;
    const path = `images/${id}.${type.extension}`;
    const fallbackId = type.needsFallback ? FALLBACK_IMAGE.id : undefined;
    const resource = { id, path, mimeType, content: bytes, fallbackId };
    resourcesByUrl.set(url, resource);
    return resource;
  }

  return {
    resolveImage(url: string): string | undefined {
      const image = imagesByUrl.get(url);
      if (!image) return undefined;
      // As a file, a website's SVG would be a content document, which can be invalid or scripted.
      if (image.mimeType === 'image/svg+xml') return embedImage(image);
      return (resourcesByUrl.get(url) ?? addResource(image))?.path;
    },

    listResources(): EpubResource[] {
      const resources = [...resourcesByUrl.values()];
      const needsFallback = resources.some((resource) => resource.fallbackId);
      return needsFallback ? [...resources, FALLBACK_IMAGE] : resources;
    },
  };
}

export type ImagePackager = ReturnType<typeof createImagePackager>;
