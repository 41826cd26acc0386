import sanitizeHtml, { type Attributes, type IOptions } from 'sanitize-html';

import { MAX_PAGE_DEPTH, MAX_URL_LENGTH } from '@/constants/limits';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';

import { ALLOWED_ATTRIBUTES, ALLOWED_TAGS, DISCARDED_CONTENT_TAGS } from './allowedMarkup';
import { ConversionError } from './ConversionError';

const ALLOWED_TAG_SET = new Set(ALLOWED_TAGS);

const IMAGE_DATA_URI = /^data:image\/(?:png|jpeg|gif|webp|avif);base64,/i;

function resolveHttpUrl(reference: string, baseUrl: string): string | undefined {
  const url = parseHttpUrl(reference, baseUrl)?.href;
  return url && url.length <= MAX_URL_LENGTH ? url : undefined;
}

function resolveLink({ href = '', ...attributes }: Attributes, baseUrl: string): Attributes {
  const url = href === '' || href.startsWith('#') ? href : resolveHttpUrl(href, baseUrl);
  return url ? { ...attributes, href: url } : attributes;
}

function resolveImage({ src = '', ...attributes }: Attributes, baseUrl: string): Attributes {
  const url = src === '' || IMAGE_DATA_URI.test(src) ? src : resolveHttpUrl(src, baseUrl);
  return url ? { src: url, ...attributes } : attributes;
}

/**
 * Reduces untrusted HTML to inert article markup. Links become fragments or absolute http(s)
 * URLs, and image sources become absolute http(s) URLs or raster `data:` URIs. Sanitizing the
 * result again returns it unchanged. Throws a ConversionError for nesting past MAX_PAGE_DEPTH.
 */
export function sanitizeArticleHtml(html: string, baseUrl: string): string {
  let hasUnknownTag = false;
  let depth = 0;
  const options: IOptions = {
    allowedTags: ALLOWED_TAGS,
    allowedAttributes: ALLOWED_ATTRIBUTES,
    allowedClasses: { pre: ['language-*'], code: ['language-*'] },
    allowedSchemes: ['http', 'https'],
    allowedSchemesByTag: { img: ['http', 'https', 'data'] },
    nonTextTags: DISCARDED_CONTENT_TAGS,
    parseStyleAttributes: false,
    transformTags: {
      a: (tagName, attributes) => ({ tagName, attribs: resolveLink(attributes, baseUrl) }),
      img: (tagName, attributes) => ({ tagName, attribs: resolveImage(attributes, baseUrl) }),
    },
    exclusiveFilter: (element) => element.tag === 'img' && !element.attribs.src,
    onOpenTag(tagName) {
      hasUnknownTag ||= !ALLOWED_TAG_SET.has(tagName);
      // The parser's time grows with the square of the depth.
      if (++depth > MAX_PAGE_DEPTH) throw new ConversionError('tooDeep');
    },
    onCloseTag() {
      depth--;
    },
  };
  const sanitizedHtml = sanitizeHtml(html, options);
  // Unwrapping can leave nesting that parses differently: <p><font><p> becomes <p><p>.
  return hasUnknownTag ? sanitizeHtml(sanitizedHtml, options) : sanitizedHtml;
}
