import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import {
  MAX_CHAPTER_LINK_COUNT,
  MAX_CONTENT_HTML_LENGTH,
  MIN_ARTICLE_TEXT_LENGTH,
} from '@/constants/limits';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import { languageTagSchema, type ArticleContent, type ChapterLink } from '@/lib/records/article';
import { httpUrlSchema, timestampSchema } from '@/lib/records/fields';
import type { CryptoProvider } from '@/lib/services/CryptoProvider';
import { serializeBody } from '@/lib/storage/articleBodyFiles';
import { normalizeTitle } from '@/lib/text/normalizeTitle';

import { ConversionError } from './ConversionError';
import { createArticleId } from './createArticleId';
import { estimateReadingMinutes } from './estimateReadingMinutes';
import type { ExtractedArticle } from './extractionProtocol';
import { parseArticleHtml } from './parseArticleHtml';
import { sanitizeArticleHtml } from './sanitizeArticleHtml';
import { typesetFormulas } from './typesetFormulas';

/** Returns an absolute http(s) URL without credentials, or `null` when there is none to store. */
function resolveStorableUrl(reference: string | null, baseUrl?: string): string | null {
  const url = reference ? parseHttpUrl(reference, baseUrl) : null;
  if (!url) return null;
  url.username = '';
  url.password = '';
  return v.is(httpUrlSchema, url.href) ? url.href : null;
}

function resolveChapterLinks(links: ChapterLink[], baseUrl: string): ChapterLink[] {
  return links.flatMap(({ title, url: reference, relation }) => {
    const url = resolveStorableUrl(reference, baseUrl);
    return url ? [{ title: normalizeTitle(title), url, relation }] : [];
  });
}

function parseLanguageTag(text: string | null): string | null {
  const languageTag = text?.trim().replaceAll('_', '-');
  return v.is(languageTagSchema, languageTag) ? languageTag : null;
}

function parsePublicationDate(text: string | null): string | null {
  if (!text) return null;
  // parseISO reads a date without a time as local, so that it is shown as the same day.
  const timestamp: string | null = parseISO(text).toJSON() ?? new Date(text).toJSON();
  return v.is(timestampSchema, timestamp) ? timestamp : null;
}

/**
 * Turns the untrusted output of the extraction script into content that is safe to store and
 * show. `pageUrl` must come from a navigation event. Rejects with a ConversionError.
 */
export async function createArticleContent(
  extracted: ExtractedArticle,
  pageUrl: string,
  crypto: CryptoProvider
): Promise<ArticleContent> {
  const url = resolveStorableUrl(pageUrl);
  if (!url) throw new ConversionError('notArticle');
  if (extracted.contentHtml.length > MAX_CONTENT_HTML_LENGTH) {
    throw new ConversionError('contentTooLong');
  }
  if (extracted.chapterLinks.length > MAX_CHAPTER_LINK_COUNT) {
    throw new ConversionError('tooManyChapters');
  }

  const contentHtml = sanitizeArticleHtml(typesetFormulas(extracted.contentHtml), url);
  // MathML, escaping and absolute URLs can make the sanitized HTML longer than its input.
  if (contentHtml.length > MAX_CONTENT_HTML_LENGTH) throw new ConversionError('contentTooLong');
  const { text, imageUrls } = parseArticleHtml(contentHtml);
  if (text.length < MIN_ARTICLE_TEXT_LENGTH) throw new ConversionError('notArticle');

  const body = { contentHtml, chapterLinks: resolveChapterLinks(extracted.chapterLinks, url) };
  const hostname = normalizeTitle(getDisplayHostname(url));
  const metadata = {
    id: await createArticleId(url, crypto),
    url,
    title: normalizeTitle(extracted.title) || hostname,
    byline: normalizeTitle(extracted.byline ?? '') || null,
    siteName: normalizeTitle(extracted.siteName ?? '') || hostname,
    language: parseLanguageTag(extracted.language),
    textDirection: extracted.textDirection,
    publishedAt: parsePublicationDate(extracted.publishedAt),
    leadImageUrl: resolveStorableUrl(extracted.leadImageUrl, url) ?? imageUrls.at(0) ?? null,
    readingMinutes: estimateReadingMinutes(text),
    textLength: text.length,
    contentHash: await crypto.computeDigest(serializeBody(body)),
  };
  return { metadata, body };
}
