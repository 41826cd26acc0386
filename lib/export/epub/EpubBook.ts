import type { TextDirection } from '@/lib/records/article';

export interface ExportImage {
  /** The `src` with which articles refer to the image. */
  url: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface EpubChapter {
  title: string;
  byline: string | null;
  url: string;
  contentHtml: string;
  /** Defaults to the book's. */
  language?: string | null;
  /** Defaults to the book's. */
  textDirection?: TextDirection;
}

export interface EpubBook {
  id: string;
  title: string;
  language: string | null;
  textDirection: TextDirection;
  /** An ISO 8601 timestamp. */
  modifiedAt: string;
  chapters: EpubChapter[];
  images: ExportImage[];
}

/** A file of the book, and its entry in the manifest. */
export interface EpubResource {
  id: string;
  /** Relative to the package document. */
  path: string;
  mimeType: string;
  content: string | Uint8Array;
  properties?: string;
  fallbackId?: string;
}
