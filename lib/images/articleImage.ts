import { fromByteArray } from 'base64-js';

export interface LoadedImage {
  status: 'loaded';
  bytes: Uint8Array;
  mimeType: string;
}

/** Failures that another attempt would repeat. */
export const PERMANENT_IMAGE_FAILURES = ['imageTooLarge', 'articleTooLarge', 'notFound'] as const;
type PermanentImageFailure = (typeof PERMANENT_IMAGE_FAILURES)[number];

export type CachedImage = LoadedImage | { status: PermanentImageFailure };
/** `pending`: the download has not succeeded yet, and is retried when the device is online. */
export type ArticleImage = CachedImage | { status: 'pending' };

export function createDataUri({ bytes, mimeType }: LoadedImage): string {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}
