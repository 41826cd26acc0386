import sanitizeHtml, { type Attributes } from 'sanitize-html';

import { MAX_URL_LENGTH } from '@/constants/limits';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';

import { ALLOWED_ATTRIBUTES, ALLOWED_TAGS, DISCARDED_CONTENT_TAGS } from './allowedMarkup';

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
 * URLs, and image sources become absolute http(s) URLs or raster `data:` URIs.
 */
export function sanitizeArticleHtml(html: string, baseUrl: string): string {
  return sanitizeHtml(html, {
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
  });
}
