import * as v from 'valibot';

import { exportStrings } from '@/constants/strings/export';
import { escapeXml } from '@/lib/export/xhtml/escapeXml';
import { languageTagSchema } from '@/lib/records/article';

import type { EpubBook } from './EpubBook';
import { STYLESHEET } from './stylesheet';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
export const XHTML_MIME_TYPE = 'application/xhtml+xml';

/** EPUB allows no empty title. */
export function writeTitle(title: string): string {
  return escapeXml(title).replace(/\s+/g, ' ').trim() || exportStrings.document.untitled;
}

/** `und` is the tag for an undetermined language. */
export function writeLanguage(language: string | null): string {
  return v.is(languageTagSchema, language) ? language : 'und';
}

export function createXhtmlDocument(
  { title, language, textDirection }: Pick<EpubBook, 'title' | 'language' | 'textDirection'>,
  body: string
): string {
  const languageTag = writeLanguage(language);
  return `${XML_DECLARATION}
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${languageTag}" xml:lang="${languageTag}" dir="${textDirection}">
<head><title>${writeTitle(title)}</title><link rel="stylesheet" href="${STYLESHEET.path}"/></head>
<body>${body}</body>
</html>`;
}
