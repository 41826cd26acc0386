import { parseJson } from '@/lib/text/parseJson';
import { collapseWhitespace, decodeEntities } from '@/page-scripts/extraction/text';

/** What a page says about itself in its JSON-LD and meta tags. Lists are in order of trust. */
export interface DeclaredMetadata {
  titles: string[];
  authors: string[];
  siteName: string | null;
  publishedAt: string | null;
  imageUrl: string | null;
}

type Entity = Record<string, unknown>;

const ARTICLE_TYPE = /Article|Posting|Report|Recipe|Review|Chapter/;

function listEntities(value: unknown): Entity[] {
  if (Array.isArray(value)) return value.flatMap(listEntities);
  if (typeof value !== 'object' || value === null) return [];
  return [value as Entity, ...listEntities((value as Entity)['@graph'])];
}

/** Returns the names in `value`, which is a name, an entity, an `@id` reference or a list of them. */
function listNames(value: unknown, entities: Entity[]): string[] {
  if (typeof value === 'string') return [value];
  if (Array.isArray(value)) return value.flatMap((item) => listNames(item, entities));
  const [entity] = listEntities(value);
  if (!entity) return [];
  const id = entity['@id'];
  const name =
    entity.name ?? entities.find((other) => id && other['@id'] === id && other.name)?.name;
  return typeof name === 'string' ? [name] : [];
}

function readMetaTags(document: Document): Map<string, string> {
  const contents = new Map<string, string>();
  for (const meta of document.getElementsByTagName('meta')) {
    const key = (
      meta.getAttribute('property') ||
      meta.name ||
      meta.getAttribute('itemprop')
    )?.toLowerCase();
    if (!key) continue;
    const content = contents.get(key);
    if (!content) contents.set(key, meta.content);
    // Journals repeat this tag for each author.
    else if (key === 'citation_author') contents.set(key, `${content}, ${meta.content}`);
  }
  return contents;
}

function listTexts(...values: unknown[]): string[] {
  return values
    .map((value) => (typeof value === 'string' ? collapseWhitespace(decodeEntities(value)) : ''))
    .filter(Boolean);
}

export function readDeclaredMetadata(document: Document): DeclaredMetadata {
  const scripts = [...document.scripts].filter(({ type }) => type === 'application/ld+json');
  const entities = scripts.flatMap((script) => listEntities(parseJson(script.textContent)));
  const articles = entities.filter((entity) => ARTICLE_TYPE.test(String(entity['@type'])));
  const getProperty = (name: string) => articles.find((article) => article[name])?.[name];
  const metaTags = readMetaTags(document);
  const getMeta = (...keys: string[]) => keys.map((key) => metaTags.get(key));

  return {
    titles: listTexts(
      ...getMeta('citation_title', 'og:title'),
      getProperty('headline'),
      ...getMeta('twitter:title', 'dc.title')
    ),
    authors: listTexts(
      [...new Set(listNames(getProperty('author'), entities))].join(', '),
      ...getMeta(
        'citation_author',
        'author',
        'dc.creator',
        'dcterms.creator',
        'parsely-author',
        'sailthru.author',
        'article:author'
      ),
      metaTags.get('twitter:label1') === 'Written by' && metaTags.get('twitter:data1')
    ),
    siteName:
      listTexts(...getMeta('og:site_name'), ...listNames(getProperty('publisher'), entities))[0] ??
      null,
    publishedAt:
      listTexts(
        getProperty('datePublished'),
        ...getMeta('article:published_time', 'datepublished', 'parsely-pub-date', 'dc.date', 'date')
      )[0] ?? null,
    imageUrl: listTexts(...getMeta('og:image', 'twitter:image', 'twitter:image:src'))[0] ?? null,
  };
}
