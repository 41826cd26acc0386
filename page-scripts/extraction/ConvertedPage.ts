import type { ExtractedArticle } from '@/lib/article/extractionProtocol';

export type ConvertedPage = Omit<ExtractedArticle, 'chapterLinks'>;
