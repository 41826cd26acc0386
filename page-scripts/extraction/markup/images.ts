import { MAX_URL_LENGTH } from '@/constants/limits';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import { collapseWhitespace, decodeEntities } from '@/page-scripts/extraction/text';

/** Lazy loaders keep the real source in these until the image nears the viewport. */
const LAZY_SOURCE_ATTRIBUTE = /-src$|^data-(?:original|lazy(?:load)?|url|image)$/;
const SRCSET_ATTRIBUTES = ['data-srcset', 'data-lazy-srcset', 'srcset'];
const SRCSET_CANDIDATE = /([^\s,]\S*?)(?:\s+([\d.]+)([wx])\s*(?:,|$)|,\s|\s+,|\s*$)/g;
const PLACEHOLDER_URL = /(?:blank|spacer|pixel|transparent|placeholder|1x1)\.(?:gif|png|svg)\b/i;
/** Sharp on a tablet, without the cost of a print-sized original. */
const TARGET_WIDTH_PX = 1200;
/** The width that a `1x` candidate is taken to have. */
const NOMINAL_WIDTH_PX = 600;
const MAX_TRACKER_SIZE_PX = 2;
/** A shorter data URI is a blank or blurred stand-in for the real image. */
const MIN_DATA_URI_LENGTH = 2000;

export interface ImageSource {
  src: string;
  alt: string;
  width?: string;
  height?: string;
}

type Attributes = Map<string, string>;

/** While scripts are enabled, the content of `noscript` is unparsed text. */
function parseNoscriptImage(noscript: Element): Attributes {
  const tag = /<img\s[^<>]*>/i.exec(noscript.textContent)?.[0] ?? '';
  const matches = [...tag.matchAll(/\s([\w-]+)=(?:"([^"]*)"|'([^']*)'|([^\s>]+))/g)];
  return new Map(
    matches.map(([, name, ...values]) => [name.toLowerCase(), decodeEntities(values.join(''))])
  );
}

function readAttributes(element: Element): Attributes {
  const image = element.localName === 'noscript' ? element.querySelector('img') : element;
  if (!image) return parseNoscriptImage(element);
  return new Map(image.getAttributeNames().map((name) => [name, image.getAttribute(name) ?? '']));
}

/** Returns the narrowest candidate of at least TARGET_WIDTH_PX, or else the widest. */
function selectSrcsetUrl(attributes: Attributes): string | undefined {
  const srcset = SRCSET_ATTRIBUTES.map((name) => attributes.get(name)).find(Boolean);
  if (!srcset || srcset.startsWith('data:') || srcset.length > MAX_URL_LENGTH) return undefined;
  const candidates = [...srcset.matchAll(SRCSET_CANDIDATE)]
    .map(([, url, size = '1', unit]) => ({
      url,
      widthPx: Number(size) * (unit === 'w' ? 1 : NOMINAL_WIDTH_PX),
    }))
    .sort((left, right) => left.widthPx - right.widthPx);
  return (candidates.find(({ widthPx }) => widthPx >= TARGET_WIDTH_PX) ?? candidates.pop())?.url;
}

function selectPictureUrl({ parentElement }: Element): string | undefined {
  if (parentElement?.localName !== 'picture') return undefined;
  const source = parentElement.querySelector('source:not([type$=jxl], [media*=color-scheme])');
  return source ? selectSrcsetUrl(readAttributes(source)) : undefined;
}

function findLazyUrl(attributes: Attributes): string | undefined {
  const isLazySource = ([name, value]: [string, string]) =>
    LAZY_SOURCE_ATTRIBUTE.test(name) && /[/.]/.test(value) && !value.includes('{');
  return [...attributes].find(isLazySource)?.[1];
}

function resolveImageUrl(reference: string | undefined, baseUrl: string): string | undefined {
  if (!reference?.trim()) return undefined;
  if (reference.startsWith('data:')) {
    return reference.length >= MIN_DATA_URI_LENGTH ? reference : undefined;
  }
  return PLACEHOLDER_URL.test(reference) ? undefined : parseHttpUrl(reference, baseUrl)?.href;
}

function selectSource(element: Element): ImageSource | null {
  const attributes = readAttributes(element);
  const [width, height] = ['width', 'height'].map(
    (name) => /^(\d+)(?:px)?$/.exec(attributes.get(name) ?? '')?.[1]
  );
  const isTiny = Math.min(Number(width), Number(height)) <= MAX_TRACKER_SIZE_PX;
  const alt = collapseWhitespace(attributes.get('alt'));
  const { baseURI } = element;
  const src =
    resolveImageUrl(selectSrcsetUrl(attributes), baseURI) ??
    resolveImageUrl(selectPictureUrl(element), baseURI) ??
    resolveImageUrl(findLazyUrl(attributes), baseURI) ??
    (isTiny ? undefined : resolveImageUrl(attributes.get('src'), baseURI));
  if (!src) return null;
  return isTiny ? { src, alt } : { src, alt, width, height };
}

/** Returns whether `element` is a `noscript` copy of a neighbouring image that is itself usable. */
function isRedundantFallback(element: Element): boolean {
  if (element.localName !== 'noscript') return false;
  return [element.previousElementSibling, element.nextElementSibling].some((sibling) => {
    const image = sibling?.localName === 'picture' ? sibling.querySelector('img') : sibling;
    return image?.localName === 'img' && selectSource(image) !== null;
  });
}

/** Returns the best source of an `img` or `noscript`, or `null` for a placeholder, tracker or copy. */
export function readImageSource(element: Element): ImageSource | null {
  return isRedundantFallback(element) ? null : selectSource(element);
}

export function isEmoji(image: Element): boolean {
  return image.matches('.emoji, .wp-smiley');
}
